/** Decides when the singer has finished. */
import { createHumFilter } from './hum';
import { markTake } from './markTake';
import { withoutOwnSound } from './ownSound';
import { GAP_FRAMES, LEAST_STEP_FRAMES, STEP_COST, findSteps } from './steps';
import { framesIn } from './tracker';

/** @import { Aim, Take, Verdict } from './shapes' */

const QUIET_AFTER_ANSWER = framesIn(1);
/** Time to breathe, or to find the next note. */
const QUIET_AFTER_ANYTHING = framesIn(2.5);
const WAIT_FOR_VOICE = framesIn(6);
const ALLOWED_PER_NOTE = framesIn(2);
const HELD_ENOUGH = framesIn(2);
const BETWEEN_HOLD_CHECKS = 8;

/** Gives a function that takes each frame, and says how many have passed since a voice sounded. */
function createQuietCounter() {
  let run = 0;
  let gap = 0;
  let quiet = 0;
  return (/** @type {number} */ pitch) => {
    gap = pitch ? 0 : gap + 1;
    run = pitch ? run + 1 : gap < GAP_FRAMES ? run : 0;
    quiet = pitch && run >= LEAST_STEP_FRAMES ? 0 : quiet + 1;
    return quiet;
  };
}

/**
 * Whether nothing more is to be expected. A melody's wrong last note may be one on the way.
 * @param {Verdict} verdict
 */
const isWhole = ({ notes }) =>
  notes.length === 1 ||
  (notes.length > 1 &&
    notes.every(({ mark }) => mark !== 'unheard') &&
    notes[notes.length - 1].mark !== 'wrong');

/**
 * @param {Aim} aim
 * @param {number[]} [before] The last 15 to 30 frames heard before the question.
 * @returns {(pitch: number) => Take | null} Takes each frame from 300 ms after the app's last note.
 *   It gives the take once the singer has finished, and the same take ever after.
 */
export function createListener(aim, before = []) {
  const limit = WAIT_FOR_VOICE + ALLOWED_PER_NOTE * aim.notes.length;
  const hum = createHumFilter(before);
  const countQuiet = createQuietCounter();
  /** @type {number[]} */
  const frames = [];
  /** @type {Take | null} */
  let finished = null;

  /** @returns {Take} */
  const takeOf = (heard = frames, hasHum = hum.isHumming()) => ({
    frames: withoutOwnSound(heard),
    ...(hasHum && { hum: true }),
  });
  const verdict = () => markTake(aim, takeOf());

  function isHoldingAnswer() {
    const [step] = findSteps(frames.slice(-HELD_ENOUGH), STEP_COST.held);
    return (
      step &&
      step.to - step.from > HELD_ENOUGH - GAP_FRAMES &&
      // That pitch may yet be hum, which only stopping would disprove.
      !hum.wasThere(step.pitch) &&
      isWhole(verdict())
    );
  }

  /** @param {number} quiet */
  function hasFinished(quiet) {
    if (quiet === 0) {
      return (
        aim.notes.length === 1 &&
        frames.length % BETWEEN_HOLD_CHECKS === 0 &&
        isHoldingAnswer()
      );
    }
    if (quiet === QUIET_AFTER_ANSWER) {
      return isWhole(verdict());
    }
    if (quiet === QUIET_AFTER_ANYTHING && verdict().steps.length > 0) {
      return true;
    }
    return quiet >= QUIET_AFTER_ANYTHING && frames.length >= WAIT_FOR_VOICE;
  }

  /** A pitch from before the question that outlasts the time allowed was hum after all. */
  const takeAtLimit = () =>
    frames.slice(-LEAST_STEP_FRAMES).some(hum.wasThere)
      ? takeOf(
          frames.map(pitch => (hum.wasThere(pitch) ? 0 : pitch)),
          true,
        )
      : takeOf();

  return heard => {
    if (!finished) {
      const pitch = hum.filter(heard);
      frames.push(pitch);
      if (frames.length >= limit) {
        finished = takeAtLimit();
      } else if (hasFinished(countQuiet(pitch))) {
        finished = takeOf();
      }
    }
    return finished;
  };
}
