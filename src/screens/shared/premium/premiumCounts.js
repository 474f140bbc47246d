import { idsOfTrack } from '../../../redux/catalogue/catalogue';
import { LESSONS } from '../../../redux/catalogue/lessons';
import { needsPremium } from '../../../redux/entitlement/access';
import { TRACK_LOOKS } from '../../words/tracks';

/**
 * `allOf('scale')` → `'24 scales'`
 * @param {import('../../../redux/catalogue/tracks').Track} track
 */
export const allOf = track =>
  `${idsOfTrack(track).length} ${TRACK_LOOKS[track].title.toLowerCase()}`;

export const FREE_LESSONS = LESSONS.filter(
  lesson => !needsPremium({ active: false }, lesson),
).length;

export const PREMIUM_LESSONS = LESSONS.length - FREE_LESSONS;
