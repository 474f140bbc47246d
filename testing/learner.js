import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Platform } from 'react-native';
import { App } from '../src/App';
import { ITEMS } from '../src/redux/catalogue/catalogue';
import { createBilling } from '../src/redux/entitlement/billing';
import { createTestShop } from '../src/redux/entitlement/testShop';
import { launch } from '../src/redux/app/launch';
import { createMicrophone } from '../src/redux/microphone/microphone';
import { createAudio } from '../src/redux/playback/audio';
import { speaker } from './fakeAudioApi';
import { createFakeStorage } from './fakeStorage';
import { identify, identifyInKey } from './identify.mjs';
import { passedLessons, readyFor } from './passedLessons.mjs';
import { room } from './room';
import { lastByRole } from './shown';
import { seededRandom } from '../src/redux/base/random';

/** Drives the whole app as a learner does: by what is shown and what is heard. */

export const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

let app;

/** For a test that must be told what it cannot hear. */
export let appStore;

/** The store behind the app that was opened last. */
export let appShop;

export const shopWith = rows => createTestShop({ platform: Platform.OS, rows });

/** A store at which the learner has already bought these plans. */
export const shopOwning = (...plans) =>
  shopWith(
    plans.map(plan => ({
      plan,
      state: 'purchased',
      boughtAt: Date.now(),
      isFinished: true,
    })),
  );

export async function openApp(
  storage = createFakeStorage(),
  shop = shopWith([]),
) {
  appShop = shop;
  jest.spyOn(BackHandler, 'addEventListener');
  const audio = createAudio();
  const device = {
    audio,
    microphone: createMicrophone(audio),
    billing: createBilling(shop.iap),
    storage,
    clock: Date,
    random: seededRandom(7),
  };
  appStore = launch(device);
  app = <App store={appStore} />;
  render(app);
  await wait(50);
  return storage;
}

/** As Android does for a change of text size: new screens on the same JavaScript. */
export async function recreateScreens() {
  screen.unmount();
  render(app);
  await wait(50);
}

/** Ends the app with no warning. */
export function kill() {
  screen.unmount();
  // Clearing the timers also winds the fake clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  jest.clearAllMocks();
  speaker.reset();
  room.reset(room.permission);
}

/** Kills the app, and opens it again on what had been written. */
export function killAndReopen(storage, shop = shopWith(appShop.rows())) {
  const written = createFakeStorage(storage.values);
  kill();
  return openApp(written, shop);
}

/** The topmost button of that name, which is a dialog's if one is open. */
export const button = name => lastByRole('button', name);

export async function tap(name) {
  fireEvent.press(
    typeof name === 'object' && 'props' in name ? name : button(name),
  );
  await wait(20);
}

export const openWithPremium = storage =>
  openApp(storage, shopOwning('lifetime'));

export const tick = name => tap(screen.getByRole('checkbox', { name }));

export const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export const choose = name => tap(screen.getByRole('radio', { name }));

export const setAppState = state =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    ),
  );

export async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
  await wait(20);
}

export const pressSystemBack = () =>
  act(async () => BackHandler.addEventListener.mock.calls.at(-1)[1]());

/** The sounds that have a button on the screen. */
function choicesShown() {
  const names = new Set(
    screen.root
      .findAll(node => node.type === 'View' && node.props.role === 'button')
      .map(node => node.props.accessibilityLabel),
  );
  return ITEMS.filter(item => names.has(item.spoken));
}

/** The sounds that the speaker last played, after any key, told from its samples alone. */
export function heardItems(items = ITEMS) {
  const { key, steps } = speaker.lastPhrases();
  return key.length > 0
    ? identifyInKey(steps, key.at(-1)[0], items)
    : [identify(steps, items)];
}

export const heardItem = () => heardItems()[0];

export const heardName = () => heardItem().spoken;

/** Waits for the question that follows a key. */
export async function hearOutTheKey() {
  const { leadSeconds } = speaker.lastPhrases();
  if (leadSeconds > 0) {
    await wait(1000 * leadSeconds);
  }
}

/** The right answer to each part of the round. A line of chords starts on a given tonic. */
export function heardAnswers() {
  const isLine = screen.queryByLabelText('Check') !== null;
  if (isLine && screen.queryByLabelText(/^Bass note 1 is given/)) {
    const { key, steps } = speaker.lastPhrases();
    const bass = steps.slice(1).map(([lowest]) => [lowest]);
    return identifyInKey(bass, key.at(-1)[0], ITEMS);
  }
  const heard = heardItems(
    isLine ? ITEMS.filter(item => item.track !== 'cadence') : ITEMS,
  );
  return heard.slice(heard[0].track === 'numeral' ? 1 : 0);
}

/** Taps answers, and Check after several. */
export async function giveAnswers(items) {
  await hearOutTheKey();
  for (const { spoken } of items) {
    await tap(spoken);
  }
  if (items.length > 1) {
    await tap('Check');
  }
}

export const answerRight = () => giveAnswers(heardAnswers());

/** Another of the buttons of a sound's track. */
export const otherThan = heard =>
  choicesShown().find(item => item !== heard && item.track === heard.track);

/** @returns the first name that was tapped. */
export async function answerWrong() {
  const guesses = heardAnswers().map(otherThan);
  await giveAnswers(guesses);
  return guesses[0].spoken;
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

/** Taps something that opens a lesson, and passes over Meet the sounds if that shows. */
export async function startLesson(name = /^Continue path/) {
  await tap(name);
  if (screen.queryByText('Meet the sounds')) {
    await tap('Start');
  }
}

/** From Home and back: part of a lesson, all answered right. */
export async function practise(rounds) {
  await startLesson();
  await playRounds({ right: rounds });
  await quit();
}

/** From Home to the Summary of the next lesson. */
export async function finishLesson(right) {
  await startLesson();
  await playRounds({ right, wrong: 20 - right });
}

export async function resetProgress(typed = 'RESET') {
  await tap('Reset all progress');
  type('Type RESET to confirm', typed);
  await tap('Reset');
}

export const storageWithPassed = (count, ...except) =>
  createFakeStorage(passedLessons(count, {}, except));

export const storageReadyFor = id => createFakeStorage(readyFor(id));
