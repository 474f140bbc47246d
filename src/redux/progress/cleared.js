import { LESSONS, leadingUpTo } from '../catalogue/lessons';

/** @typedef {import('./tally').Progress['lessons']} LessonResults */

/** So that a lesson is settled before its primers and the one it follows. */
const BACKWARDS = [...LESSONS].reverse();

/**
 * The ids of the lessons that are passed, or lead up to one that is.
 * @param {LessonResults} results
 */
export function clearedIds(results) {
  /** @type {Set<string | null>} */
  const cleared = new Set();
  BACKWARDS.forEach(({ id, follows, leadsTo = id }) => {
    if (results[id]?.passedAt || cleared.has(leadsTo)) {
      cleared.add(id).add(follows);
    }
  });
  return cleared;
}

/**
 * Those lessons, in path order. A primer gives way to the lesson that it leads
 * to, which holds its sounds among more buttons.
 * @param {LessonResults} results
 */
export function clearedLessons(results) {
  const cleared = clearedIds(results);
  return LESSONS.filter(
    ({ id, leadsTo }) => cleared.has(id) && !(leadsTo && cleared.has(leadsTo)),
  );
}

/**
 * The cleared lessons, the latest first. One that was skipped dates from the pass that skipped it.
 * @param {LessonResults} results
 */
export function latestCleared(results) {
  /** @param {{id: string}} lesson */
  const passedAt = ({ id }) => Date.parse(results[id]?.passedAt ?? '');
  const inTurn = LESSONS.filter(({ id }) => results[id]?.passedAt)
    .sort((a, b) => passedAt(a) - passedAt(b))
    .flatMap(lesson => [...leadingUpTo(lesson), lesson]);
  return [...new Set(inTurn)].reverse();
}
