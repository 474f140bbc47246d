import setData from './sets.json';

/**
 * A ready-made custom session, whose sections play in order.
 * @typedef {object} ReadySet
 * @property {string} id
 * @property {string} title
 * @property {string} description
 * @property {boolean} [isExam] It is modelled on an exam's ear tests.
 * @property {(import('./catalogue').Pool & {rounds: number})[]} sections
 */

export const SETS = /** @type {ReadySet[]} */ (setData);
