import { CLOSE_WITHIN, markStep } from './marks';
import { countPitched, distance, sum } from './measures';
import { STEP_COST, findSteps, isHeld, isLevel } from './steps';
import { framesIn } from './tracker';

/** @import { Aim, Verdict } from './shapes' */
/** @import { FoundStep } from './steps' */

/** Speech and a siren are never level for this long. */
const SURELY_SUNG_FRAMES = framesIn(1);

/**
 * The last note held, unless it is a chance plateau in other sound.
 * @param {FoundStep[]} steps
 * @param {number[]} frames
 */
function answerAmong(steps, frames) {
  const last = steps.filter(isHeld).pop();
  if (!last) {
    return null;
  }
  const { length } = last.pitches;
  const levelFrames = sum(
    steps.filter(isLevel).map(step => step.pitches.length),
  );
  const isSung =
    length >= SURELY_SUNG_FRAMES || 2 * levelFrames >= countPitched(frames);
  const isLast = countPitched(frames.slice(last.to)) < length;
  return isSung && isLast ? last : null;
}

/**
 * The pitch of the last note held, or null if none was.
 * @param {number[]} frames
 */
export const heldPitchIn = frames =>
  answerAmong(findSteps(frames, STEP_COST.held), frames)?.pitch ?? null;

/**
 * @param {Aim} aim
 * @param {FoundStep[]} steps
 * @param {number[]} frames
 * @returns {Omit<Verdict, 'steps'>}
 */
export function markOneNote(
  { notes: [target], start = target },
  steps,
  frames,
) {
  const answer = answerAmong(steps, frames);
  if (!answer) {
    return { kind: 'noise', notes: [] };
  }
  const fromStart = distance(answer.pitch, start);
  return fromStart <= CLOSE_WITHIN && fromStart < distance(answer.pitch, target)
    ? { kind: 'startOnly', notes: [] }
    : { kind: 'marked', notes: [markStep(answer, target)] };
}
