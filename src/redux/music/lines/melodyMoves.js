import { heightsOf } from '../degrees';
import { pitchClassOf } from '../notes';

/** The notes that a melody may use, and every move that it may make between them. */

/**
 * @typedef {object} Note
 * @property {string} degree
 * @property {number} height In semitones from the tonic.
 * @property {number} tone The same within the octave.
 * @property {Move[]} waysIn
 */

/**
 * @typedef {object} Move
 * @property {Note} from
 * @property {Note} to
 * @property {number} by In semitones, and negative if it falls.
 * @property {number} size
 * @property {boolean} isStep
 * @property {number} weight
 */

export const [DO, RE, FA, SOL, LE, LA, TE, TI] = [0, 2, 5, 7, 8, 9, 10, 11];

/** In semitones, the least of each. */
export const [SKIP, LEAP] = [3, 5];

/**
 * By semitones, from a repeat to a major sixth. They were fitted so that whole melodies move
 * as those of the Essen Folksong Collection do. Whatever may rise must be able to fall.
 */
const RISE_WEIGHTS = [13, 8, 8, 14, 14, 22, 0, 18, 2, 2];
const FALL_WEIGHTS = [13, 10, 10, 11, 11, 16, 0, 9, 1, 1];
const FA_FALLING = 3;
const TI_RISING = 1.25;

/** @type {(from: Note, to: Note) => Move} */
function moveOf(from, to) {
  const by = to.height - from.height;
  const size = Math.abs(by);
  const isStep = size > 0 && size < SKIP;
  const isAugmented =
    (from.tone === LE && to.tone === TI) ||
    (from.tone === TI && to.tone === LE);
  const weight = isAugmented
    ? 0
    : ((by > 0 ? RISE_WEIGHTS : FALL_WEIGHTS)[size] ?? 0) *
      (from.tone === FA && isStep && by < 0 ? FA_FALLING : 1) *
      (from.tone === TI && by === 1 ? TI_RISING : 1);
  return { from, to, by, size, isStep, weight };
}

/**
 * Those of some degrees' notes within a range that another of them leads to.
 * @param {string[]} degrees
 * @param {number[]} range
 */
export function notesOf(degrees, range) {
  /** @type {Note[]} */
  const notes = degrees.flatMap(degree =>
    heightsOf(degree, range).map(height => ({
      degree,
      height,
      tone: pitchClassOf(height),
      waysIn: [],
    })),
  );
  for (const to of notes) {
    to.waysIn = notes
      .map(from => moveOf(from, to))
      .filter(move => move.weight > 0);
  }
  return notes.filter(({ waysIn }) => waysIn.some(move => move.by !== 0));
}
