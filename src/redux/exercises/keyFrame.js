import { drawOne } from '../base/random';
import { TONICS, keyOn, leadsInto } from '../music/keys';

/** @typedef {import('./shapes').Context} Context */

const ROUNDS_IN_A_KEY = 5;

/** @param {Context} context */
export const drawTonic = ({ rootMidi, previous, random }) =>
  rootMidi ??
  drawOne(
    TONICS.filter(tonic => tonic !== previous?.rootMidi),
    random,
  );

/**
 * A key is kept for five rounds of one pool.
 * @param {import('./shapes').Pool} pool
 * @param {Context} context
 * @returns {import('./shapes').Lead}
 */
function leadFor(pool, context) {
  const { itemIds, keys = ['major'], keyRounds = ROUNDS_IN_A_KEY } = pool;
  const { previous, random } = context;
  if (
    previous?.lead &&
    previous.choices === itemIds &&
    keys.includes(previous.lead.key.quality) &&
    previous.lead.age + 1 < keyRounds
  ) {
    return { ...previous.lead, age: previous.lead.age + 1 };
  }
  const key = keyOn(drawTonic(context), drawOne(keys, random));
  return { key, ...leadsInto(key), age: 0 };
}

/**
 * What every question in a key starts from.
 * @param {import('./shapes').Target} target
 * @param {Context} context
 */
export function frameInKey({ pool, mode }, context) {
  const lead = leadFor(pool, context);
  const rootMidi = lead.key.tonic.midi;
  return {
    exercise: pool.exercise,
    mode,
    rootMidi,
    lead,
    choices: pool.itemIds,
  };
}

/**
 * The key of a question that is known to have one.
 * @param {Pick<import('./shapes').Question, 'passage'>} question
 */
export const keyOf = ({ passage }) =>
  /** @type {import('../music/keys').Key} */ (passage.key);
