import { HALF, METRES, QUARTER, WHOLE } from '../passage';

/**
 * A length that one note can show.
 * @typedef {object} Value
 * @property {number} ticks
 * @property {1 | 2 | 4 | 8 | 16} division Of a whole note.
 * @property {boolean} [isDotted]
 * @property {boolean} [isTriplet]
 */

/**
 * One written note or rest. An event takes several if it needs ties.
 * @typedef {object} Piece
 * @property {number} event
 * @property {Value} value
 * @property {number} bar From 0, which may be a pickup.
 * @property {number} beat The one that it starts in, counted through the passage.
 */

/** @type {Value[]} Longest first. */
const VALUES = [
  { ticks: WHOLE, division: 1 },
  { ticks: 36, division: 2, isDotted: true },
  { ticks: HALF, division: 2 },
  { ticks: 18, division: 4, isDotted: true },
  { ticks: QUARTER, division: 4 },
  { ticks: 9, division: 8, isDotted: true },
  { ticks: 8, division: 4, isTriplet: true },
  { ticks: 6, division: 8 },
  { ticks: 4, division: 8, isTriplet: true },
  { ticks: 3, division: 16 },
];
const [WHOLE_NOTE] = VALUES;
const [EIGHTH, SIXTEENTH] = [6, 3];

/** For a rhythm with no metre. */
const ENDLESS_BAR = { bar: Infinity, beat: QUARTER };

/**
 * Whether a value may stand at some ticks into a bar without hiding the beat.
 * @param {Value} value
 * @param {number} start
 * @param {{beat: number, isRest: boolean}} setting
 */
function showsTheBeat({ ticks, isDotted }, start, { beat, isRest }) {
  if ((start % beat) + ticks <= beat) {
    return true;
  }
  if (beat !== QUARTER) {
    return start % beat === 0 && ticks % beat === 0;
  }
  if (isRest) {
    return !isDotted && start % ticks === 0;
  }
  const isSyncopation = start % QUARTER === EIGHTH && ticks % EIGHTH === 0;
  return (
    start % QUARTER === 0 || (isSyncopation && (start % HALF) + ticks <= HALF)
  );
}

/**
 * The longest value that can begin some ticks of an event.
 * @param {number} ticks
 * @param {number} start In its bar.
 * @param {{bar: number, beat: number, isRest: boolean}} setting
 * @returns {Value}
 */
function valueFor(ticks, start, setting) {
  const { bar, beat, isRest } = setting;
  if (isRest && start === 0 && ticks >= bar) {
    return { ...WHOLE_NOTE, ticks: bar };
  }
  const inBeat = Math.min(ticks, beat - (start % beat));
  const isTriplet = inBeat % SIXTEENTH !== 0;
  const endsInTriplet = (start + ticks) % SIXTEENTH !== 0;
  const value = VALUES.find(
    each =>
      each.ticks <= Math.min(ticks, bar - start) &&
      Boolean(each.isTriplet) === isTriplet &&
      (isTriplet || !endsInTriplet || (start + each.ticks) % beat === 0) &&
      showsTheBeat(each, start, setting),
  );
  if (!value) {
    throw new Error(`${ticks} ticks cannot be written from tick ${start}`);
  }
  return value;
}

/**
 * How a passage's lengths are written. Pitches with no metre are all whole notes.
 * @param {import('../passage').Passage} passage
 * @returns {Piece[]}
 */
export function piecesOf({ events, metre, pickup, isUnpitched }) {
  if (!metre && !isUnpitched) {
    return events.map((_, event) => ({
      event,
      value: WHOLE_NOTE,
      bar: 0,
      beat: event,
    }));
  }
  const { bar, beat } = metre ? METRES[metre] : ENDLESS_BAR;
  let now = metre && pickup ? bar - pickup : 0;
  return events.flatMap(({ notes, ticks }, event) => {
    const setting = { bar, beat, isRest: notes.length === 0 };
    const pieces = [];
    for (const end = now + ticks; now < end;) {
      const value = valueFor(end - now, now % bar, setting);
      pieces.push({
        event,
        value,
        bar: Math.floor(now / bar),
        beat: Math.floor(now / beat),
      });
      now += value.ticks;
    }
    return pieces;
  });
}
