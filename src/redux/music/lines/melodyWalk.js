import { drawWeighted } from '../../base/random';
import { drawHarmony } from './melodyHarmony';

/** @typedef {import('./melodyMoves').Move} Move */

const WIDEST_SPAN = 12;
const RUN_WEIGHT = 2;
const ECHO_WEIGHT = 5;

/**
 * Favours a step that runs on into another, and the move of the bar that copies this one.
 * @param {Move} move
 * @param {Move} [next]
 * @param {Move} [echo]
 */
const weightOf = ({ by, isStep, weight }, next, echo) =>
  weight *
  (isStep && next?.isStep && by * next.by > 0 ? RUN_WEIGHT : 1) *
  (echo && Math.sign(by) === Math.sign(echo.by) && Math.abs(by - echo.by) <= 1
    ? ECHO_WEIGHT
    : 1);

/**
 * A note for each slot, or null at a dead end. It goes from the last note to
 * the first, so that the cadence is never left to luck. Whatever the rules, it
 * keeps within an octave, and never has three notes alike.
 * @param {object} plan
 * @param {import('./melodyRhythm').Slot[]} plan.slots
 * @param {import('./melodyMoves').Note} plan.last
 * @param {import('./melodyHarmony').Harmony} plan.harmony
 * @param {import('./melodyRules').MoveRule[]} plan.rules
 * @param {import('../../base/random').Random} random
 */
export function walkBack({ slots, last, harmony, rules }, random) {
  const chords = drawHarmony(slots, last.tone, random);
  /** @type {Move[]} */
  const moves = Array(slots.length - 1);
  let [note, lowest, highest] = [last, last.height, last.height];
  for (let i = slots.length - 2; i >= 0; i--) {
    const place = {
      harmony,
      slot: slots[i],
      nextSlot: slots[i + 1],
      chord: chords[i],
      nextChord: chords[i + 1],
      next: moves[i + 1],
      afterNext: moves[i + 2],
    };
    const open = note.waysIn.filter(
      move =>
        move.from.height >= highest - WIDEST_SPAN &&
        move.from.height <= lowest + WIDEST_SPAN &&
        (move.by !== 0 || place.next?.by !== 0) &&
        rules.every(allows => allows(move, place)),
    );
    if (open.length === 0) {
      return null;
    }
    const { echo } = slots[i];
    const model = echo === undefined ? undefined : moves[echo];
    moves[i] = drawWeighted(
      open,
      move => weightOf(move, place.next, model),
      random,
    );
    note = moves[i].from;
    lowest = Math.min(lowest, note.height);
    highest = Math.max(highest, note.height);
  }
  return [...moves.map(move => move.from), last];
}
