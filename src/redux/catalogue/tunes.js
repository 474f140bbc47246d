import tuneData from './tunes.json';

/**
 * The opening of a public-domain tune that holds an interval.
 * @typedef {object} Tune
 * @property {string} itemId
 * @property {string} direction
 * @property {string} title
 * @property {string} by
 * @property {string} [where] If it is not the opening.
 * @property {number} bpm
 * @property {(number | null)[]} notes Semitones from the first. null is a rest.
 * @property {number[]} beats Of each note.
 * @property {number[]} pair The places of the interval's two notes, from 0.
 */

/** @type {Tune[]} */
export const TUNES = tuneData;

/** @param {string} itemId */
export const tunesOf = itemId => TUNES.filter(tune => tune.itemId === itemId);

/**
 * A sound's songs, and those of its tunes that are other ones.
 * @param {import('./catalogue').Item} item
 * @returns {{title: string, by: string, alias?: string}[]}
 */
export const songsOf = ({ id, hooks }) =>
  [...hooks, ...tunesOf(id)].filter(
    (song, place, all) =>
      all.findIndex(each => each.title === song.title) === place,
  );
