import { abandoned } from '../drill/session';
import { sessionAbandoned } from '../events';
import { NewerFormatError } from './format';
import { PRACTICE_KEY, SETTINGS_KEY, damagedKey } from './keys';
import { load } from './load';
import { sweepOldHistory } from './reset';
import { storageOpened, storageOpening, storageRefused } from './storageSlice';

/**
 * The launch step. If it fails nothing has been written, and it can run again.
 * @returns {import('../store').Thunk<Promise<void>>}
 */
export const openStorage =
  () =>
  async (dispatch, getState, { storage, persistence, clock }) => {
    if (['opening', 'open'].includes(getState().storage.status)) {
      return;
    }
    dispatch(storageOpening());
    let loaded;
    try {
      loaded = await load(storage);
    } catch (error) {
      const isNewer = error instanceof NewerFormatError;
      dispatch(storageRefused(isNewer ? 'newer' : 'unreadable'));
      return;
    }

    const { practice, settings, damaged } = loaded;
    // First in the writer's line, so each copy is safe before its value is replaced.
    for (const [key, text] of Object.entries(damaged)) {
      persistence.save(damagedKey(practice.generation, key, clock.now()), text);
    }
    await persistence.start({
      [PRACTICE_KEY]: practice,
      [SETTINGS_KEY]: settings,
    });

    const { active } = practice.sessions;
    if (active) {
      const endedAt = active.attempts.at(-1)?.at ?? active.startedAt;
      dispatch(sessionAbandoned({ session: abandoned(active, endedAt) }));
    }
    dispatch(
      storageOpened({
        practice: PRACTICE_KEY in damaged,
        settings: SETTINGS_KEY in damaged,
        unreadableSessions: loaded.unreadableSessions,
      }),
    );
    if (loaded.needsSweep) {
      dispatch(sweepOldHistory());
    }
  };
