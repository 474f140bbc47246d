import KeepAwake from '@sayem314/react-native-keep-awake/NativeKCKeepAwake';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  answerRight,
  answerWrong,
  button,
  heardName,
  openApp,
  playRounds,
  pressSystemBack,
  quit,
  storageWithPassed,
  startLesson,
  tap,
  wait,
} from '../../../testing/learner';
import { ITEMS } from '../../redux/catalogue/catalogue';

const semitonesOf = name => ITEMS.find(item => item.name === name).semitones[1];

const INK = '#1D1B26';
const RED = '#C2332B';
const GREEN = '#177A4B';

async function openLesson(order = 1) {
  const storage = await openApp(storageWithPassed(order - 1));
  await startLesson();
  return storage;
}

/** Presses that all land before React can draw the result of the first. */
async function tapAtOnce(...names) {
  const buttons = names.map(button);
  await act(async () => buttons.forEach(each => fireEvent.press(each)));
  await wait(20);
}

test.each([
  [1, 'ascending', 'Ascending'],
  [7, 'descending', 'Descending'],
  [10, 'harmonic', 'Harmonic'],
])(
  'check 2: a wrong answer in lesson %i, %s, shows red and plays back both sounds',
  async (order, mode, shown) => {
    await openLesson(order);
    const prompt = speaker.lastHeard();
    const name = heardName();
    expect(prompt.mode).toBe(mode);
    expect(screen.getByText(shown)).toBeVisible();

    const guess = await answerWrong();
    expect(screen.getByText(RegExp(`^It was an? ${name}$`, 'i'))).toHaveStyle({
      color: INK,
    });
    expect(
      screen.getByText(RegExp(`^You said an? ${guess}$`, 'i')),
    ).toHaveStyle({ color: RED });
    expect(button(`${guess}, your guess, wrong`)).toHaveStyle({
      backgroundColor: RED,
    });
    expect(button(`${name}, right answer`)).toHaveStyle({
      backgroundColor: GREEN,
    });
    const error = semitonesOf(guess) - semitonesOf(name);
    expect(screen.getByText(/^Your guess, /)).toHaveTextContent(
      new RegExp(
        `is ${Math.abs(error)} semitones? too ${error > 0 ? 'wide' : 'narrow'}`,
      ),
    );

    await tap('Play your guess');
    expect(heardName()).toBe(guess);
    expect(speaker.lastHeard()).toEqual({
      mode,
      pitches: [prompt.pitches[0], expect.any(Number)],
    });
    await tap('Play the answer');
    expect(speaker.lastHeard()).toEqual(prompt);
  },
);

test('a right answer is green, locks the answers, and is spoken once the prompt is cut', async () => {
  await openLesson();
  expect(button('Next')).toBeDisabled();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  const name = heardName();
  await answerRight();
  await wait(10);

  expect(screen.getByText(`Correct: ${name}`)).toHaveStyle({ color: INK });
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringMatching(`^Correct: ${name}\\. `)],
  ]);
  expect(speaker.sounding()).toBe(0);
  expect(button('Skip')).toBeDisabled();
  await tap(name === 'Octave' ? 'Major third' : 'Octave');
  expect(screen.getByLabelText('Score: 1 of 1')).toBeVisible();
  await tap('Next');
  await wait(10);
  expect(screen.getByText('Round 2 of 20')).toBeVisible();
  expect(speaker.sounding()).toBe(1);
});

test('a skip reveals the sound and its song for that direction, and counts as wrong', async () => {
  const storage = await openLesson(7);
  const name = heardName();
  const song = {
    'Minor second': /^Für Elise/,
    'Major second': /^Mary Had a Little Lamb/,
    'Minor third': /^Hey Jude/,
    'Major third': /^Symphony No. 5/,
  }[name];
  await tap('Skip');
  expect(screen.getByText(RegExp(`^It was an? ${name}$`, 'i'))).toBeVisible();
  expect(screen.getByText(song)).toBeVisible();
  expect(screen.queryByLabelText('Play your guess')).toBeNull();
  expect(storage.days()).toEqual({
    '2027-01-05': { answered: 1, correct: 0 },
  });
});

test('Replay hammered plays the same prompt, one at a time', async () => {
  await openLesson();
  const [first] = speaker.sounds;
  for (let i = 0; i < 15; i++) {
    await tap('Replay');
  }
  await tapAtOnce('Replay', 'Replay', 'Replay');
  await wait(30);
  expect(speaker.sounds).toHaveLength(19);
  expect(speaker.sounding()).toBe(1);
  expect(speaker.sounds.at(-1).sources[1].samples).toEqual(
    first.sources[1].samples,
  );
  expect(screen.getByText('Round 1 of 20')).toBeVisible();
});

test.each([true, false])(
  'with reduce motion %s, the speaker moves only if it may',
  async isReduced => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReduced);
    const timing = jest.spyOn(Animated, 'timing');
    await openLesson();
    await playRounds({ right: 2 });
    expect(timing.mock.calls.length === 0).toBe(isReduced);
  },
);

