import { createSelector } from '@reduxjs/toolkit';
import { explain } from '../exercises/exercises';

/** @typedef {import('../app/store').RootState} RootState */

/** The facts of the result that shows, if one does. */
export const selectExplanation = createSelector(
  [
    (/** @type {RootState} */ { drill }) =>
      drill.result ? drill.question : null,
    (/** @type {RootState} */ { drill }) => drill.response,
    (/** @type {RootState} */ { drill }) => drill.retries,
  ],
  (question, response, retries) =>
    question && explain(question, response, retries),
);

/**
 * What is to follow a result by itself, unless the learner acts first.
 * @param {RootState} state
 * @returns {'correction' | 'next' | null}
 */
export function selectSequel(state) {
  const { drill, settings } = state;
  if (!drill.result || drill.lingers) {
    return null;
  }
  const isRight = drill.result.every(attempt => attempt.correct);
  if (isRight && settings.movesOn) {
    return 'next';
  }
  const hasMoreToHear = !isRight || selectExplanation(state)?.walk;
  return settings.playsCorrection && hasMoreToHear ? 'correction' : null;
}
