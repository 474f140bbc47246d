import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';
import { App } from '../src/App';
import { launch } from '../src/redux/launch';
import { createAudio } from '../src/redux/playback/audio';
import { speaker } from './fakeAudioApi';
import { createFakeStorage } from './fakeStorage';
import { INTERVAL_NAMES } from './intervalNames.mjs';
import { passedLessons } from './passedLessons.mjs';
import { seededRandom } from './seededRandom';

/** Drives the whole app as a learner does: by what is shown and what is heard. */

export const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

export async function openApp(storage = createFakeStorage()) {
  jest.spyOn(BackHandler, 'addEventListener');
  const device = {
    audio: createAudio(),
    storage,
    clock: Date,
    random: seededRandom(7),
  };
  render(<App store={launch(device)} />);
  await wait(50);
  return storage;
}

/** Ends the app with no warning, and opens it again on what had been written. */
export async function killAndReopen(storage) {
  const written = createFakeStorage(storage.values);
  screen.unmount();
  // Clearing the timers also winds the fake clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  jest.clearAllMocks();
  speaker.reset();
  return openApp(written);
}

/** The topmost button of that name, which is a dialog's if one is open. */
export const button = name => screen.getAllByRole('button', { name }).at(-1);

export async function tap(name) {
  fireEvent.press(
    typeof name === 'object' && 'props' in name ? name : button(name),
  );
  await wait(20);
}

export const choose = name => tap(screen.getByRole('radio', { name }));

export const setAppState = state =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    ),
  );

export const pressSystemBack = () =>
  act(async () => BackHandler.addEventListener.mock.calls.at(-1)[1]());

export function heardInterval() {
  const [first, second] = speaker.lastHeard().pitches;
  return INTERVAL_NAMES[Math.abs(second - first)];
}

export const answerRight = () => tap(heardInterval());

/** @returns the name that was tapped. */
export async function answerWrong() {
  const others = INTERVAL_NAMES.filter(name => name !== heardInterval());
  const name = others.find(other => screen.queryByLabelText(other));
  await tap(name);
  return name;
}

export async function playRounds({ right = 0, wrong = 0 }) {
  for (let round = 0; round < right + wrong; round++) {
    await (round < right ? answerRight() : answerWrong());
    await tap('Next');
  }
}

export async function quit() {
  await tap('Quit');
  await tap('Quit');
}

/** From Home and back: part of a lesson, all answered right. */
export async function practise(rounds) {
  await tap(/^Continue path/);
  await playRounds({ right: rounds });
  await quit();
}

/** From Home to the Summary of the next lesson. */
export async function finishLesson(right) {
  await tap(/^Continue path/);
  await playRounds({ right, wrong: 20 - right });
}

export async function resetProgress(typed = 'RESET') {
  await tap('Reset all progress');
  fireEvent.changeText(screen.getByLabelText('Type RESET to confirm'), typed);
  await tap('Reset');
}

export const storageWithPassed = count =>
  createFakeStorage(passedLessons(count));
