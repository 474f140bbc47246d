import { NO_SESSIONS } from '../sessions/unarchived';
import { noProgress, tallySession } from '../progress/tally';
import { sequenceAfter } from './keys';
import {
  indexSessions,
  notArchived,
  readSessions,
  stageOf,
} from './pastSessions';

/** @typedef {import('../progress/practiceSlice').Practice} Practice */
/** @typedef {import('./pastSessions').OnProgress} OnProgress */

/**
 * Where past sessions are read from.
 * @typedef {object} Source
 * @property {import('./storage').Storage} storage
 * @property {import('./keys').Archive[]} archives Of one generation, in the order written.
 * @property {number} now
 * @property {OnProgress} onProgress Called before each batch.
 */

/**
 * The progress that some sessions add up to, in the order given.
 * @param {import('./storage').Storage} storage
 * @param {import('./pastSessions').Place[]} places
 * @param {OnProgress} onProgress
 */
export async function countSessions(storage, places, onProgress) {
  const progress = noProgress();
  const unreadable = await readSessions(storage, places, onProgress, batch =>
    batch.forEach(({ session }) => tallySession(progress, session)),
  );
  return { progress, unreadable };
}

/**
 * Reads the sessions once to put them in order, and again to count them.
 * @param {Source} source
 * @param {import('../sessions/session').Session[]} [later] Those with no archive yet.
 */
async function replayArchives(
  { storage, archives, now, onProgress },
  later = [],
) {
  const { index, unreadable } = await indexSessions(
    storage,
    [...archives.map(({ key }) => key), ...later],
    stageOf(onProgress, 0, 0.5),
  );
  const { progress } = await countSessions(
    storage,
    index.places(now),
    stageOf(onProgress, 0.5, 1),
  );
  return { progress, unreadableSessions: unreadable };
}

/**
 * Recounts a lost practice from the archived sessions.
 * @param {Source} source
 * @param {number} generation
 */
export async function rebuildPractice(source, generation) {
  const { progress, unreadableSessions } = await replayArchives(source);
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
  const { progress: replayed } = await replayArchives(
    source,
    notArchived(sessions),
  );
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
