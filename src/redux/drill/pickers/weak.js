import { idsOfTrack } from '../../catalogue/catalogue';
import { TRACKS, TRAITS } from '../../catalogue/tracks';
import {
  confusionsOf,
  missRateOf,
  recentAccuracyOf,
} from '../../progress/weakSpots';
import { drawTarget, targetsOf } from './draw';

/** @typedef {import('../../progress/practised').Practised} Practised */

export const WEAK_SOUNDS = 6;
const FEWEST_ROUNDS = 20;
const FEWEST_ASKS = 2;

/**
 * What a sound is most often taken for, or else its neighbour in the catalogue.
 * @param {Practised} sound
 */
function partnerOf(sound) {
  const track = idsOfTrack(sound.track);
  const place = track.indexOf(sound.itemId);
  return (
    confusionsOf([sound]).at(0)?.answerId ??
    track[place + 1] ??
    track[place - 1]
  );
}

/**
 * A session of the weakest sounds. One that is alone in its track gets a
 * partner, or its round would have one answer.
 * @param {Practised[]} ranked The weakest first, and at least one.
 * @returns {import('./pickers').Plan}
 */
export function weakPlan(ranked) {
  const listed = ranked.slice(0, WEAK_SOUNDS);
  const partners = Object.fromEntries(
    listed
      .filter(a => !listed.some(b => b !== a && b.track === a.track))
      .map(lone => [partnerOf(lone), lone.itemId]),
  );
  const chosen = [...listed.map(each => each.itemId), ...Object.keys(partners)];
  return {
    kind: 'weak',
    lessonId: null,
    picker: 'weak',
    pools: TRACKS.map(track => ({
      exercise: TRAITS[track].exercises[0],
      itemIds: idsOfTrack(track).filter(id => chosen.includes(id)),
      modes: TRAITS[track].modes,
    })).filter(pool => pool.itemIds.length > 0),
    // Some rounds are always left over for the weakest.
    rounds: Math.max(FEWEST_ROUNDS, FEWEST_ASKS * (chosen.length + 1)),
    partners,
  };
}

/**
 * Every sound at least twice, the weaker more often, and mostly in their weak
 * directions. A partner is drawn just as its lone sound is, so that naming the
 * weak one is no better than a guess.
 *
 *     weight = (1.1 − accuracy) × the direction's share of (0.05 + misses)²
 *
 * @type {import('./pickers').Picker}
 */
export function pickWeak(situation, random) {
  const { plan, progress } = situation;
  const sounds = plan.pools.flatMap(pool =>
    pool.itemIds.map(itemId => targetsOf(pool, [itemId])),
  );

  /** @param {import('./pickers').Target} target */
  function weightOf({ pool, itemId, mode }) {
    const tally =
      progress.tallies[pool.exercise][plan.partners?.[itemId] ?? itemId];
    /** @param {string} direction */
    const need = direction => (0.05 + missRateOf(tally, direction)) ** 2;
    const needs = pool.modes.reduce((sum, each) => sum + need(each), 0);
    return ((1.1 - recentAccuracyOf(tally)) * need(mode)) / needs;
  }

  const debts = sounds.flatMap(targets => Array(FEWEST_ASKS).fill(targets));
  return drawTarget(
    { targets: sounds.flat(), weightOf, debts },
    situation,
    random,
  );
}
