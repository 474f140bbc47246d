import { letterOf, octaveOf } from '../notes';

/** @typedef {import('../notes').Note} Note */
/** @typedef {'treble' | 'bass' | 'percussion'} Clef */

/**
 * One staff of a passage, and the range of each chord's notes that it takes.
 * @typedef {{clef: Clef, from: number, to?: number}} Share
 */

/** In letters above C0: B4 and D3. */
export const MIDDLE_LINES = { treble: 34, bass: 22, percussion: 34 };

/** Positions this far from the middle line, and no farther, are on the staff. */
export const OUTER_LINE = 4;
const PARTS = 4;

/**
 * In lines and spaces above the middle line.
 * @param {Note} note
 * @param {Clef} clef
 */
export const positionOf = (note, clef) =>
  clef === 'percussion'
    ? 0
    : 7 * octaveOf(note) + letterOf(note.fifths) - MIDDLE_LINES[clef];

/** @type {(note: Note, clef: Clef) => number} */
const ledgerLinesOf = (note, clef) =>
  Math.max(0, Math.floor((Math.abs(positionOf(note, clef)) - OUTER_LINE) / 2));

/** @type {Share[][]} */
const SINGLE_STAVES = [
  [{ clef: 'treble', from: 0 }],
  [{ clef: 'bass', from: 0 }],
];

/** @type {Share[][]} The tenor goes with the bass, or else with the upper parts. */
const GRAND_STAVES = [2, 1].map(split => [
  { clef: 'treble', from: split },
  { clef: 'bass', from: 0, to: split },
]);

/**
 * The staves that need the fewest ledger lines, top first. Four parts in a key take two.
 * @param {import('../passage').Passage} passage
 * @returns {Share[]}
 */
export function stavesFor({ events, key, isUnpitched }) {
  if (isUnpitched) {
    return [{ clef: 'percussion', from: 0 }];
  }
  /** @param {Share[]} shares */
  const ledgerLines = shares =>
    shares
      .flatMap(({ clef, from, to }) =>
        events
          .flatMap(event => event.notes.slice(from, to))
          .map(note => ledgerLinesOf(note, clef)),
      )
      .reduce((sum, count) => sum + count, 0);
  const isInParts = key && events.some(({ notes }) => notes.length >= PARTS);
  const [usual, other] = isInParts ? GRAND_STAVES : SINGLE_STAVES;
  return ledgerLines(other) < ledgerLines(usual) ? other : usual;
}
