/** Cuts a sound short again and again, and counts what the engine still holds. */
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

const TIMES = 10;
/** The engine frees on a thread of its own, in real time. */
const PATIENCE_MS = 5000;

export const CUTS = {
  Replay: () => {},
  'a pause': phone => phone.pause(),
  'a call': phone => phone.takeCall(),
  'the background': phone => phone.goToBackground(),
};

async function countOnceFreed(phone) {
  const deadline = Date.now() + PATIENCE_MS;
  let alive = await phone.countAlive();
  while (alive.clips + alive.sources > 0 && Date.now() < deadline) {
    await sleep(20);
    alive = await phone.countAlive();
  }
  return alive;
}

/** @returns How many notes were played. */
export async function expectNoLeak(phone, cut) {
  const { passage } = phone.app.exampleOf(
    { itemId: 'scale-major', mode: 'ascending' },
    { range: 'mid', tempoBpm: 160 },
  );
  const steps = phone.app.perform(passage);
  for (let time = 0; time < TIMES; time++) {
    phone.play(steps);
    await phone.wait(0.4);
    cut(phone);
    await phone.wait(0.3);
  }
  phone.play(steps);
  await phone.hearOut();

  const { notes, clips, sources, listeners } = await countOnceFreed(phone);
  assert.ok(
    notes > 0 && clips + sources + listeners === 0,
    `of ${notes} notes, ${clips} keep their samples, ${sources} their source and ${listeners} their listener`,
  );
  return notes;
}
