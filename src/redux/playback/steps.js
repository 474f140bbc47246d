import { QUARTER, pitchesIn } from '../music/passage';

/**
 * Pitches that sound together for some seconds. One with none is a rest.
 * @typedef {object} Step
 * @property {number[]} pitches MIDI numbers, low to high.
 * @property {number} seconds
 * @property {number} gain
 * @property {number} [bassGain] Of the lowest pitch, if it has its own.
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

/** Of a chord's power. A phone's speaker gives little of a bass but its overtones. */
const BASS_SHARE = 0.7;

/**
 * @param {Step} step
 * @returns {Step}
 */
const ledByBass = step =>
  step.pitches.length < 2
    ? step
    : {
        ...step,
        bassGain: Math.sqrt(BASS_SHARE),
        gain: Math.sqrt((1 - BASS_SHARE) / (step.pitches.length - 1)),
      };

/**
 * The one place where written music becomes seconds: a step for each event.
 * @param {import('../music/passage').Passage} passage
 */
export const perform = ({ events, bpm, isBassLed }) =>
  events
    .map(event =>
      stepOf(pitchesIn(event), (60 * event.ticks) / (QUARTER * bpm)),
    )
    .map(step => (isBassLed ? ledByBass(step) : step));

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
