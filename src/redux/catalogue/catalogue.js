import itemData from './items.json';
import lessonData from './lessons.json';

export const MODES = /** @type {const} */ ([
  'ascending',
  'descending',
  'harmonic',
]);

/** @typedef {typeof MODES[number]} Mode */

/**
 * A sound that the learner names.
 * @typedef {object} Item
 * @property {string} id
 * @property {string} name
 * @property {string} abbrev
 * @property {string} spoken What a screen reader calls it.
 * @property {number[]} semitones Steps above the root, low to high.
 * @property {string} description
 * @property {{direction: string, title: string, by: string, where: string}[]} hooks
 */

/**
 * @typedef {object} Lesson
 * @property {string} id
 * @property {number} order Its place on the path, from 1.
 * @property {string} title
 * @property {string[]} itemIds
 * @property {Mode[]} modes
 * @property {number} rounds
 */

/** @type {Item[]} */
export const ITEMS = itemData;

export const LESSONS = /** @type {Lesson[]} */ (lessonData);

const itemsById = Object.fromEntries(ITEMS.map(item => [item.id, item]));

/** @param {string} id */
export const getItem = id => itemsById[id];

/**
 * Semitones from an item's lowest note to its highest.
 * @param {Item} item
 */
export const spanOf = item => Math.max(...item.semitones);

/**
 * `abbreviate(['int-maj3', 'int-p5'])` → `'M3 · P5'`
 * @param {string[]} itemIds
 */
export const abbreviate = itemIds =>
  itemIds.map(id => getItem(id).abbrev).join('\u00A0· ');

/**
 * The song to remember a sound by. Notes played together borrow the rising one.
 * @param {Item} item
 * @param {Mode} mode
 */
export function hookText(item, mode) {
  const hook =
    item.hooks.find(({ direction }) => direction === mode) ?? item.hooks[0];
  return `${hook.title}: ${hook.where}`;
}
