import { shallowEqual } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { backupMerged } from '../base/events';
import { encode, plain } from '../persistence/format';
import {
  PRACTICE_KEY,
  PRESETS_KEY,
  SETTINGS_KEY,
  mergedKey,
  restoredKey,
} from '../persistence/keys';
import {
  indexSessions,
  sessionPlacesOf,
  stageOf,
} from '../persistence/pastSessions';
import { countSessions } from '../persistence/rebuild';
import { DEFAULT_SETTINGS } from '../settings/settingsSlice';
import { bytesFor, fileSessions, storable, sweepUnmerged } from './filing';
import { joinPresets } from './joinPresets';
import { joinProgress } from './joinProgress';
import { BackupProblem } from './problem';

/** @typedef {import('../persistence/pastSessions').OnProgress} OnProgress */
/** @typedef {{sessions: number, presets: number, leftOut: string[], tookSettings: boolean}} Added */

/** @param {import('../app/store').RootState} state */
export function selectIsUnpractised({ practice }) {
  const { calendar, lessons } = practice.progress;
  return Object.keys({ ...calendar, ...lessons }).length === 0;
}

/**
 * Whether a backup's settings replace the device's.
 * @param {import('../app/store').RootState} state
 * @param {import('./fileFormat').SavedState['settings']} saved
 */
export function selectTakesSettings(state, saved) {
  const own = plain(state.settings);
  const isUntouched = shallowEqual(own, DEFAULT_SETTINGS);
  return (
    saved !== null &&
    !shallowEqual(own, saved) &&
    (isUntouched || selectIsUnpractised(state))
  );
}

/**
 * The moment of the merge: one transaction, which makes the filed sessions count.
 * @param {import('../progress/practiceSlice').Practice} before As the recount began.
 * @param {import('./fileFormat').SavedState} saved With the joined progress.
 * @param {{restore: string, keys: string[]}} filed
 * @returns {import('../app/store').Thunk<Promise<Omit<Added, 'sessions'>>>}
 */
const commit =
  (before, { progress, ...saved }, { restore, keys }) =>
  async (dispatch, getState, { storage }) => {
    // A merge that began meanwhile has deleted what this one filed.
    const stored = new Set(await storage.getAllKeys());
    const state = getState();
    const { generation } = before;
    if (
      state.practice.progress !== before.progress ||
      !keys.every(key => stored.has(key))
    ) {
      throw new BackupProblem('changed');
    }
    const { list, leftOut } = joinPresets(state.presets.list, saved.presets);
    const presets = list.length - state.presets.list.length;
    const tookSettings = selectTakesSettings(state, saved.settings);
    const settings = tookSettings ? saved.settings : null;
    await storage.setMany({
      [PRACTICE_KEY]: storable({ ...plain(state.practice), progress }),
      ...(keys.length > 0 && { [mergedKey(generation, restore)]: encode({}) }),
      ...(presets > 0 && {
        [PRESETS_KEY]: storable({ ...plain(state.presets), list }),
      }),
      ...(settings && { [SETTINGS_KEY]: storable(settings) }),
    });
    // A reset goes ahead of a write that hangs.
    if (getState().practice.generation !== generation) {
      throw new BackupProblem('changed');
    }
    dispatch(backupMerged({ progress, presets: list, settings }));
    return { presets, leftOut, tookSettings };
  };

/**
 * Files the sessions that this device lacks where nothing reads them, recounts
 * with them, and commits. Whatever stops it sooner leaves the old history.
 * @param {import('./readBackup').Offer} offer
 * @param {OnProgress} onProgress It throws to stop.
 * @param {typeof import('./files').needRoom} needRoom
 * @returns {import('../app/store').Thunk<Promise<Added>>}
 */
export const mergeBackup =
  ({ file, contents }, onProgress, needRoom) =>
  async (dispatch, getState, { storage, persistence, clock }) => {
    if (getState().storage.isWriteFailing) {
      throw new BackupProblem('unmerged');
    }
    const { practice } = getState();
    const restore = uuid();
    await dispatch(sweepUnmerged(() => true));
    try {
      const { index } = await indexSessions(
        storage,
        sessionPlacesOf(practice, await storage.getAllKeys()),
        stageOf(onProgress, 0, 0.2),
      );
      const held = index.totals().sessions;

      const lacking = contents.entries.filter(index.lacks);
      if (lacking.length > 0) {
        await needRoom(bytesFor(lacking));
      }
      const { saved, keys } = await dispatch(
        fileSessions(
          file,
          index,
          number => restoredKey(practice.generation, restore, number),
          stageOf(onProgress, 0.2, 0.65),
        ),
      );

      const now = clock.now();
      // With no new session, the device's own totals are the count.
      const { progress: recounted, unreadable } = await countSessions(
        storage,
        keys.length > 0 ? index.places(now) : [],
        stageOf(onProgress, 0.65, 1),
      );
      if (unreadable > 0) {
        throw new BackupProblem('changed');
      }
      const progress = joinProgress(
        { own: practice.progress, saved: saved.progress, recounted },
        { ends: new Set(index.entries().map(({ endedAt }) => endedAt)), now },
      );
      const added = await persistence.inTurn(() => {
        onProgress(1);
        return dispatch(
          commit(practice, { ...saved, progress }, { restore, keys }),
        );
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
