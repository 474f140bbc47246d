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
export const practisedIn = tallies =>
  ITEMS.flatMap(({ id: itemId, track }) =>
    TRAITS[track].exercises.flatMap(exercise => {
      const tally = tallies[exercise]?.[itemId];
      return tally ? { ...tally, exercise, itemId, track } : [];
    }),
  );
