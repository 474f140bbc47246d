import { expect } from '@playwright/test';
import { passedLessons } from '../testing/passedLessons.mjs';
import { button, test } from './learner.mjs';
import { seedStorage } from './storage.mjs';

const controlBoxes = page =>
  page
    .locator('[role=button]:visible, [role=radio]:visible')
    .evaluateAll(controls =>
      controls.map(each => each.getBoundingClientRect().toJSON()),
    );

for (const [width, height, colorScheme] of [
  [320, 568, 'dark'],
  [390, 844, 'light'],
]) {
  test.describe(`at ${width}x${height}, ${colorScheme}`, () => {
    test.use({ viewport: { width, height }, colorScheme });

    test('controls fit a thumb and the screen', async ({ page }) => {
      for (const way of [null, 'Lesson path', 'Settings', /^Continue path/]) {
        await page.goto('./');
        await (way
          ? button(page, way).click()
          : button(page, 'Settings').waitFor());
        const boxes = await controlBoxes(page);
        expect(boxes.length).toBeGreaterThan(2);
        expect(
          boxes.filter(
            box =>
              box.width < 48 ||
              box.height < 48 ||
              box.left < 0 ||
              box.right > width,
          ),
        ).toEqual([]);
      }
    });

    test('twelve answers stay in view and in place when the result appears', async ({
      page,
      baseURL,
    }) => {
      await seedStorage(page, baseURL, passedLessons(12));
      await page.goto('./');
      await button(page, /^Continue path/).click();
      const answersAndFooter = async () =>
        (await controlBoxes(page)).slice(-15);
      await expect(button(page, 'Skip')).toBeEnabled();
      const before = await answersAndFooter();
      expect(before[11].bottom).toBeLessThan(before[12].top);
      for (let round = 0; round < 19; round++) {
        await button(page, 'Tritone').click();
        await expect(page.getByRole('alert')).toBeVisible();
        expect(await answersAndFooter()).toEqual(before);
        await button(page, 'Next').click();
      }
    });
  });
}
