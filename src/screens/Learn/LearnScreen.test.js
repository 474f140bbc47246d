import { screen } from '@testing-library/react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  heardItem,
  openApp,
  setAppState,
  tap,
  type,
  wait,
} from '../../../testing/learner';
import { ITEMS } from '../../redux/catalogue/catalogue';
import { WORDS } from '../../redux/catalogue/words';
import { TRAITS } from '../../redux/catalogue/tracks';

const keys = () => screen.getByLabelText(/^Keyboard/).props['aria-label'];
const rows = () =>
  screen
    .getAllByRole('button')
    .slice(1)
    .map(row => row.props.accessibilityLabel)
    .filter(name => name !== 'What the words mean');

async function learn(name) {
  const storage = await openApp();
  await tap('Learn');
  if (name) {
    await tap(name);
  }
  return storage;
}

test('a free learner hears all 40 sounds in each direction, from middle C, and nothing is recorded', async () => {
  const storage = await learn();
  expect(rows()).toHaveLength(40);
  for (const item of ITEMS) {
    type('Search', item.name);
    await tap(item.spoken);
    expect(screen.getByText(item.description)).toBeVisible();
    item.hooks.forEach(hook =>
      expect(screen.getAllByText(hook.title).at(-1)).toBeVisible(),
    );
    for (const mode of TRAITS[item.track].modes) {
      await tap(item.voicings ? 'Play' : `Play ${mode}`);
      expect([heardItem(), speaker.lastHeard().mode]).toEqual([item, mode]);
      expect(speaker.lastHeard().pitches).toContain(60);
    }
    await tap(/back/);
    await wait(30);
    expect(speaker.sounding()).toBe(0);
  }
  expect(storage.days()).toEqual({});
});

test('search puts an exact abbreviation first, across tracks, and says when nothing matches', async () => {
  await learn();
  type('Search', 'M3');
  expect(rows()).toEqual(['Major third', 'Minor third']);
  type('Search', '7');
  expect(rows()[0]).toBe('Dominant seventh');
  type('Search', '<i>🎷');
  expect(screen.getByText('No sound matches')).toBeVisible();
  await tap('Clear search');
  expect(rows()).toHaveLength(40);
});

test('keys light as they sound, and the speaker is handed back at the end', async () => {
  await learn('Minor triad');
  expect(
    screen.getByLabelText('Semitones above the root: 0, 3, 7'),
  ).toBeVisible();
  await tap('Play descending');
  const lit = [];
  for (let beat = 0; beat < 4; beat++) {
    lit.push(keys());
    await wait(600);
  }
  expect(lit).toEqual([
    'Keyboard: G4',
    'Keyboard: E flat 4',
    'Keyboard: C4',
    'Keyboard: C4, E flat 4, G4',
  ]);
  expect(speaker.hasFocus).toBe(false);
});

test('a progression lights chord by chord, and stops with the app', async () => {
  await learn(/^Major two-five-one/);
  expect(
    screen.getByLabelText('Chords, in C: ii7, V7, Imaj7, Imaj7'),
  ).toBeVisible();
  await tap('Play');
  await wait(1200);
  expect(keys()).toBe('Keyboard: G3, D4, F4, B4');
  await setAppState('background');
  await wait(1200);
  expect([keys(), speaker.sounding()]).toEqual(['Keyboard: D4, F4, A4, C5', 0]);
});

test('a sound that fails says so, and Play tries again', async () => {
  await learn('Octave');
  speaker.resume = 'rejects';
  await tap('Play harmonic');
  expect(screen.getByText('Sound unavailable')).toBeVisible();
  speaker.resume = 'works';
  await tap('Play harmonic');
  expect(screen.queryByText('Sound unavailable')).toBeNull();
  expect(speaker.lastSteps()).toEqual([[60, 72]]);
});

test('notes are spelt as taught', async () => {
  await learn('Lydian');
  expect(keys()).toBe('Keyboard: C4, D4, E4, F sharp 4, G4, A4, B4, C5');
});

test('an interval plays its rising tune and its falling one', async () => {
  await learn('Perfect fourth');
  await tap(/^Play Amazing Grace.*ascending$/);
  expect(speaker.lastHeard().pitches.slice(0, 2)).toEqual([60, 65]);
  await tap(/^Play Eine kleine Nachtmusik, Mozart: notes 1 and 2, descending$/);
  expect(speaker.lastHeard().pitches.slice(0, 2)).toEqual([65, 60]);
});

test('each of the twelve words has a page with something to play', async () => {
  await learn('What the words mean');
  expect(WORDS.map(word => word.title.toLowerCase()).join(' ')).toBe(
    'interval semitone direction root triad inversion scale mode key degree numeral cadence',
  );
  for (const { title, text, examples } of WORDS) {
    await tap(title);
    expect(screen.getByText(text[0])).toBeVisible();
    for (const example of examples) {
      await tap(`Play ${example.title}`);
      expect(heardItem().id).toBe(example.itemId);
    }
    await tap(/back/);
  }
});

test('search finds a word too', async () => {
  await learn();
  type('Search', ' Inversions');
  await tap('Inversion');
  expect(screen.getByText(/^To invert is/)).toBeVisible();
});
