import { screen } from '@testing-library/react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  answerRight,
  button,
  choose,
  heardName,
  killAndReopen,
  openApp,
  openWithPremium,
  resetProgress,
  tap,
  tick,
  type,
} from '../../../testing/learner';

const ticked = () =>
  screen
    .queryAllByRole('checkbox', { checked: true })
    .map(box => box.props.accessibilityLabel);

async function openCustom(open = openApp) {
  const storage = await open();
  await tap('Custom');
  return storage;
}

async function save(name) {
  await tap('Save preset');
  type('Preset name', name);
  await tap('Save');
}

test('check 6: with one sound, Start is disabled and the message says why', async () => {
  await openCustom();
  await tap('None');
  await tick('Octave');
  expect(screen.getByText('Pick at least 2 sounds')).toBeVisible();
  expect(button('Start')).toBeDisabled();
  expect(button('Save preset')).toBeDisabled();
  await tap('Start');
  expect(speaker.sounds).toEqual([]);

  await tap('All sounds');
  expect(screen.queryByText('Pick at least 2 sounds')).toBeNull();
  await tick('Ascending');
  expect(screen.getByText('Pick at least 1 direction')).toBeVisible();
  expect(button('Start')).toBeDisabled();
});

test('a session plays just what was picked, for the rounds asked', async () => {
  await openCustom();
  await tap('None');
  for (const name of ['Tritone', 'Minor sixth', 'Descending', 'Ascending']) {
    await tick(name);
  }
  for (let step = 0; step < 3; step++) {
    await tap('Decrease rounds');
  }
  expect(button('Decrease rounds')).toBeDisabled();
  await tap('Start');
  for (let round = 0; round < 5; round++) {
    expect(['Tritone', 'Minor sixth']).toContain(heardName());
    expect(speaker.lastHeard().mode).toBe('descending');
    await answerRight();
    await tap('Next');
  }
  expect(screen.getByText('5 of 5')).toBeVisible();
});

test('each track offers only its own directions', async () => {
  await openCustom(openWithPremium);
  await tick('Harmonic');
  await choose('Scales');
  expect(ticked().slice(-2)).toEqual(['Natural minor', 'Ascending']);
  expect(screen.queryByLabelText('Harmonic')).toBeNull();
  await choose('Progressions');
  expect(screen.queryByText('Directions')).toBeNull();
  await tap('Start');
  expect(screen.getByText('Which progression?')).toBeVisible();
});

test('each track remembers its selection, across tracks and visits', async () => {
  await openCustom(openWithPremium);
  await tap('None');
  await tick('Tritone');
  await tick('Octave');
  await choose('Progressions');
  await tap('None');
  await choose('Intervals');
  expect(ticked()).toEqual(['Tritone', 'Octave', 'Ascending']);
  await tap(/back$/);
  await tap(/^Progressions/);
  expect(ticked()).toEqual([]);
});

test('a track starts with its first lesson', async () => {
  await openCustom(openWithPremium);
  for (const [track, share, last] of [
    ['Intervals', '4 of 24', 'Octave'],
    ['Chords', '2 of 38', 'Minor triad'],
    ['Scales', '2 of 24', 'Natural minor'],
    ['Progressions', '3 of 29', 'Major one-four-five'],
    ['Cadences', '2 of 4', 'Imperfect cadence'],
    ['Notes in a key', '3 of 12', 'Degree five'],
    ['Chords in a key', '3 of 10', 'Five'],
  ]) {
    await choose(track);
    expect(screen.getByText(`${share} chosen`)).toBeVisible();
    expect(screen.getByRole('checkbox', { name: last })).toBeChecked();
  }
});

test('a group unfolds, and its checkbox leaves the others alone', async () => {
  await openCustom();
  expect(screen.queryByLabelText('Minor ninth')).toBeNull();
  await tick('All in Beyond an octave');
  expect(screen.getByText('16 of 24 chosen')).toBeVisible();
  await tick('All in Within an octave');
  expect(screen.getByText('24 of 24 chosen')).toBeVisible();
  await tick('All in Within an octave');
  await tap('Beyond an octave, 12 of 12 chosen');
  await tick('Minor ninth');
  expect(screen.getByText('11 of 24 chosen')).toBeVisible();
  await tap('Start');
  const [[low], [high]] = speaker.lastPhrases().steps;
  expect(high - low).toBeGreaterThan(13);
});

