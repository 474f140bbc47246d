import { expect } from '@playwright/test';
import { button, startLesson, tapUnhurried, test } from './learner.mjs';

const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true });
const continuePath = page =>
  page.getByRole('button', { name: /^Continue path/ });
const quitDialog = page => heading(page, 'Quit this drill?');

/** Waits until the history has moved to match the screens. */
const settledAt = (page, depth) =>
  page.waitForFunction(at => window.history.state.depth === at, depth);

async function expectBackLeavesFromHome(page) {
  await expect(continuePath(page)).toBeVisible();
  await settledAt(page, 0);
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
}

async function openPaywall(page) {
  await button(page, 'Settings').click();
  await tapUnhurried(page, 'See plans');
  await expect(heading(page, 'Premium')).toBeVisible();
}

test.beforeEach(({ page }) => page.goto('/'));

test('Back goes back a screen at a time, and from Home leaves', async ({
  page,
}) => {
  await openPaywall(page);
  await page.goBack();
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.goBack();
  await expectBackLeavesFromHome(page);
});

test('a jump back through the history closes as many screens', async ({
  page,
}) => {
  await openPaywall(page);
  await page.evaluate(() => window.history.go(-2));
  await expectBackLeavesFromHome(page);
});

test('Back closes a dialog first', async ({ page }) => {
  await button(page, 'Settings').click();
  await tapUnhurried(page, 'Reset all progress');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(heading(page, 'Settings')).toBeVisible();
  await settledAt(page, 1);
  await page.goBack();
  await expectBackLeavesFromHome(page);
});

test('in a drill Back asks, and a second Back keeps going', async ({
  page,
}) => {
  await startLesson(page);
  await expect(button(page, 'Skip')).toBeEnabled();
  await page.evaluate(() => {
    window.history.pushState = () => {
      throw new Error(
        "Chrome's Back skips a page that adds an entry without a tap",
      );
    };
  });
  for (const isAsked of [true, false, true]) {
    await page.goBack();
    await expect(quitDialog(page)).toBeVisible({ visible: isAsked });
    await expect(button(page, 'Skip')).toBeEnabled({ enabled: !isAsked });
    await settledAt(page, 1);
  }
  await tapUnhurried(page, 'Quit');
  await expectBackLeavesFromHome(page);
});

test("the app's own back button leaves no entry behind", async ({ page }) => {
  await button(page, 'Settings').click();
  await tapUnhurried(page, 'Go back');
  await expectBackLeavesFromHome(page);
});

test('a reload opens Home', async ({ page }) => {
  await openPaywall(page);
  await page.reload();
  await expectBackLeavesFromHome(page);
});

test('Forward and a typed fragment change nothing', async ({ page }) => {
  await openPaywall(page);
  await page.goBack();
  await page.goForward();
  await settledAt(page, 1);
  await page.goto('/#typed');
  await settledAt(page, 1);
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.goBack();
  await expectBackLeavesFromHome(page);
});
