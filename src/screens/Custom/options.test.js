import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import { createFakeStorage } from '../../../testing/fakeStorage';
import {
  answerRight,
  button,
  choose,
  heardAnswers,
  killAndReopen,
  openWithPremium,
  tap,
  tick,
  type,
} from '../../../testing/learner';

const ticked = () =>
  screen
    .queryAllByRole('checkbox', { checked: true })
    .map(box => box.props.accessibilityLabel);

async function openWith(...choices) {
  const storage = await openWithPremium();
  await tap('Custom');
  for (const name of choices) {
    await choose(name);
  }
  return storage;
}

async function pick(...names) {
  await tap('None');
  for (const name of names) {
    await tick(name);
  }
}

/** Told from the third of the last chord before the question. */
function heardKey() {
  const [bass, ...upper] = speaker.lastPhrases().key.at(-1);
  return upper.some(midi => (midi - bass) % 12 === 3) ? 'minor' : 'major';
}

test.each([
  [['Cadences'], 'cadence', 'major', 1],
  [['Cadences', 'Minor'], 'cadence', 'minor', 1],
  [['Notes in a key', 'Minor'], 'degree', 'minor', 1],
  [['Melodies'], 'degree', 'major', 3],
  [['Chords in a key'], 'numeral', 'major', 3],
  [['Chords in a key', 'Minor', 'Classical'], 'numeral', 'minor', 3],
])(
  '%j is heard as chosen, and answered by ear',
  async (choices, track, key, parts) => {
    await openWith(...choices);
    await tap('Start');
    expect(heardKey()).toBe(key);
    expect(heardAnswers().map(item => item.track)).toEqual(
      Array(parts).fill(track),
    );
    await answerRight();
    expect(button('Next')).toBeEnabled();
  },
);

test.each([
  ['Close', false],
  ['Open', true],
])('%s triads span over an octave: %s', async (voicing, isWide) => {
  await openWith('Chords', voicing);
  await tick('Ascending');
  await tap('Start');
  const [notes] = speaker.lastPhrases().steps;
  expect(notes.at(-1) - notes[0] > 12).toBe(isWide);
});

test('a melody takes one key, and up to twelve notes', async () => {
  await openWith('Notes in a key', 'Both');
  expect(ticked()).toHaveLength(4);
  expect(screen.queryByText('Length')).toBeNull();
  await choose('Melodies');
  expect(screen.queryByLabelText('Both')).toBeNull();
  expect(screen.getByRole('radio', { name: 'Major' })).toBeChecked();
  for (let step = 0; step < 9; step++) {
    await tap('Increase length');
  }
  expect(button('Increase length')).toBeDisabled();
  await tap('Start');
  expect(heardAnswers()).toHaveLength(12);
});

test('sounds that make no melody are refused at once, until more are picked', async () => {
  const REFUSAL = 'These sounds cannot make a melody of 4. Pick more.';
  await openWith('Melodies');
  await tap('Increase length');
  await pick('Degree one', 'Degree sharp four');
  expect(screen.getByText(REFUSAL)).toBeVisible();
  expect(button('Start')).toBeDisabled();
  expect(button('Save preset')).toBeDisabled();
  await tick('Degree five');
  expect(screen.queryByText(REFUSAL)).toBeNull();
  expect(button('Start')).toBeEnabled();
});

test('a new key or style keeps picked chords that still play, and otherwise brings its own', async () => {
  await openWith('Chords in a key');
  await pick('One', 'Four', 'Five');
  await choose('Classical');
  expect(ticked()).toEqual(['One', 'Four', 'Five']);
  await choose('Minor');
  expect(ticked().sort()).toEqual(['Five', 'Minor four', 'Minor one']);
  expect(button('Start')).toBeEnabled();
});

test('a preset keeps its options through a relaunch, and takes none from the form', async () => {
  const storage = await openWith('Chords in a key', 'Minor', 'Classical');
  await tap('Increase length');
  await tap('Save preset');
  type('Preset name', 'Hymns');
  await tap('Save');
  await choose('Pop');
  await killAndReopen(storage);
  await tap('Custom');
  await choose('Notes in a key');
  await choose('Both');
  expect(button('Load Hymns')).toHaveTextContent(
    /3 chords · line of 5 · minor key · classical · 20 rounds/,
  );
  await tap('Load Hymns');
  expect(button('Load Hymns, loaded')).toBeVisible();
  await tap('Start');
  expect(heardKey()).toBe('minor');
  expect(heardAnswers()).toHaveLength(4);
});

test('a preset with no option, or an unknown one, loads with the default and is stored as it was', async () => {
  const { values } = await openWith('Chords', 'Open');
  const plain = {
    id: 'a',
    name: 'Plain',
    track: 'chord',
    itemIds: ['chord-maj', 'chord-min'],
    modes: ['harmonic'],
    rounds: 15,
  };
  const list = [plain, { ...plain, id: 'b', name: 'Odd', voicing: 'drop2' }];
  const presets = JSON.stringify({ ...JSON.parse(values.presets), list });
  const storage = await killAndReopen(
    createFakeStorage({ ...values, presets }),
  );
  await tap('Custom');
  for (const { name } of list) {
    await choose('Chords');
    await choose('Open');
    expect(button(`Load ${name}`)).toHaveTextContent(
      /2 chords · harmonic · 15 rounds/,
    );
    await tap(`Load ${name}`);
    expect(screen.getByRole('radio', { name: 'Close' })).toBeChecked();
  }
  expect(storage.read('presets').list).toEqual(list);
});

test('a change of style and back keeps the picks', async () => {
  await openWith('Chords in a key');
  const picks = ['One', 'Four', 'Five', 'Flat seven'];
  await pick(...picks);
  await choose('Classical');
  expect(ticked()).toEqual(picks.slice(0, 3));
  await choose('Pop');
  expect(ticked()).toEqual(picks);
});

test('a saved preset that needs no listening stays listed, and opens with the reason', async () => {
  const preset = {
    id: 'a',
    name: 'Tonic and dominant',
    track: 'numeral',
    itemIds: ['num-1', 'num-5'],
    modes: ['harmonic'],
    rounds: 20,
  };
  await openWithPremium(
    createFakeStorage({
      presets: JSON.stringify({
        version: 3,
        generation: 0,
        list: [preset],
        lastUsed: {},
      }),
    }),
  );
  await tap('Custom');
  await tap(/^Load Tonic and dominant/);
  expect(ticked()).toEqual(['One', 'Five']);
  expect(screen.getByText(/which needs no listening/)).toBeVisible();
  expect(button('Start')).toBeDisabled();
});

test('the prompt counts a progression’s chords only if that tells no answer', async () => {
  await openWith('Progressions');
  await tap('All sounds');
  await tap('Start');
  expect(screen.getByText(/^Chords in turn/)).toBeVisible();
});

test('a missing direction is said beside Start, outside what scrolls', async () => {
  await openWith();
  await tick('Ascending');
  const scroller = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  expect(screen.getByText('Pick at least 1 direction')).toBeVisible();
  expect(within(scroller).queryByText('Pick at least 1 direction')).toBeNull();
});
