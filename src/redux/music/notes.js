/**
 * A note as it is written. Its name is held as its steps from C along the line
 * of fifths: F is −1, G is 1 and F♯ is 6.
 * @typedef {{midi: number, fifths: number}} Note
 */

export const MIDDLE_C = 60;
/** C6, the highest note that is ever played. */
export const HIGHEST_MIDI = 84;

/** The names of each pitch class. A black key has two, the commoner first. */
const NAMES = [
  [0],
  [-5, 7],
  [2],
  [-3, 9],
  [4],
  [-1],
  [6, -6],
  [1],
  [-4, 8],
  [3],
  [-2, 10],
  [5],
];

/** @type {(value: number, size: number) => number} */
const wrapped = (value, size) => ((value % size) + size) % size;

/**
 * From 0 to 11, whatever the octave or the sign.
 * @param {number} semitones
 */
export const pitchClassOf = semitones => wrapped(semitones, 12);

/**
 * From 0 for C to 6 for B.
 * @param {number} fifths
 */
export const letterOf = fifths => wrapped(4 * fifths, 7);

/**
 * Sharps less flats, so −2 for B♭♭.
 * @param {number} fifths
 */
export const alterationOf = fifths => Math.floor((fifths + 1) / 7);

/**
 * Middle C's is 4, and so is that of the C♭ just under it.
 * @param {Note} note
 */
export const octaveOf = ({ midi, fifths }) =>
  Math.floor((midi - alterationOf(fifths)) / 12) - 1;

/**
 * The same key by its next name, if a name would take a triple sharp or flat.
 * @param {number} fifths
 */
const withoutTriple = fifths =>
  Math.abs(alterationOf(fifths)) > 2 ? fifths - 12 * Math.sign(fifths) : fifths;

/**
 * Gives each pitch the one of some names that it has.
 * @param {number[]} pitches
 * @param {number[]} names
 * @returns {Note[]}
 */
export const spelt = (pitches, names) =>
  pitches.map(midi => ({
    midi,
    fifths: withoutTriple(
      names.find(fifths => pitchClassOf(7 * fifths - midi) === 0) ??
        NAMES[pitchClassOf(midi)][0],
    ),
  }));

/**
 * The name for a root that gives its notes the fewest accidentals.
 * @param {number} midi
 * @param {number[]} steps Of those notes from the root, along the line of fifths.
 */
export function plainestRoot(midi, steps) {
  /** @param {number} root */
  const accidentals = root =>
    [...new Set(steps)].reduce(
      (sum, step) => sum + Math.abs(alterationOf(root + step)),
      0,
    );
  return NAMES[pitchClassOf(midi)].reduce((best, root) =>
    accidentals(root) < accidentals(best) ? root : best,
  );
}
