import { NO_SESSIONS } from '../sessions/unarchived';
import { noProgress, tallySession } from '../progress/tally';
import { sequenceAfter } from './keys';
import {
  createIndex,
  notArchived,
  readSessions,
  stageOf,
} from './pastSessions';
import { createRunningCount } from './runningCount';

/** @typedef {import('../progress/practiceSlice').Practice} Practice */
/** @typedef {import('./pastSessions').OnProgress} OnProgress */

/**
 * Where past sessions are read from.
 * @typedef {object} Source
 * @property {import('./storage').Storage} storage
 * @property {import('./keys').Archive[]} archives Of one generation, in the order written.
 * @property {OnProgress} onProgress Called before each batch.
 */

/**
 * The progress that some sessions add up to, each counted once, by `startedAt`
 * and then id. If they are far from that order, it reads them a second time. It only reads.
 * @param {import('./storage').Storage} storage
 * @param {import('./pastSessions').Place[]} places
 * @param {OnProgress} onProgress
 */
export async function replay(storage, places, onProgress) {
  const index = createIndex();
  const running = createRunningCount();
  let shown = 0;
  /** The second reading gets half of what is left of the bar when disorder shows. */
  let disorderAt = 0;
  const unreadableSessions = await readSessions(
    storage,
    places,
    done => {
      disorderAt = running.isSpoilt() ? disorderAt : done;
      onProgress((shown = (done + disorderAt) / 2));
    },
    batch =>
      running.add(
        batch.flatMap(({ session, place }) => {
          const entry = index.add(session, place);
          return entry ? { entry, session } : [];
        }),
      ),
  );
  const counted = running.finish();
  const progress = counted ?? noProgress();
  if (!counted) {
    const rest = stageOf(onProgress, shown, 1);
    await readSessions(storage, index.places(), rest, batch =>
      batch.forEach(({ session }) => tallySession(progress, session)),
    );
  }
  return { progress, unreadableSessions };
}

/**
 * @param {Source} source
 * @param {import('../sessions/session').Session[]} [later] Those with no archive yet.
 */
const replayArchives = ({ storage, archives, onProgress }, later = []) =>
  replay(storage, [...archives.map(({ key }) => key), ...later], onProgress);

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
