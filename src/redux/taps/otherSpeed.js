import { markBeats } from './markBeats';
import { allowedBeats, misfitOf } from './timing';

/** @import { Pair, Rhythm } from './shapes' */

/** Quicker taps are slowed to this beat for judging, since any flurry is within the slack of its own. */
const SHORTEST_JUDGED_BEAT_MS = 520;

/** @param {number[]} values */
const spanOf = values => values[values.length - 1] - values[0];

/** @type {(pairs: Pair[], beatMs: number) => boolean} */
function fitsEvenTappingBetter(pairs, beatMs) {
  const step = spanOf(pairs.map(({ onset }) => onset)) / (pairs.length - 1);
  const even = pairs.map((pair, place) => ({ ...pair, onset: place * step }));
  // Rounded, so that a rhythm of even notes ties with itself.
  return Math.round(misfitOf(pairs, beatMs) - misfitOf(even, beatMs)) > 0;
}

/**
 * Which way the speed is off, if the taps are the right rhythm at a speed that is not allowed.
 * @param {Rhythm} rhythm
 * @param {number[]} taps
 */
export function otherSpeedOf(rhythm, taps) {
  const { onsets } = rhythm;
  const keptMs = spanOf(taps) / spanOf(onsets);
  const allowed = allowedBeats(rhythm.beatMs).map(({ beatMs }) => beatMs);
  const isFast = keptMs > 0 && keptMs < Math.min(...allowed);
  const isSlow = keptMs > Math.max(...allowed);
  if (taps.length !== onsets.length || !(isFast || isSlow)) {
    return null;
  }
  const beatMs = Math.max(keptMs, SHORTEST_JUDGED_BEAT_MS);
  const judged = taps.map(ms => ((ms - taps[0]) * beatMs) / keptMs);
  const pairs = onsets.map((onset, place) => ({
    note: place,
    tap: place,
    onset,
    ms: judged[place],
  }));
  const { beats } = markBeats(rhythm, judged, { pairs, beatMs });
  if (!beats.every(Boolean) || fitsEvenTappingBetter(pairs, beatMs)) {
    return null;
  }
  return isFast ? 'tooFast' : 'tooSlow';
}
