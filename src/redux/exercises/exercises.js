import { traitsOf } from '../catalogue/catalogue';
import { seededRandom } from '../random';
import { name } from './name';

/** @typedef {import('../playback/steps').Step} Step */
/** @typedef {import('../catalogue/tracks').Mode} Mode */

/**
 * What a round practises.
 * @typedef {object} Target
 * @property {import('../catalogue/catalogue').Pool} pool
 * @property {string} itemId
 * @property {Mode} mode
 */

/**
 * One thing to name, which starts at `steps[step]`.
 * @typedef {{itemId: string, step: number}} Part
 */

/**
 * All of one round, as plain data. It is never stored.
 * @typedef {object} Question
 * @property {import('../catalogue/tracks').ExerciseName} exercise
 * @property {Mode} mode
 * @property {number} rootMidi A tonic, or else the lowest note.
 * @property {number} beat In seconds.
 * @property {Step[]} steps
 * @property {Part[]} parts
 * @property {string[]} choices For every part.
 */

/**
 * @typedef {object} Context
 * @property {Pick<import('../settings/settingsSlice').Settings, 'range' | 'tempoBpm'>} settings
 * @property {import('../random').Random} random
 * @property {Question} [previous]
 * @property {number} [rootMidi] In place of a drawn one.
 */

/**
 * @typedef {object} Exercise
 * @property {(target: Target, context: Context) => Question} ask
 * @property {(question: Question, answerIds: string[]) => Step[]} soundOf What it would have been with these answers.
 */

/** @type {Record<import('../catalogue/tracks').ExerciseName, Exercise>} */
export const EXERCISES = { name };

const MIDDLE_C = 60;

/** @type {Exercise['ask']} */
export const ask = (target, context) =>
  EXERCISES[target.pool.exercise].ask(target, context);

/** @type {Exercise['soundOf']} */
export const soundOf = (question, answerIds) =>
  EXERCISES[question.exercise].soundOf(question, answerIds);

/**
 * A sound as it is shown outside a drill, the same each time.
 * @param {{itemId: string, mode: Mode}} sound
 * @param {Context['settings']} settings
 */
export function exampleOf({ itemId, mode }, settings, rootMidi = MIDDLE_C) {
  const [exercise] = traitsOf(itemId).exercises;
  const pool = { exercise, itemIds: [itemId], modes: [mode] };
  const random = seededRandom(1);
  return ask({ pool, itemId, mode }, { settings, random, rootMidi });
}
