import { expect } from '@playwright/test';
import { passedLessons, readyFor } from '../testing/passedLessons.mjs';
import { button, test } from './learner.mjs';
import { seedLifetime, seedStorage } from './storage.mjs';

test.use({ viewport: { width: 320, height: 568 } });

for (const [stored, current] of [
  [passedLessons(0), 'From a step to an octave'],
  [passedLessons(12), 'Seconds to fifths, every way'],
  [readyFor('lesson-22'), 'Four-chord progressions'],
]) {
  test(`the path opens with the current lesson, ${current}, in view`, async ({
    page,
    baseURL,
  }) => {
    await seedStorage(page, baseURL, stored);
    await seedLifetime(page);
    await page.goto('./');
    await button(page, 'Lesson path').click();
    await expect(
      button(page, new RegExp(`^${current}, available`)),
    ).toBeInViewport({ ratio: 1 });
  });
}
