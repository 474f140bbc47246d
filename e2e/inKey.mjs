import { expect } from '@playwright/test';
import { hearAnswers } from './ear.mjs';
import { button, giveAnswers, openReadyFor, startLesson } from './learner.mjs';

/** The tour's visits to questions in a key, and to lines. */
export async function tourKeys(page, url, visit) {
  async function open(lessonId) {
    await openReadyFor(page, url, lessonId);
    await startLesson(page);
  }
  const hearOutTheKey = () => expect(button(page, 'Skip')).toBeEnabled();

  await open('lesson-37');
  await expect(button(page, 'Skip')).toBeDisabled();
  await visit('the key sounding');
  await hearOutTheKey();
  await visit('a degree question');
  await visit('a degree result', 'Degree flat three');

  await open('lesson-62');
  await visit('a cadence result', 'Interrupted cadence');

  await open('lesson-44');
  const line = await hearAnswers(page);
  for (const { spoken } of line.slice(0, 5)) {
    await button(page, spoken).click();
  }
  await visit('a half-entered melody');
  await giveAnswers(page, line.slice(5));
  await page.getByText('8 of 8 right').waitFor();
  await visit('a melody, right');

  for (const [lessonId, name] of [
    ['lesson-91', 'a real tune'],
    ['lesson-93', 'a bass line'],
  ]) {
    await open(lessonId);
    await hearOutTheKey();
    await visit(`${name}, asked`);
    await visit(`${name}, skipped`, 'Skip');
  }

  await open('lesson-76');
  await hearOutTheKey();
  const guess = page.locator('[role=button]:visible').nth(-4);
  await guess.click({ clickCount: 2 });
  await visit('a half-entered line of chords');
  await guess.click({ clickCount: 3 });
  await visit('a line of chords, wrong', 'Check');

  await open('lesson-85');
  await giveAnswers(page, await hearAnswers(page));
  await page.getByText('5 of 5 right').waitFor();
  await visit('a hymn in minor, right');

  await open('lesson-83');
  await visit('a result of two buttons', 'Minor triad');
}
