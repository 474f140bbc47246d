import { expect } from '@playwright/test';
import { showSystemBars } from './bars.mjs';
import { eraseRecording, hearPatterns, hearRhythm } from './ear.mjs';
import { doubleTheText } from './largeText.mjs';
import {
  button,
  giveAnswers,
  openReadyFor,
  startLesson,
  tabTo,
  takeInTheScreen,
  tapUnhurried,
  test,
} from './learner.mjs';
import {
  nextRhythm,
  pad,
  repeatKey,
  takeInTheResult,
  tapAndHoldKey,
  tapWithFingers,
  untilPadOpens,
} from './tapper.mjs';

test.describe.configure({ mode: 'parallel' });

const expectAllRight = page =>
  expect(page.getByRole('alert')).toContainText(/(\d) of \1 right/, {
    timeout: 15_000,
  });

/** Stops the date, so that a press is just after the result however busy the machine is. Gives what restarts it. */
async function stopTheDate(page) {
  const realNow = await page.evaluateHandle(() => {
    const { now } = Date;
    const stopped = now();
    Date.now = () => stopped;
    return now;
  });
  return () =>
    realNow.evaluate(now => {
      Date.now = now;
    });
}

async function expectNothingPressed(page) {
  await takeInTheResult(page);
  await expect(page.getByText('Round 1 of 8')).toBeVisible();
  await expectAllRight(page);
  expect(await page.evaluate(() => window.microphone.noteStarts)).toEqual([]);
}

test('a lesson is tapped back by ear with two fingers, with the CPU slowed six times', async ({
  page,
  baseURL,
}) => {
  await openReadyFor(page, baseURL, 'lesson-113');
  await page.evaluate(() => {
    window.fingers = new Set();
    window.addEventListener('touchstart', ({ touches }) =>
      window.fingers.add(touches.length),
    );
  });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await startLesson(page);
  for (let round = 0; round < 8; round++) {
    await tapWithFingers(page, (await hearRhythm(page)).notes);
    await expectAllRight(page);
    await nextRhythm(page);
  }
  await expect(page.getByText('32 of 32').last()).toBeVisible();
  expect(await page.evaluate(() => [...window.fingers])).toEqual([1, 2]);
  await takeInTheScreen(page);
  await button(page, 'Home').click();
  await expect(button(page, /^Continue path.*Held notes/)).toBeVisible();
});

/** Reaches a right result with one key and Tab. The key is left down, and the date stopped. */
async function tapRoundWith(page, url, key) {
  await openReadyFor(page, url, 'lesson-113');
  await tabTo(page, button(page, /^Continue path/));
  await page.keyboard.press(key);
  await expect(button(page, 'Start')).toBeFocused();
  await takeInTheScreen(page);
  await page.keyboard.press(key);
  const { notes } = await hearRhythm(page);
  await untilPadOpens(page);
  await expect(pad(page)).toBeFocused();
  const restartTheDate = await stopTheDate(page);
  await tapAndHoldKey(page, key, notes);
  await expectAllRight(page);
  await expect(button(page, 'Next')).toBeFocused();
  await eraseRecording(page);
  return restartTheDate;
}

for (const key of ['Enter', 'Space']) {
  test(`a round is tapped from the keyboard, and a late ${key} presses nothing`, async ({
    page,
    baseURL,
  }) => {
    const restartTheDate = await tapRoundWith(page, baseURL, key);
    await page.keyboard.up(key);
    await page.keyboard.press(key);
    await expectNothingPressed(page);
    await restartTheDate();
    await page.keyboard.press(key);
    await expect(page.getByText('Round 2 of 8')).toBeVisible();
  });

  test(`${key} held from the last tap presses nothing`, async ({
    page,
    baseURL,
  }) => {
    const restartTheDate = await tapRoundWith(page, baseURL, key);
    await restartTheDate();
    await repeatKey(page, key, 1200);
    await expectNothingPressed(page);
  });
}

test('touches just after the result press nothing', async ({
  page,
  baseURL,
}) => {
  await openReadyFor(page, baseURL, 'lesson-113');
  await startLesson(page);
  const { notes } = await hearRhythm(page);
  const restartTheDate = await stopTheDate(page);
  await tapWithFingers(page, notes);
  await expectAllRight(page);
  await eraseRecording(page);
  for (const name of ['Play the answer', 'Replay', 'Next', 'Quit']) {
    await button(page, name).tap();
  }
  await expectNothingPressed(page);
  await expect(button(page, 'Keep going')).toBeHidden();

  await restartTheDate();
  await button(page, 'Next').tap();
  await expect(page.getByText('Round 2 of 8')).toBeVisible();
});

test('a rhythm is taken down by ear', async ({ page, baseURL }) => {
  await openReadyFor(page, baseURL, 'lesson-126');
  await startLesson(page);
  await giveAnswers(page, await hearPatterns(page));
  await expectAllRight(page);
});

test('in 200% text on the smallest phone, two bars to read are in view with the pad and controls', async ({
  page,
  baseURL,
}) => {
  const bars = { top: 20, bottom: 0 };
  await page.setViewportSize({ width: 320, height: 568 });
  await doubleTheText(page);
  await showSystemBars(page, bars);
  await openReadyFor(page, baseURL, 'lesson-123');
  await startLesson(page);
  async function expectInView(when) {
    for (const each of [
      page.getByRole('img', { name: /^Staff/ }),
      ...['Tap here', 'Replay', 'Skip', 'Quit'].map(name => button(page, name)),
    ]) {
      await expect.soft(each, when).toBeInViewport({ ratio: 1, timeout: 2000 });
    }
  }
  // Several rounds, since only some rhythms take two lines.
  for (let round = 1; round < 8; round++) {
    await untilPadOpens(page);
    await expectInView(`round ${round}`);
    await tapUnhurried(page, 'Skip');
    await tapUnhurried(page, 'Next');
  }
  await pad(page).tap();
  await page.getByText(/^That was one tap/).waitFor();
  await expectInView('asked again');
});
