import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { pickBackup } from './backup.mjs';
import { button, tapUnhurried, test } from './learner.mjs';
import { historyOf, seedStorage } from './storage.mjs';

test('a downloaded backup brings the practice back after a reset', async ({
  page,
  baseURL,
}) => {
  await seedStorage(page, baseURL, await historyOf(3000));
  await page.goto('./');
  await button(page, 'Settings').click();
  await tapUnhurried(page, 'Reset all progress');
  const downloading = page.waitForEvent('download');
  await tapUnhurried(page, 'Save a backup first');
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(
    /^ear-training-backup-[\d-]{10}\.txt$/,
  );
  const text = readFileSync(await download.path(), 'utf8');
  await page.getByRole('textbox').fill('reset');
  await tapUnhurried(page, 'Reset');
  await page.getByText('Progress reset').waitFor();
  await page.reload();
  await expect(page.getByLabel('Streak: 0 days')).toBeVisible();

  await button(page, 'Settings').click();
  await pickBackup(page, `\uFEFF${text.replaceAll('\n', '\r\n\r\n')}`);
  await tapUnhurried(page, 'Merge');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('Streak: 30 days')).toBeVisible();
});
