import { expect } from '@playwright/test';
import { hearPair, nameInterval } from './ear.mjs';
import {
  button,
  startLesson,
  tabTo,
  takeInTheScreen,
  test,
} from './learner.mjs';

/** Meets one sound on the way to the first round. */
async function startFromTheKeyboard(page) {
  await tabTo(page, button(page, /^Continue path/));
  await page.keyboard.press('Enter');
  await expect(button(page, 'Start')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await takeInTheScreen(page);
  await page.keyboard.press('Space');
  expect(nameInterval(await hearPair(page))).toBe('Octave');
  await tabTo(page, button(page, 'Start'));
  await page.keyboard.press('Enter');
}

test('a whole lesson is done from the keyboard, with the focus moving on by itself', async ({
  page,
}) => {
  await page.goto('./');
  await startFromTheKeyboard(page);
  for (let round = 0; round < 20; round++) {
    await expect(button(page, 'Minor second')).toBeFocused();
    await tabTo(page, button(page, nameInterval(await hearPair(page))));
    await page.keyboard.press('Space');
    await expect(button(page, 'Next')).toBeFocused();
    await page.keyboard.press('Enter');
  }
  await expect(page.getByText('100% accuracy')).toBeVisible();
  await expect(button(page, 'Next lesson')).toBeFocused();
  await takeInTheScreen(page);
  await page.keyboard.press('Shift+Tab');
  await expect(button(page, 'Home')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Today: 20 of 20')).toBeVisible();
});

test('Enter held down answers one round, and no more', async ({ page }) => {
  await page.goto('./');
  await startFromTheKeyboard(page);
  await expect(button(page, 'Minor second')).toBeFocused();
  await takeInTheScreen(page);
  for (let repeat = 0; repeat < 6; repeat++) {
    await page.keyboard.down('Enter');
  }
  await expect(button(page, 'Next')).toBeFocused();
  await expect(page.getByText('Round 1 of 20')).toBeVisible();
});

test('two Enters on Next do not answer the next round', async ({ page }) => {
  await page.goto('./');
  await startLesson(page);
  await button(page, 'Skip').press('Enter');
  await expect(button(page, 'Next')).toBeFocused();
  await page.keyboard.press('Enter');
  await page.waitForTimeout(100);
  await page.keyboard.press('Enter');
  await expect(page.getByText('Round 2 of 20')).toBeVisible();
  await expect(button(page, 'Skip')).toBeEnabled();
});

test('Space and Enter work radios and checkboxes, and Escape closes a dialog', async ({
  page,
}) => {
  await page.goto('./');
  await tabTo(page, button(page, 'Custom'));
  await page.keyboard.press('Enter');
  await tabTo(page, page.getByRole('radio', { name: 'Chords, Premium' }));
  await page.keyboard.press('Space');
  const triad = page.getByRole('checkbox', { name: 'Major triad' });
  await tabTo(page, triad);
  await page.keyboard.press('Space');
  await expect(triad).not.toBeChecked();
  await page.keyboard.press('Enter');
  await expect(triad).toBeChecked();

  await tabTo(page, button(page, 'Save preset'));
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Preset name')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Save preset')).toBeFocused();
});

test('a unit unfolds and a lesson is skipped to from the keyboard', async ({
  page,
}) => {
  await page.goto('./');
  for (const name of ['Lesson path', 'Intervals', 'Sixths, locked']) {
    await tabTo(page, button(page, name));
    await page.keyboard.press('Enter');
  }
  await expect(button(page, 'Skip ahead')).toBeFocused();
  await takeInTheScreen(page);
  await page.keyboard.press('Enter');
  await expect(button(page, 'Minor sixth')).toBeVisible();
});
