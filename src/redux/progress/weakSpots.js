import {
  ITEMS,
  MODES,
  TRACK_MODES,
  getItem,
  idsOfTrack,
  peersOf,
  trackOf,
} from '../catalogue/catalogue';
import { accuracyOf, total } from './accuracy';

/** @typedef {import('./tally').Progress['items']} Tallies */

export const MIN_ATTEMPTS = 5;
export const MIN_RANKED = 3;
export const DRILL_ITEMS = 6;
const DRILL_ROUNDS = 20;
export const STRONG_ACCURACY = 0.9;

/** @param {{accuracy: number}} sound */
export const isWeak = ({ accuracy }) => accuracy < STRONG_ACCURACY;

/**
 * The sounds with enough attempts, by accuracy over their last 50, the weakest
 * first. Ties go to more attempts, then catalogue order. Too few rank nothing.
 * @param {Tallies} tallies
 */
export function rankWeakest(tallies) {
  const ranked = ITEMS.filter(
    ({ id }) => tallies[id]?.recent.length >= MIN_ATTEMPTS,
  )
    .map(({ id }) => {
      const { recent, modes } = tallies[id];
      return {
        itemId: id,
        accuracy: recent.replace(/0/g, '').length / recent.length,
        attempts: total(Object.values(modes)).answered,
      };
    })
    .sort((a, b) => a.accuracy - b.accuracy || b.attempts - a.attempts);
  return ranked.length < MIN_RANKED ? [] : ranked;
}

/**
 * The answers given in place of a sound, the most frequent first.
 * @param {Tallies} tallies
 * @param {string} itemId
 */
const confusionsOf = (tallies, itemId) =>
  idsOfTrack(getItem(itemId).track)
    .map(answerId => ({
      itemId,
      answerId,
      times: tallies[itemId]?.confusions[answerId] ?? 0,
    }))
    .filter(({ times }) => times > 0)
    .sort((a, b) => b.times - a.times);

/**
 * Every confusion, the most frequent first.
 * @param {Tallies} tallies
 */
export const allConfusions = tallies =>
  ITEMS.flatMap(({ id }) => confusionsOf(tallies, id)).sort(
    (a, b) => b.times - a.times,
  );

/**
 * The direction in which a sound is missed most.
 * @param {Tallies} tallies
 * @param {string} itemId
 */
export function weakestMode(tallies, itemId) {
  /** @param {string} mode */
  const accuracy = mode => accuracyOf(tallies[itemId]?.modes[mode]) ?? 1;
  return TRACK_MODES[getItem(itemId).track].reduce((weakest, mode) =>
    accuracy(mode) < accuracy(weakest) ? mode : weakest,
  );
}

/**
 * What a sound is most often taken for, or else its neighbour in the catalogue.
 * @param {Tallies} tallies
 * @param {string} itemId
 */
function partnerOf(tallies, itemId) {
  const track = idsOfTrack(getItem(itemId).track);
  const place = track.indexOf(itemId);
  return (
    confusionsOf(tallies, itemId).at(0)?.answerId ??
    track[place + 1] ??
    track[place - 1]
  );
}

/**
 * A session of the weakest sounds, or null while too few are ranked. A sound
 * alone in its track gets a partner, or its round would have one answer.
 * @param {Tallies} tallies
 * @returns {import('../drill/session').Setup | null}
 */
export function weakSpotSetup(tallies) {
  const weakest = rankWeakest(tallies)
    .slice(0, DRILL_ITEMS)
    .map(({ itemId }) => itemId);
  if (weakest.length === 0) {
    return null;
  }
  const partners = weakest
    .filter(id => peersOf(id, weakest).length === 1)
    .map(id => partnerOf(tallies, id));
  const chosen = ITEMS.filter(
    ({ id }) => weakest.includes(id) || partners.includes(id),
  );
  const itemIds = chosen.map(({ id }) => id);
  return {
    kind: 'weak',
    lessonId: null,
    track: trackOf(itemIds),
    itemIds,
    modes: MODES.filter(mode =>
      chosen.some(({ track }) => TRACK_MODES[track].includes(mode)),
    ),
    roundsPlanned: DRILL_ROUNDS,
  };
}
