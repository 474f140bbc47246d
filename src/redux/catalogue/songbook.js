import { degreeAt, idsOfTrack } from './catalogue';
import songData from './songbook.json';

/**
 * The first two phrases of a public-domain tune.
 * @typedef {object} Song
 * @property {string} id
 * @property {string} title
 * @property {string} by
 * @property {string} from
 * @property {number} year By which it was written or in print.
 * @property {import('../music/keys').Quality} key
 * @property {import('../music/passage').Metre} metre
 * @property {number} bpm In beats, which in 6/8 are dotted.
 * @property {number} pickup The ticks before its first bar line.
 * @property {{notes: (number | null)[], ticks: number[]}[]} phrases Semitones from the tonic. null is a rest.
 * @property {number} level From 1 to 5.
 */

export const SONGBOOK = /** @type {Song[]} */ (songData);

/** @param {string} id */
export const getSong = id =>
  /** @type {Song} */ (SONGBOOK.find(song => song.id === id));

/** @param {Song['phrases'][number]} phrase */
export const idsInPhrase = ({ notes }) =>
  notes.flatMap(height => (height === null ? [] : degreeAt(height).id));

/** @param {Pick<import('./catalogue').Pool, 'levels' | 'keys'>} pool With no keys, in both. */
export const songsIn = ({ levels = [], keys }) =>
  SONGBOOK.filter(
    ({ level, key }) => levels.includes(level) && (keys?.includes(key) ?? true),
  );

/**
 * The degrees that a pool's tunes use, which are its buttons.
 * @param {Parameters<typeof songsIn>[0]} pool
 */
export function idsInSongs(pool) {
  const used = songsIn(pool).flatMap(song => song.phrases.flatMap(idsInPhrase));
  return idsOfTrack('degree').filter(id => used.includes(id));
}
