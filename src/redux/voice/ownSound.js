import { GAP_FRAMES, STEP_COST, findSteps, runsIn } from './steps';
import { framesIn } from './tracker';

/** No speaker is this late, so a note that lasts so long is the singer's. */
const LATEST_FRAMES = framesIn(1);

/**
 * How many frames at the start may be the app's own.
 * @param {number[]} frames
 */
function ownFramesIn(frames) {
  const opening = frames.slice(0, LATEST_FRAMES + GAP_FRAMES);
  const [run] = runsIn(opening);
  if (!run || run.places[0] >= GAP_FRAMES) {
    return 0;
  }
  const end = run.places[run.places.length - 1] + 1;
  if (end < LATEST_FRAMES) {
    return end;
  }
  // The singer joined in before it ended.
  const [first] = findSteps(opening, STEP_COST.held);
  return first && first.from < GAP_FRAMES && first.to < LATEST_FRAMES
    ? first.to
    : 0;
}

/**
 * Zeroes a short sound that was already there as listening began. A Bluetooth speaker plays late.
 * @param {number[]} frames
 */
export function withoutOwnSound(frames) {
  const own = ownFramesIn(frames);
  return frames.map((pitch, place) => (place < own ? 0 : pitch));
}
