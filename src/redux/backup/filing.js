import { encode } from '../persistence/format';
import { inBatches, unmergedAmong } from '../persistence/keys';
import { BackupProblem } from './problem';
import { readBackup } from './readBackup';

/** What a restore puts in storage before it commits. */

const LONGEST_VALUE = 500_000;
const SESSION_BYTES = 1000;
const ANSWER_BYTES = 300;

/**
 * The storage that some sessions take, with a fifth to spare.
 * @param {{answers: number}[]} sessions
 */
export const bytesFor = sessions =>
  sessions.reduce(
    (sum, { answers }) => sum + SESSION_BYTES + ANSWER_BYTES * answers,
    0,
  );

/**
 * No real history comes near the limit, so only an altered file passes it.
 * @param {object} value
 */
export function storable(value) {
  const text = encode(value);
  if (text.length > LONGEST_VALUE) {
    throw new BackupProblem('damaged');
  }
  return text;
}

/**
 * Deletes what a restore filed and never merged.
 * @param {(key: string) => boolean} isWanted
 * @returns {import('../app/store').Thunk<Promise<void>>}
 */
export const sweepUnmerged =
  isWanted =>
  (_dispatch, _getState, { storage, persistence }) =>
    persistence.inTurn(async () => {
      const keys = unmergedAmong(await storage.getAllKeys()).filter(isWanted);
      for (const batch of inBatches(keys)) {
        await storage.removeMany(batch);
      }
    });

/**
 * Writes the sessions that `index` lacks where nothing reads them yet, and adds them to it.
 * @param {import('./files').PickedFile} file
 * @param {import('../persistence/sessionIndex').Index} index
 * @param {(number: number) => string} keyOf
 * @param {import('../persistence/pastSessions').OnProgress} onProgress
 * @returns {import('../app/store').Thunk<Promise<{saved: import('./fileFormat').SavedState, keys: string[]}>>}
 */
export const fileSessions =
  (file, index, keyOf, onProgress) =>
  async (_dispatch, _getState, { storage, persistence }) => {
    /** @type {string[]} */
    const keys = [];
    const saved = await readBackup(file, onProgress, async sessions => {
      /** @type {Record<string, string>} */
      const texts = {};
      for (const session of sessions) {
        const key = keyOf(keys.length);
        if (index.add(session, key)) {
          texts[key] = storable({ session });
          keys.push(key);
        }
      }
      if (Object.keys(texts).length > 0) {
        await persistence.inTurn(() => storage.setMany(texts));
      }
    });
    return { saved, keys };
  };
