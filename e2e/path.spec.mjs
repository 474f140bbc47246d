import { expect } from '@playwright/test';
import { passedLessons } from '../testing/passedLessons.mjs';
import { button, test } from './learner.mjs';
import { seedStorage } from './storage.mjs';

test.use({ viewport: { width: 320, height: 568 } });

for (const [passed, current] of [
  [0, 'Four easy distances'],
  [12, 'Seconds to fifths, every way'],
  [21, 'Four-chord progressions'],
]) {
  test(`after ${passed} lessons the path opens with the current one in view`, async ({
    page,
    baseURL,
  }) => {
    await seedStorage(page, baseURL, passedLessons(passed));
    await page.goto('./');
    await button(page, 'Lesson path').click();
    await expect(
      button(page, new RegExp(`^${current}, available`)),
    ).toBeInViewport({ ratio: 1 });
  });
}
