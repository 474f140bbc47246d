import { expect } from '@playwright/test';
import { EASY_LISTENING } from './ear.mjs';
import { FULL_FORMS } from './fullForms.mjs';
import { button, tapUnhurried } from './learner.mjs';
import { seedLifetime, seedStorage } from './storage.mjs';

/** The stored settings of a learner who has chosen the staff. */
export const STAFF_CHOSEN = {
  settings: JSON.stringify({
    ...JSON.parse(EASY_LISTENING.settings),
    noteView: 'staff',
  }),
};

export const staffOn = page => page.getByRole('img', { name: /^Staff/ });

/** The tour's visits to a staff on each kind of result, in Learn, and to its credits. */
export async function tourStaff(page, url, visit) {
  async function visitStaff(name) {
    await staffOn(page).locator('path').first().waitFor({ state: 'attached' });
    await visit(name);
  }
  await seedStorage(page, url, { ...FULL_FORMS, ...STAFF_CHOSEN });
  await seedLifetime(page);
  await page.goto(url);
  for (const track of [
    'Intervals',
    'Chords',
    'Scales',
    'Progressions',
    'Notes in a key',
  ]) {
    await tapUnhurried(page, new RegExp(`^${track}, \\d`));
    await tapUnhurried(page, 'Start');
    await expect(button(page, 'Skip')).toBeEnabled();
    await page.waitForTimeout(650);
    await page.locator('[role=button]:visible').nth(-4).click();
    await visitStaff(`${track} on the staff`);
    await page.reload();
  }

  for (const name of [
    'Learn',
    /^Scales, 24/,
    'Chromatic scale',
    'Play descending',
  ]) {
    await tapUnhurried(page, name);
  }
  await visitStaff('a scale on the staff');
  for (const name of [/back$/, 'What the words mean', 'Triad']) {
    await tapUnhurried(page, name);
  }
  await visitStaff('a word on the staff');
  await visit('the real tunes', /back$/, /^Real tunes, 105/);
  await tapUnhurried(page, /^Greensleeves, real/);
  await visitStaff('a real tune’s page');
  await visit(
    'Credits',
    /back$/,
    /back$/,
    'Settings',
    'Credits',
    'Bravura’s licence',
  );
}
