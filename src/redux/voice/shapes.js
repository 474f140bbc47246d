/**
 * A frame is the pitch heard in 16 ms: a fractional MIDI number, or 0 for none.
 * A range of frames runs from `from` up to, but not including, `to`.
 */

/**
 * @typedef {object} Aim What is to be sung.
 * @property {number[]} notes MIDI numbers. One alone is marked by the last note held.
 * @property {number} [start] The starting note that was played, which may be the target.
 */

/**
 * @typedef {object} Take What was sung.
 * @property {number[]} frames With background hum and the app's own sound zeroed.
 * @property {boolean} [hum] Whether hum was taken out, so that an empty take was not silent.
 */

/** @typedef {{pitch: number, from: number, to: number}} Step A stretch of frames on one pitch. */

/**
 * @typedef {object} NoteMark An unheard note has its `mark` alone.
 * @property {'right' | 'close' | 'wrong' | 'unheard'} mark
 * @property {number} [cents] How sharp, from −600 to 600, once a melody's tuning is forgiven.
 * @property {number} [sung] The nearest note, in the target's octave.
 * @property {number} [from]
 * @property {number} [to]
 */

/**
 * @typedef {object} Verdict
 * @property {'silence' | 'noise' | 'startOnly' | 'otherStart' | 'tooMany' | 'otherMelody' | 'marked'} kind
 * @property {NoteMark[]} notes One for each note of the aim if `marked` or `otherStart`, and otherwise none.
 * @property {Step[]} steps Every note found, in order.
 * @property {number} [shift] For `otherStart`, the semitones by which the melody was moved.
 */

export {};
