import { QUARTER } from '../passage';
import { DO, FA, LA, LE, LEAP, SKIP, TI } from './melodyMoves';

/** What makes a melody singable, in the groups that are given up together. */

/** @typedef {import('./melodyMoves').Move} Move */
/** @typedef {import('./melodyMoves').Note} Note */

/**
 * Where a move is made. A melody is written backwards, so what follows is known.
 * @typedef {object} Place
 * @property {import('./melodyHarmony').Harmony} harmony
 * @property {import('./melodyRhythm').Slot} slot Of the note that it leaves.
 * @property {import('./melodyRhythm').Slot} nextSlot
 * @property {import('./melodyHarmony').Chord} chord
 * @property {import('./melodyHarmony').Chord} nextChord
 * @property {Move} [next]
 * @property {Move} [afterNext]
 */

/** @typedef {(move: Move, place: Place) => boolean} MoveRule */
/** @typedef {(line: Note[], pitchesAllowed: number) => boolean} LineRule */

const MAJOR_THIRD = 4;
const FIFTH = 7;
const MOST_LEAPS = 2;

/** @type {LineRule} With few pitches, it may be reached twice. */
function hasOneHighPoint(line, pitchesAllowed) {
  const top = Math.max(...line.map(note => note.height));
  const peaks = line.filter(
    (note, i) => note.height === top && note !== line[i - 1],
  );
  return peaks.length <= (pitchesAllowed < 5 ? 2 : 1);
}

/** @type {LineRule} */
const hasFewLeaps = line =>
  line
    .slice(1)
    .filter(({ height }, i) => Math.abs(height - line[i].height) >= LEAP)
    .length <= MOST_LEAPS;

/** @type {LineRule} */
function isVaried(line, pitchesAllowed) {
  const wanted = 2 + [4, 7, 10].filter(from => line.length >= from).length;
  return new Set(line).size >= Math.min(wanted, pitchesAllowed);
}

/** @type {MoveRule} Ti rises to do, or in major passes from do to la. */
const tiLeads = ({ from, to, by }, { harmony, next }) =>
  (from.tone !== TI || by === 1 || (by === -2 && !harmony.isMinor)) &&
  (to.tone !== TI || next?.by !== -2 || by === -1);

/** @type {MoveRule} In minor, to sol, fa or te. */
const leFalls = ({ from, by }, { harmony }) =>
  from.tone !== LE || !harmony.isMinor || by === -1 || by === -3 || by === 2;

/** @type {MoveRule} By a semitone, though la may rise to ti in minor. */
const chromaticsResolve = ({ from: { tone }, by, size }, { harmony }) =>
  size === 1 ||
  harmony.scale.includes(tone) ||
  tone === TI ||
  (tone === LA && by === 2);

/** @type {MoveRule} A note outside its chord is on a weak beat, and is reached and left by step. */
const othersPass = (
  { from, to, isStep },
  { harmony: { chords }, slot, chord, nextChord },
) =>
  chords[chord].includes(from.tone)
    ? isStep || chords[nextChord].includes(to.tone)
    : isStep && !slot.isStrong;

/** @type {MoveRule} */
const skipsInAChord = ({ from, to, size }, { harmony }) =>
  size < SKIP ||
  Object.values(harmony.chords).some(
    tones => tones.includes(from.tone) && tones.includes(to.tone),
  );

/** @type {MoveRule} Fa is the seventh of V, and does not skip up. */
const seventhStaysDown = ({ from, by }, { chord }) =>
  by < SKIP || from.tone !== FA || chord !== 'V';

/** @type {MoveRule} The last move is a step, or a skip from the tonic triad. */
const closes = ({ from, to, size, isStep }, { harmony, next }) =>
  next !== undefined ||
  isStep ||
  (size > 0 &&
    size <= (to.tone === DO ? FIFTH : MAJOR_THIRD) &&
    harmony.chords.I.includes(from.tone));

/** @type {MoveRule} */
const leapsTurnBack = ({ by, size }, { next }) =>
  size < LEAP || !next || (by * next.by < 0 && next.size <= MAJOR_THIRD);

/** @type {MoveRule} No note is under an eighth, which is time enough for a fourth. */
const wideLeapsTakeTime = ({ size }, { slot }) =>
  size <= LEAP || slot.ticks >= QUARTER;

/** @type {MoveRule} No repeat into a longer note on a strong beat. */
const nothingComesEarly = ({ by }, { slot, nextSlot }) =>
  by !== 0 || !nextSlot.isStrong || nextSlot.ticks <= slot.ticks;

/** @type {MoveRule} No A–B–A–B. */
const neverRocks = ({ from, to }, { next, afterNext }) =>
  from !== next?.to || to !== afterNext?.to;

export const SHAPE = [hasOneHighPoint, hasFewLeaps, isVaried];
export const TENDENCIES = [tiLeads, leFalls, chromaticsResolve];
export const HARMONY = [othersPass, skipsInAChord, seventhStaysDown, closes];
export const LEAPS = [leapsTurnBack, wideLeapsTakeTime];
export const REPEATS = [nothingComesEarly, neverRocks];
