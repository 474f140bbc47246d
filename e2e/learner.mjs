import { test as base, expect } from '@playwright/test';
import { readyFor } from '../testing/passedLessons.mjs';
import {
  EASY_LISTENING,
  forgetNotes,
  hearAnswers,
  installMicrophone,
} from './ear.mjs';
import { seedLifetime, seedStorage } from './storage.mjs';

/** Every test listens to the output, and ends with a clean console and no request to another origin. */
export const test = base.extend({
  page: async ({ page, baseURL }, run) => {
    const complaints = [];
    page.on('console', message =>
      complaints.push(`${message.text()} ${message.location().url}`),
    );
    page.on('pageerror', error => complaints.push(error.message));
    page.on('request', request => {
      if (new URL(request.url()).origin !== new URL(baseURL).origin) {
        complaints.push(request.url());
      }
    });
    await page.addInitScript(installMicrophone);
    await run(page);
    expect(complaints).toEqual([]);
  },
});

/** The topmost button of that name, which is a dialog's if one is open. */
export const button = (page, name) =>
  page.getByRole('button', { name, exact: true }).last();

/** Longer than the app's window for a double tap. */
const UNHURRIED_MS = 350;

/** Longer than an answer or the Summary waits for a slow double press. */
export const takeInTheScreen = page => page.waitForTimeout(650);

/** For a control that appears where the last one tapped was. */
export async function tapUnhurried(page, name, role = 'button') {
  await page.waitForTimeout(UNHURRIED_MS);
  await page.getByRole(role, { name, exact: true }).last().click();
}

/** Taps something that opens a lesson, and passes over Meet the sounds if that shows. */
export async function startLesson(page, name = /^Continue path/) {
  await button(page, name).click();
  await button(page, 'Quit').waitFor();
  if (await page.getByText('Meet the sounds').isVisible()) {
    await takeInTheScreen(page);
    // Off its centre, where Skip will be and would wait out a double tap.
    await button(page, 'Start').click({ position: { x: 8, y: 8 } });
  }
}

/** Opens the app with Premium, at a Home whose Continue path leads to a lesson. */
export async function openReadyFor(page, url, lessonId) {
  await seedStorage(page, url, { ...readyFor(lessonId), ...EASY_LISTENING });
  await seedLifetime(page);
  await page.goto(url);
  await button(page, /^Continue path(?!.*Premium)/).waitFor();
}

/** Taps answers, and Check after several. */
export async function giveAnswers(page, items) {
  for (const { spoken } of items) {
    await button(page, spoken).click();
  }
  if (items.length > 1) {
    await button(page, 'Check').click();
  }
}

/** Answers rounds by ear and skips the rest: last, since a miss brings back the whole cadence. */
export async function playRounds(page, { right, skipped = 0 }) {
  for (let round = 0; round < right + skipped; round++) {
    if (round < right) {
      await giveAnswers(page, await hearAnswers(page));
      await expect(page.getByRole('alert')).toContainText(
        /Correct|(\d+) of \1 right/,
      );
    } else {
      await button(page, 'Skip').click();
    }
    await forgetNotes(page);
    // Off its centre, where Check was and it would wait out a double tap.
    await button(page, 'Next').click({ position: { x: 8, y: 8 } });
  }
}

/** Presses Tab until the control has the focus, as a learner with no pointer does. */
export async function tabTo(page, control) {
  await expect(control).toBeEnabled();
  for (let presses = 0; presses < 40; presses++) {
    if (await control.evaluate(element => element === document.activeElement)) {
      return;
    }
    await page.keyboard.press('Tab');
  }
  throw new Error('Tab never reached the control');
}
