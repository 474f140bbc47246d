import { screen } from '@testing-library/react-native';
import { Note } from 'tonal';
import { speaker } from '../../../testing/fakeAudioApi';
import { tonesOf } from '../../../testing/identify.mjs';
import {
  heardItem,
  openApp,
  setAppState,
  tap,
  type,
  wait,
} from '../../../testing/learner';
import { aloud } from '../../components/look/format';
import { taskOf } from '../../redux/catalogue/areas';
import { ITEMS, getItem } from '../../redux/catalogue/catalogue';
import { WORDS } from '../../redux/catalogue/words';
import { TRACKS, TRAITS } from '../../redux/catalogue/tracks';
import { TRACK_LOOKS } from '../words/tracks';

const keys = () => screen.getByLabelText(/^Keyboard/).props['aria-label'];
const rows = () =>
  screen
    .getAllByRole('button')
    .slice(1)
    .filter(row => row.props.accessibilityState.expanded === undefined)
    .map(row => row.props.accessibilityLabel);
const formula = () =>
  screen.getByLabelText(/^(Formula|Numerals|Degrees): /).props['aria-label'];
const rowName = ({ track, spoken }) =>
  track === 'numeral' ? `${spoken}, chord in a key` : spoken;
const unfold = track =>
  tap(new RegExp(`^${TRACK_LOOKS[track].title}, \\d+ sounds`));

async function learn(name) {
  const storage = await openApp();
  await tap('Learn');
  if (name) {
    const item = ITEMS.find(each => each.name === name);
    type('Search', name);
    await tap(rowName(item));
  }
  return storage;
}

test('the tracks unfold to all 176 sounds, no two of one name', async () => {
  await learn();
  expect(rows()).toEqual([]);
  for (const track of TRACKS) {
    await unfold(track);
  }
  expect(new Set(rows()).size).toBe(176);
  expect(rows().sort()).toEqual(ITEMS.map(rowName).sort());
  expect(screen.getByRole('heading', { name: 'Inversions' })).toBeVisible();
});

test.each(TRACKS.filter(track => track !== 'rhythm'))(
  'a free learner hears every %s in each direction, in or from C, and nothing is recorded',
  async track => {
    const storage = await learn();
    const { modes } = TRAITS[track];
    for (const item of ITEMS.filter(each => each.track === track)) {
      type('Search', item.name);
      await tap(rowName(item));
      expect(screen.getByText(item.description)).toBeVisible();
      expect(screen.queryAllByText('Listen for it in')).toHaveLength(
        Math.min(1, item.hooks.length),
      );
      item.hooks.forEach(hook =>
        expect(screen.getAllByText(hook.title).at(-1)).toBeVisible(),
      );
      if (track !== 'cadence') {
        expect(formula()).toContain(
          aloud(
            item.formula
              .replaceAll(' ', ', ')
              .replace(/7/g, track === 'progression' ? '⁷' : '7'),
          ),
        );
      }
      for (const mode of item.isSungOnly ? ['ascending'] : modes) {
        await tap(
          modes.length > 1 && !item.isSungOnly ? `Play ${mode}` : 'Play',
        );
        expect(heardItem()).toBe(item);
        if (taskOf({ track }).exercise !== 'name') {
          expect(speaker.lastPhrases().key.at(-1)[0]).toBe(48);
        } else if (track === 'progression') {
          expect(formula()).toContain('Chords in C:');
          expect(speaker.lastHeard().mode).toBe(mode);
          expect(speaker.lastSteps()[0][0] % 12).toBe(
            tonesOf(item.numerals[0]).bass,
          );
        } else {
          expect(item.isSungOnly || speaker.lastHeard().mode === mode).toBe(
            true,
          );
          expect(speaker.lastHeard().pitches).toContain(60);
        }
      }
      await tap(/back/);
      await wait(30);
      expect(speaker.sounding()).toBe(0);
    }
    expect(storage.days()).toEqual({});
  },
);

