import { act, screen } from '@testing-library/react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  answerRight,
  button,
  openApp,
  playRounds,
  recreateScreens,
  setAppState,
  startLesson,
  tap,
  wait,
} from '../../../testing/learner';

const emit = (name, event) => act(async () => speaker.emit(name, event));
const phoneRings = () => emit('interruption', { type: 'began' });

async function openLesson() {
  const storage = await openApp();
  await startLesson();
  return storage;
}

test.each([
  ['a call', phoneRings],
  [
    'unplugging headphones',
    () => emit('routeChange', { reason: 'OldDeviceUnavailable' }),
  ],
  ['going to the background', () => setAppState('background')],
])(
  '%s pauses, and Resume replays the prompt with the pause left off the time',
  async (_, interrupt) => {
    const storage = await openLesson();
    const prompt = speaker.lastHeard();
    await wait(380);
    await interrupt();
    await wait(30);
    expect(speaker.sounding()).toBe(0);

    await wait(60_000);
    await emit('interruption', { type: 'ended', shouldResume: true });
    await setAppState('active');
    expect(speaker.sounds).toHaveLength(1);
    expect(button('Octave')).toBeDisabled();
    expect(button('Skip')).toBeDisabled();

    await tap('Resume');
    expect(speaker.sounding()).toBe(1);
    expect(speaker.lastHeard()).toEqual(prompt);
    await wait(580);
    await answerRight();
    expect(
      storage.read('practice').sessions.active.attempts[0].responseMs,
    ).toBe(1000);
  },
);

test.each([
  ['suspend', 'Resume'],
  ['close', 'Resume'],
  ['close', 'Replay'],
])(
  'an unannounced %s mid-prompt pauses, and the first %s sounds',
  async (stop, name) => {
    await openLesson();
    const prompt = speaker.lastHeard();
    await wait(300);
    await speaker.contexts.at(-1)[stop]();
    await wait(100);
    expect(button('Resume')).toBeVisible();
    expect(button('Octave')).toBeDisabled();

    await tap(name);
    expect(speaker.sounds).toHaveLength(2);
    expect(speaker.sounding()).toBe(1);
    expect(speaker.lastHeard()).toEqual(prompt);
    await wait(3000);
    expect(button('Octave')).toBeEnabled();
  },
);

test('a close after the prompt does not pause, and the first Replay sounds', async () => {
  await openLesson();
  await wait(2000);
  await speaker.contexts.at(-1).close();
  await wait(3000);
  expect(button('Octave')).toBeEnabled();
  await tap('Replay');
  expect(speaker.sounding()).toBe(1);
});

test('a stream that is slow to start does not pause', async () => {
  speaker.startingMs = 600;
  await openLesson();
  await wait(3000);
  expect(button('Octave')).toBeEnabled();
});

test('a stream that stops before it has started pauses', async () => {
  speaker.startingMs = 600;
  await openLesson();
  speaker.contexts.at(-1).halt();
  await wait(2000);
  expect(button('Resume')).toBeVisible();
});

test('plugging headphones in does not pause', async () => {
  await openLesson();
  await emit('routeChange', { reason: 'NewDeviceAvailable' });
  expect(button('Octave')).toBeEnabled();
});

test('a call during a result keeps the result, and the next round sounds', async () => {
  await openLesson();
  await answerRight();
  await phoneRings();
  expect(screen.getByText(/^Correct/)).toBeVisible();
  await tap('Next');
  expect(speaker.sounds).toHaveLength(2);
  expect(button('Octave')).toBeEnabled();
});

test.each(['rejects', 'hangs'])(
  'if the output %s, nothing can be answered until Replay brings sound back',
  async fault => {
    speaker.resume = fault;
    await openLesson();
    expect(button('Octave')).toBeDisabled();
    await wait(2000);
    expect(screen.getByText('Sound unavailable')).toBeVisible();
    expect(button('Octave')).toBeDisabled();
    expect(button('Skip')).toBeDisabled();

    speaker.resume = 'works';
    await tap('Replay');
    expect(screen.queryByText('Sound unavailable')).toBeNull();
    await answerRight();
    expect(screen.getByText(/^Correct/)).toBeVisible();
  },
);

test('Resume during the call says that sound is unavailable', async () => {
  await openLesson();
  await phoneRings();
  speaker.resume = 'rejects';
  await tap('Resume');
  expect(screen.getByText('Sound unavailable')).toBeVisible();
  expect(button('Octave')).toBeDisabled();
});

test('in the background the output closes without waiting for a timer', async () => {
  await openApp();
  await startLesson();
  await setAppState('background');
  expect(speaker.contexts.map(({ state }) => state)).toEqual(['closed']);
});

test('an output that is waking stays closed in the background', async () => {
  speaker.resume = 100;
  await openLesson();
  await setAppState('background');
  await wait(3000);
  expect(speaker.contexts.map(({ state }) => state)).toEqual(['closed']);
  expect(speaker.hasFocus).toBe(false);
});

test('when Android recreates the screens mid-drill, the answers stay and a new drill starts', async () => {
  await openApp();
  await startLesson();
  await playRounds({ right: 2 });
  await recreateScreens();
  expect(speaker.sounding()).toBe(0);
  expect(screen.getByLabelText('Today: 2 of 20')).toBeVisible();
  await startLesson();
  expect(screen.getByText('Round 1 of 20')).toBeVisible();
});
