import { METRES, QUARTER, pitchesIn, startsOf } from '../music/passage';

/**
 * Pitches that sound together for some seconds. One with none is a rest.
 * @typedef {object} Step
 * @property {number[]} pitches MIDI numbers, low to high.
 * @property {number} seconds
 * @property {number} gain
 * @property {number} [bassGain] Of the lowest pitch, if it has its own.
 * @property {{after: number, isStrong: boolean}[]} [clicks] Each so many seconds into it.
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
 * The beats that fall within some ticks.
 * @param {number} from
 * @param {number} to
 * @param {import('../music/passage').Metre} metre
 */
function beatsWithin(from, to, metre) {
  const { bar, beat } = METRES[metre];
  const first = Math.ceil(from / beat);
  return Array.from({ length: Math.ceil(to / beat) - first }, (_, i) => {
    const at = (first + i) * beat;
    return { ticks: at - from, isStrong: at % bar === 0 };
  });
}

/**
 * The one place where written music becomes seconds: a step for each event.
 * @param {import('../music/passage').Passage} passage
 * @returns {Step[]}
 */
export function perform({ events, bpm, isBassLed, click, metre }) {
  /** @param {number} ticks */
  const secondsIn = ticks => (60 * ticks) / (QUARTER * bpm);
  const starts = startsOf(events);
  return events.map((event, i) => {
    const step = stepOf(pitchesIn(event), secondsIn(event.ticks));
    if (click && metre) {
      step.clicks = beatsWithin(starts[i], starts[i + 1], metre).map(
        ({ ticks, isStrong }) => ({ after: secondsIn(ticks), isStrong }),
      );
    }
    return isBassLed ? ledByBass(step) : step;
  });
}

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
