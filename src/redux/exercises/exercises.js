import { taskOfSound } from '../catalogue/areas';
import { bass } from './bass/bass';
import { dictation } from './dictation/dictation';
import { inKey } from './inKey/inKey';
import { name } from './name/name';
import { markNames } from './naming';
import { rhythmDictation } from './rhythm/rhythmDictation';
import { tapBack, tapRead } from './rhythm/tapping';
import { sightSing, singBack, singDegree, singTune } from './sing/singInKey';
import { singInterval } from './sing/singInterval';
import { tune } from './tune/tune';

/** @typedef {import('./shapes').Exercise} Exercise */
/** @typedef {import('./shapes').Question} Question */

/** @type {Record<import('../catalogue/areas').ExerciseName, Exercise>} */
export const EXERCISES = {
  name,
  inKey,
  dictation,
  tune,
  bass,
  singInterval,
  singDegree,
  singBack,
  singTune,
  sightSing,
  tapBack,
  tapRead,
  rhythmDictation,
};

/** @param {{exercise: import('../catalogue/areas').ExerciseName}} holder A pool, a question or a practised sound. */
export const exerciseOf = ({ exercise }) => EXERCISES[exercise];

/** @type {Exercise['ask']} */
export const ask = (target, context) =>
  exerciseOf(target.pool).ask(target, context);

/** @type {Exercise['example']} */
export const exampleOf = (example, settings) =>
  exerciseOf(example.pool ?? taskOfSound(example)).example(example, settings);

/** @type {Exercise['soundOf']} */
export const soundOf = (question, response) =>
  exerciseOf(question).soundOf(question, response);

/** @type {Exercise['soundOfChoice']} */
export const soundOfChoice = (question, itemId) =>
  exerciseOf(question).soundOfChoice(question, itemId);

/** @type {Exercise['explain']} */
export const explain = (question, response, earlier) =>
  exerciseOf(question).explain(question, response, earlier);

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
