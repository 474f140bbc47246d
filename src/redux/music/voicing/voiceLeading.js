import { pitchClassOf } from '../notes';

/** The rules for moving four voices from one chord to the next. Voice 0 is the bass. */

/** @typedef {import('./chordShapes').Chord} Chord */
/** @typedef {{chord: Chord, pitches: number[]}} Voiced */

export const SOPRANO = 3;
const WIDEST_MOVES = [9, 5, 5, 5];
const FIFTH = 7;

/** An interval that rises this many fifths or more is augmented. */
const AUGMENTED_FIFTHS = 6;

/**
 * No wide move, and no augmented one but a chromatic semitone.
 * @type {(from: Voiced, to: Voiced, voice: number) => boolean}
 */
function movesSmoothly(from, to, voice) {
  const [a, b] = [from.pitches[voice], to.pitches[voice]];
  const distance = Math.abs(b - a);
  const fifths = to.chord.spelling[b % 12] - from.chord.spelling[a % 12];
  const isAugmented =
    distance > 1 && Math.sign(b - a) * fifths >= AUGMENTED_FIFTHS;
  return distance <= WIDEST_MOVES[voice] && !isAugmented;
}

/**
 * Parallel or contrary octaves and fifths, and a soprano's leap into one with the bass.
 * @type {(from: Voiced, to: Voiced) => boolean}
 */
function hasParallels({ chord, pitches: a }, { chord: next, pitches: b }) {
  const areSevenths = chord.seventh !== undefined && next.seventh !== undefined;
  for (let low = 0; low < SOPRANO; low++) {
    for (let high = low + 1; high <= SOPRANO; high++) {
      const gap = (b[high] - b[low]) % 12;
      if (
        (gap === 0 || (gap === FIFTH && !areSevenths)) &&
        (a[high] - a[low]) % 12 === gap &&
        (b[low] - a[low]) % 12 !== 0
      ) {
        return true;
      }
    }
  }
  const leap = b[SOPRANO] - a[SOPRANO];
  return (
    !areSevenths &&
    Math.abs(leap) > 2 &&
    leap * (b[0] - a[0]) > 0 &&
    [0, FIFTH].includes((b[SOPRANO] - b[0]) % 12)
  );
}

/** @type {(from: Voiced, to: Voiced, voice: number) => boolean} */
function resolvesThird(
  { chord, pitches },
  { chord: next, pitches: after },
  voice,
) {
  if (!chord.isDominant || pitches[voice] % 12 !== chord.third) {
    return true;
  }
  const rootMove = pitchClassOf(next.root - chord.root);
  const risesAFourth = rootMove === 5;
  const isFiveToSix =
    pitchClassOf(chord.root - chord.tonic) === FIFTH &&
    [1, 2].includes(rootMove);
  const move = after[voice] - pitches[voice];
  return (
    !(risesAFourth || isFiveToSix) ||
    move === 1 ||
    (risesAFourth && voice !== SOPRANO && move === -4) ||
    (next.seventh !== undefined && (move === 0 || move === -1))
  );
}

/**
 * A minor seventh falls by step or holds, if the next chord has such a note.
 * @type {(from: Voiced, to: Voiced, voice: number) => boolean}
 */
function resolvesSeventh({ chord, pitches }, to, voice) {
  const pitch = pitches[voice];
  if (pitch % 12 !== chord.seventh || pitchClassOf(pitch - chord.root) !== 10) {
    return true;
  }
  const places = [pitch, pitch - 1, pitch - 2];
  return (
    places.includes(to.pitches[voice]) ||
    !places.some(place => to.chord.tones.includes(place % 12))
  );
}

/**
 * The sixth and the fourth over a cadential six-four's bass each fall by step.
 * @type {(from: Voiced, to: Voiced, voice: number) => boolean}
 */
function resolvesSixFour({ chord, pitches }, to, voice) {
  const isLeaning = chord.isCadential && pitches[voice] % 12 !== chord.fifth;
  return !isLeaning || [1, 2].includes(pitches[voice] - to.pitches[voice]);
}

const RESOLUTIONS = [resolvesThird, resolvesSeventh, resolvesSixFour];

/** @type {(from: Voiced, to: Voiced) => boolean} */
export function leadsWell(from, to) {
  for (let voice = 0; voice <= SOPRANO; voice++) {
    if (
      !movesSmoothly(from, to, voice) ||
      (voice > 0 && !RESOLUTIONS.every(resolves => resolves(from, to, voice)))
    ) {
      return false;
    }
  }
  return !hasParallels(from, to);
}

/**
 * In semitones, the bass counting half.
 * @type {(from: number[], to: number[]) => number}
 */
export const motionOf = (from, to) =>
  to.reduce(
    (sum, pitch, voice) =>
      sum + Math.abs(pitch - from[voice]) / (voice === 0 ? 2 : 1),
    0,
  );
