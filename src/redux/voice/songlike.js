/** Tells singing, which rests on its pitches, from speech and sirens, which slide. */
import { countPitched, sum } from './measures';
import { isHeld, isLevel } from './steps';
import { framesIn } from './tracker';

/** @import { FoundStep } from './steps' */

const LEAST_LEVEL_SHARE = 0.6;
const LEAST_STEADY_SHARE = 0.65;
const LEAST_STEADY_FRAMES = framesIn(0.3);
/** In semitones. */
const STEADY_WITHIN = 0.3;

/**
 * Enough for a take to be marked.
 * @param {FoundStep[]} steps
 * @param {number[]} frames
 */
export const isMostlyLevel = (steps, frames) =>
  sum(steps.filter(isLevel).map(step => step.pitches.length)) >=
  LEAST_LEVEL_SHARE * countPitched(frames);

/**
 * A held note counts whole, so that vibrato is not speech.
 * @param {FoundStep} step
 */
const steadyFramesOf = step =>
  isHeld(step)
    ? step.pitches.length
    : step.pitches.filter(
        pitch => Math.abs(pitch - step.pitch) <= STEADY_WITHIN,
      ).length;

/**
 * Enough for a take that is unlike its melody to be held against the singer.
 * @param {FoundStep[]} steps
 * @param {number[]} frames
 */
export const isSteady = (steps, frames) =>
  sum(steps.filter(isLevel).map(steadyFramesOf)) >=
  Math.max(LEAST_STEADY_FRAMES, LEAST_STEADY_SHARE * countPitched(frames));
