import { markBeats } from './markBeats';
import { pairTaps } from './pairing';
import { allowedBeats } from './timing';

/** @import { Verdict } from './shapes' */
/** @typedef {import('./shapes').Rhythm} Rhythm */

const BEATS_PAST_LONGEST_GAP = 1.5;
const BEATS_AFTER_RIGHT_ANSWER = 0.75;

/** @type {(rhythm: Rhythm, taps: number[]) => import('./shapes').Marked} */
const markAtAllowedSpeed = (rhythm, taps) =>
  markBeats(rhythm, taps, pairTaps(rhythm, taps));

/** @param {number[]} values */
const spanOf = values => values[values.length - 1] - values[0];

/**
 * Whether the taps are the right rhythm, a tap to a note, at a speed that is not allowed.
 * @param {Rhythm} rhythm
 * @param {number[]} taps
 */
function otherSpeedOf(rhythm, taps) {
  const { onsets } = rhythm;
  const keptMs = spanOf(taps) / spanOf(onsets);
  const allowed = allowedBeats(rhythm.beatMs).map(({ beatMs }) => beatMs);
  const nearestMs = Math.min(
    Math.max(keptMs, Math.min(...allowed)),
    Math.max(...allowed),
  );
  if (taps.length !== onsets.length || keptMs === nearestMs || keptMs <= 0) {
    return null;
  }
  // Brought to the nearest allowed speed, since any flurry is within the slack of its own.
  const stretched = taps.map(ms => ((ms - taps[0]) * nearestMs) / keptMs);
  const pairs = onsets.map((onset, place) => ({
    note: place,
    tap: place,
    onset,
    ms: stretched[place],
  }));
  const { beats } = markBeats(rhythm, stretched, { pairs, beatMs: nearestMs });
  if (!beats.every(Boolean)) {
    return null;
  }
  return keptMs < nearestMs ? 'tooFast' : 'tooSlow';
}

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
