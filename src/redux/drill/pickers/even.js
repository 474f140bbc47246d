import { poolOf } from '../../presets/selection';
import { drawTarget, targetsOf } from './draw';

/** @typedef {import('./pickers').Plan} Plan */

const FAVOUR = 8;

/**
 * @param {import('../../catalogue/lessons').Lesson} lesson
 * @returns {Plan}
 */
export const lessonPlan = lesson => ({
  kind: 'lesson',
  lessonId: lesson.id,
  picker: 'even',
  pools: [lesson],
  rounds: lesson.rounds,
});

/**
 * @param {import('../../presets/selection').Selection} selection
 * @returns {Plan}
 */
export const customPlan = selection => ({
  kind: 'custom',
  lessonId: null,
  picker: 'even',
  pools: [poolOf(selection)],
  rounds: selection.rounds,
});

/**
 * @param {import('../../catalogue/sets').ReadySet} set
 * @returns {Plan}
 */
export const setPlan = ({ sections }) => ({
  kind: 'custom',
  lessonId: null,
  picker: 'even',
  pools: sections,
  rounds: sections.reduce((sum, { rounds }) => sum + rounds, 0),
});

/**
 * The pool whose turn it is, of several that play in order.
 * @param {Plan['pools']} pools
 * @param {number} round
 * @returns {Plan['pools'][number]}
 */
const poolAt = ([pool, ...later], round) =>
  later.length === 0 || round < (pool.rounds ?? 0)
    ? pool
    : poolAt(later, round - (pool.rounds ?? 0));

/**
 * Every sound and direction as often as any other, unless some are favoured.
 * @type {import('./pickers').Picker}
 */
export function pickEvenly(situation, random) {
  const { plan, asked } = situation;
  return drawTarget(
    {
      targets: targetsOf(poolAt(plan.pools, asked.length)),
      weightOf: ({ itemId }) => (plan.favoured?.includes(itemId) ? FAVOUR : 1),
    },
    situation,
    random,
  );
}
