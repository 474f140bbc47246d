import { decode } from './format';
import { archivesAmong, inBatches } from './keys';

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
export const placesOf = ({ generation, sessions }, keys) => [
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
  /** @param {Place[]} batch */
  const fetchTexts = batch =>
    storage.getMany(batch.filter(place => typeof place === 'string'));
  /** @type {ReturnType<typeof fetchTexts> | undefined} */
  let ahead;
  for (const [done, batch] of batches.entries()) {
    onProgress(done / batches.length);
    const texts = await (ahead ?? fetchTexts(batch));
    // Storage reads the next batch while this one is counted.
    ahead = batches[done + 1] && fetchTexts(batches[done + 1]);
    // Its failure is met above, unless the work has stopped by then.
    ahead?.catch(() => {});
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

/** @typedef {{id: string, start: number, answers: number, place: Place}} Entry */

/**
 * @param {Entry} a
 * @param {Entry} b
 */
export const byStart = (a, b) => a.start - b.start || (a.id < b.id ? -1 : 1);

/**
 * Where each session is, by id. Of two copies it keeps the fuller, since one
 * may have been made mid-drill.
 */
export function createIndex() {
  /** @type {Map<string, Entry>} */
  const entries = new Map();

  return {
    /**
     * @param {Session} session
     * @param {Place} place
     * @returns {Entry | undefined} None, if it holds nothing new.
     */
    add({ id, startedAt, attempts }, place) {
      const known = entries.get(id);
      const answers = attempts.length;
      if (known && known.answers >= answers) {
        return undefined;
      }
      const entry = { id, start: Date.parse(startedAt), answers, place };
      entries.set(id, entry);
      return entry;
    },
    /** By `startedAt`, then id. */
    places: () => [...entries.values()].sort(byStart).map(({ place }) => place),
    totals: () => ({
      sessions: entries.size,
      answers: [...entries.values()].reduce((n, each) => n + each.answers, 0),
    }),
  };
}