describe('a double tap acts once', () => {
  test('on Start, an answer and Next', async () => {
    const storage = await openApp();
    await tapAtOnce(/^Continue path/, /^Continue path/);
    await tapAtOnce('Start', 'Start');
    expect(speaker.sounds).toHaveLength(1);

    const name = heardName();
    await tapAtOnce(name, name, 'Skip');
    expect(screen.getByText(`Correct: ${name}`)).toBeVisible();
    await tapAtOnce('Next', 'Next');
    expect(screen.getByText('Round 2 of 20')).toBeVisible();
    expect(speaker.sounds).toHaveLength(2);

    await quit();
    expect(screen.getByLabelText('Today: 1 of 20')).toBeVisible();
    expect(storage.read('archive/0/1').session.attempts).toHaveLength(1);
  });

  test('on the last Next, and on Retry missed', async () => {
    await openLesson();
    await playRounds({ wrong: 19 });
    await answerRight();
    await tapAtOnce('Next', 'Next');
    expect(screen.getByText('1 of 20')).toBeVisible();
    await tapAtOnce('Retry missed', 'Retry missed');
    expect(speaker.sounds).toHaveLength(21);
    await quit();
    expect(button(/^Continue path/)).toBeVisible();
  });

  test('when its second half lands on the screen that the first opened', async () => {
    const touch = timeStamp => ({
      timeStamp,
      nativeEvent: { pageX: 100, pageY: 600 },
    });
    await openApp();
    await tap(/^Continue path/);
    fireEvent.press(button('Start'), touch(1000));
    await wait(20);
    fireEvent.press(button('Skip'), touch(1150));
    expect(button('Next')).toBeDisabled();
    fireEvent.press(button('Skip'), touch(1500));
    expect(button('Next')).toBeDisabled();
    fireEvent.press(button('Skip'), touch(1650));
    expect(button('Next')).toBeEnabled();
  });

  test('and so do two Enters on Next, though the focus has moved to an answer', async () => {
    await openLesson();
    await answerRight();
    fireEvent.press(button('Next'), { timeStamp: 5000 });
    await wait(100);
    fireEvent.press(button('Minor second'), { timeStamp: 5100 });
    expect(button('Next')).toBeDisabled();
  });

  test.each([
    ['tap', { pageX: 300, pageY: 700 }],
    ['Enter', {}],
  ])(
    'a slow second %s on the last Next leaves the Summary',
    async (_, nativeEvent) => {
      await openLesson();
      await playRounds({ right: 19 });
      await answerRight();
      fireEvent.press(button('Next'), { timeStamp: 9000, nativeEvent });
      await wait(450);
      fireEvent.press(button('Home'), { timeStamp: 9450, nativeEvent });
      await wait(50);
      expect(screen.getByText('Lesson passed')).toBeVisible();
      expect(button('Home')).toBeVisible();
    },
  );
});

describe('quitting', () => {
  test.each([
    ['Quit', () => tap('Quit')],
    ['System back', pressSystemBack],
  ])('%s asks first, and Keep going replays the prompt', async (_, leave) => {
    await openLesson();
    await playRounds({ right: 2 });
    const prompt = speaker.lastHeard();
    await leave();
    await wait(30);
    expect(screen.getByText(/You keep the 2 rounds/)).toBeVisible();
    expect(speaker.sounding()).toBe(0);

    await tap('Keep going');
    expect(screen.getByText('Round 3 of 20')).toBeVisible();
    expect(speaker.sounding()).toBe(1);
    expect(speaker.lastHeard()).toEqual(prompt);
  });

  test('mid-sound leaves silence, frees the speaker and lets the screen sleep', async () => {
    await openLesson();
    expect(speaker.hasFocus).toBe(true);
    expect(KeepAwake.activate).toHaveBeenCalledTimes(1);
    expect(KeepAwake.deactivate).not.toHaveBeenCalled();
    await quit();
    expect(speaker.sounding()).toBe(0);
    expect(speaker.hasFocus).toBe(false);
    expect(KeepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  test('before the output has woken, nothing sounds afterwards', async () => {
    speaker.resume = 500;
    await openLesson();
    await quit();
    await wait(3000);
    expect(speaker.sounds).toEqual([]);
    expect(speaker.hasFocus).toBe(false);
  });

  test('with no answers leaves no trace', async () => {
    const storage = await openApp();
    const before = { ...storage.values };
    await startLesson();
    await quit();
    expect(storage.values).toEqual(before);
  });

  test('after the last answer goes to the summary without asking', async () => {
    await openLesson();
    await playRounds({ right: 19 });
    await answerRight();
    await tap('Replay');
    await pressSystemBack();
    await wait(30);
    expect(screen.getByText('20 of 20')).toBeVisible();
    expect(speaker.sounding()).toBe(0);
  });
});
