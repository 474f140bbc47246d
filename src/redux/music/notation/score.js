import { signatureOf } from '../keys';
import { alterationOf } from '../notes';
import { positionOf, stavesFor } from './clefs';
import { piecesOf } from './rhythm';

/**
 * @typedef {object} Head
 * @property {number} note Its place among its event's notes.
 * @property {number} position In lines and spaces above the middle line.
 * @property {number} [accidental] Sharps less flats, if a sign is written.
 */

/**
 * What one staff shows of a piece. With no heads it is a rest.
 * @typedef {{heads: Head[], isStemUp: boolean}} Chord
 */

/**
 * A piece as it is written, with a chord for each staff.
 * @typedef {import('./rhythm').Piece & {isRest: boolean, chords: Chord[]}} Column
 */

/**
 * All that is written for a passage, before it has a size.
 * @typedef {object} Score
 * @property {import('./clefs').Clef[]} clefs Top first.
 * @property {number} signature Sharps less flats.
 * @property {import('../passage').Metre} [metre]
 * @property {Column[]} columns
 * @property {Column[][]} beams
 * @property {Column[][]} triplets
 */

/** @typedef {import('../passage').Passage} Passage */

/** @param {Passage} passage */
const signatureIn = ({ key, isUnpitched }) =>
  key && !isUnpitched ? signatureOf(key) : 0;

/**
 * Gives a function that is told each note of a staff in turn, and gives its sign.
 * A sign lasts to the bar line. With no bars it is repeated, so that the notes
 * read the same whether or not it is taken to last.
 * @param {number} signature
 * @param {boolean} hasBars
 */
function createSigner(signature, hasBars) {
  /** @type {Map<string, number>} */
  const inForce = new Map();
  /** @type {(fifths: number, position: number, bar: number) => number | undefined} */
  return (fifths, position, bar) => {
    const own = alterationOf(fifths);
    const ofKey = own - alterationOf(fifths - signature);
    const line = `${bar} ${position}`;
    const expected = inForce.get(line) ?? ofKey;
    inForce.set(line, own);
    return own !== expected || (!hasBars && own !== ofKey) ? own : undefined;
  };
}

/**
 * The heads of each piece on one staff.
 * @param {Passage} passage
 * @param {import('./rhythm').Piece[]} pieces
 * @param {import('./clefs').Share} share
 * @returns {Head[][]}
 */
function headsOn(passage, pieces, { clef, from, to }) {
  const signOf = createSigner(signatureIn(passage), Boolean(passage.metre));
  return pieces.map(({ event, bar }, place) => {
    const isTiedTo = pieces[place - 1]?.event === event;
    return passage.events[event].notes.slice(from, to).map((note, i, all) => {
      const position = positionOf(note, clef);
      const isUnsigned =
        clef === 'percussion' || isTiedTo || all[i - 1]?.midi === note.midi;
      return {
        note: from + i,
        position,
        accidental: isUnsigned ? undefined : signOf(note.fifths, position, bar),
      };
    });
  });
}

/**
 * Whether some heads of a chord are too close to stand one above another.
 * @param {Head[]} heads
 */
export const isCrowded = heads =>
  heads.some((head, i) => i > 0 && head.position - heads[i - 1].position < 2);

/**
 * The neighbours of one kind in each beat.
 * @param {Column[]} columns
 * @param {(column: Column) => boolean | undefined} belongs
 */
function runsOf(columns, belongs) {
  /** @type {Column[][]} */
  const runs = [];
  columns.forEach((column, place) => {
    const before = columns[place - 1];
    if (belongs(column)) {
      if (before?.beat !== column.beat || !belongs(before)) {
        runs.push([]);
      }
      runs[runs.length - 1].push(column);
    }
  });
  return runs;
}

/**
 * Turns the stems of some chords one way: from the note farthest from the middle line.
 * @param {Chord[]} chords
 */
function turnStems(chords) {
  const positions = chords.flatMap(({ heads }) => heads.map(h => h.position));
  const isStemUp =
    Math.max(...positions) + Math.min(...positions) < 0 ||
    chords.some(({ heads }) => isCrowded(heads));
  chords.forEach(chord => (chord.isStemUp = isStemUp));
}

/**
 * @param {Passage} passage
 * @returns {Score}
 */
export function scoreOf(passage) {
  const pieces = piecesOf(passage);
  const staves = stavesFor(passage);
  const heads = staves.map(share => headsOn(passage, pieces, share));
  const columns = pieces.map((piece, place) => ({
    ...piece,
    isRest: passage.events[piece.event].notes.length === 0,
    chords: heads.map(each => ({ heads: each[place], isStemUp: true })),
  }));
  const beams = runsOf(
    columns,
    ({ value, isRest }) => !isRest && value.division >= 8,
  ).filter(run => run.length > 1);
  if (!passage.isUnpitched) {
    for (const group of [...columns.map(column => [column]), ...beams]) {
      staves.forEach((_, staff) =>
        turnStems(group.map(column => column.chords[staff])),
      );
    }
  }
  return {
    clefs: staves.map(({ clef }) => clef),
    signature: signatureIn(passage),
    metre: passage.metre,
    columns,
    beams,
    triplets: runsOf(columns, ({ value }) => value.isTriplet),
  };
}
