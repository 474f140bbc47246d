import { ITEMS } from '../catalogue/catalogue';
import { TRAITS } from '../catalogue/tracks';

/**
 * A sound in one exercise, with its tally.
 * @typedef {import('./tally').Tally & {
 *   exercise: import('../catalogue/tracks').ExerciseName,
 *   itemId: string,
 *   track: import('../catalogue/tracks').Track,
 * }} Practised
 */

/**
 * What has been answered, in the catalogue's order. Whatever this release does
 * not know stays in the tallies, and is left out here.
 * @param {import('./tally').Tallies} tallies
 * @returns {Practised[]}
 */
export function practisedIn(tallies) {
  /** @type {Practised[]} */
  const practised = [];
  for (const { id: itemId, track } of ITEMS) {
    for (const exercise of TRAITS[track].exercises) {
      const tally = tallies[exercise]?.[itemId];
      if (tally) {
        // By name, since a spread is slow on Hermes and this runs at each answer.
        const { recent, modes, confusions } = tally;
        practised.push({ recent, modes, confusions, exercise, itemId, track });
      }
    }
  }
  return practised;
}
