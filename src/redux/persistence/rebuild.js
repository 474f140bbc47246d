import { NO_SESSIONS } from '../sessions/unarchived';
import { noProgress, tallySession } from '../progress/tally';
import { decode } from './format';
import { inBatches, sequenceAfter } from './keys';

/** @typedef {import('../progress/practiceSlice').Practice} Practice */

/**
 * Where past sessions are read from.
 * @typedef {object} Source
 * @property {import('./storage').Storage} storage
 * @property {import('./keys').Archive[]} archives Of one generation, oldest first.
 * @property {(fraction: number) => void} onProgress Called before each batch.
 */

/**
 * The progress that the archives add up to, followed by some later sessions.
 * One that is in both counts once. It only reads.
 * @param {Source} source
 * @param {import('../sessions/session').Session[]} [later]
 */
export async function replay({ storage, archives, onProgress }, later = []) {
  const progress = noProgress();
  const laterIds = new Set(later.map(({ id }) => id));
  let unreadableSessions = 0;
  const batches = inBatches(archives.map(({ key }) => key));
  for (const [done, keys] of batches.entries()) {
    onProgress(done / batches.length);
    const texts = await storage.getMany(keys);
    for (const key of keys) {
      const session = decode('archive', texts[key])?.session;
      if (!session) {
        unreadableSessions++;
      } else if (!laterIds.has(session.id)) {
        tallySession(progress, session);
      }
    }
  }
  later.forEach(session => tallySession(progress, session));
  return { progress, unreadableSessions };
}

/**
 * Recounts a lost practice from the archived sessions.
 * @param {Source} source
 * @param {number} generation
 */
export async function rebuildPractice(source, generation) {
  const { progress, unreadableSessions } = await replay(source);
  const nextSequence = sequenceAfter(source.archives, generation);
  const sessions = { ...NO_SESSIONS, nextSequence };
  return { practice: { generation, sessions, progress }, unreadableSessions };
}

/**
 * Adds what formats 1 and 2 did not count: the memory and the fails in a row.
 * The stored totals stand, since they may hold answers whose archives are lost.
 * @param {Source} source
 * @param {import('../progress/practiceSlice').StoredPractice} stored
 * @returns {Promise<Practice['progress']>}
 */
export async function withMemory(source, { sessions, progress }) {
  const { unarchived, active } = sessions;
  const { progress: replayed } = await replay(source, [
    ...unarchived.map(({ session }) => session),
    ...(active ? [active] : []),
  ]);
  const lessons = Object.entries(progress.lessons).map(([id, result]) => [
    id,
    { ...result, failsInARow: replayed.lessons[id]?.failsInARow ?? 0 },
  ]);
  return {
    ...progress,
    lessons: Object.fromEntries(lessons),
    memory: replayed.memory,
  };
}
