import { exerciseOf } from '../../exercises/exercises';
import { poolOf } from '../../presets/selection';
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
export const setPlan = ({ title, sections }) => ({
  title,
  kind: 'custom',
  lessonId: null,
  picker: 'even',
  pools: sections,
  rounds: sections.reduce((sum, { rounds }) => sum + rounds, 0),
});

/**
 * The pool whose turn it is, of several that play in order, with its first
 * round and the one after its last.
 * @param {Plan} plan
 * @param {number} round
 */
function sectionAt({ pools, rounds }, round) {
  let from = 0;
  for (const pool of pools.slice(0, -1)) {
    const to = from + (pool.rounds ?? 0);
    if (round < to) {
      return { pool, from, to };
    }
    from = to;
  }
  return { pool: pools[pools.length - 1], from, to: rounds };
}

/**
 * Every sound and direction as often as any other.
 * Each sound comes at least once if there are more rounds than sounds: with just
 * as many, the last would be known. A line holds several, so it can catch up.
 * Real tunes come as often as each other, whatever sounds they hold.
 * @type {import('./pickers').Picker}
 */
export function pickEvenly(situation, random) {
  const { plan, asked, attempts = [] } = situation;
  const { pool, from, to } = sectionAt(plan, asked.length);
  if (exerciseOf(pool).traits.isFromBook) {
    return { ...targetsOf(pool)[0], isLoose: true };
  }
  const heard = [
    ...asked.slice(from),
    ...attempts.filter(({ round }) => round >= from),
  ].map(({ itemId }) => itemId);
  const asksAll =
    exerciseOf(pool).traits.isLine || to - from > pool.itemIds.length;
  const unheard = asksAll ? pool.itemIds.filter(id => !heard.includes(id)) : [];
  const roundsLeft = to - asked.length;
  const isBehind = unheard.length > roundsLeft;
  return drawTarget(
    {
      targets: targetsOf(pool, isBehind ? unheard : pool.itemIds),
      owed: isBehind ? [] : unheard.map(id => targetsOf(pool, [id])),
      roundsLeft,
    },
    situation,
    random,
  );
}
