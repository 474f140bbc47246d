import { LESSONS } from '../catalogue/lessons';

/** @typedef {import('./tally').Progress['lessons']} LessonResults */

/** So that a lesson is settled before the one it follows. */
const BACKWARDS = [...LESSONS].reverse();

/**
 * The ids of the lessons that are passed, or lead up to one that is.
 * @param {LessonResults} results
 */
export function clearedIds(results) {
  /** @type {Set<string | null>} */
  const cleared = new Set();
  BACKWARDS.forEach(({ id, follows }) => {
    if (results[id]?.passedAt || cleared.has(id)) {
      cleared.add(id).add(follows);
    }
  });
  return cleared;
}

/**
 * Those lessons, in path order.
 * @param {LessonResults} results
 */
export function clearedLessons(results) {
  const cleared = clearedIds(results);
  return LESSONS.filter(({ id }) => cleared.has(id));
}
