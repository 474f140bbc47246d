import { QUARTER, pitchesIn } from '../music/passage';

/**
 * Pitches that sound together for some seconds. One with none is a rest.
 * @typedef {object} Step
 * @property {number[]} pitches MIDI numbers, low to high.
 * @property {number} seconds
 * @property {number} gain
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

/**
 * The one place where written music becomes seconds: a step for each event.
 * @param {import('../music/passage').Passage} passage
 */
export const perform = ({ events, bpm }) =>
  events.map(event =>
    stepOf(pitchesIn(event), (60 * event.ticks) / (QUARTER * bpm)),
  );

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
export const secondsOf = steps =>
  steps.reduce((sum, step) => sum + step.seconds, 0);
