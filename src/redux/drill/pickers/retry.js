import { exerciseOf } from '../../exercises/exercises';
import {
  drawTarget,
  isSameTarget,
  roundsToPay,
  stillOwed,
  targetsOf,
} from './draw';

/** @typedef {import('../../catalogue/catalogue').Pool} Pool */
/** @typedef {import('../../sessions/session').Attempt} Attempt */

const FEWEST_ROUNDS = 10;
const FEWEST_SOUNDS = 3;

/** @param {import('./pickers').Target[]} missed */
const debtsFor = missed => missed.map(target => [target]);

/**
 * The sounds missed and those they were taken for, topped up so that a round
 * has something to choose between. In a key, the session's buttons stay.
 * @param {Pool} pool
 * @param {Attempt[]} misses
 * @returns {Pool}
 */
function narrowed(pool, misses) {
  if (exerciseOf(pool).traits.keepsButtons) {
    return pool;
  }
  const involved = new Set(
    misses.flatMap(miss => [miss.itemId, miss.answerId]),
  );
  let spare =
    FEWEST_SOUNDS - pool.itemIds.filter(id => involved.has(id)).length;
  return {
    ...pool,
    itemIds: pool.itemIds.filter(id => involved.has(id) || spare-- > 0),
  };
}

/**
 * A short session of what another got wrong or skipped.
 * @param {import('../drillSlice').Run} run
 * @returns {import('./pickers').Plan}
 */
export function retryPlan({ session, asked }) {
  /** @type {Map<Pool, Attempt[]>} */
  const missesByPool = new Map();
  for (const miss of session.attempts.filter(({ correct }) => !correct)) {
    const { pool } = asked[miss.round];
    missesByPool.set(pool, [...(missesByPool.get(pool) ?? []), miss]);
  }
  const missed = [...missesByPool]
    .flatMap(([whole, misses]) => {
      const pool = narrowed(whole, misses);
      return misses.map(({ itemId, round }) => ({
        pool,
        itemId,
        mode: asked[round].mode,
      }));
    })
    .filter(
      (target, place, all) =>
        all.findIndex(other => isSameTarget(other, target)) === place,
    );
  return {
    kind: 'custom',
    lessonId: null,
    picker: 'retry',
    pools: [...new Set(missed.map(target => target.pool))],
    rounds: Math.max(FEWEST_ROUNDS, roundsToPay(debtsFor(missed))),
    missed,
  };
}

/**
 * Every missed sound at least once, in the direction missed.
 * @type {import('./pickers').Picker}
 */
export function pickRetry(situation, random) {
  const { pools, missed = [] } = situation.plan;
  const targets = pools.flatMap(pool => targetsOf(pool));
  const owed = stillOwed(debtsFor(missed), situation.asked);
  return drawTarget({ targets, owed }, situation, random);
}
