import { gapErrors, misfitOf, slackAt } from './timing';

/** @import { Marked, Pair, Pairing, PlacedTap, Rhythm } from './shapes' */

/** An extra tap this many beats before a beat was aimed at it. */
export const EXTRA_TAP_LEAD = 1 / 8;

/** A rival must lower the summed squared gap errors by more than the square of this. */
const RIVAL_MARGIN_MS = 90;

/**
 * Each is placed from the pair before it, so a wrong gap shows and drift does not.
 * @param {number[]} taps
 * @param {Pairing} pairing
 * @returns {PlacedTap[]}
 */
const placeTaps = (taps, { pairs, beatMs }) =>
  taps.map((ms, place) => {
    const from = pairs.filter(({ tap }) => tap < place).pop() ?? pairs[0];
    return {
      at: from.onset + (ms - from.ms) / beatMs,
      isExtra: !pairs.some(({ tap }) => tap === place),
    };
  });

/**
 * Whether another pattern of as many notes fits a beat's taps clearly better.
 * @param {number} beat
 * @param {number[][]} rivals
 * @param {Pairing} pairing
 */
function fitsRival(beat, rivals, { pairs, beatMs }) {
  const before = pairs.filter(({ onset }) => onset < beat).slice(-1);
  const inside = pairs.filter(({ onset }) => Math.floor(onset) === beat);
  const after = pairs.filter(({ onset }) => onset >= beat + 1).slice(0, 1);
  /** @param {Pair[]} middle */
  const misfitWith = middle =>
    misfitOf([...before, ...middle, ...after], beatMs);
  const toBeat = misfitWith(inside) - RIVAL_MARGIN_MS ** 2;
  return rivals
    .filter(rival => rival.length === inside.length)
    .map(rival =>
      inside.map((pair, place) => ({ ...pair, onset: beat + rival[place] })),
    )
    .some(rivalPairs => misfitWith(rivalPairs) < toBeat);
}

/**
 * @param {Rhythm} rhythm
 * @param {number[]} taps
 * @param {Pairing} pairing
 * @returns {Marked}
 */
export function markBeats({ onsets, beats, rivals }, taps, pairing) {
  const { pairs, beatMs } = pairing;
  const placed = placeTaps(taps, pairing);
  const missed = onsets.filter(
    (_, place) => !pairs.some(({ note }) => note === place),
  );
  const beatsWithUnpaired = [
    ...missed,
    ...placed.filter(tap => tap.isExtra).map(({ at }) => at + EXTRA_TAP_LEAD),
  ].map(at => Math.min(Math.max(Math.floor(at), 0), beats - 1));

  // What lies outside the first and last pairs was not measured, so it is not right.
  const wrongSpans = [
    { from: -Infinity, to: Math.floor(pairs[0].onset) },
    { from: Math.floor(pairs[pairs.length - 1].onset) + 1, to: Infinity },
    ...gapErrors(pairs, beatMs).flatMap((error, place) =>
      Math.abs(error) > slackAt(beatMs)
        ? [{ from: pairs[place].onset, to: pairs[place + 1].onset }]
        : [],
    ),
  ];

  /** @param {number} beat */
  const isRight = beat =>
    !beatsWithUnpaired.includes(beat) &&
    !wrongSpans.some(({ from, to }) => from < beat + 1 && to > beat) &&
    !fitsRival(beat, rivals, pairing);

  return {
    kind: 'marked',
    beats: Array.from({ length: beats }, (_, beat) => isRight(beat)),
    taps: placed,
    missed,
  };
}
