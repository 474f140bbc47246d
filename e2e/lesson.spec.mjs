import { expect } from '@playwright/test';
import { passedLessons } from '../testing/passedLessons.mjs';
import { audioTime, hearPair, nameInterval, record } from './ear.mjs';
import { button, tapUnhurried, test } from './learner.mjs';
import { seedStorage } from './storage.mjs';

const peak = samples => Math.max(...samples.map(Math.abs));

test('checks 4 and 9: a lesson is passed by ear, offline, and is there after a reload', async ({
  page,
  context,
}) => {
  await page.goto('./', { waitUntil: 'networkidle' });
  await expect(page.getByLabel('Streak: 0 days')).toBeVisible();
  await context.setOffline(true);

  await button(page, /^Continue path/).click();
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
  await expect(page.getByText('Lesson unlocked')).toBeVisible();
  await tapUnhurried(page, 'Home');
  await expect(page.getByLabel('Today: 20 of 20')).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await expect(page.getByLabel('Streak: 1 day')).toBeVisible();
  await button(page, 'Lesson path').click();
  await expect(button(page, /octave, passed, best 100%/)).toBeVisible();
  await expect(button(page, 'Seconds and thirds, available')).toBeEnabled();
});

test('check 2: a falling guess and its answer play back from the same first note', async ({
  page,
  baseURL,
}) => {
  await seedStorage(page, baseURL, passedLessons(6));
  await page.goto('./');
  await button(page, /^Continue path/).click();
  const hear = async () => (await hearPair(page)).map(Math.round);
  const prompt = await hear();
  const fall = prompt[0] - prompt[1] === 1 ? 4 : 1;
  await button(page, nameInterval([fall, 0])).click();
  await expect(page.getByText(`It was ${nameInterval(prompt)}`)).toHaveCSS(
    'color',
    'rgb(194, 51, 43)',
  );

  await button(page, 'Play your guess').click();
  expect(await hear()).toEqual([prompt[0], prompt[0] - fall]);
  await button(page, 'Play the answer').click();
  expect(await hear()).toEqual(prompt);
});

test('Replay hammered does not clip, and leaving mid-sound leaves silence', async ({
  page,
}) => {
  await page.goto('./');
  await button(page, /^Continue path/).click();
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
  for (let round = 1; round <= 20; round++) {
    await expect(page.getByText(`Round ${round} of 20`)).toBeVisible();
    await button(page, 'Skip').dblclick();
    await button(page, 'Next').dblclick({ delay: 30 });
  }
  await expect(page.getByText('0% accuracy')).toBeVisible();
  await tapUnhurried(page, 'Home');
  await expect(page.getByLabel('Today: 20 of 20')).toBeVisible();
});
