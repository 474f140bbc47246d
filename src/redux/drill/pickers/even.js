import { drawTarget, targetsOf } from './draw';

/** @typedef {import('./pickers').Plan} Plan */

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
export const customPlan = ({ itemIds, modes, rounds }) => ({
  kind: 'custom',
  lessonId: null,
  picker: 'even',
  pools: [{ exercise: 'name', itemIds, modes }],
  rounds,
});

/**
 * Every sound and direction as often as any other.
 * @type {import('./pickers').Picker}
 */
export const pickEvenly = (situation, random) =>
  drawTarget(
    { targets: targetsOf(situation.plan.pools[0]) },
    situation,
    random,
  );
