import { expect } from '@playwright/test';
import { hiddenControls, showSystemBars } from './bars.mjs';
import { launchOptions } from './chromium.mjs';
import { doubleTheText } from './largeText.mjs';
import {
  button,
  openReadyFor,
  playRounds,
  startLesson,
  takeInTheScreen,
  tapUnhurried,
  test,
} from './learner.mjs';
import { installSinger, isCapturing, timesAsked } from './microphone.mjs';
import {
  listeningSign,
  nextRound,
  singRound,
  startSingingLesson,
} from './singer.mjs';

const { args, ...chromium } = launchOptions();

test.describe.configure({ mode: 'parallel' });
// Where no singer is installed, the browser has a microphone and refuses it.
test.use({
  launchOptions: {
    ...chromium,
    args: [
      ...args,
      '--use-fake-device-for-media-stream',
      '--deny-permission-prompts',
    ],
  },
});

for (const [kind, id, rounds, count] of [
  ['single-note', 'lesson-97', 10, 1],
  ['melody', 'lesson-103', 6, 3],
]) {
  test(`a ${kind} lesson is passed by singing, and then nothing is capturing`, async ({
    page,
    baseURL,
  }) => {
    await page.addInitScript(installSinger);
    await startSingingLesson(page, baseURL, id);
    for (let round = 0; round < rounds; round++) {
      await singRound(page, { count });
      expect(await isCapturing(page)).toBe(true);
      await nextRound(page);
    }
    await expect(button(page, 'Next lesson')).toBeVisible();
    await expect.poll(() => isCapturing(page)).toBe(false);
  });
}

test('the browser’s refusal gets its reason, and the rest of the app still works', async ({
  page,
}) => {
  await page.goto('./');
  for (const name of [/^Singing/, 'Start', 'Continue']) {
    await tapUnhurried(page, name);
  }
  await expect(page.getByText('The microphone is not allowed')).toBeVisible();
  await expect(page.getByText(/^Allow it for this site/)).toBeVisible();
  await expect(button(page, 'Continue')).toBeEnabled();
  await tapUnhurried(page, /back$/);
  await tapUnhurried(page, /back$/);
  await takeInTheScreen(page);
  await startLesson(page);
  await expect(button(page, 'Skip')).toBeEnabled();
});

test('the microphone is not asked for until the learner agrees to sing', async ({
  page,
  baseURL,
}) => {
  await page.addInitScript(installSinger);
  await openReadyFor(page, baseURL, 'lesson-01');
  await startLesson(page);
  await playRounds(page, { right: 0, skipped: 2 });
  for (const name of [
    ...['Quit', 'Quit'],
    ...['Settings', /back$/, 'Progress', /back$/, 'Lesson path', /back$/],
    ...[/^Singing/, 'Start'],
  ]) {
    await tapUnhurried(page, name);
  }
  await expect(page.getByText(/nothing is recorded or sent/)).toBeVisible();
  expect(await timesAsked(page)).toBe(0);

  await tapUnhurried(page, 'Continue');
  await expect.poll(() => timesAsked(page)).toBeGreaterThan(0);
});

test('in 200% text on the smallest phone, sight-singing’s controls are in view', async ({
  page,
  baseURL,
}) => {
  const bars = { top: 20, bottom: 0 };
  async function expectInView(control) {
    for (const each of [
      control,
      ...['Replay', 'Skip', 'Quit'].map(name => button(page, name)),
    ]) {
      await expect(each).toBeInViewport({ ratio: 1 });
    }
    expect(await hiddenControls(page, bars)).toEqual([]);
  }
  await page.setViewportSize({ width: 320, height: 568 });
  await doubleTheText(page);
  await showSystemBars(page, bars);
  await page.addInitScript(installSinger);
  await startSingingLesson(page, baseURL, 'lesson-110');
  // Ready shows while the room is heard too, before the key sounds.
  await page.getByText('Playing', { exact: true }).waitFor();
  await button(page, 'Ready').waitFor();
  await expectInView(button(page, 'Ready'));
  await button(page, 'Ready').click();
  await expectInView(listeningSign(page));
});
