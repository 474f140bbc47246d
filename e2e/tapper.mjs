import { expect } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';
import { eraseRecording } from './ear.mjs';
import { button } from './learner.mjs';

/** A learner at the pad. Each touch and key carries its own time, as a phone's do. */

const PRESS_MS = 60;
const KEYS = {
  Enter: { key: 'Enter', code: 'Enter', windowsVirtualKeyCode: 13, text: '\r' },
  Space: { key: ' ', code: 'Space', windowsVirtualKeyCode: 32, text: ' ' },
};

export const pad = page => button(page, 'Tap here');

export const untilPadOpens = page =>
  expect(pad(page)).toBeEnabled({ timeout: 20_000 });

/** Longer than every control waits after a tapped result. */
export const takeInTheResult = page => page.waitForTimeout(750);

/** Sends each event at its `ms`, whether or not the page has taken the last. */
async function perform(page, method, events) {
  const devtools = await page.context().newCDPSession(page);
  const origin = Date.now() - events[0].ms;
  const sent = [];
  for (const { ms, ...event } of events.toSorted((a, b) => a.ms - b.ms)) {
    await sleep(Math.max(0, origin + ms - Date.now()));
    sent.push(
      devtools.send(method, { ...event, timestamp: (origin + ms) / 1000 }),
    );
  }
  await Promise.all(sent);
}

/** Two fingers take turns at these ms. The first stays down until the second has landed. */
export async function tapWithFingers(page, times) {
  await untilPadOpens(page);
  const { x, y, width, height } = await pad(page).boundingBox();
  const events = times.flatMap((ms, place) => {
    const id = place % 2;
    const touchPoints = [
      { id, x: x + (width * (id + 1)) / 3, y: y + height / 2 },
    ];
    const heldUntil = id === 0 ? (times[place + 1] ?? ms) : ms;
    return [
      { type: 'touchStart', touchPoints, ms },
      { type: 'touchEnd', touchPoints, ms: heldUntil + PRESS_MS },
    ];
  });
  await perform(page, 'Input.dispatchTouchEvent', events);
}

/** Taps a key at these ms, and leaves it down after the last. */
export async function tapAndHoldKey(page, name, times) {
  const events = times.flatMap(ms => [
    { ...KEYS[name], type: 'keyDown', ms },
    { ...KEYS[name], type: 'keyUp', ms: ms + PRESS_MS },
  ]);
  await perform(page, 'Input.dispatchKeyEvent', events.slice(0, -1));
}

/** Repeats a key that is down, as a keyboard does, and then lets it go. */
export const repeatKey = (page, name, forMs) =>
  perform(page, 'Input.dispatchKeyEvent', [
    ...Array.from({ length: forMs / 50 }, (_, repeat) => ({
      ...KEYS[name],
      type: 'keyDown',
      autoRepeat: true,
      ms: 50 * repeat,
    })),
    { ...KEYS[name], type: 'keyUp', ms: forMs },
  ]);

export async function nextRhythm(page) {
  await takeInTheResult(page);
  await eraseRecording(page);
  await button(page, 'Next').click();
}
