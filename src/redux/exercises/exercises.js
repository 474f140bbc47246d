import { traitsOf } from '../catalogue/catalogue';
import { dictation } from './dictation/dictation';
import { inKey } from './inKey/inKey';
import { name } from './name/name';
import { markNames } from './naming';

/** @typedef {import('./shapes').Exercise} Exercise */
/** @typedef {import('./shapes').Question} Question */

/** @type {Record<import('../catalogue/tracks').ExerciseName, Exercise>} */
export const EXERCISES = { name, inKey, dictation };

/** @param {{exercise: import('../catalogue/tracks').ExerciseName}} holder A pool, a question or a practised sound. */
export const exerciseOf = ({ exercise }) => EXERCISES[exercise];

/** @type {Exercise['ask']} */
export const ask = (target, context) =>
  exerciseOf(target.pool).ask(target, context);

/** @type {Exercise['example']} */
export const exampleOf = (example, settings) =>
  EXERCISES[
    example.pool?.exercise ?? traitsOf(example.itemId).exercises[0]
  ].example(example, settings);

/** @type {Exercise['soundOf']} */
export const soundOf = (question, response) =>
  exerciseOf(question).soundOf(question, response);

/** @type {Exercise['soundOfChoice']} */
export const soundOfChoice = (question, itemId) =>
  exerciseOf(question).soundOfChoice(question, itemId);

/** @type {Exercise['explain']} */
export const explain = (question, response) =>
  exerciseOf(question).explain(question, response);

/**
 * A skip misses every part, in any exercise.
 * @param {Question} question
 * @param {unknown} response
 * @param {import('./shapes').Retry[]} [earlier]
 */
export const mark = (question, response, earlier = []) =>
  response === null
    ? markNames(question, [])
    : exerciseOf(question).mark(question, response, earlier);
