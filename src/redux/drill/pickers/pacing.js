/** Keeps any sound from taking over Daily practice, and any answer from being worked out. */
import { drawWeighted } from '../../base/random';
import { mayFollow, targetsOf } from './draw';

/** @typedef {import('../../catalogue/catalogue').Pool} Pool */
/** @typedef {import('./draw').Target} Target */

export const MOST_ROUNDS = 7;
/** With four buttons, no order of draws then passes `MOST_ROUNDS`. With 8 rounds, some do. */
const REST_AFTER = { times: 3, inRounds: 9 };
const FEWEST_CHOICES = 2;

/**
 * @param {Target[]} asked
 * @param {{itemId: string}} sound
 */
export const timesIn = (asked, { itemId }) =>
  asked.filter(each => each.itemId === itemId).length;

/**
 * @param {Target[]} asked
 * @param {Target} target
 */
const isResting = (asked, target) =>
  timesIn(asked, target) >= MOST_ROUNDS ||
  timesIn(asked.slice(-REST_AFTER.inRounds), target) >= REST_AFTER.times;

/**
 * What a pool may ask next. The oldest rest is cut short, if only one answer would be left.
 * @param {Pool} pool
 * @param {Target[]} asked
 */
export function choicesIn(pool, asked) {
  const ids = asked.map(({ itemId }) => itemId);
  const open = targetsOf(pool).filter(each => mayFollow(asked.at(-1), each));
  const ready = open.filter(each => !isResting(asked, each));
  const resting = open
    .filter(each => !ready.includes(each))
    .sort((a, b) => ids.lastIndexOf(a.itemId) - ids.lastIndexOf(b.itemId));
  return [...ready, ...resting].slice(
    0,
    Math.max(FEWEST_CHOICES, ready.length),
  );
}

/**
 * A pool of two or three buttons cannot rest a sound, so it is left when one has had its most.
 * @param {Pool} pool
 * @param {Target[]} asked
 */
export const hasRoom = (pool, asked) =>
  choicesIn(pool, asked).every(target => timesIn(asked, target) < MOST_ROUNDS);

/**
 * Draws by weight, but gives none a better chance than a coin's.
 * @param {Target[]} targets
 * @param {(target: Target) => number} weightOf
 * @param {import('../../base/random').Random} random
 */
export function drawAtEvens(targets, weightOf, random) {
  const total = targets.reduce((sum, target) => sum + weightOf(target), 0);
  return drawWeighted(
    targets,
    target => Math.min(weightOf(target), total - weightOf(target)),
    random,
  );
}
