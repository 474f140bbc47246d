import { countMarked } from './marks';
import { distance } from './measures';
import { readAs } from './reading';
import { isMostlyLevel, isSteady } from './songlike';

/** @import { Reading } from './reading' */
/** @import { Verdict } from './shapes' */
/** @import { FoundStep } from './steps' */

const SHIFTS = [-1, 1, -2, 2, -3, 3, -4, 4, -5, 5, 6];
/** In semitones: close, from a tuning that is itself off. */
const PASSABLE_WITHIN = 1.2;

/** @param {Reading} reading */
const hasTooMany = ({ marks, extras }) =>
  extras >= 2 && 3 * extras > marks.length;

/** @param {Reading} reading */
const isPass = reading =>
  !hasTooMany(reading) &&
  countMarked(reading.marks, 'wrong', 'unheard') === 0 &&
  2 * countMarked(reading.marks, 'right') > reading.marks.length;

/**
 * Whether each note in turn has a step near it. It spares a full reading at most shifts.
 * @param {FoundStep[]} steps
 * @param {number[]} notes
 */
function mightPass(steps, notes) {
  let i = 0;
  return notes.every(note => {
    while (
      i < steps.length &&
      distance(steps[i].pitch, note) > PASSABLE_WITHIN
    ) {
      i++;
    }
    return i < steps.length;
  });
}

/**
 * The best passing reading from another starting note, if there is one.
 * @param {FoundStep[]} steps
 * @param {number[]} notes
 */
const readShifted = (steps, notes) =>
  SHIFTS.map(shift => ({ shift, moved: notes.map(note => note + shift) }))
    .filter(({ moved }) => mightPass(steps, moved))
    .map(({ shift, moved }) => ({ shift, ...readAs(steps, moved) }))
    .filter(isPass)
    .sort((a, b) => a.cost - b.cost)
    .shift();

/**
 * @param {number[]} notes
 * @param {FoundStep[]} steps
 * @param {number[]} frames
 * @returns {Omit<Verdict, 'steps'>}
 */
export function markMelody(notes, steps, frames) {
  if (!isMostlyLevel(steps, frames)) {
    return { kind: 'noise', notes: [] };
  }
  const reading = readAs(steps, notes);
  const { marks } = reading;
  const good = countMarked(marks, 'right', 'close');
  const isUnlike = 2 * good <= notes.length || hasTooMany(reading);
  if (isUnlike && !isSteady(steps, frames)) {
    return { kind: 'noise', notes: [] };
  }
  const shifted = good < notes.length && readShifted(steps, notes);
  if (shifted) {
    return { kind: 'otherStart', notes: shifted.marks, shift: shifted.shift };
  }
  if (hasTooMany(reading)) {
    return { kind: 'tooMany', notes: [] };
  }
  // Unheard notes may be the microphone's fault, so they are not held against the singer.
  return 3 * good < good + countMarked(marks, 'wrong')
    ? { kind: 'otherMelody', notes: [] }
    : { kind: 'marked', notes: marks };
}
