import { countedAs } from '../catalogue/areas';

/** @typedef {import('../catalogue/catalogue').Pool} Pool */

/**
 * A cell, with the pools that hold it.
 * @typedef {object} HeldCell
 * @property {Pool['exercise']} exercise
 * @property {string} itemId
 * @property {import('../catalogue/tracks').Mode} mode
 * @property {Pool[]} pools
 */

/**
 * Every cell of these pools, once.
 * @param {Pool[]} pools
 */
export function cellsOf(pools) {
  /** @type {Map<string, HeldCell>} */
  const cells = new Map();
  for (const pool of pools) {
    const { itemIds, modes } = pool;
    const exercise = countedAs(pool);
    for (const itemId of itemIds) {
      for (const mode of modes) {
        const key = `${exercise} ${itemId} ${mode}`;
        const cell = cells.get(key) ?? { exercise, itemId, mode, pools: [] };
        cell.pools.push(pool);
        cells.set(key, cell);
      }
    }
  }
  return [...cells.values()];
}
