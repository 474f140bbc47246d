import itemData from './items.json';
import lessonData from './lessons.json';

export const MODES = /** @type {const} */ ([
  'ascending',
  'descending',
  'harmonic',
]);

export const TRACKS = /** @type {const} */ ([
  'interval',
  'chord',
  'scale',
  'progression',
]);

/** @typedef {typeof MODES[number]} Mode */
/** @typedef {typeof TRACKS[number]} Track */

/**
 * The modes that each track can play in.
 * @type {Record<Track, Mode[]>}
 */
export const TRACK_MODES = {
  interval: [...MODES],
  chord: [...MODES],
  scale: ['ascending', 'descending'],
  progression: ['harmonic'],
};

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
 * @property {number[][]} [voicings] A progression's chords, as steps from the tonic.
 * @property {string} description
 * @property {Hook[]} hooks
 * @property {boolean} premium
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

export const ITEMS = /** @type {Item[]} */ (itemData);

export const LESSONS = /** @type {Lesson[]} */ (lessonData);

const itemsById = Object.fromEntries(ITEMS.map(item => [item.id, item]));

/** @param {string} id */
export const getItem = id => itemsById[id];

/** @param {Track} track */
export const idsOfTrack = track =>
  ITEMS.filter(item => item.track === track).map(item => item.id);

/**
 * Those of `itemIds` that could be taken for a sound: the ones of its track, itself included.
 * @param {string} itemId
 * @param {string[]} itemIds
 */
export const peersOf = (itemId, itemIds) =>
  itemIds.filter(id => getItem(id).track === getItem(itemId).track);

/**
 * The track that some sounds share, if they do.
 * @param {string[]} itemIds
 * @returns {Track | 'mixed'}
 */
export const trackOf = itemIds =>
  peersOf(itemIds[0], itemIds).length === itemIds.length
    ? getItem(itemIds[0]).track
    : 'mixed';

/**
 * Semitones from an item's root to its highest note.
 * @param {Item} item
 */
export const spanOf = item =>
  Math.max(...(item.voicings?.flat() ?? item.semitones));

/**
 * A progression's numeral for each chord. The last one stands for its repeats too.
 * `ii7–V7–Imaj7` → `['ii7', 'V7', 'Imaj7', 'Imaj7']`
 * @param {Item} item
 */
export function numeralsOf({ abbrev, voicings = [] }) {
  const numerals = abbrev.split('–');
  return voicings.map((_, i) => numerals[Math.min(i, numerals.length - 1)]);
}

/**
 * Progressions go by name, since a row of their numerals cannot be read.
 * `abbreviate(['int-maj3', 'int-p5'])` → `'M3 · P5'`
 * @param {string[]} itemIds
 */
export const abbreviate = itemIds =>
  itemIds
    .map(getItem)
    .map(item =>
      item.voicings ? item.name : item.abbrev.replace(' ', '\u00A0'),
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
