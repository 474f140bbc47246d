import itemData from './items.json';
import { TRAITS } from './tracks';

/** @typedef {import('./tracks').Mode} Mode */
/** @typedef {import('./tracks').Track} Track */

/**
 * A song to remember a sound by.
 * @typedef {object} Hook
 * @property {string} title
 * @property {string} [alias] What else people call it, for search.
 * @property {string} by
 * @property {string} where
 * @property {Mode} [direction] Given where the song runs one way.
 */

/**
 * A sound that the learner names.
 * @typedef {object} Item
 * @property {string} id
 * @property {Track} track
 * @property {string} name
 * @property {string} abbrev
 * @property {string} spoken What a screen reader calls it.
 * @property {string[]} aliases Its other names and symbols, for search.
 * @property {number[]} semitones Steps above the root, low to high. A progression has none.
 * @property {string[]} [numerals] A progression's chords.
 * @property {number[][]} [voicings] Those chords, as steps from the tonic.
 * @property {string} description
 * @property {Hook[]} hooks
 * @property {boolean} premium
 */

/**
 * What some rounds are drawn from. Its sounds are their answer buttons, so all
 * are of one track.
 * @typedef {object} Pool
 * @property {import('./tracks').ExerciseName} exercise
 * @property {string[]} itemIds
 * @property {Mode[]} modes
 */

export const ITEMS = /** @type {Item[]} */ (itemData);

const itemsById = Object.fromEntries(ITEMS.map(item => [item.id, item]));

/** @param {string} id */
export const getItem = id => itemsById[id];

/** @param {string} id */
export const traitsOf = id => TRAITS[getItem(id).track];

/** @param {Track} track */
export const idsOfTrack = track =>
  ITEMS.filter(item => item.track === track).map(item => item.id);

/**
 * The track that some sounds share, if they do.
 * @param {string[]} itemIds
 * @returns {Track | 'mixed'}
 */
export const trackOf = itemIds =>
  itemIds.every(id => getItem(id).track === getItem(itemIds[0]).track)
    ? getItem(itemIds[0]).track
    : 'mixed';

/**
 * `abbreviate(['int-maj3', 'int-p5'])` → `'M3 · P5'`
 * @param {string[]} itemIds
 */
export const abbreviate = itemIds =>
  itemIds
    .map(id =>
      traitsOf(id).listedBy === 'name'
        ? getItem(id).name
        : getItem(id).abbrev.replace(' ', '\u00A0'),
    )
    .join('\u00A0· ');

const MOTIONS = {
  ascending: 'rising',
  descending: 'falling',
  harmonic: 'at once',
};

/**
 * The song to remember a sound by. A direction with none of its own borrows the
 * first, and says so.
 * @param {Item} item
 * @param {Mode} mode
 */
export function hookText({ hooks }, mode) {
  const {
    title,
    by,
    where,
    direction = mode,
  } = hooks.find(hook => hook.direction === mode) ?? hooks[0];
  const contrast =
    direction === mode
      ? ''
      : ` (${MOTIONS[direction]} there, ${MOTIONS[mode]} here)`;
  return `${title}, ${by}: ${where}${contrast}`;
}
