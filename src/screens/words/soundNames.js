import { getItem } from '../../redux/catalogue/catalogue';

/**
 * What a sound is called in a list of all tracks, where Minor six would pass
 * for an interval and a degree may stand twice: alone, and in melodies.
 * @param {{itemId: string, exercise?: import('../../redux/catalogue/tracks').ExerciseName}} sound
 * @returns {{shown: string, spoken: string}}
 */
export function namesOf({ itemId, exercise }) {
  const { track, name, abbrev, spoken } = getItem(itemId);
  if (track === 'numeral') {
    return { shown: `Chord ${abbrev}`, spoken: `${spoken}, chord in a key` };
  }
  const where = exercise === 'dictation' ? ' in melodies' : '';
  return { shown: name + where, spoken: spoken + where };
}

/** @param {{itemId: string, exercise: string}} sound */
export const listKeyOf = ({ exercise, itemId }) => `${exercise} ${itemId}`;
