import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { button, test } from './learner.mjs';
import { seedStorage } from './storage.mjs';

const version1 = JSON.parse(
  readFileSync('src/redux/persistence/fixtures/version-1.json', 'utf8'),
);

test('a reload mid-drill keeps the answers', async ({ page }) => {
  await page.goto('./');
  await button(page, /^Continue path/).click();
  for (let round = 0; round < 3; round++) {
    await button(page, 'Skip').click();
    await button(page, 'Next').click();
  }
  // Saving follows the tap, and a script can reload faster than any learner.
  await page.waitForTimeout(500);
  await page.reload();
  await expect(page.getByLabel('Today: 3 of 20')).toBeVisible();
});

test('a second tab waits for the first to close, and then has its practice', async ({
  page,
  context,
}) => {
  const first = await context.newPage();
  await first.goto('./');
  await button(first, /^Continue path/).waitFor();
  await page.goto('./');
  await expect(
    page.getByText('Ear Training is open in another tab'),
  ).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);

  await button(first, /^Continue path/).click();
  await button(first, 'Skip').click();
  await first.waitForTimeout(500);
  await first.close();
  await expect(page.getByLabel('Today: 1 of 20')).toBeVisible();
});

test('damaged progress is rebuilt from the archives', async ({
  page,
  baseURL,
}) => {
  await seedStorage(page, baseURL, {
    ...version1,
    practice: version1.practice.slice(0, 99),
  });
  await page.goto('./');
  await expect(page.getByText(/rebuilt from your past sessions/)).toBeVisible();
  await expect(button(page, /^Continue path, Lesson 2 of/)).toBeVisible();
});

test('check 11: reset empties what 0.1.0 stored, and keeps the settings', async ({
  page,
  baseURL,
}) => {
  await seedStorage(page, baseURL, version1);
  await page.goto('./');
  await expect(button(page, /^Continue path, Lesson 2 of/)).toBeVisible();
  await button(page, 'Settings').click();
  await page.getByRole('slider', { name: 'Tempo' }).click();
  await expect(page.getByText('110 BPM')).toBeVisible();
  await button(page, 'Reset all progress').click();
  await page.getByLabel('Type RESET to confirm').fill(' reset ');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Progress reset')).toBeVisible();

  await page.reload();
  await expect(button(page, /^Continue path, Lesson 1 of/)).toBeVisible();
  await button(page, 'Settings').click();
  await expect(page.getByRole('radio', { name: 'Organ' })).toBeChecked();
  await expect(page.getByText('110 BPM')).toBeVisible();
});
