import { isRestoredKey } from './keys';

/** @typedef {import('./pastSessions').Place} Place */

/**
 * @typedef {object} Entry
 * @property {string} id
 * @property {number} start
 * @property {string | null} endedAt
 * @property {number} answers
 * @property {Place} place
 */

/** @param {Entry} entry */
const wasPlayedHere = ({ place }) =>
  typeof place !== 'string' || !isRestoredKey(place);

/**
 * The order in which sessions count. A clock can be wrong, so this device's own
 * keep the order that they were played in, and dates only weave the restored
 * ones among them.
 * @param {Entry[]} entries This device's own in the order played.
 * @param {number} now
 */
function inCountingOrder(entries, now) {
  const own = entries.filter(wasPlayedHere);
  const restored = entries.filter(entry => !wasPlayedHere(entry));
  // One dated in the future counts as early as it can have been played.
  let lastTime = -Infinity;
  const timed = [
    ...own.map(entry => {
      lastTime = entry.start > now ? lastTime : entry.start;
      return { ...entry, time: lastTime };
    }),
    ...restored.map(entry => ({
      ...entry,
      time: entry.start > now ? -Infinity : entry.start,
    })),
  ];
  let nextOwn = 0;
  return timed
    .sort(
      (a, b) => a.time - b.time || a.start - b.start || (a.id < b.id ? -1 : 1),
    )
    .map(entry => (wasPlayedHere(entry) ? own[nextOwn++] : entry));
}

/**
 * Where each session is, by id. Of two copies it keeps the fuller, since one
 * may have been made mid-drill.
 */
export function createIndex() {
  /** @type {Map<string, Entry>} */
  const entries = new Map();

  /** @param {{id: string, answers: number}} session */
  const lacks = ({ id, answers }) => answers > (entries.get(id)?.answers ?? 0);

  return {
    lacks,
    /**
     * @param {import('../sessions/session').Session} session
     * @param {Place} place
     * @returns {boolean} Whether it holds anything new, and so was kept.
     */
    add({ id, startedAt, endedAt, attempts }, place) {
      const start = Date.parse(startedAt);
      const entry = { id, start, endedAt, answers: attempts.length, place };
      const isNew = lacks(entry);
      if (isNew) {
        entries.set(id, entry);
      }
      return isNew;
    },
    entries: () => [...entries.values()],
    /**
     * In the order that they count.
     * @param {number} now
     */
    places: now =>
      inCountingOrder([...entries.values()], now).map(({ place }) => place),
    totals: () => ({
      sessions: entries.size,
      answers: [...entries.values()].reduce((n, each) => n + each.answers, 0),
    }),
  };
}

/** @typedef {ReturnType<typeof createIndex>} Index */
