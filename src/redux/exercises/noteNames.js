import { transpose } from '@tonaljs/pitch-distance';
import { alterationOf, pitchClassOf } from '../music/degrees';

/** A note's name is held as its steps from C along the line of fifths: F is −1, and F♯ is 6. */

/** By pitch class. A black key has two names, the commoner first. */
const ROOTS = [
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

/**
 * `nameOf(-2)` → `'B♭'`
 * @param {number} fifths
 */
export const nameOf = fifths =>
  transpose('C', [fifths, 0]).replace(/#/g, '♯').replace(/b/g, '♭');

/**
 * The same key by its next name, if a note would take a triple sharp or flat.
 * @param {number} fifths
 */
export const withoutTriple = fifths =>
  nameOf(fifths).length > 3 ? fifths - 12 * Math.sign(fifths) : fifths;

/**
 * Which of some notes a pitch is.
 * @param {number} midi
 * @param {number[]} notes
 */
export const noteAt = (midi, notes) =>
  notes.find(fifths => pitchClassOf(7 * fifths - midi) === 0) ?? NaN;

/**
 * The name for a root that gives its notes the fewest accidentals.
 * @param {number} midi
 * @param {number[]} notes As steps from that root.
 */
export function plainestRoot(midi, notes) {
  /** @param {number} root */
  const accidentals = root =>
    [...new Set(notes)].reduce(
      (sum, note) => sum + Math.abs(alterationOf(nameOf(root + note))),
      0,
    );
  return ROOTS[pitchClassOf(midi)].reduce((best, root) =>
    accidentals(root) < accidentals(best) ? root : best,
  );
}

/**
 * `withOctave({midi: 59, name: 'C♭'})` → `'C♭4'`
 * @param {{midi: number, name: string}} note
 */
export const withOctave = ({ midi, name }) =>
  `${name}${Math.floor((midi - alterationOf(name)) / 12) - 1}`;
