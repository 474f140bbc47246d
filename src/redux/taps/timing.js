/** @import { Pair } from './shapes' */

const SPEED_STEP = 1.05;
const MOST_SPEED_STEPS = 6;
const LEAST_SLACK_MS = 120;
const SLACK_BEATS = 0.15;

/**
 * The beat lengths that a learner may keep, shortest first, each with how many steps it is from the given one.
 * @param {number} givenMs
 */
export const allowedBeats = givenMs =>
  Array.from({ length: 2 * MOST_SPEED_STEPS + 1 }, (_, place) => {
    const steps = place - MOST_SPEED_STEPS;
    return { beatMs: givenMs * SPEED_STEP ** steps, steps: Math.abs(steps) };
  });

/**
 * How many ms a gap may be off.
 * @param {number} beatMs
 */
export const slackAt = beatMs => Math.max(LEAST_SLACK_MS, SLACK_BEATS * beatMs);

/**
 * For each gap between pairs, the ms by which it was longer than written.
 * @param {Pair[]} pairs
 * @param {number} beatMs
 */
export const gapErrors = (pairs, beatMs) =>
  pairs.slice(1).map(({ ms, onset }, place) => {
    const previous = pairs[place];
    return ms - previous.ms - (onset - previous.onset) * beatMs;
  });

/**
 * The summed squares of the gap errors.
 * @type {(pairs: Pair[], beatMs: number) => number}
 */
export const misfitOf = (pairs, beatMs) =>
  gapErrors(pairs, beatMs).reduce((sum, error) => sum + error * error, 0);
