import { expect } from '@playwright/test';
import {
  button,
  openReadyFor,
  playRounds,
  startLesson,
  takeInTheScreen,
  test,
} from './learner.mjs';

test.describe.configure({ mode: 'parallel' });

for (const [kind, id, right, skipped, score, next] of [
  ['cadence', 'lesson-61', 16, 4, '16 of 20', 'Cadences in major and minor'],
  ['chord line', 'lesson-70', 8, 2, '24 of 30', 'Adding two and three'],
  ['degree', 'lesson-33', 16, 4, '16 of 20', 'Five notes in minor'],
  ['progression', 'lesson-22', 16, 4, '16 of 20', 'Four chords in major'],
  ['scale', 'lesson-18', 16, 4, '16 of 20', 'Dorian and Mixolydian'],
  ['melody', 'lesson-42', 7, 1, '42 of 48', 'Six notes in minor'],
  ['chord', 'lesson-14', 16, 4, '16 of 20', 'Chords that want to resolve'],
]) {
  test(`check 4: a ${kind} lesson is passed by ear with ${score}`, async ({
    page,
    baseURL,
  }) => {
    await openReadyFor(page, baseURL, id);
    await startLesson(page);
    await playRounds(page, { right, skipped });
    await expect(page.getByText(score, { exact: true }).last()).toBeVisible();
    await takeInTheScreen(page);
    await button(page, 'Home').click();
    await expect(
      button(page, new RegExp(`^Continue path.*${next}`)),
    ).toBeVisible();
  });
}

test('a lesson of real tunes is passed by ear', async ({ page, baseURL }) => {
  await openReadyFor(page, baseURL, 'lesson-86');
  await startLesson(page);
  await playRounds(page, { right: 6 });
  await expect(page.getByText(/^(\d+) of \1$/).last()).toBeVisible();
  await takeInTheScreen(page);
  await button(page, 'Home').click();
  await expect(button(page, /^Continue path.*Tunes with skips/)).toBeVisible();
});
