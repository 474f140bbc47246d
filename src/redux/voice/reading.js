/** Reads some steps as an attempt at a melody: a mark for each note, and the notes left over. */
import { CLOSE_WITHIN, markStep } from './marks';
import { match } from './match';
import { distance, fold, median, sum } from './measures';

/** @import { Match } from './match' */
/** @import { NoteMark } from './shapes' */
/** @import { FoundStep } from './steps' */

/** @typedef {{marks: NoteMark[], extras: number, cost: number}} Reading */

/** In semitones. A note further off is wrong, and says nothing of the singer's tuning. */
const TUNING_EVIDENCE_WITHIN = 1.5;
const MOST_FORGIVEN = 0.7;
/** As if this many more notes were in tune, so that a short melody is forgiven less. */
const NOTES_IN_TUNE = 2;
const LONGEST_SCOOP_FRAMES = 12;

/**
 * The semitones by which the singer is sharp throughout.
 * @param {FoundStep[]} steps
 * @param {number[]} notes
 * @param {Match} matched
 */
function forgivenTuning(steps, notes, { covered, tuning }) {
  const errors = steps
    .flatMap(({ pitch }, i) =>
      covered[i].map(place => fold(pitch - notes[place])),
    )
    .filter(error => Math.abs(error - tuning) < TUNING_EVIDENCE_WITHIN);
  return errors.length > 0 && Math.abs(median(errors)) <= MOST_FORGIVEN
    ? sum(errors) / (errors.length + NOTES_IN_TUNE)
    : 0;
}

/**
 * Divides a step evenly among the notes that it covers.
 * @param {FoundStep} step
 * @param {number[]} notes
 * @param {number} tuning
 * @returns {NoteMark[]}
 */
function markShared({ pitch, from, to }, notes, tuning) {
  /** @param {number} i */
  const edge = i => from + Math.round((i * (to - from)) / notes.length);
  const distances = notes.map(note => distance(pitch - tuning, note));
  return notes.map((note, i) => {
    const part = { pitch, from: edge(i), to: edge(i + 1) };
    const marked = markStep(part, note, tuning);
    // A pitch between two notes does not pass for both.
    const nearest = notes[distances.indexOf(Math.min(...distances))];
    return marked.mark === 'wrong' || distance(note, nearest) === 0
      ? marked
      : { mark: 'unheard' };
  });
}

/**
 * The unmatched steps that are notes in their own right: not a scoop, nor a piece of a broken note.
 * @param {FoundStep[]} steps
 * @param {Match} matched
 */
function countExtras(steps, { covered }) {
  const usualLength = median(
    steps
      .filter((_, i) => covered[i].length > 0)
      .map(step => step.pitches.length),
  );
  /** @type {(step: FoundStep, other: number) => boolean} */
  const isPieceOf = (step, other) =>
    other in steps && distance(step.pitch, steps[other].pitch) <= CLOSE_WITHIN;
  return steps.filter(
    (step, i) =>
      covered[i].length === 0 &&
      step.pitches.length >= Math.min(usualLength / 2, LONGEST_SCOOP_FRAMES) &&
      !isPieceOf(step, i - 1) &&
      !(isPieceOf(step, i + 1) && covered[i + 1].length > 0),
  ).length;
}

/**
 * @param {FoundStep[]} steps
 * @param {number[]} notes
 * @returns {Reading}
 */
export function readAs(steps, notes) {
  const matched = match(steps, notes);
  const tuning = forgivenTuning(steps, notes, matched);
  /** @type {NoteMark[]} */
  const marks = notes.map(() => ({ mark: 'unheard' }));
  matched.covered.forEach((places, i) => {
    const own = places.map(place => notes[place]);
    markShared(steps[i], own, tuning).forEach((mark, k) => {
      marks[places[k]] = mark;
    });
  });
  return {
    marks,
    extras: countExtras(steps, matched),
    // So that of two readings that fit alike, the one that is better in tune wins.
    cost: matched.cost + Math.abs(tuning),
  };
}
