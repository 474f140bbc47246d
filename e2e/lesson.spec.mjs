import { expect } from '@playwright/test';
import moment from 'moment';
import { passedLessons, readyFor } from '../testing/passedLessons.mjs';
import {
  EASY_LISTENING,
  audioTime,
  forgetNotes,
  hearPair,
  nameInterval,
  record,
} from './ear.mjs';
import {
  button,
  playRounds,
  startLesson,
  takeInTheScreen,
  test,
} from './learner.mjs';
import { unfoldUnits } from './path.mjs';
import { seedStorage } from './storage.mjs';

const peak = samples => Math.max(...samples.map(Math.abs));

test('checks 1, 4 and 9: a lesson is passed by ear, offline, and is there after a reload', async ({
  page,
  context,
}) => {
  await page.goto('./', { waitUntil: 'networkidle' });
  await expect(page.getByLabel('Streak: 0 days')).toBeVisible();
  await context.setOffline(true);
  await expect(button(page, 'Chords, Premium')).toBeVisible();
  await button(page, 'Lesson path').click();
  await unfoldUnits(page);
  await expect(page.getByRole('button', { name: ', available' })).toHaveCount(
    1,
  );
  await button(page, /back$/).click();
  await button(page, 'Progress').click();
  await expect(page.getByText('No practice yet')).toBeVisible();
  await button(page, /back$/).click();

  await startLesson(page);
  for (let round = 1; round <= 20; round++) {
    await expect(page.getByText(`Round ${round} of 20`)).toBeVisible();
    const pitches = await hearPair(page);
    pitches.forEach(pitch => expect(pitch).toBeCloseTo(Math.round(pitch), 1));
    await button(page, nameInterval(pitches)).click();
    await expect(page.getByRole('alert')).toContainText('Correct');
    await button(page, 'Next').click();
  }
  await expect(
    page.getByText('20 of 20', { exact: true }).last(),
  ).toBeVisible();
  await expect(page.getByText('5 lessons unlocked')).toBeVisible();
  await takeInTheScreen(page);
  await button(page, 'Home').click();
  await expect(page.getByLabel('Today: 20 of 20')).toBeVisible();
  await button(page, 'Progress').click();
  const chart = page.getByLabel(
    `Daily accuracy: ${moment().format('D MMM')} 100%`,
  );
  await expect(chart.locator('circle')).toHaveCount(1);

  await context.setOffline(false);
  await page.reload();
  await expect(page.getByLabel('Streak: 1 day')).toBeVisible();
  await button(page, 'Lesson path').click();
  await expect(button(page, /to an octave, passed, best 100%/)).toBeVisible();
  await expect(button(page, 'Seconds and thirds, available')).toBeEnabled();
});

test('checks 5 and 7: 15 of 20 unlocks nothing, and carries on yesterday’s streak', async ({
  page,
  baseURL,
}) => {
  const yesterday = moment().subtract(1, 'day').format('YYYY-MM-DD');
  await seedStorage(page, baseURL, {
    ...passedLessons(0, { [yesterday]: { answered: 10, correct: 5 } }),
    ...EASY_LISTENING,
  });
  await page.goto('./');
  await startLesson(page);
  await playRounds(page, { right: 15, skipped: 5 });
  await takeInTheScreen(page);
  await button(page, 'Home').click();
  await expect(page.getByLabel('Streak: 2 days')).toBeVisible();
  await button(page, 'Lesson path').click();
  await expect(button(page, /to an octave, available, best 75%/)).toBeVisible();
  await expect(button(page, 'Seconds and thirds, locked')).toBeVisible();
});

test('check 3: a piano note dies away, and after choosing the organ a prompt holds', async ({
  page,
}) => {
  async function decay() {
    await forgetNotes(page);
    await startLesson(page);
    await page.waitForFunction(() => window.microphone.noteStarts.length > 0);
    const start = await page.evaluate(() => window.microphone.noteStarts[0]);
    const level = async from =>
      peak(await record(page, start + from, start + from + 0.05));
    const ratio = (await level(0.5)) / (await level(0.02));
    await page.reload();
    return ratio;
  }
  await page.goto('./');
  expect(await decay()).toBeLessThan(0.7);
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Organ' }).click();
  await button(page, /back$/).click();
  expect(await decay()).toBeCloseTo(1, 1);
});

test('check 2: a falling guess and its answer play back from the same first note', async ({
  page,
  baseURL,
}) => {
  await seedStorage(page, baseURL, readyFor('lesson-07'));
  await page.goto('./');
  await startLesson(page);
  const hear = async () => (await hearPair(page)).map(Math.round);
  const prompt = await hear();
  const fall = prompt[0] - prompt[1] === 1 ? 4 : 1;
  await button(page, nameInterval([fall, 0])).click();
  await expect(
    page.getByText(`It was a ${nameInterval(prompt)}`),
  ).toBeVisible();
  await expect(
    page.getByText(`You said a ${nameInterval([fall, 0])}`),
  ).toHaveCSS('color', 'rgb(194, 51, 43)');

  await button(page, 'Play your guess').click();
  expect(await hear()).toEqual([prompt[0], prompt[0] - fall]);
  await button(page, 'Play the answer').click();
  expect(await hear()).toEqual(prompt);
});

test('Replay hammered does not clip, and leaving mid-sound leaves silence', async ({
  page,
}) => {
  await page.goto('./');
  await startLesson(page);
  await hearPair(page);
  const start = await audioTime(page);
  await button(page, 'Replay').click({ clickCount: 15, delay: 15 });
  await button(page, 'Quit').click();
  const quitAt = await audioTime(page);
  const hammered = peak(await record(page, start, Math.min(quitAt, start + 1)));
  expect(hammered).toBeGreaterThan(0.05);
  expect(hammered).toBeLessThan(0.89);
  expect(peak(await record(page, quitAt + 0.05, quitAt + 0.15))).toBe(0);

  await button(page, 'Quit').click();
  await expect(page.getByLabel('Today: 0 of 20')).toBeVisible();
});

test('a double tap acts once, even where the next screen has a button', async ({
  page,
}) => {
  await page.goto('./');
  await button(page, /^Continue path/).dblclick({ delay: 30 });
  await button(page, 'Start').dblclick({ delay: 30 });
  await takeInTheScreen(page);
  for (let round = 1; round <= 20; round++) {
    await expect(page.getByText(`Round ${round} of 20`)).toBeVisible();
    await button(page, 'Skip').dblclick();
    await button(page, 'Next').dblclick({ delay: 30 });
  }
  await expect(page.getByText('0% accuracy')).toBeVisible();
  await takeInTheScreen(page);
  await button(page, 'Home').click();
  await expect(page.getByLabel('Today: 20 of 20')).toBeVisible();
});
