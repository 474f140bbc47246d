import { v4 as uuid } from 'uuid';
import { backupMerged } from '../events';
import { encode, plain } from '../persistence/format';
import {
  PRACTICE_KEY,
  PRESETS_KEY,
  SETTINGS_KEY,
  inBatches,
  mergedKey,
  restoredKey,
  unmergedAmong,
} from '../persistence/keys';
import {
  createIndex,
  placesOf,
  readSessions,
  stageOf,
} from '../persistence/pastSessions';
import { replay } from '../persistence/rebuild';
import { joinPresets } from './joinPresets';
import { joinProgress } from './joinProgress';
import { BackupProblem } from './problem';
import { readBackup } from './readBackup';

const LONGEST_VALUE = 500_000;

/** @typedef {import('../persistence/pastSessions').OnProgress} OnProgress */
/** @typedef {{sessions: number, presets: number, leftOut: string[], tookSettings: boolean}} Added */

/** @param {import('../store').RootState} state */
export function selectIsUnpractised({ practice }) {
  const { calendar, lessons } = practice.progress;
  return Object.keys({ ...calendar, ...lessons }).length === 0;
}

/**
 * No real history comes near the limit, so only an altered file passes it.
 * @param {object} value
 */
function storable(value) {
  const text = encode(value);
  if (text.length > LONGEST_VALUE) {
    throw new BackupProblem('damaged');
  }
  return text;
}

/**
 * Deletes what a restore filed and never merged.
 * @param {(key: string) => boolean} isWanted
 * @returns {import('../store').Thunk<Promise<void>>}
 */
const sweepUnmerged =
  isWanted =>
  (_dispatch, _getState, { storage, persistence }) =>
    persistence.inTurn(async () => {
      const keys = unmergedAmong(await storage.getAllKeys()).filter(isWanted);
      for (const batch of inBatches(keys)) {
        await storage.removeMany(batch);
      }
    });

/**
 * The moment of the merge: one transaction, which makes the filed sessions count.
 * @param {import('../progress/practiceSlice').Practice} before As the recount began.
 * @param {import('./fileFormat').SavedState} saved With the joined progress.
 * @param {Record<string, string>} marker
 * @returns {import('../store').Thunk<Promise<Omit<Added, 'sessions'>>>}
 */
const commit =
  (before, { progress, ...saved }, marker) =>
  async (dispatch, getState, { storage }) => {
    const state = getState();
    const { generation } = before;
    if (state.practice.progress !== before.progress) {
      throw new BackupProblem('changed');
    }
    const { list, leftOut } = joinPresets(state.presets.list, saved.presets);
    const settings = selectIsUnpractised(state) ? saved.settings : null;
    await storage.setMany({
      ...marker,
      [PRACTICE_KEY]: storable({ ...plain(state.practice), progress }),
      [PRESETS_KEY]: storable({ ...plain(state.presets), list }),
      ...(settings && { [SETTINGS_KEY]: storable(settings) }),
    });
    // A reset goes ahead of a write that hangs.
    if (getState().practice.generation !== generation) {
      throw new BackupProblem('changed');
    }
    dispatch(backupMerged({ progress, presets: list, settings }));
    return {
      presets: list.length - state.presets.list.length,
      leftOut,
      tookSettings: settings !== null,
    };
  };

/**
 * Files the sessions that this device lacks where nothing reads them, recounts
 * with them, and commits. Whatever stops it sooner leaves the old history.
 * @param {import('./files').PickedFile} file
 * @param {OnProgress} onProgress It throws to stop.
 * @returns {import('../store').Thunk<Promise<Added>>}
 */
export const mergeBackup =
  (file, onProgress) =>
  async (dispatch, getState, { storage, persistence }) => {
    if (getState().storage.isWriteFailing) {
      throw new BackupProblem('unmerged');
    }
    const { practice } = getState();
    const { generation } = practice;
    const restore = uuid();
    await dispatch(sweepUnmerged(() => true));
    try {
      const index = createIndex();
      const own = placesOf(practice, await storage.getAllKeys());
      await readSessions(storage, own, stageOf(onProgress, 0, 0.2), batch =>
        batch.forEach(({ session, place }) => index.add(session, place)),
      );
      const held = index.totals().sessions;

      let filed = 0;
      const filing = stageOf(onProgress, 0.2, 0.65);
      const saved = await readBackup(file, filing, async sessions => {
        /** @type {Record<string, string>} */
        const texts = {};
        const filedBefore = filed;
        for (const session of sessions) {
          const key = restoredKey(generation, restore, filed);
          if (index.add(session, key)) {
            texts[key] = storable({ session });
            filed++;
          }
        }
        if (filed > filedBefore) {
          await persistence.inTurn(() => storage.setMany(texts));
        }
      });

      const recount = await replay(
        storage,
        index.places(),
        stageOf(onProgress, 0.65, 1),
      );
      if (recount.unreadableSessions > 0) {
        throw new BackupProblem('changed');
      }
      const progress = joinProgress(recount.progress, [
        practice.progress,
        saved.progress,
      ]);
      const marker =
        filed > 0 ? { [mergedKey(generation, restore)]: encode({}) } : {};
      const added = await persistence.inTurn(() => {
        onProgress(1);
        return dispatch(commit(practice, { ...saved, progress }, marker));
      });
      return { ...added, sessions: index.totals().sessions - held };
    } catch (error) {
      // If this fails too, the next restore or reset deletes them.
      await dispatch(sweepUnmerged(key => key.includes(restore))).catch(
        () => {},
      );
      throw error;
    }
  };
