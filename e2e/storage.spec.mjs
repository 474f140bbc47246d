import { chromium, expect } from '@playwright/test';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { PHONE, launchOptions } from './chromium.mjs';
import { button, startLesson, tapUnhurried, test } from './learner.mjs';
import { seedStorage, storedKeys } from './storage.mjs';

const version1 = JSON.parse(
  readFileSync('src/redux/persistence/fixtures/version-1.json', 'utf8'),
);

test('a reload mid-drill keeps the answers', async ({ page }) => {
  await page.goto('./');
  await startLesson(page);
  for (let round = 0; round < 3; round++) {
    await button(page, 'Skip').click();
    await button(page, 'Next').click();
  }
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

  await startLesson(first);
  await button(first, 'Skip').click();
  await first.waitForTimeout(500);
  await first.close();
  await expect(page.getByLabel('Today: 1 of 20')).toBeVisible();
});

test('a refused lock shows the message, and Retry opens the app once it is allowed', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.navigator.locks.request = () =>
      Promise.reject(new window.DOMException('Denied', 'SecurityError'));
  });
  await page.goto('./');
  await button(page, 'Retry').click();
  await expect(page.getByText(/blocks site data/)).toBeVisible();

  await page.evaluate(() => delete window.navigator.locks.request);
  await tapUnhurried(page, 'Retry');
  await expect(button(page, /^Continue path/)).toBeVisible();
});

test('with site data blocked in the browser settings, the message shows with Retry', async ({
  baseURL,
}, testInfo) => {
  const BLOCK = 2;
  const profile = testInfo.outputPath('profile');
  mkdirSync(`${profile}/Default`, { recursive: true });
  writeFileSync(
    `${profile}/Default/Preferences`,
    JSON.stringify({
      profile: { default_content_setting_values: { cookies: BLOCK } },
    }),
  );
  const context = await chromium.launchPersistentContext(profile, {
    ...launchOptions(),
    ...PHONE,
  });
  try {
    const page = await context.newPage();
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    await page.goto(baseURL);
    await expect(page.getByText(/blocks site data/)).toBeVisible();
    await button(page, 'Retry').click();
    await expect(page.getByText(/blocks site data/)).toBeVisible();
    expect(errors).toEqual([]);
  } finally {
    await context.close();
  }
});

test('saving goes on after site data is cleared', async ({
  page,
  context,
  baseURL,
}) => {
  await seedStorage(page, baseURL, version1);
  await page.goto('./');
  await button(page, /^Continue path, Lesson 2 of/).click();
  await button(page, 'Skip').waitFor();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', {
    origin: new URL(baseURL).origin,
    storageTypes: 'all',
  });
  await tapUnhurried(page, 'Skip');
  await expect
    .poll(() => storedKeys(page))
    .toEqual(['entitlement', 'practice', 'presets', 'settings']);

  await page.reload();
  await expect(page.getByLabel(/^Today: [1-9]\d* of 30/)).toBeVisible();
  await expect(button(page, /^Continue path, Lesson 2 of/)).toBeVisible();
  await expect(page.getByText(/damaged/)).toHaveCount(0);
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
