import { getItem } from '../../redux/catalogue/catalogue';
import { TRACK_LOOKS } from './tracks';

/** @typedef {import('../../redux/catalogue/tracks').ExerciseName} ExerciseName */

/**
 * What a sound is called in a list of all tracks, where Minor six would pass
 * for an interval and a degree may stand twice: alone, and in melodies.
 * @param {{itemId: string, exercise?: ExerciseName}} sound
 * @returns {{shown: string, spoken: string}}
 */
export function namesOf({ itemId, exercise }) {
  const item = getItem(itemId);
  const { amongAll, apart } = TRACK_LOOKS[item.track];
  const { shown, spoken } = amongAll?.(item) ?? {
    shown: item.name,
    spoken: item.spoken,
  };
  const where = (exercise && apart?.[exercise]?.where) ?? '';
  return { shown: shown + where, spoken: spoken + where };
}

/** @typedef {import('../../redux/catalogue/catalogue').Item} Item */
/** @typedef {import('../../redux/music/keys').Quality} Quality */
/** @typedef {import('./names').Names} Names */

/**
 * A sound's name in full: a degree's with its syllable, and a cadence's with its other name.
 * @param {Item} item
 * @param {Names} names
 * @param {Quality} [quality] Of its key.
 */
export function fullNameOf(item, names, quality) {
  const { name, bothNames } = item;
  const solfege = names.solfege(item, quality);
  return bothNames
    ? `${bothNames} cadence`
    : solfege
      ? `${name} (${solfege})`
      : name;
}

/** @param {string} name */
const inSentence = name =>
  /^(\w+ian|Lady)\b/.test(name) ? name : name[0].toLowerCase() + name.slice(1);

/**
 * `the minor third`, `Dorian`, `degree 3`
 * @param {Item} item
 */
export const theNameOf = item =>
  TRACK_LOOKS[item.track].isCounted
    ? `the ${inSentence(item.name)}`
    : inSentence(item.name);

/**
 * A sound as it stands in a sentence: `a perfect fifth`, `Dorian`, `degree 3 (mi)`.
 * @param {Item} item
 * @param {Names} names
 * @param {Quality} [quality]
 */
export function phraseOf(item, names, quality) {
  const name = fullNameOf(item, names, quality);
  const words = /^(\w+ian|Lady)\b/.test(name)
    ? name
    : name[0].toLowerCase() + name.slice(1);
  const article = /^[aeiou]/.test(words) ? 'an' : 'a';
  return TRACK_LOOKS[item.track].isCounted ? `${article} ${words}` : words;
}

/**
 * `abbreviate(['int-maj3', 'int-p5'])` → `'M3 · P5'`
 * @param {string[]} itemIds
 */
export const abbreviate = itemIds =>
  itemIds
    .map(getItem)
    .map(({ track, name, abbrev }) =>
      TRACK_LOOKS[track].length === 'phrase'
        ? name
        : abbrev.replaceAll(' ', '\u00A0'),
    )
    .join('\u00A0· ');

/** @param {{itemId: string, exercise: string}} sound */
export const listKeyOf = ({ exercise, itemId }) => `${exercise} ${itemId}`;
