import { LESSONS } from '../catalogue/lessons';

/**
 * The lessons that are passed, or lead up to one that is, in path order.
 * @param {import('./tally').Progress['lessons']} results
 */
export function clearedLessons(results) {
  /** @type {Set<string | null>} */
  const cleared = new Set();
  // Backwards, so that a lesson is settled before the one it follows.
  for (const { id, follows } of [...LESSONS].reverse()) {
    if (results[id]?.passedAt || cleared.has(id)) {
      cleared.add(id).add(follows);
    }
  }
  return LESSONS.filter(({ id }) => cleared.has(id));
}
