import { test as unwatched, expect } from '@playwright/test';
import { readdirSync, statSync } from 'node:fs';
import { doubleTheText } from './largeText.mjs';
import { button, tabTo, tapUnhurried, test } from './learner.mjs';
import { staffOn } from './staff.mjs';

const LIBRARY = '**/vexflow-*.js';

test.use({ viewport: { width: 320, height: 568 } });

async function openScaleOnStaff(page) {
  for (const name of ['Learn', /^Scales, 24/, 'Chromatic scale']) {
    await tapUnhurried(page, name);
  }
  await tapUnhurried(page, 'Staff', 'radio');
}

const expectDrawn = page =>
  expect(staffOn(page).locator('path').first()).toBeAttached();

test('the library is fetched once, after Home has shown, and then draws offline', async ({
  page,
  context,
}) => {
  const homeAtEachFetch = [];
  await page.route(LIBRARY, async route => {
    homeAtEachFetch.push(await button(page, 'Learn').isVisible());
    await route.continue();
  });
  await page.goto('./', { waitUntil: 'networkidle' });
  await context.setOffline(true);
  await openScaleOnStaff(page);
  await expectDrawn(page);
  expect(homeAtEachFetch).toEqual([true]);
});

test('nothing moves when the library comes late', async ({ page }) => {
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route(LIBRARY, route => held.then(() => route.continue()));
  await page.goto('./');
  await openScaleOnStaff(page);
  const boxes = () =>
    Promise.all(
      [staffOn(page), page.getByText(/^Formula/)].map(each =>
        each.boundingBox(),
      ),
    );
  await expect(staffOn(page).locator('path')).toHaveCount(0);
  const before = await boxes();
  release();
  await expectDrawn(page);
  expect(await boxes()).toEqual(before);
});

// The browser logs the failed request.
unwatched(
  'if it never comes, the staff says so and the keys still work',
  async ({ page }) => {
    await page.route(LIBRARY, route => route.abort());
    await page.goto('./');
    await openScaleOnStaff(page);
    await expect(page.getByText(/^The staff did not load/)).toBeVisible();
    await tapUnhurried(page, 'Keys', 'radio');
    await expect(
      page.getByRole('img', { name: /^Keyboard: C4/ }),
    ).toBeVisible();
  },
);

test('at 200% text the labels stay apart and on the screen', async ({
  page,
}) => {
  await doubleTheText(page);
  await page.goto('./');
  await openScaleOnStaff(page);
  const labels = await staffOn(page)
    .locator('[dir=auto]')
    .evaluateAll(all => all.map(each => each.getBoundingClientRect().toJSON()));
  expect(labels).toHaveLength(13);
  const misplaced = labels.filter((label, place) => {
    const before = labels[place - 1];
    const from = before?.top === label.top ? before.right : 0;
    return label.left < from || label.right > 320;
  });
  expect(misplaced).toEqual([]);
});

test('a result’s switch takes a tap on its whole height, and a key press', async ({
  page,
}) => {
  await page.goto('./');
  for (const name of [/^Intervals, /, 'Start']) {
    await tapUnhurried(page, name);
  }
  await page.waitForTimeout(650);
  await button(page, 'Skip').click();
  const radio = name => page.getByRole('radio', { name });
  await radio('Staff').click({ position: { x: 24, y: 46 } });
  await expectDrawn(page);
  await page.waitForTimeout(350);
  await radio('Keys').click({ position: { x: 24, y: 2 } });
  await expect(staffOn(page)).toBeHidden();
  await tabTo(page, radio('Staff'));
  await page.keyboard.press('Enter');
  await expectDrawn(page);
});

unwatched('the whole build stays under 2.5 MB', () => {
  const bytes = readdirSync('dist', { recursive: true })
    .map(file => statSync(`dist/${file}`).size)
    .reduce((sum, size) => sum + size);
  expect(bytes).toBeLessThan(2_500_000);
});
