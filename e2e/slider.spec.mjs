import { expect } from '@playwright/test';
import { button, test } from './learner.mjs';

test.use({ viewport: { width: 320, height: 568 } });

const volume = page => page.getByRole('slider', { name: 'Volume' });
const expectVolume = (page, text) =>
  expect(volume(page)).toHaveAttribute('aria-valuetext', text);

/** Opens Settings, and gives the left end of the Volume track and its width. */
async function findTrack(page) {
  await page.goto('/');
  await button(page, 'Settings').click();
  await expect
    .poll(async () => (await volume(page).boundingBox()).width)
    .toBeGreaterThan(100);
  const { x, y, width, height } = await volume(page).boundingBox();
  return { x: x + 10, y: y + height / 2, width: width - 20 };
}

/** One finger, through Chromium's own touch handling, which scrolls. */
async function swipe(page, { x, y }, ...legs) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x, y });
  for (const [across, down] of legs) {
    for (let step = 0; step < 10; step++) {
      x += across / 10;
      y += down / 10;
      await touch('touchMove', { x, y });
    }
  }
  await touch('touchEnd');
}

test('a scroll that starts on the Volume track leaves the volume alone', async ({
  page,
}) => {
  const track = await findTrack(page);
  await swipe(page, track, [4, -60], [80, -60]);
  await expect
    .poll(async () => (await volume(page).boundingBox()).y)
    .toBeLessThan(track.y - 80);
  await expectVolume(page, '80%');
  expect(await page.evaluate(() => window.microphone.noteStarts)).toEqual([]);
});

test('so does a pull on it with nowhere to scroll', async ({ page }) => {
  await swipe(page, await findTrack(page), [0, 80]);
  await expectVolume(page, '80%');
});

test('a finger sets the volume by a tap, or by a drag that then strays', async ({
  page,
}) => {
  const track = await findTrack(page);
  await page.touchscreen.tap(track.x + track.width / 4, track.y);
  await expectVolume(page, '25%');
  await page.waitForFunction(() => window.microphone.noteStarts.length === 2);
  await swipe(page, track, [track.width / 2, 3], [0, -100]);
  await expectVolume(page, '50%');
  await page.waitForFunction(() => window.microphone.noteStarts.length === 4);
});

test('a mouse drags it whichever way it sets off, and stops at the end', async ({
  page,
}) => {
  const { x, y, width } = await findTrack(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y - 40);
  await expectVolume(page, '0%');
  await page.mouse.move(x + width + 40, y);
  await page.mouse.up();
  await expectVolume(page, '100%');
});
