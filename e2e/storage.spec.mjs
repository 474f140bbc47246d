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
