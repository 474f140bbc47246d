import { pickDaily } from './daily';
import { pickEvenly } from './even';
import { pickRetry } from './retry';
import { pickWeak } from './weak';

/** @typedef {import('../../exercises/shapes').Target} Target */

/**
 * What a session is to be. Only its outline is stored.
 * @typedef {object} Plan
 * @property {'lesson' | 'custom' | 'weak' | 'daily'} kind
 * @property {string | null} lessonId
 * @property {'even' | 'retry' | 'weak' | 'daily'} picker
 * @property {import('../../catalogue/catalogue').Pool[]} pools
 * @property {number} rounds
 * @property {Target[]} [missed] For a retry.
 * @property {string} [backTo] The id of a failed lesson that it prepares for.
 * @property {boolean} [isSpoken] A screen reader says what is to be sung, so each sound waits for it.
 * @property {string} [title] Of a ready-made set.
 * @property {import('./weak').Spot[]} [spots] For weak spots.
 */

/**
 * All that a picker may know.
 * @typedef {object} Situation
 * @property {Plan} plan
 * @property {Target[]} asked The rounds so far.
 * @property {import('../../sessions/session').Attempt[]} [attempts] Their parts.
 * @property {import('../../progress/tally').Progress} progress With those rounds counted.
 * @property {string} today
 */

/** @typedef {(situation: Situation, random: import('../../base/random').Random) => Target} Picker */

/** @type {Record<Plan['picker'], Picker>} */
const PICKERS = {
  even: pickEvenly,
  retry: pickRetry,
  weak: pickWeak,
  daily: pickDaily,
};

/** @type {Picker} */
export const pick = (situation, random) =>
  PICKERS[situation.plan.picker](situation, random);
