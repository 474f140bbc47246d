import { drawOne, drawWeighted } from '../../base/random';

/** @typedef {import('../../exercises/shapes').Target} Target */

/**
 * A round that a session must still ask, as any one of these targets.
 * @typedef {Target[]} Debt
 */

/**
 * @param {import('../../catalogue/catalogue').Pool} pool
 * @returns {Target[]}
 */
export const targetsOf = (pool, itemIds = pool.itemIds) =>
  itemIds.flatMap(itemId => pool.modes.map(mode => ({ pool, itemId, mode })));

/** @type {(a: Target, b: Target) => boolean} */
export const isSameTarget = (a, b) =>
  a.itemId === b.itemId &&
  a.mode === b.mode &&
  a.pool.exercise === b.pool.exercise;

/**
 * A sound and direction never come twice running. With two buttons that would
 * give the answer away, so there the direction changes instead, and with only
 * one direction a sound may repeat.
 * @param {Target | undefined} last
 * @param {Target} next
 */
export function mayFollow(last, { pool, itemId, mode }) {
  if (last?.mode !== mode) {
    return true;
  }
  return pool.itemIds.length > 2
    ? last.itemId !== itemId
    : pool.modes.length === 1 || !pool.itemIds.includes(last.itemId);
}

/**
 * @param {Debt[]} debts
 * @param {Target} asked
 */
function afterAsking(debts, asked) {
  const paid = debts.findIndex(debt =>
    debt.some(target => isSameTarget(target, asked)),
  );
  return debts.filter((_, place) => place !== paid);
}

/**
 * The fewest rounds that can pay these debts. Those that may not follow each
 * other need a round between, unless they have another direction to take.
 * @param {Debt[]} debts
 * @param {Target} [last]
 */
export function roundsToPay(debts, last) {
  const fixed = debts.filter(debt => debt.length === 1).flat();
  const spacedOut = fixed.map(target => {
    const clashes = fixed.filter(other => !mayFollow(target, other)).length;
    return 2 * clashes - (mayFollow(last, target) ? 1 : 0);
  });
  return Math.max(debts.length, ...spacedOut);
}

/**
 * What is left of the debts that a session began with.
 * @param {Debt[]} debts
 * @param {Target[]} asked
 */
export const stillOwed = (debts, asked) => asked.reduce(afterAsking, debts);

/**
 * Draws by weight, afresh each round, since a shuffled bag can be counted.
 * Debts fall due at random, and all within the rounds left.
 * @param {object} options
 * @param {Target[]} options.targets
 * @param {(target: Target) => number} [options.weightOf]
 * @param {Debt[]} [options.owed]
 * @param {number} [options.roundsLeft] If not all the session's.
 * @param {import('./pickers').Situation} situation
 * @param {import('../../base/random').Random} random
 */
export function drawTarget(options, { plan, asked }, random) {
  const {
    targets,
    weightOf = () => 1,
    owed = [],
    roundsLeft = plan.rounds - asked.length,
  } = options;
  const isAtEase = owed.length === 0 || 2 * owed.length < roundsLeft;
  /** @param {Target} target */
  const isOpen = target =>
    mayFollow(asked.at(-1), target) &&
    (isAtEase || roundsToPay(afterAsking(owed, target), target) < roundsLeft);

  const isDue = owed.length > 0 && random() * roundsLeft < owed.length;
  const due = isDue ? owed.filter(debt => debt.some(isOpen)) : [];
  const candidates = due.length > 0 ? drawOne(due, random) : targets;
  return drawWeighted(candidates.filter(isOpen), weightOf, random);
}
