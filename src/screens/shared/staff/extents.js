import { OUTER_LINE } from '../../../redux/music/notation/clefs';
import { isCrowded } from '../../../redux/music/notation/score';

/** The room that Bravura's signs take, in units: ten to a staff space. */

/** @typedef {import('../../../redux/music/notation/score').Score} Score */
/** @typedef {import('../../../redux/music/notation/score').Column} Column */
/** @typedef {import('../../../redux/music/notation/score').Head} Head */

export const SPACE = 10;
/** From the middle line to an outer one. */
export const HALF_STAFF = (OUTER_LINE * SPACE) / 2;
/** The most that a beam rises or falls. */
export const BEAM_RISE = SPACE;
export const BRACE = 14;

const WIDTHS = { whole: 18, head: 12, flag: 10, dot: 8, time: 33, sharp: 11 };
const STEM = 39;
const TRIPLET = 22;
const TIE = 14;

/** Up and down from the middle line. */
const CLEFS = {
  treble: { width: 33, above: 36, below: 38 },
  bass: { width: 33, above: 22, below: 24 },
  percussion: { width: 21, above: 22, below: 22 },
};
const SIGNATURE = { above: 41, below: 38 };
/** Of any rhythm alone, triplets included, so that patterns side by side line up. */
export const BARE_REACH = { above: 54, below: 21 };

/** @type {Record<number, {width: number, above: number, below: number}>} By sharps less flats. */
const ACCIDENTALS = {
  [-2]: { width: 20, above: 19, below: 8 },
  [-1]: { width: 13, above: 19, below: 8 },
  0: { width: 11, above: 15, below: 15 },
  1: { width: 14, above: 15, below: 15 },
  2: { width: 14, above: 7, below: 7 },
};
const BARE_HEAD = { width: 0, above: 7, below: 7 };
/** Signs this many positions apart can stand one above another. */
const CLEAR_OF_A_SIGN = 6;

/** @param {Head} head */
const signOf = ({ accidental }) =>
  accidental === undefined ? BARE_HEAD : ACCIDENTALS[accidental];

/** @param {Head[]} heads Low to high. */
function signsWidthOf(heads) {
  const signed = heads.filter(head => head.accidental !== undefined);
  let [run, widest] = [0, 0];
  signed.forEach((head, i) => {
    const isBeside =
      i > 0 && head.position - signed[i - 1].position <= CLEAR_OF_A_SIGN;
    run = (isBeside ? run : 0) + signOf(head).width;
    widest = Math.max(widest, run);
  });
  return widest;
}

/** @param {Column} column */
export const headWidthOf = ({ value }) =>
  value.division === 1 ? WIDTHS.whole : WIDTHS.head;

/**
 * How far a column reaches to each side of the middle of its heads.
 * @param {Score} score
 * @param {Column} column
 */
export function sidesOf({ beams }, column) {
  const { value, chords } = column;
  const head = headWidthOf(column);
  const hasFlag =
    value.division >= 8 &&
    chords.some(chord => chord.isStemUp) &&
    !beams.some(beam => beam.includes(column));
  return {
    left: head / 2 + Math.max(...chords.map(each => signsWidthOf(each.heads))),
    right:
      head / 2 +
      (chords.some(each => isCrowded(each.heads)) ? head : 0) +
      (hasFlag ? WIDTHS.flag : 0) +
      (value.isDotted ? WIDTHS.dot : 0),
  };
}

/**
 * The width of a line's brace, clef, key signature and, on the first, its time signature.
 * It has room for one sign more, so that a first note's own is not taken for the key's.
 * @param {Score} score
 * @param {boolean} isFirst
 */
export const openingOf = ({ clefs, signature, metre }, isFirst) =>
  (clefs.length > 1 ? BRACE : 0) +
  CLEFS[clefs[0]].width +
  WIDTHS.sharp * (Math.abs(signature) + 1) +
  (metre && isFirst ? WIDTHS.time : 0);

/**
 * How far one staff of a line reaches from its middle line.
 * @param {Score} score
 * @param {Column[]} columns
 * @param {number} staff
 */
export function reachOf(score, columns, staff) {
  const clef = CLEFS[score.clefs[staff]];
  const signature = score.signature === 0 ? clef : SIGNATURE;
  const reach = {
    above: Math.max(clef.above, signature.above),
    below: Math.max(clef.below, signature.below),
  };
  for (const column of columns) {
    const { heads, isStemUp } = column.chords[staff];
    const { division, isTriplet } = column.value;
    const isBeamed = score.beams.some(beam => beam.includes(column));
    const isTied = score.columns.some(
      other => other !== column && other.event === column.event,
    );
    const stem = division === 1 ? 0 : STEM + (isBeamed ? BEAM_RISE : 0);
    const tie = isTied ? TIE : 0;
    let above = HALF_STAFF;
    for (const head of heads) {
      const height = (head.position * SPACE) / 2;
      const sign = signOf(head);
      above = Math.max(
        above,
        height + Math.max(sign.above, isStemUp ? stem : tie),
      );
      reach.below = Math.max(
        reach.below,
        Math.max(sign.below, isStemUp ? tie : stem) - height,
      );
    }
    reach.above = Math.max(reach.above, above + (isTriplet ? TRIPLET : 0));
  }
  return reach;
}
