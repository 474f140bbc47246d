import { decode } from './format';
import { archivesAmong, inBatches } from './keys';
import { createIndex } from './sessionIndex';

/** As many as are counted between two frames. */
const BATCH_SESSIONS = 25;

/** @typedef {import('../sessions/session').Session} Session */

/**
 * Where a session is: an archive's key, or the session itself if it has none yet.
 * @typedef {string | Session} Place
 */

/** @typedef {(fraction: number) => void} OnProgress */

/**
 * @param {import('../sessions/unarchived').Sessions} sessions
 * @returns {Session[]}
 */
export const notArchived = ({ unarchived, active }) => [
  ...unarchived.map(({ session }) => session),
  ...(active ? [active] : []),
];

/**
 * Where a practice's sessions are. List the keys after taking the practice, or
 * a session that is archived in between is missed.
 * @param {import('../progress/practiceSlice').Practice} practice
 * @param {string[]} keys
 * @returns {Place[]}
 */
export const sessionPlacesOf = ({ generation, sessions }, keys) => [
  ...archivesAmong(keys)
    .filter(archive => archive.generation === generation)
    .map(({ key }) => key),
  ...notArchived(sessions),
];

/**
 * Reports one stage of a longer job.
 * @param {OnProgress} onProgress
 * @param {number} from
 * @param {number} to
 * @returns {OnProgress}
 */
export const stageOf = (onProgress, from, to) => fraction =>
  onProgress(from + fraction * (to - from));

/**
 * Reads sessions a few at a time, so that memory stays flat and frames are drawn.
 * @param {import('./storage').Storage} storage
 * @param {Place[]} places
 * @param {OnProgress} onProgress Called before each batch. It throws to stop.
 * @param {(batch: {session: Session, place: Place}[]) => void | Promise<void>} visit
 * @returns {Promise<number>} How many could not be read.
 */
export async function readSessions(storage, places, onProgress, visit) {
  let unreadable = 0;
  const batches = inBatches(places, BATCH_SESSIONS);
  for (const [done, batch] of batches.entries()) {
    onProgress(done / batches.length);
    const texts = await storage.getMany(
      batch.filter(place => typeof place === 'string'),
    );
    const found = batch.flatMap(place => {
      const session =
        typeof place === 'string'
          ? decode('archive', texts[place])?.session
          : place;
      return session ? { session, place } : [];
    });
    unreadable += batch.length - found.length;
    await visit(found);
  }
  return unreadable;
}

/**
 * Reads sessions to learn which is where.
 * @param {import('./storage').Storage} storage
 * @param {Place[]} places
 * @param {OnProgress} onProgress
 */
export async function indexSessions(storage, places, onProgress) {
  const index = createIndex();
  const unreadable = await readSessions(storage, places, onProgress, batch =>
    batch.forEach(({ session, place }) => index.add(session, place)),
  );
  return { index, unreadable };
}
