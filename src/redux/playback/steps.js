/**
 * Notes that start and end together. One with no pitches is a rest.
 * @typedef {object} Step
 * @property {number[]} pitches MIDI numbers, low to high.
 * @property {number} seconds
 * @property {number} gain
 * @property {string} [label] Its degree or numeral, where it has one. The player ignores it.
 */

/**
 * Powers add, so 1/√n keeps n notes together as loud as one.
 * @param {number[]} pitches
 * @param {number} seconds
 * @returns {Step}
 */
export const stepOf = (pitches, seconds) => ({
  pitches,
  seconds,
  gain: 1 / Math.sqrt(pitches.length || 1),
});

/** @param {number} seconds */
export const restOf = seconds => stepOf([], seconds);

/**
 * When each step starts, in seconds from the first.
 * @param {Step[]} steps
 */
export function onsetsOf(steps) {
  let next = 0;
  return steps.map(({ seconds }) => {
    const onset = next;
    next += seconds;
    return onset;
  });
}

/** @param {Step[]} steps */
export const pitchesOf = steps => steps.flatMap(step => step.pitches);

/** @param {Step[]} steps */
export const secondsOf = steps =>
  steps.reduce((sum, step) => sum + step.seconds, 0);

/** C6, the highest note that any step holds. */
export const HIGHEST_MIDI = 84;
