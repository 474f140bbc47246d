import { expect } from '@playwright/test';
import { button, startLesson, tapUnhurried, test } from './learner.mjs';

/** Headless Chromium has no screen to keep awake and no tab to hide. */
function installScreen() {
  const locks = new Set();
  const wakeLock = {
    async request(type) {
      if (document.visibilityState === 'hidden' || window.isBatteryLow) {
        throw new window.DOMException('Refused', 'NotAllowedError');
      }
      const lock = { type, release: async () => locks.delete(lock) };
      locks.add(lock);
      return lock;
    },
  };
  Object.defineProperty(navigator, 'wakeLock', {
    value: wakeLock,
    configurable: true,
  });
  window.heldLocks = () => [...locks].map(lock => lock.type);
  window.setVisibility = value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    if (value === 'hidden') {
      locks.clear();
    }
    document.dispatchEvent(new Event('visibilitychange'));
  };
}

const expectLocks = (page, types) =>
  expect.poll(() => page.evaluate(() => window.heldLocks())).toEqual(types);

async function leaveAndReturn(page) {
  await page.evaluate(() => window.setVisibility('hidden'));
  await page.evaluate(() => window.setVisibility('visible'));
}

async function startDrill(page) {
  await startLesson(page);
  await expect(button(page, 'Skip')).toBeEnabled();
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(installScreen);
  await page.goto('/');
});

test('only a drill keeps the screen awake, and again when the tab returns', async ({
  page,
}) => {
  await expectLocks(page, []);
  await startDrill(page);
  await expectLocks(page, ['screen']);
  await leaveAndReturn(page);
  await expectLocks(page, ['screen']);
  await tapUnhurried(page, 'Resume');
  await expect(button(page, 'Skip')).toBeEnabled();

  await tapUnhurried(page, 'Quit');
  await tapUnhurried(page, 'Quit');
  await expectLocks(page, []);
  await leaveAndReturn(page);
  await expectLocks(page, []);
});

for (const [what, arrange] of [
  ['refused', () => (window.isBatteryLow = true)],
  [
    'absent',
    () => Object.defineProperty(navigator, 'wakeLock', { value: undefined }),
  ],
]) {
  test(`a drill runs where the lock is ${what}`, async ({ page }) => {
    await page.evaluate(`void (${arrange})()`);
    await startDrill(page);
    await expectLocks(page, []);
  });
}
