import { heightsOf } from '../degrees';
import { pitchClassOf } from '../notes';

/** The weights come from 219 public-domain tunes of the Open Hymnal Project. */

/** By semitones, from a repeated note to a major sixth. */
const MOVE_WEIGHTS = [5, 16, 16, 6, 4, 3, 0, 1, 0.3, 0.3];
const WIDEST_SPAN = 12;
const LEAP = 5;

const [DO, RE, SOL, LE, TI] = [0, 2, 7, 8, 11];
const THIRDS = { major: 4, minor: 3 };

/** @typedef {{degree: string, height: number}} Note Its height is in semitones from the tonic. */

/** @param {number} move */
const isStep = move => move !== 0 && Math.abs(move) <= 2;

/** @type {(from: number, to: number) => boolean} */
const isLeToTi = (from, to) =>
  pitchClassOf(from) === LE && pitchClassOf(to) === TI;

/**
 * How well a note follows some others, by its move alone.
 * @param {number[]} places At least one.
 * @returns {(next: number) => number}
 */
function moveWeigher(places) {
  const count = places.length;
  const last = places[count - 1];
  const before = last - places[count - 2];
  const lowest = Math.max(...places) - WIDEST_SPAN;
  const highest = Math.min(...places) + WIDEST_SPAN;
  const hasRepeated = places.some((place, i) => place === places[i + 1]);
  return next => {
    const move = next - last;
    const weight = MOVE_WEIGHTS[Math.abs(move)];
    const isBarred =
      !weight ||
      next < lowest ||
      next > highest ||
      (move === 0 && hasRepeated) ||
      (next === places[count - 2] && last === places[count - 3]) ||
      isLeToTi(last, next) ||
      isLeToTi(next, last);
    if (isBarred) {
      return 0;
    }
    const carriesOn = move * before > 0;
    return (
      weight *
      (carriesOn && isStep(move) && isStep(before) ? 2 : 1) *
      (move === 1 && pitchClassOf(last) === TI ? 2 : 1) *
      (carriesOn && Math.abs(before) >= LEAP ? 0.5 : 1)
    );
  };
}

/**
 * How well a degree suits its place in the melody.
 * @param {number} degree In semitones.
 * @param {number} third Of the key.
 * @param {'first' | 'middle' | 'last'} position
 */
function degreeWeight(degree, third, position) {
  const isInTriad = degree === DO || degree === third || degree === SOL;
  if (position === 'last') {
    return degree === DO ? 6 : isInTriad || degree === RE ? 3 : 0.5;
  }
  return isInTriad ? (position === 'first' ? 3 : 1.5) : 1;
}

/**
 * @param {{degrees: string[], length: number, range: number[], quality: import('../keys').Quality}} melody
 * @param {string} target
 * @returns {import('./search').Rules<Note>}
 */
export function melodyRules({ degrees, length, range, quality }, target) {
  // A target outside the range would be searched for through every melody.
  const playable = heightsOf(target, range).length > 0 ? degrees : [];
  const notes = playable.flatMap(degree =>
    heightsOf(degree, range).map(height => ({ degree, height })),
  );
  return {
    length,
    optionsAfter(line) {
      const moveWeight =
        line.length === 0
          ? () => 1
          : moveWeigher(line.map(note => note.height));
      const position =
        line.length === 0
          ? 'first'
          : line.length === length - 1
            ? 'last'
            : 'middle';
      return notes
        .map(value => ({
          value,
          weight:
            moveWeight(value.height) *
            degreeWeight(pitchClassOf(value.height), THIRDS[quality], position),
        }))
        .filter(option => option.weight > 0);
    },
  };
}
