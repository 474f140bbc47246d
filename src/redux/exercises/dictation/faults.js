import { seededRandom } from '../../base/random';
import { TONICS } from '../../music/keys';
import { drawLine, findLine } from '../../music/lines/search';
import { formOf, idsIn, rulesFor } from './lineForms';

/** @typedef {import('../shapes').Pool} Pool */
/** @typedef {import('../../music/keys').Quality} Quality */

const LINES_SAMPLED = 48;
/** What passes a lesson. */
const MOST_GUESSABLE = 0.8;

/**
 * Those of a pool's sounds that some line asks in a key, from every tonic.
 * @param {Pool} pool
 * @param {Quality} quality
 */
function playableIn(pool, quality) {
  const playable = new Set();
  for (const itemId of pool.itemIds) {
    if (!playable.has(itemId)) {
      const { signOf, signIn } = formOf(itemId);
      const rules = rulesFor(pool, itemId, quality, TONICS);
      const line = findLine(rules, value => signIn(value) === signOf(itemId));
      idsIn(pool, line ?? []).forEach(id => playable.add(id));
    }
  }
  return playable;
}

/**
 * Those of a pool's sounds that no line of it could hold, in one of its keys.
 * With none, every question can be asked.
 * @param {Pool} pool
 */
export function unplayableIn(pool) {
  const { itemIds, keys = ['major'] } = pool;
  const byKey = keys.map(quality => playableIn(pool, quality));
  return itemIds.filter(id => byKey.some(playable => !playable.has(id)));
}

/**
 * The share of parts that a learner would get right without listening, by giving
 * each place its commonest answer.
 * @param {Pool} pool With no unplayable sound.
 * @param {Quality} quality
 */
function guessableShareOf(pool, quality) {
  const random = seededRandom(1);
  const rules = pool.itemIds.map(id => rulesFor(pool, id, quality, []));
  /** @type {Record<string, number>[]} */
  const countsByPart = [];
  for (let i = 0; i < LINES_SAMPLED; i++) {
    const line = drawLine(rules[i % rules.length], random) ?? [];
    idsIn(pool, line).forEach((id, part) => {
      const counts = (countsByPart[part] ??= {});
      counts[id] = (counts[id] ?? 0) + 1;
    });
  }
  const right = countsByPart.map(counts => Math.max(...Object.values(counts)));
  return right.reduce((sum, each) => sum + each) / right.length / LINES_SAMPLED;
}

/**
 * @param {Pool} pool
 * @returns {import('../shapes').Fault | null}
 */
export function faultIn(pool) {
  const { keys = ['major'] } = pool;
  const itemIds = unplayableIn(pool);
  if (itemIds.length > 0) {
    return { kind: 'unreachable', itemIds };
  }
  return keys.some(quality => guessableShareOf(pool, quality) >= MOST_GUESSABLE)
    ? { kind: 'guessable' }
    : null;
}
