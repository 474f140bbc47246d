import { getItem, idsOfTrack } from '../../catalogue/catalogue';
import { TRACKS, TRAITS } from '../../catalogue/tracks';
import { exerciseOf } from '../../exercises/exercises';
import { cellsOf } from '../../progress/cells';
import { needOf } from '../../progress/memory';
import { drawOne } from '../../base/random';
import { drawTarget, targetsOf } from './draw';

/** @typedef {import('../../catalogue/catalogue').Pool} Pool */
/** @typedef {import('../../progress/memory').Memory} Memory */
/** @typedef {import('./pickers').Plan} Plan */

const ROUNDS = 20;
const RUN_ROUNDS = 4;
const MOST_BUTTONS = 12;
/** How far over the average weight a sound must be, to be said to get extra. */
const EXTRA_WEIGHT = 1.25;

/**
 * The pools of one deck, which is a track in one exercise and direction. It is
 * asked whole, unless it has too many buttons or needs a lesson's key.
 * @param {Pool[]} lessons
 * @param {import('../../catalogue/tracks').Track} track
 * @param {Pool['exercise']} exercise
 * @param {import('../../catalogue/tracks').Mode} mode
 * @returns {Pool[]}
 */
function poolsOfDeck(lessons, track, exercise, mode) {
  const holders = lessons.filter(
    lesson =>
      getItem(lesson.itemIds[0]).track === track &&
      lesson.exercise === exercise &&
      lesson.modes.includes(mode),
  );
  const open = new Set(holders.flatMap(lesson => lesson.itemIds));
  const modes = [mode];
  if (
    exerciseOf({ exercise }).traits.keepsButtons ||
    open.size > MOST_BUTTONS
  ) {
    return holders.map(lesson => ({ ...lesson, modes, keyRounds: RUN_ROUNDS }));
  }
  const itemIds = idsOfTrack(track).filter(id => open.has(id));
  return open.size > 0 ? [{ exercise, itemIds, modes }] : [];
}

/**
 * @param {Pool[]} lessons Those whose sounds are open, and at least one.
 * @returns {Plan}
 */
export const dailyPlan = lessons => ({
  kind: 'daily',
  lessonId: null,
  picker: 'daily',
  pools: TRACKS.flatMap(track =>
    TRAITS[track].exercises.flatMap(exercise =>
      TRAITS[track].modes.flatMap(mode =>
        poolsOfDeck(lessons, track, exercise, mode),
      ),
    ),
  ),
  rounds: ROUNDS,
});

/**
 * @param {Memory} memory
 * @param {import('../../progress/memory').Cell} cell
 * @param {string} today
 */
const weightOf = (memory, cell, today) =>
  0.02 + needOf(memory, cell, today) ** 1.5;

/**
 * Weak and overdue cells more often, in runs that keep their buttons. A run's
 * first cell is drawn from all, and the rest from its pool.
 * @type {import('./pickers').Picker}
 */
export function pickDaily(situation, random) {
  const { plan, asked, progress, today } = situation;
  const targets =
    asked.length % RUN_ROUNDS > 0
      ? targetsOf(asked[asked.length - 1].pool)
      : cellsOf(plan.pools).map(({ pools, itemId, mode }) => ({
          pool: drawOne(pools, random),
          itemId,
          mode,
        }));
  return drawTarget(
    {
      targets,
      weightOf: ({ pool: { exercise }, itemId, mode }) =>
        weightOf(progress.memory, { exercise, itemId, mode }, today),
    },
    situation,
    random,
  );
}

/** @param {number[]} values */
const meanOf = values =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/**
 * The sounds that the draw clearly favours, the neediest first. There are none
 * when all are needed alike.
 * @param {Plan} plan
 * @param {Memory} memory
 * @param {string} today
 */
export function favouredSounds(plan, memory, today) {
  /** @type {Record<string, number[]>} */
  const weights = {};
  for (const cell of cellsOf(plan.pools)) {
    (weights[cell.itemId] ??= []).push(weightOf(memory, cell, today));
  }
  const average = meanOf(Object.values(weights).flat());
  return Object.keys(weights)
    .map(itemId => ({ itemId, weight: meanOf(weights[itemId]) }))
    .filter(({ weight }) => weight > EXTRA_WEIGHT * average)
    .sort((a, b) => b.weight - a.weight)
    .map(({ itemId }) => itemId);
}
