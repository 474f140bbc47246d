import { TRACK_LOOKS } from './tracks';

/**
 * @typedef {object} AreaLook
 * @property {string} title
 * @property {import('../../components/look/Icon').IconName} icon
 * @property {string} [holds] What its tile says before any answer, if not a count of sounds.
 */

/** @type {Record<import('../../redux/catalogue/areas').Area, AreaLook>} */
export const AREA_LOOKS = {
  ...TRACK_LOOKS,
  melody: { title: 'Melodies', icon: 'musical-notes', holds: 'Real tunes' },
  singing: { title: 'Singing', icon: 'mic', holds: 'Your voice' },
};
