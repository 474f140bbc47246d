import { act, fireEvent, screen } from '@testing-library/react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import { failing } from '../../../testing/fakeStorage';
import {
  button,
  choose,
  finishLesson,
  killAndReopen,
  openApp,
  playRounds,
  practise,
  resetProgress,
  storageWithPassed,
  startLesson,
  tap,
  wait,
} from '../../../testing/learner';
import { timbreHeard } from '../../../testing/timbreHeard';

async function openSettings(storage) {
  const opened = await openApp(storage);
  await tap('Settings');
  return opened;
}

async function startDrill() {
  await tap(/back$/);
  await startLesson();
}

async function slide(name, value) {
  const [track] = screen.getByLabelText(name).children;
  fireEvent(track, 'slidingComplete', value);
  await wait(20);
}

test('the defaults are piano, mid, 100 BPM, 80% and 20 answers', async () => {
  await openSettings();
  expect(
    screen
      .getAllByRole('radio', { checked: true })
      .map(each => each.props.accessibilityLabel),
  ).toEqual(['Piano', 'Mid', 'Letters', 'Do', 'Figures (I⁶)']);
  for (const value of ['100 BPM', '80%', '20 answers']) {
    expect(screen.getByText(value)).toBeVisible();
  }
});

test.each(['Guitar', 'Organ', 'Synth', 'Piano'])(
  'check 3: %s plays a sample, and then the drill',
  async name => {
    await openSettings();
    await choose(name);
    expect(timbreHeard()).toBe(name.toLowerCase());
    await startDrill();
    expect(speaker.sounds).toHaveLength(2);
    expect(timbreHeard()).toBe(name.toLowerCase());
  },
);

test('a sample frees the speaker when it ends, and stops on leaving', async () => {
  await openSettings();
  await choose('Organ');
  await wait(1300);
  expect(speaker.hasFocus).toBe(false);
  await choose('Synth');
  expect(speaker.sounding()).toBe(1);
  await tap(/back$/);
  await wait(10);
  expect(speaker.sounding()).toBe(0);
});

test('a sample that cannot play says so', async () => {
  await openSettings();
  speaker.resume = 'rejects';
  await choose('Organ');
  expect(screen.getByText('Sound unavailable')).toBeVisible();
});

test('tempo, volume, range and goal outlive the app and shape the drill', async () => {
  const storage = await openSettings();
  await slide('Tempo', 115);
  await tap('Increase tempo');
  await slide('Volume', 0.30000001192);
  await choose('High');
  await tap('Decrease daily goal');
  await killAndReopen(storage);
  expect(screen.getByLabelText('Today: 0 of 15')).toBeVisible();

  await startLesson();
  for (let round = 0; round < 8; round++) {
    expect(speaker.lastHeard().pitches[0]).toBeGreaterThanOrEqual(57);
    await playRounds({ right: 1 });
  }
  const { sources, gain } = speaker.sounds.at(-1);
  expect(sources[1].startsAt - sources[0].startsAt).toBeCloseTo(0.5);
  expect(gain.value).toBe(0.3);
});

test('a screen reader hears each slider in words, and steps it', async () => {
  const storage = await openSettings();
  for (const [name, actionName, before, after] of [
    ['Tempo', 'increment', '100 BPM', '105 BPM'],
    ['Volume', 'decrement', '80%', '75%'],
    ['Daily goal', 'increment', '20 answers', '25 answers'],
  ]) {
    // By the props themselves: a native view reads no `aria-value*`.
    const slider = () => screen.getByRole('adjustable', { name }).props;
    expect(slider().accessibilityValue).toEqual({ text: before });
    expect(slider().accessibilityActions).toContainEqual({ name: actionName });
    await act(async () =>
      slider().onAccessibilityAction({ nativeEvent: { actionName } }),
    );
    expect(slider().accessibilityValue).toEqual({ text: after });
  }
  await wait(20);
  await killAndReopen(storage);
  expect(screen.getByLabelText('Today: 0 of 25')).toBeVisible();
});

test('a slider moved with no drag to complete is saved', async () => {
  const storage = await openSettings();
  const [track] = screen.getByLabelText('Daily goal').children;
  fireEvent(track, 'valueChange', 45);
  await wait(20);
  await killAndReopen(storage);
  expect(screen.getByLabelText('Today: 0 of 45')).toBeVisible();
});

test('the steps stop at the limits, and the drill says when the volume is 0', async () => {
  await openSettings();
  await slide('Daily goal', 200);
  await slide('Volume', 0.05);
  await tap('Decrease volume');
  expect(button('Increase daily goal')).toBeDisabled();
  expect(button('Decrease volume')).toBeDisabled();
  await startDrill();
  expect(screen.getByText(/^Volume is 0/)).toBeVisible();
});

describe('reset', () => {
  test('check 11: empties the app and its storage, and keeps the timbre', async () => {
    const storage = await openApp();
    await finishLesson(18);
    await tap('Home');
    await tap('Settings');
    await choose('Organ');
    await resetProgress();
    expect(screen.getByText('Progress reset')).toBeVisible();
    await tap(/back$/);
    expect(screen.getByLabelText('Streak: 0 days')).toBeVisible();
    expect(storage.keys('archive')).toEqual([]);
    expect(storage.read('practice').progress).toEqual({
      lessons: {},
      calendar: {},
      tallies: {},
      memory: {},
    });

    await killAndReopen(storage);
    expect(screen.getByLabelText('Today: 0 of 20')).toBeVisible();
    await startLesson(/^Continue path, Lesson 1 of 5/);
    expect(timbreHeard()).toBe('organ');
  });

  test.each([
    'reset',
    '  Reset ',
    'RESET\u00A0',
    'ＲＥＳＥＴ',
    '\u200Freset\u200B',
  ])('takes %j', async typed => {
    await openSettings(storageWithPassed(3));
    await resetProgress(typed);
    await tap(/back$/);
    expect(button(/^Continue path, Lesson 1 of/)).toBeVisible();
  });

  test.each([
    ['', false],
    ['RES', false],
    ['reset!', true],
    ['rését', true],
    ['РЕСЕТ', true],
    ['<b>RESET</b>', true],
  ])('refuses %j', async (typed, isExplained) => {
    await openSettings(storageWithPassed(3));
    await resetProgress(typed);
    fireEvent(screen.getByDisplayValue(typed), 'submitEditing');
    await wait(20);
    expect(screen.queryByText(/^That is not RESET/) !== null).toBe(isExplained);
    await tap('Cancel');
    await tap(/back$/);
    expect(button(/^Continue path.*The tritone/)).toBeVisible();
  });

  test('that cannot be written says so, and deletes nothing', async () => {
    const storage = await openApp();
    await practise(3);
    await tap('Settings');
    const before = { ...storage.values };
    storage.before = failing(method => method === 'setItem');
    await resetProgress();
    expect(screen.getByText(/nothing was reset/)).toBeVisible();

    storage.before = () => {};
    await tap('Cancel');
    await tap(/back$/);
    await wait(10_000);
    expect(screen.getByLabelText('Today: 3 of 20')).toBeVisible();
    expect(storage.values).toEqual(before);
  });
});

test('Pitch range says what it does not move', async () => {
  await openApp();
  await tap('Settings');
  expect(
    screen.getByText(
      /Progressions and all that is in a key keep to the middle/,
    ),
  ).toBeVisible();
});
