/** Pairs the steps that were sung with a melody's notes, by edit distance. */
import { distance } from './measures';

/** @import { FoundStep } from './steps' */

/**
 * @typedef {object} Match
 * @property {number} tuning The semitones of sharpness that fit best.
 * @property {number} cost
 * @property {number[][]} covered For each step, the places of its notes. An extra step has none.
 */

const TUNINGS = [0, -0.25, 0.25, -0.5, 0.5];
const FREE_SEMITONES = 0.3;
const MISSING_COST = 1.1;
/** Repeated notes sung legato are one step. */
const SHARING_COST = 0.4;
const FRAMES_TO_SHARE = 10;
const EXTRA_COST_PER_FRAME = 1 / 19;
const MOST_EXTRA_COST = 1.5;
const MISSING = -1;

/**
 * From 0 when in tune to 1 at a semitone or more.
 * @param {number} pitch
 * @param {number} note
 */
function mismatch(pitch, note) {
  const cost = (distance(pitch, note) - FREE_SEMITONES) / (1 - FREE_SEMITONES);
  return cost < 0 ? 0 : cost > 1 ? 1 : cost;
}

/**
 * The cheapest ways to account for each count of notes, with one more step.
 * A move is how many notes the step covers, or that the last note is missing.
 * @param {number[]} costsBefore
 * @param {number[]} mismatches The step's, with each note.
 * @param {number} frames The step's length.
 */
function nextRow(costsBefore, mismatches, frames) {
  const extraCost = Math.min(MOST_EXTRA_COST, frames * EXTRA_COST_PER_FRAME);
  const mostNotes = Math.max(1, Math.floor(frames / FRAMES_TO_SHARE));
  /** @type {number[]} */
  const costs = [];
  const moves = [];
  for (let done = 0; done < costsBefore.length; done++) {
    let least = costsBefore[done] + extraCost;
    let move = 0;
    let covering = -SHARING_COST;
    for (let count = 1; count <= mostNotes && count <= done; count++) {
      covering += SHARING_COST + mismatches[done - count];
      if (costsBefore[done - count] + covering < least) {
        least = costsBefore[done - count] + covering;
        move = count;
      }
    }
    // On a tie the later note is the missing one, as when a singer stops early.
    if (done > 0 && costs[done - 1] + MISSING_COST <= least + 1e-9) {
      least = costs[done - 1] + MISSING_COST;
      move = MISSING;
    }
    costs.push(least);
    moves.push(move);
  }
  return { costs, moves };
}

/**
 * @param {FoundStep[]} steps
 * @param {number[]} notes
 * @param {number} tuning
 * @returns {Match}
 */
function matchAt(steps, notes, tuning) {
  let costs = [0, ...notes.map((_, place) => (place + 1) * MISSING_COST)];
  const movesOfSteps = steps.map(({ pitch, pitches }) => {
    const mismatches = notes.map(note => mismatch(pitch - tuning, note));
    const row = nextRow(costs, mismatches, pitches.length);
    costs = row.costs;
    return row.moves;
  });

  const places = notes.map((_, place) => place);
  const covered = [];
  let done = notes.length;
  for (const moves of movesOfSteps.reverse()) {
    while (moves[done] === MISSING) {
      done--;
    }
    covered.unshift(places.slice(done - moves[done], done));
    done -= moves[done];
  }
  return { tuning, cost: costs[notes.length], covered };
}

/**
 * @param {FoundStep[]} steps
 * @param {number[]} notes
 */
export const match = (steps, notes) =>
  TUNINGS.map(tuning => matchAt(steps, notes, tuning)).reduce((best, next) =>
    next.cost < best.cost - 1e-9 ? next : best,
  );
