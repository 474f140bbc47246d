import { CLOSE_WITHIN, markStep } from './marks';
import { countPitched, distance } from './measures';
import { isMostlyLevel } from './songlike';
import { STEP_COST, findSteps, isHeld, isLevel } from './steps';
import { framesIn } from './tracker';

/** @import { Aim, Verdict } from './shapes' */
/** @import { FoundStep } from './steps' */

/** Speech and a siren are never level for this long. */
const SURELY_SUNG_FRAMES = framesIn(1);
/** Anything shorter is the voice falling away. */
const LEAST_NOTE_FRAMES = framesIn(0.16);

/**
 * Whether the singer went on from a held note, which was then not their answer.
 * @param {FoundStep} held
 * @param {FoundStep[]} steps
 * @param {number[]} frames
 */
const wasLeft = (held, steps, frames) =>
  countPitched(frames.slice(held.to)) >= held.pitches.length ||
  steps.some(
    step =>
      step.from >= held.to &&
      step.pitches.length >= LEAST_NOTE_FRAMES &&
      isLevel(step) &&
      distance(step.pitch, held.pitch) > CLOSE_WITHIN,
  );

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
  const isSung =
    last.pitches.length >= SURELY_SUNG_FRAMES || isMostlyLevel(steps, frames);
  return isSung && !wasLeft(last, steps, frames) ? last : null;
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
