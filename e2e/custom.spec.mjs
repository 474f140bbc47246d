import { expect } from '@playwright/test';
import { button, tapUnhurried, test } from './learner.mjs';
import { seedLifetime } from './storage.mjs';

test('check 6: one sound disables Start, and says why', async ({ page }) => {
  await page.goto('./');
  await button(page, 'Custom').click();
  await button(page, 'None').click();
  await page.getByRole('checkbox', { name: 'Octave', exact: true }).click();
  await expect(button(page, 'Start')).toBeDisabled();
  await expect(page.getByText('Pick at least 2 sounds')).toBeInViewport();
});

test('a preset named in markup stays text, and is there after a reload', async ({
  page,
}) => {
  const name = '<img src=x> שלום 🎷';
  await page.goto('./');
  await button(page, 'Custom').click();
  await button(page, 'Save preset').click();
  await page.getByLabel('Preset name').fill(` ${name} `);
  await page.keyboard.press('Enter');
  await expect(page.getByText(name)).toBeVisible();
  await page.waitForTimeout(500);
  await page.reload();
  await button(page, 'Custom').click();
  await expect(page.getByText(name)).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
});

test('a flood of accents pasted into a field is cut, with a word', async ({
  page,
}) => {
  await page.goto('./');
  await button(page, 'Learn').click();
  await page.getByLabel('Search').focus();
  await page.keyboard.insertText(`a${'\u0323\u0301'.repeat(20_000)}`);
  await expect(page.getByText('This field takes 200 characters')).toBeVisible();
  expect(await page.getByLabel('Search').inputValue()).toHaveLength(200);
});

test('on a small phone, the reason that a melody is refused is in view', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('./');
  await button(page, 'Custom').click();
  await tapUnhurried(page, /^Melodies/, 'radio');
  await tapUnhurried(page, 'Increase length');
  await tapUnhurried(page, 'None');
  for (const name of ['Degree one', 'Degree sharp four']) {
    await tapUnhurried(page, name, 'checkbox');
  }
  await expect(page.getByText(/cannot make a melody of 4/)).toBeInViewport({
    ratio: 1,
  });
  await expect(button(page, 'Start')).toBeDisabled();
  await tapUnhurried(page, 'Minor', 'radio');
  await expect(button(page, 'Start')).toBeEnabled();
});

test('a ready-made set starts with one tap', async ({ page }) => {
  await page.goto('./');
  await seedLifetime(page);
  await page.reload();
  await button(page, 'Custom').click();
  await tapUnhurried(page, 'Ready-made sets', 'radio');
  await tapUnhurried(page, /^Start RCM level 5/);
  await expect(page.getByText('Which interval?')).toBeVisible();
});
