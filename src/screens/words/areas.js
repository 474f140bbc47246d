import { plural } from '../../components/look/format';
import { idsOfTrack } from '../../redux/catalogue/catalogue';
import { TRACK_LOOKS } from './tracks';

/**
 * @typedef {object} AreaLook
 * @property {string} title
 * @property {import('../../components/look/Icon').IconName} icon
 * @property {string} [choosing] What heads the choice among its tasks in Custom, if they are not things to listen to.
 * @property {string} [holds] What its tile says before any answer, if not a count of sounds.
 */

/** @type {Record<import('../../redux/catalogue/areas').Area, AreaLook>} */
export const AREA_LOOKS = {
  ...TRACK_LOOKS,
  melody: { title: 'Melodies', icon: 'musical-notes', holds: 'Real tunes' },
  rhythm: {
    ...TRACK_LOOKS.rhythm,
    holds: plural(idsOfTrack('rhythm').length, 'pattern'),
    choosing: 'Exercise',
  },
  singing: {
    title: 'Singing',
    icon: 'mic',
    holds: 'Your voice',
    choosing: 'Sing',
  },
};
