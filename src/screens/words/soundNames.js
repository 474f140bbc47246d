import { capitalised } from '../../components/look/format';
import { taskOfSound } from '../../redux/catalogue/areas';
import { getItem, traitsOf } from '../../redux/catalogue/catalogue';
import { wordsOfTask } from './tasks';
import { TRACK_LOOKS } from './tracks';

/** @typedef {import('../../redux/catalogue/catalogue').Item} Item */
/** @typedef {import('../../redux/music/keys').Quality} Quality */
/** @typedef {import('./names').Names} Names */

/** Dorian, Hungarian, Lady Bird. */
const PROPER_NAME = /^(\w+ian|Lady)\b/;

/** @param {string} name */
const uncapitalised = name =>
  PROPER_NAME.test(name) ? name : name[0].toLowerCase() + name.slice(1);

/**
 * A sound's name within a list, where a comma of its own would split it in two,
 * and Minor six would pass for an interval.
 * @param {string} itemId
 */
export function inList(itemId) {
  if (getItem(itemId).pattern) {
    return uncapitalised(getItem(itemId).name).replaceAll(', ', '–');
  }
  const words = uncapitalised(getItem(itemId).name)
    .replace(/, (?=\w+ inversion)/, ' in ')
    .replace(', ', ' with ')
    .replace(/ \(.*\)/, '');
  return traitsOf(itemId).form === 'numeral'
    ? words.replace(/ in |$/, ' chord$&')
    : words;
}

/**
 * What a sound is called among those of all tracks, where a degree may stand
 * twice: alone, and in melodies.
 * @param {{itemId: string, exercise?: import('../../redux/catalogue/areas').ExerciseName}} sound
 * @returns {{shown: string, spoken: string}}
 */
export function namesOf({ itemId, exercise }) {
  const { name, spoken } = getItem(itemId);
  const { where } = wordsOfTask(taskOfSound({ itemId, exercise }));
  return traitsOf(itemId).form === 'numeral'
    ? {
        shown: capitalised(inList(itemId)),
        spoken: `${spoken}, chord in a key`,
      }
    : { shown: name + where, spoken: spoken + where };
}

/**
 * A sound's name in full: a degree's with its syllable, and a cadence's with its other name.
 * @param {Item} item
 * @param {Names} names
 * @param {Quality} [quality] Of its key.
 */
export function fullNameOf(item, names, quality) {
  const { name, bothNames } = item;
  const solfege = names.solfege(item, quality);
  if (bothNames) {
    return `${bothNames} cadence`;
  }
  return solfege ? `${name} (${solfege})` : name;
}

/** @param {Item} item A degree, or a mode. */
const takesNoArticle = ({ name, solfege }) => solfege || /^\w+ian$/.test(name);

/**
 * `the minor third`, `Dorian`, `degree 3`
 * @param {Item} item
 */
export const theNameOf = item =>
  takesNoArticle(item) ? inList(item.id) : `the ${inList(item.id)}`;

/**
 * A sound as a result names it: `a perfect fifth`, `the blues scale`, `degree 3 (mi)`.
 * @param {Item} item
 * @param {Names} names
 * @param {Quality} [quality]
 */
export function phraseOf(item, names, quality) {
  const words = uncapitalised(fullNameOf(item, names, quality));
  if (takesNoArticle(item)) {
    return words;
  }
  const indefinite = /^[aeiou]/.test(words) ? 'an' : 'a';
  return `${TRACK_LOOKS[item.track].isCounted ? indefinite : 'the'} ${words}`;
}

/** @param {{itemId: string, exercise: string}} sound */
export const listKeyOf = ({ exercise, itemId }) => `${exercise} ${itemId}`;
