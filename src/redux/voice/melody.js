import { countMarked } from './marks';
import { countPitched, distance, sum } from './measures';
import { readAs } from './reading';
import { isHeld } from './steps';
import { framesIn } from './tracker';

/** @import { Reading } from './reading' */
/** @import { Verdict } from './shapes' */
/** @import { FoundStep } from './steps' */

const SHIFTS = [-1, 1, -2, 2, -3, 3, -4, 4, -5, 5, 6];
/** In semitones: close, from a tuning that is itself off. */
const PASSABLE_WITHIN = 1.2;
const STEADY_WITHIN = 0.3;
const LEAST_STEADY_SHARE = 0.7;
const LEAST_SUNG_FRAMES = framesIn(0.3);

/**
 * Whether the sound rests on its pitches. A held note counts whole, so that vibrato is not speech.
 * @param {FoundStep[]} steps
 * @param {number[]} frames
 */
function isSinging(steps, frames) {
  const steady = sum(
    steps.map(step =>
      isHeld(step)
        ? step.pitches.length
        : step.pitches.filter(
            pitch => Math.abs(pitch - step.pitch) <= STEADY_WITHIN,
          ).length,
    ),
  );
  return (
    steady >= LEAST_SUNG_FRAMES &&
    steady >= LEAST_STEADY_SHARE * countPitched(frames)
  );
}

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
  const reading = readAs(steps, notes);
  const { marks } = reading;
  const good = countMarked(marks, 'right', 'close');
  if (isPass(reading)) {
    return { kind: 'marked', notes: marks };
  }
  const isDoubtful = 2 * good <= notes.length || hasTooMany(reading);
  if (isDoubtful && !isSinging(steps, frames)) {
    return { kind: 'noise', notes: [] };
  }
  const shifted = good < notes.length && readShifted(steps, notes);
  if (shifted && shifted.cost < reading.cost) {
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