describe('presets', () => {
  test('one is saved, outlasts a relaunch, loads and is deleted', async () => {
    const storage = await openCustom();
    await tap('None');
    for (const name of ['Octave', 'Tritone', 'Harmonic']) {
      await tick(name);
    }
    await tap('Increase rounds');
    await save('Wide');
    const reopened = await killAndReopen(storage);
    await tap('Custom');
    await tap('None');
    await tap('Load Wide');
    expect(ticked()).toEqual(['Tritone', 'Octave', 'Ascending', 'Harmonic']);
    expect(screen.getByText('25')).toBeVisible();

    await tap('Delete Wide');
    await tap('Cancel');
    await tap('Delete Wide');
    await tap('Delete');
    expect(screen.queryByText('Wide')).toBeNull();
    expect(reopened.read('presets').list).toEqual([]);
  });

  test('an older one stays in view once loaded', async () => {
    await openCustom();
    for (const name of ['Oldest', 'Older', 'Old', 'New', 'Newest']) {
      await tap('Increase rounds');
      await save(name);
    }
    await tap('Show all presets');
    await tap('Load Oldest');
    expect(button('Load Oldest, loaded')).toBeVisible();
    expect(screen.queryByText('Older')).toBeNull();
  });

  test('names are tidied, and stay text', async () => {
    const names = [
      ['  Warm \t up ', 'Warm up'],
      ['Cafe\u0301', 'Café'],
      ['🎷'.repeat(30)],
      ['👩‍🎤'],
      ['תרגול בוקר'],
      ['<b>bold</b> &amp;'],
      ['('],
      ['m7b5'],
      ['__proto__'],
    ];
    const storage = await openCustom();
    for (const [typed, shown = typed] of names) {
      await save(typed);
      expect(screen.getByText(shown)).toBeVisible();
      expect(storage.read('presets').list.at(-1).name).toBe(shown);
    }
  });

  test('a refusal names its cause and keeps what was typed', async () => {
    const DUPLICATE = 'You already have a preset with this name.';
    const storage = await openCustom();
    await save('Große Café');
    for (const [typed, problem] of [
      ['', 'Give the preset a name.'],
      [' \u200B\u00A0', 'Give the preset a name.'],
      ...['\u3164', '\u2800', '\u034F'].map(blank => [
        blank,
        'Give the preset a name.',
      ]),
      ['é'.repeat(31), 'A name can have 30 characters, and this has 31.'],
      [' große  CAFE\u0301', DUPLICATE],
      ['GROSSE CAFÉ\u200E', DUPLICATE],
    ]) {
      await save(typed);
      expect(screen.getByText(problem)).toBeVisible();
      await tap('Cancel');
      await tap('Save preset');
      expect(screen.getByLabelText('Preset name').props.value).toBe(typed);
      await tap('Cancel');
    }
    expect(storage.read('presets').list).toHaveLength(1);
  });

  test('the 21st is refused before a name is asked for, until one is deleted, and reset clears them all', async () => {
    const storage = await openCustom();
    for (let count = 1; count <= 20; count++) {
      await save(`Set ${count}`);
    }
    await tap('Save preset');
    expect(screen.getByText(/20 presets, which is the limit/)).toBeVisible();
    expect(screen.queryByLabelText('Preset name')).toBeNull();
    await tap('OK');
    await tap('Show all presets');
    await tap('Delete Set 1');
    await tap('Delete');
    await save('Set 21');
    expect(screen.getByText('Set 21')).toBeVisible();

    await tap(/back$/);
    await tap('Settings');
    await resetProgress();
    await killAndReopen(storage);
    await tap('Custom');
    expect(screen.queryByText('Presets')).toBeNull();
  });
});
