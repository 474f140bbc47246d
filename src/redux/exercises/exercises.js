import { traitsOf } from '../catalogue/catalogue';
import { lessonHolding } from '../catalogue/lessons';
import { seededRandom } from '../base/random';
import { dictation } from './dictation';
import { inKey } from './inKey';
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
 * @property {boolean} [isOpen] Whether its chords are spread out.
 * @property {import('./key').KeySetting} [key]
 * @property {number[]} [range] From the tonic, where its degrees and a guess's may lie.
 * @property {Step[]} steps
 * @property {Part[]} parts
 * @property {string[]} choices For every part.
 */

/**
 * @typedef {object} Context
 * @property {Pick<import('../settings/settingsSlice').Settings, 'range' | 'tempoBpm'>} settings
 * @property {import('../base/random').Random} random
 * @property {Question} [previous]
 * @property {number} [rootMidi] In place of a drawn one.
 */

/**
 * @typedef {object} Exercise
 * @property {(target: Target, context: Context) => Question} ask
 * @property {(question: Question, answerIds: string[]) => Step[]} soundOf What it would have been with these answers.
 */

/** @type {Record<import('../catalogue/tracks').ExerciseName, Exercise>} */
export const EXERCISES = { name, inKey, dictation };

const MIDDLE_C = 60;

/** @type {Exercise['ask']} */
export const ask = (target, context) =>
  EXERCISES[target.pool.exercise].ask(target, context);

/** @type {Exercise['soundOf']} */
export const soundOf = (question, answerIds) =>
  EXERCISES[question.exercise].soundOf(question, answerIds);

/**
 * A sound to play outside a round. A pool lends it its key and voicing.
 * @typedef {object} Example
 * @property {string} itemId
 * @property {Mode} mode
 * @property {number} [rootMidi] Its lowest note or its tonic, if not middle C.
 * @property {Pick<import('../catalogue/catalogue').Pool, 'keys' | 'voicing'>} [pool]
 */

/**
 * One sound by itself, the same each time.
 * @param {Example} example
 * @param {Context['settings']} settings
 */
export function exampleOf(
  example,
  settings,
  rootMidi = example.rootMidi ?? MIDDLE_C,
) {
  const { itemId, mode, pool } = example;
  const hasKey = !traitsOf(itemId).exercises.includes('name');
  const target = {
    itemId,
    mode,
    pool: {
      exercise: /** @type {'inKey' | 'name'} */ (hasKey ? 'inKey' : 'name'),
      itemIds: [itemId],
      modes: [mode],
      keys: (pool ?? lessonHolding({ itemId }))?.keys?.slice(0, 1),
      voicing: pool?.voicing,
    },
  };
  return ask(target, { settings, random: seededRandom(1), rootMidi });
}

/**
 * One of a question's choices, from its root. A line's is one note or chord.
 * @param {Question} question
 * @param {string} itemId
 * @param {Context['settings']} settings
 */
export function soundOfChoice(question, itemId, settings) {
  const { parts, mode, rootMidi, key } = question;
  const pool = { keys: key && [key.quality] };
  return parts.length === 1
    ? soundOf(question, [itemId])
    : exampleOf({ itemId, mode, pool }, settings, rootMidi).steps;
}