test.each([
  ['Minor ninth', 'm9', 'Formula: 1, flat 9. Semitones above the root: 0, 13'],
  [
    'Major pentatonic',
    'Maj pent',
    'Formula: 1, 2, 3, 5, 6, 8. Semitones above the root: 0, 2, 4, 7, 9, 12',
  ],
  [
    'Major triad, first inversion',
    'Over middle C, it is A♭/C.',
    'Formula: 3, 5, 1. Semitones above the bass: 0, 3, 8',
  ],
  ['Degree ♭3', '♭3 · me', 'Formula: flat 3. Semitones above home: 3'],
  [
    'Five seven',
    'Five seven chord',
    'Degrees: 5, 7, 2, 4. Notes in C major: G, B, D, F',
  ],
  [
    'Flat six',
    'Its key, C minor, plays first.',
    'Degrees: flat 6, 1, flat 3. Notes in C minor: A flat, C, E flat',
  ],
  [
    'Plagal cadence',
    'Plagal (amen)',
    expect.stringMatching(/IV, I\. Chords in C: .*F, C$/),
  ],
])(
  'the page of %s says %s, and gives its formula',
  async (name, text, terms) => {
    await learn(name);
    expect(screen.getAllByText(text).at(-1)).toBeVisible();
    expect(formula()).toEqual(terms);
  },
);

test('a broad search shows the ten closest, and the rest when asked', async () => {
  await learn();
  type('Search', 'seventh');
  expect(rows()).toHaveLength(11);
  const [count] = /\d+/.exec(rows().at(-1));
  await tap(`Show all ${count} matches`);
  expect(rows()).toHaveLength(Number(count));
  type('Search', 'third');
  expect(rows()).toHaveLength(11);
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
  await unfold('interval');
  expect(rows()).toHaveLength(25);
});

test('keys light as they sound, and the speaker is handed back at the end', async () => {
  await learn('Minor triad');
  expect(
    screen.getByLabelText(
      'Formula: 1, flat 3, 5. Semitones above the root: 0, 3, 7',
    ),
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
  await learn('Major two-five-one');
  expect(
    screen.getByLabelText(
      'Numerals: ii 7, V 7, Imaj 7, Imaj 7. Chords in C: Dm7, G7, Cmaj7, Cmaj7',
    ),
  ).toBeVisible();
  await tap('Play');
  const [first, second] = speaker
    .lastSteps()
    .map(chord => `Keyboard: ${chord.map(Note.fromMidi).join(', ')}`);
  await wait(1200);
  expect(keys()).toBe(second);
  await setAppState('background');
  await wait(1200);
  expect([keys(), speaker.sounding()]).toEqual([first, 0]);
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

test('each of the words has a page with something to play', async () => {
  await learn();
  await tap('What the words mean');
  expect(WORDS.map(word => word.title.toLowerCase()).join(' ')).toBe(
    'interval semitone octave sharp and flat major, minor and perfect direction root triad inversion scale mode key degree numeral cadence bass line melody and phrase beat bar metre',
  );
  for (const { title, text, examples } of WORDS) {
    await tap(title);
    expect(screen.getByText(text[0].replace(/[{}]/g, ''))).toBeVisible();
    for (const example of examples) {
      await tap(`Play ${example.title.replace(/[{}]/g, '')}`);
      if (getItem(example.itemId).pattern) {
        expect(speaker.lastRhythm().clicks).toHaveLength(4);
      } else {
        expect(heardItem().id).toBe(example.itemId);
      }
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

test('the Inversion page turns one chord over', async () => {
  await openApp();
  await tap('Learn');
  await tap('What the words mean');
  await tap('Inversion');
  const heard = [];
  for (const name of ['Root position', 'First inversion', 'Second inversion']) {
    await tap(`Play ${name}`);
    heard.push(speaker.lastHeard().pitches);
  }
  expect(heard).toEqual([
    [60, 64, 67],
    [64, 67, 72],
    [67, 72, 76],
  ]);
});
