/** What the exercises share whose response is a sound's id for each part. */

/** @typedef {import('./shapes').Question} Question */

/** @type {import('./shapes').Input} */
export const CHOICE = { kind: 'choice', opens: 'withSound' };

/**
 * @param {Question} question
 * @param {(string | null)[]} answerIds
 * @returns {import('./shapes').Mark[]}
 */
export const markNames = ({ parts }, answerIds) =>
  parts.map(({ itemId }, part) => ({
    itemId,
    answerId: answerIds[part] ?? null,
    correct: answerIds[part] === itemId,
  }));

/**
 * The answers given, unless they were all right or the round was skipped.
 * @param {Question} question
 * @param {string[] | null} answerIds
 */
export const wrongGuessIn = ({ parts }, answerIds) =>
  answerIds?.some((id, part) => id !== parts[part].itemId) ? answerIds : null;
