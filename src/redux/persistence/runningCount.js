import { noProgress, tallySession } from '../progress/tally';
import { byStart } from './pastSessions';

/** Enough to put right a clock that was set back a little. */
const HELD_BACK = 10;

/**
 * @typedef {object} Found
 * @property {import('./pastSessions').Entry} entry
 * @property {import('../sessions/session').Session} session
 */

/**
 * Counts sessions by their start as they are read, if they come nearly in that
 * order. One that comes too late, or twice, spoils the count.
 */
export function createRunningCount() {
  const progress = noProgress();
  const counted = new Set();
  /** @type {Found[]} */
  const waiting = [];
  /** @type {Found['entry'] | undefined} */
  let last;
  let isSpoilt = false;

  /** @param {Found} found */
  function count({ entry, session }) {
    isSpoilt ||= counted.has(entry.id) || (!!last && byStart(last, entry) > 0);
    counted.add((last = entry).id);
    if (!isSpoilt) {
      tallySession(progress, session);
    }
  }

  return {
    /** @param {Found[]} batch */
    add(batch) {
      waiting.push(...batch);
      waiting.sort((a, b) => byStart(a.entry, b.entry));
      waiting.splice(0, waiting.length - HELD_BACK).forEach(count);
    },
    isSpoilt: () => isSpoilt,
    /** The progress, unless the count is spoilt. */
    finish() {
      waiting.splice(0).forEach(count);
      return isSpoilt ? undefined : progress;
    },
  };
}
