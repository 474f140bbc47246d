import { TASKS, countedAs, isSung, taskOfPool } from '../../catalogue/areas';
import { idsOfTrack } from '../../catalogue/catalogue';
import { TRAITS } from '../../catalogue/tracks';
import { exerciseOf } from '../../exercises/exercises';
import { cellsOf } from '../../progress/cells';
import { isLatelyMissed, needOf } from '../../progress/memory';
import { drawOne, drawWeighted } from '../../base/random';
import { choicesIn, drawAtEvens, hasRoom, timesIn } from './pacing';
import { dueIn, isPromised, owedIn } from './promise';

/** @typedef {import('../../catalogue/catalogue').Pool} Pool */
/** @typedef {import('./pickers').Plan} Plan */
/** @typedef {import('./pickers').Situation} Situation */

const ROUNDS = 20;
const RUN_ROUNDS = 4;
const MOST_BUTTONS = 12;
/** Of the runs, so that a missed sound is not lost among hundreds never asked. */
const SHARE_FOR_MISSED = 0.5;
/** A sound that has had this many rounds draws no more runs than a known one. */
const ENOUGH_ROUNDS = 3;
const LEAST_WEIGHT = 0.02;
/** More than all the other buttons together. */
const PROMISED_WEIGHT = 50;

/**
 * The pools of one deck, which is a task in one direction. It is
 * asked whole, unless it has too many buttons or needs a lesson's key.
 * @param {Pool[]} lessons
 * @param {import('../../catalogue/areas').Task} task
 * @param {import('../../catalogue/tracks').Mode} mode
 * @returns {Pool[]}
 */
function poolsOfDeck(lessons, task, mode) {
  const { track, exercise } = task;
  const holders = lessons.filter(
    lesson => taskOfPool(lesson) === task && lesson.modes.includes(mode),
  );
  const open = new Set(holders.flatMap(lesson => lesson.itemIds));
  const modes = [mode];
  if (exerciseOf(task).traits.keepsButtons || open.size > MOST_BUTTONS) {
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
  pools: TASKS.filter(task => !isSung(task)).flatMap(task =>
    TRAITS[task.track].modes.flatMap(mode => poolsOfDeck(lessons, task, mode)),
  ),
  rounds: ROUNDS,
});

/**
 * @param {Situation} situation
 * @param {import('../../progress/memory').Cell} cell
 */
const weightOf = ({ progress, today }, cell) =>
  LEAST_WEIGHT + needOf(progress, cell, today) ** 1.5;

/**
 * The pool of the run under way, or for a new run one that holds a needy cell.
 * @param {Situation} situation
 * @param {import('../../base/random').Random} random
 */
function drawPool(situation, random) {
  const { plan, asked, progress } = situation;
  const last = asked.at(-1);
  if (last && asked.length % RUN_ROUNDS > 0 && hasRoom(last.pool, asked)) {
    return last.pool;
  }
  const roomy = plan.pools.filter(pool => hasRoom(pool, asked));
  const cells = cellsOf(roomy.length > 0 ? roomy : plan.pools);
  const missed = cells.filter(
    cell => isLatelyMissed(progress, cell) && timesIn(asked, cell) === 0,
  );
  const { pools } = drawWeighted(
    missed.length > 0 && random() < SHARE_FOR_MISSED ? missed : cells,
    cell =>
      timesIn(asked, cell) < ENOUGH_ROUNDS
        ? weightOf(situation, cell)
        : LEAST_WEIGHT,
    random,
  );
  return drawOne(pools, random);
}

/**
 * What was promised first, then weak and overdue cells more often, in runs that
 * keep their buttons.
 * @type {import('./pickers').Picker}
 */
export function pickDaily(situation, random) {
  const { plan, asked } = situation;
  const pool = owedIn(situation)[0]?.pool ?? drawPool(situation, random);
  return (
    dueIn(situation) ??
    drawAtEvens(
      choicesIn(pool, asked),
      ({ itemId, mode }) =>
        isPromised(plan, itemId)
          ? PROMISED_WEIGHT
          : weightOf(situation, { exercise: countedAs(pool), itemId, mode }),
      random,
    )
  );
}
