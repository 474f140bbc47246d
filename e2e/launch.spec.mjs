import { test as unwatched, expect } from '@playwright/test';
import { button, test } from './learner.mjs';

const LATER_SCREENS = '**/laterScreens-*.js';

test('Home shows without the other screens, and one tapped early opens when they come', async ({
  page,
}) => {
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route(LATER_SCREENS, route => held.then(() => route.continue()));
  await page.goto('./');
  await button(page, 'Settings').click();
  await expect(page.getByText('Timbre')).toBeHidden();
  release();
  await expect(page.getByText('Timbre')).toBeVisible();
});

// The browser logs the failed request.
unwatched(
  'if the other screens never come, a reload is offered',
  async ({ page }) => {
    await page.route(LATER_SCREENS, route => route.abort(), { times: 1 });
    await page.goto('./');
    await button(page, 'Settings').click();
    await expect(
      page.getByText('The app did not finish loading'),
    ).toBeVisible();
    await Promise.all([
      page.waitForEvent('load'),
      button(page, 'Reload').click(),
    ]);
    await button(page, 'Settings').click();
    await expect(page.getByText('Timbre')).toBeVisible();
  },
);
