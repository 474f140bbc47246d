import { idsOfTrack } from '../catalogue/catalogue';
import { TRAITS } from '../catalogue/tracks';
import { accuracyOf, total } from './accuracy';

/** @typedef {import('./practised').Practised} Practised */

export const MIN_ATTEMPTS = 5;
export const MIN_RANKED = 3;
export const STRONG_ACCURACY = 0.9;

/** @param {{accuracy: number}} sound */
export const isWeak = ({ accuracy }) => accuracy < STRONG_ACCURACY;

/** @param {import('./tally').Tally} tally */
export const recentAccuracyOf = ({ recent }) =>
  recent.replace(/0/g, '').length / recent.length;

/**
 * The sounds with enough attempts, by accuracy over their last 50, the weakest
 * first. Ties go to more attempts, then catalogue order. Too few rank nothing.
 * @param {Practised[]} practised
 */
export function rankWeakest(practised) {
  const ranked = practised
    .filter(({ recent }) => recent.length >= MIN_ATTEMPTS)
    .map(sound => ({
      ...sound,
      accuracy: recentAccuracyOf(sound),
      attempts: total(Object.values(sound.modes)).answered,
    }))
    .sort((a, b) => a.accuracy - b.accuracy || b.attempts - a.attempts);
  return ranked.length < MIN_RANKED ? [] : ranked;
}

/**
 * Every answer given in place of one of these sounds, the most frequent first.
 * @param {Practised[]} practised
 */
export const confusionsOf = practised =>
  practised
    .flatMap(sound =>
      idsOfTrack(sound.track)
        .filter(answerId => sound.confusions[answerId] > 0)
        .map(answerId => ({
          sound,
          answerId,
          times: sound.confusions[answerId],
        })),
    )
    .sort((a, b) => b.times - a.times);

/**
 * The share of a sound's answers in one direction that were wrong, or 0 with none.
 * @param {import('./tally').Tally} tally
 * @param {string} mode
 */
export const missRateOf = ({ modes }, mode) =>
  1 - (accuracyOf(modes[mode]) ?? 1);

/**
 * The direction in which a sound was last taken for another or, if that was not
 * kept, the one in which it is missed most.
 * @param {Practised} sound
 * @param {string} answerId
 */
export function modeOfConfusion(sound, answerId) {
  const { modes } = TRAITS[sound.track];
  return (
    modes.find(mode => mode === sound.confusedIn?.[answerId]) ??
    modes.reduce((weakest, mode) =>
      missRateOf(sound, mode) > missRateOf(sound, weakest) ? mode : weakest,
    )
  );
}
