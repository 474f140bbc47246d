import { tasksOn } from '../catalogue/areas';
import { ITEMS } from '../catalogue/catalogue';

/**
 * A sound in one exercise, with its tally.
 * @typedef {import('./tally').Tally & import('../catalogue/areas').Task & {itemId: string}} Practised
 */

/**
 * What has been answered, in the catalogue's order. Whatever this release does
 * not know stays in the tallies, and is left out here.
 * @param {import('./tally').Tallies} tallies
 * @returns {Practised[]}
 */
export const practisedIn = tallies =>
  ITEMS.flatMap(item =>
    tasksOn(item.track).flatMap(task => {
      const tally = tallies[task.exercise]?.[item.id];
      return tally && (task.asks?.(item) ?? true)
        ? { ...tally, ...task, itemId: item.id }
        : [];
    }),
  );
