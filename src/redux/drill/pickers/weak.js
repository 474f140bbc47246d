import { idsOfTrack } from '../../catalogue/catalogue';
import { lessonHolding } from '../../catalogue/lessons';
import { TRAITS } from '../../catalogue/tracks';
import {
  confusionsOf,
  missRateOf,
  recentAccuracyOf,
} from '../../progress/weakSpots';
import { drawTarget, targetsOf } from './draw';

/** @typedef {import('../../progress/practised').Practised} Practised */
/** @typedef {import('../../catalogue/catalogue').Pool} Pool */
/** @typedef {import('../../catalogue/lessons').Lesson} Lesson */

/**
 * A sound to drill, as often as the record of `weakId` asks: its own, or that
 * of the lone sound whose partner it is.
 * @typedef {{pool: Pool, itemId: string, weakId: string}} Spot
 */

export const WEAK_SOUNDS = 6;
const FEWEST_ROUNDS = 20;
const FEWEST_ASKS = 2;
/** For each of a lesson's other buttons, so that none can be ruled out. */
const BYSTANDER_WEIGHT = 0.04;

/**
 * Among some sounds, what one is most often taken for, or else its neighbour.
 * @param {Practised} sound
 * @param {string[]} itemIds
 */
function partnerOf(sound, itemIds) {
  const place = itemIds.indexOf(sound.itemId);
  return (
    confusionsOf([sound]).find(({ answerId }) => itemIds.includes(answerId))
      ?.answerId ??
    itemIds[place + 1] ??
    itemIds[place - 1]
  );
}

/**
 * Custom can ask what no lesson does, such as a melody with a ♭2. That takes
 * the buttons of a lesson that asks the sound alone.
 * @param {Practised} sound
 * @param {Lesson[]} preferred
 */
function lessonFor({ itemId, exercise }, preferred) {
  const alone = lessonHolding({ itemId });
  return (
    lessonHolding({ itemId, exercise }, preferred) ??
    (alone && { ...alone, exercise })
  );
}

/**
 * The spots of some sounds that share their buttons. One that is alone gets a
 * partner, or its rounds would have one answer.
 * @param {Practised[]} sounds
 * @param {Lesson} [lesson] Whose buttons and key they take.
 * @returns {Spot[]}
 */
function spotsOf(sounds, lesson) {
  const [first] = sounds;
  const all = lesson?.itemIds ?? idsOfTrack(first.track);
  const weakIds = new Map(sounds.map(({ itemId }) => [itemId, itemId]));
  if (sounds.length === 1) {
    weakIds.set(partnerOf(first, all), first.itemId);
  }
  const pool = lesson ?? {
    exercise: first.exercise,
    itemIds: all.filter(id => weakIds.has(id)),
    modes: TRAITS[first.track].modes,
  };
  return [...weakIds].map(([itemId, weakId]) => ({ pool, itemId, weakId }));
}

/**
 * A session of the weakest sounds. Those in a key take a lesson's buttons.
 * @param {Practised[]} ranked The weakest first, and at least one.
 * @param {Lesson[]} [cleared] The lessons to prefer.
 * @returns {import('./pickers').Plan}
 */
export function weakPlan(ranked, cleared = []) {
  /** @type {Map<Lesson | string, Practised[]>} */
  const groups = new Map();
  for (const sound of ranked.slice(0, WEAK_SOUNDS)) {
    const inUse = [...groups.keys()].filter(key => typeof key !== 'string');
    const lesson =
      sound.exercise !== 'name' &&
      lessonFor(sound, [
        ...inUse.filter(each => cleared.includes(each)),
        ...cleared,
      ]);
    const key = lesson || sound.track;
    groups.set(key, [...(groups.get(key) ?? []), sound]);
  }
  const spots = [...groups].flatMap(([key, sounds]) =>
    spotsOf(sounds, typeof key === 'string' ? undefined : key),
  );
  return {
    kind: 'weak',
    lessonId: null,
    picker: 'weak',
    pools: [...new Set(spots.map(spot => spot.pool))],
    // Some rounds are always left over for the weakest.
    rounds: Math.max(FEWEST_ROUNDS, FEWEST_ASKS * (spots.length + 1)),
    spots,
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
  const { pools, spots = [] } = situation.plan;

  /** @param {import('./pickers').Target} target */
  function weightOf({ pool, itemId, mode }) {
    const spot = spots.find(
      each => each.pool === pool && each.itemId === itemId,
    );
    if (!spot) {
      return BYSTANDER_WEIGHT;
    }
    const tally = situation.progress.tallies[pool.exercise][spot.weakId];
    /** @param {string} direction */
    const need = direction => (0.05 + missRateOf(tally, direction)) ** 2;
    const needs = pool.modes.reduce((sum, each) => sum + need(each), 0);
    return ((1.1 - recentAccuracyOf(tally)) * need(mode)) / needs;
  }

  const debts = spots.flatMap(({ pool, itemId }) =>
    Array(FEWEST_ASKS).fill(targetsOf(pool, [itemId])),
  );
  const targets = pools.flatMap(pool => targetsOf(pool));
  return drawTarget({ targets, weightOf, debts }, situation, random);
}
