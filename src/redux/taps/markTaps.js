import { markBeats } from './markBeats';
import { otherSpeedOf } from './otherSpeed';
import { pairTaps } from './pairing';

/** @import { Verdict } from './shapes' */
/** @typedef {import('./shapes').Rhythm} Rhythm */

const BEATS_PAST_LONGEST_GAP = 1.5;
const BEATS_AFTER_RIGHT_ANSWER = 0.75;

/** @type {(rhythm: Rhythm, taps: number[]) => import('./shapes').Marked} */
const markAtAllowedSpeed = (rhythm, taps) =>
  markBeats(rhythm, taps, pairTaps(rhythm, taps));

/**
 * @param {Rhythm} rhythm
 * @param {number[]} taps Rising times in ms, from any origin.
 * @returns {Verdict}
 */
export function markTaps(rhythm, taps) {
  if (taps.length < 2) {
    return { kind: 'oneTap' };
  }
  const marked = markAtAllowedSpeed(rhythm, taps);
  const kind = marked.beats.every(Boolean) ? null : otherSpeedOf(rhythm, taps);
  return kind ? { kind } : marked;
}

/**
 * The ms of silence that ends an answer after these taps.
 * @param {Rhythm} rhythm
 * @param {number[]} taps
 */
export function silenceAfter(rhythm, taps) {
  const { onsets, beatMs } = rhythm;
  if (
    taps.length === onsets.length &&
    markAtAllowedSpeed(rhythm, taps).beats.every(Boolean)
  ) {
    return BEATS_AFTER_RIGHT_ANSWER * beatMs;
  }
  const gaps = onsets.slice(1).map((onset, place) => onset - onsets[place]);
  return (Math.max(...gaps) + BEATS_PAST_LONGEST_GAP) * beatMs;
}
