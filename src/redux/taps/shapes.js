/**
 * @typedef {object} Rhythm
 * @property {number[]} onsets In beats from 0, the closing note included.
 * @property {number} beats
 * @property {number} beatMs
 * @property {number[][]} rivals The onsets, in beats, of each one-beat pattern of the metre.
 */

/**
 * A note, and the tap that stands for it.
 * @typedef {object} Pair
 * @property {number} note Its place among the onsets.
 * @property {number} tap Its place among the taps.
 * @property {number} onset In beats.
 * @property {number} ms
 */

/**
 * A way to read the taps.
 * @typedef {object} Pairing
 * @property {Pair[]} pairs In order, and never empty.
 * @property {number} beatMs The beat that the learner kept.
 */

/**
 * @typedef {object} PlacedTap
 * @property {number} at In beats. It may lie before the first note, or after the last.
 * @property {boolean} isExtra
 */

/**
 * @typedef {object} Marked
 * @property {'marked'} kind
 * @property {boolean[]} beats Whether each is right.
 * @property {PlacedTap[]} taps
 * @property {number[]} missed The onsets that had no tap.
 */

/** @typedef {Marked | {kind: 'oneTap'} | {kind: 'tooFast' | 'tooSlow'}} Verdict */

export {};
