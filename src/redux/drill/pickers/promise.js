/** The sounds that Home names, and that Daily practice then owes. */
import { exerciseOf } from '../../exercises/exercises';
import { cellsOf } from '../../progress/cells';
import { isLatelyMissed, needOf } from '../../progress/memory';
import { mayFollow } from './draw';
import { MOST_ROUNDS, timesIn } from './pacing';

/** @typedef {import('./pickers').Plan} Plan */
/** @typedef {import('./pickers').Situation} Situation */
/** @typedef {Plan & {promised?: import('./draw').Target[]}} DailyPlan */

const PROMISED_ROUNDS = 3;
/** With two, extra of one would be the answer. */
const FEWEST_BUTTONS = 3;

/**
 * Promises the neediest of the cells lately missed, and the next that can share
 * its buttons: two pools would take nearly all the session, or force their answers.
 * @param {Plan} plan
 * @param {import('../../progress/memory').Evidence} evidence
 * @param {string} today
 * @returns {DailyPlan}
 */
export function withPromise(plan, evidence, today) {
  const widestFirst = plan.pools
    .filter(
      pool =>
        pool.itemIds.length >= FEWEST_BUTTONS &&
        !exerciseOf(pool).traits.isFromBook,
    )
    .sort((a, b) => b.itemIds.length - a.itemIds.length);
  const [first, ...rest] = cellsOf(widestFirst)
    .filter(cell => isLatelyMissed(evidence, cell))
    .map(cell => ({ ...cell, need: needOf(evidence, cell, today) }))
    .sort((a, b) => b.need - a.need);
  if (!first) {
    return { ...plan, promised: [] };
  }
  /** @param {typeof first} cell */
  const sharedWith = cell =>
    cell.pools.find(each => first.pools.includes(each));
  const second = rest.find(sharedWith);
  const pool = (second && sharedWith(second)) ?? first.pools[0];
  const named = second ? [first, second] : [first];
  return {
    ...plan,
    promised: named.map(({ itemId, mode }) => ({ pool, itemId, mode })),
  };
}

/**
 * @param {DailyPlan} plan
 * @param {string} itemId
 */
export const isPromised = ({ promised = [] }, itemId) =>
  promised.some(target => target.itemId === itemId);

/**
 * The promised sounds that have rounds still to come.
 * @param {Situation & {plan: DailyPlan}} situation
 */
export const owedIn = ({ plan: { promised = [] }, asked }) =>
  promised.filter(target => timesIn(asked, target) < PROMISED_ROUNDS);

/**
 * An owed sound that can no longer be left to chance, which is rare. It falls due
 * before a learner could tell that it must, from the rounds left or from what has had its most.
 * @param {Situation} situation
 */
export function dueIn(situation) {
  const { plan, asked } = situation;
  const roundsLeft = plan.rounds - asked.length;
  return owedIn(situation).find(target => {
    const owes = PROMISED_ROUNDS - timesIn(asked, target);
    const isLate =
      roundsLeft <= 2 * owes + 1 ||
      asked.some(other => timesIn(asked, other) + owes > MOST_ROUNDS);
    return isLate && mayFollow(asked.at(-1), target);
  });
}
