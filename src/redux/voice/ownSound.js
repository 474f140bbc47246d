import { GAP_FRAMES, STEP_COST, findSteps } from './steps';
import { framesIn } from './tracker';

/** No speaker is this late, so a note that lasts so long is the singer's. */
const LATEST_FRAMES = framesIn(1);

/**
 * Zeroes a short note that was already sounding as listening began. A Bluetooth speaker plays late.
 * @param {number[]} frames
 */
export function withoutOwnSound(frames) {
  const opening = frames.slice(0, LATEST_FRAMES + GAP_FRAMES);
  const [first] = findSteps(opening, STEP_COST.held);
  const end =
    first && first.from < GAP_FRAMES && first.to < LATEST_FRAMES ? first.to : 0;
  return frames.map((pitch, place) => (place < end ? 0 : pitch));
}
