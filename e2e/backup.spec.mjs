import { chromium, expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { FROZEN, pickBackup } from './backup.mjs';
import { PHONE, launchOptions } from './chromium.mjs';
import {
  button,
  startLesson,
  takeInTheScreen,
  tapUnhurried,
  test,
} from './learner.mjs';
import { historyOf, seedStorage, storedKeys } from './storage.mjs';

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
  await expect(
    page.getByText('Look for the backup in your downloads'),
  ).toBeVisible();
  await expect(page.getByText('Backup saved')).toBeHidden();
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

/** The frozen backup with its sessions many times over, under other ids. */
function timesOver(times) {
  const [title, state, ...rest] = FROZEN.trim().split('\n');
  const sessions = Array.from({ length: times }, (_, n) =>
    rest.slice(0, -1).map(line => line.replace('"id":"', `"id":"${n}`)),
  ).flat();
  return [title, state, ...sessions, `{"end":${sessions.length}}`].join('\n');
}

test('a merge that would fill the quota is refused, and saving goes on', async ({
  baseURL,
}, { outputDir }) => {
  // Only a profile on disk is slow to give back the room of what is deleted.
  const context = await chromium.launchPersistentContext(outputDir, {
    ...launchOptions(),
    ...PHONE,
  });
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', {
    origin: new URL(baseURL).origin,
    quotaSize: 2_000_000,
  });
  await page.goto(baseURL);
  await button(page, 'Settings').click();
  await pickBackup(page, timesOver(200));
  await tapUnhurried(page, 'Merge');
  await expect(page.getByText('Nothing was restored')).toBeVisible();

  await pickBackup(page, timesOver(10));
  await tapUnhurried(page, 'Merge');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await tapUnhurried(page, 'Go back');
  await startLesson(page);
  await takeInTheScreen(page);
  await button(page, 'Skip').click();
  await page.reload();
  await expect.poll(() => storedKeys(page)).toContain('archive/0/1');
  await context.close();
});
