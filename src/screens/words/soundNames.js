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

/**
 * A sound's name in full: a degree's with its solfège, and a cadence's with its other name.
 * @param {import('../../redux/catalogue/catalogue').Item} item
 */
export const fullNameOf = ({ name, solfege, bothNames }) =>
  bothNames ? `${bothNames} cadence` : solfege ? `${name} (${solfege})` : name;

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
