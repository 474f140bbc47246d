import { idsOfTrack } from '../../catalogue/catalogue';
import { LESSONS, lessonHolding } from '../../catalogue/lessons';
import { TRAITS } from '../../catalogue/tracks';
import { exerciseOf } from '../../exercises/exercises';
import {
  confusionsOf,
  missRateOf,
  recentAccuracyOf,
} from '../../progress/weakSpots';
import { drawTarget, stillOwed, targetsOf } from './draw';

/** @typedef {import('../../progress/practised').Practised} Practised */
/** @typedef {import('../../catalogue/catalogue').Pool} Pool */
/** @typedef {import('../../catalogue/lessons').Lesson} Lesson */

/**
 * A sound to drill, as often as the record of `weakId` asks: its own, or that
 * of the sound whose partner it is.
 * @typedef {{pool: Pool, itemId: string, weakId: string}} Spot
 */

export const WEAK_SOUNDS = 6;
const FEWEST_ROUNDS = 20;
const FEWEST_ASKS = 2;
/** For each of a lesson's other buttons, so that none can be ruled out. */
const BYSTANDER_WEIGHT = 0.04;

/**
 * What a sound is most often taken for, if anything.
 * @param {Practised} sound
 */
const mistakeFor = sound => confusionsOf([sound]).at(0)?.answerId;

/**
 * @param {string} itemId
 * @param {string[]} itemIds
 */
function neighbourOf(itemId, itemIds) {
  const place = itemIds.indexOf(itemId);
  return itemIds[place + 1] ?? itemIds[place - 1];
}

/**
 * A lesson's buttons and key for a sound, with a button for what it is taken for.
 * Custom can ask what no lesson does, such as a melody with a ♭2, and then a
 * lesson is given the buttons that it lacks.
 * @param {Practised} sound
 * @param {Lesson[]} preferred
 * @returns {Lesson | undefined}
 */
function lessonFor(sound, preferred) {
  const { itemId, exercise, track } = sound;
  const pair = [itemId, mistakeFor(sound) ?? itemId];
  const lessons = [...preferred, ...LESSONS].filter(
    lesson =>
      lesson.exercise === exercise &&
      lesson.itemIds.some(id => pair.includes(id)),
  );
  /** @param {Lesson} lesson */
  const widened = lesson => ({
    ...lesson,
    exercise,
    itemIds: idsOfTrack(track).filter(
      id => pair.includes(id) || lesson.itemIds.includes(id),
    ),
  });
  const alone = lessonHolding({ itemId });
  return (
    lessons.find(lesson => pair.every(id => lesson.itemIds.includes(id))) ??
    lessons.map(widened).find(pool => !exerciseOf(pool).faultIn?.(pool)) ??
    lessonHolding(sound, preferred) ??
    (alone && widened(alone))
  );
}

/**
 * The spots of some sounds that share their buttons. Each has for a partner what
 * it is most often taken for. One that would still be alone gets its neighbour,
 * or its rounds would have one answer.
 * @param {Practised[]} sounds
 * @param {Lesson} [lesson] Whose buttons and key they take.
 * @returns {Spot[]}
 */
function spotsOf(sounds, lesson) {
  const [first] = sounds;
  const all = lesson?.itemIds ?? idsOfTrack(first.track);
  const weakIds = new Map(sounds.map(({ itemId }) => [itemId, itemId]));
  for (const sound of sounds) {
    const partnerId = all.find(id => id === mistakeFor(sound));
    if (partnerId && !weakIds.has(partnerId)) {
      weakIds.set(partnerId, sound.itemId);
    }
  }
  if (weakIds.size === 1) {
    weakIds.set(neighbourOf(first.itemId, all), first.itemId);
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
      exerciseOf(sound).traits.keepsButtons &&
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
 * directions. A partner is drawn just as its sound is, so that naming the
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
  const owed = stillOwed(debts, situation.asked);
  const targets = pools.flatMap(pool => targetsOf(pool));
  return drawTarget({ targets, weightOf, owed }, situation, random);
}
