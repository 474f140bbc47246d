import { abandoned } from '../drill/session';
import { sessionAbandoned } from '../events';
import { claimStorage } from './claim';
import { NewerFormatError } from './format';
import { GENERATION_KEY, damagedKey } from './keys';
import { load } from './load';
import { sweepOldHistory } from './reset';
import {
  rebuildAdvanced,
  storageClaimed,
  storageOpened,
  storageOpening,
  storageRefused,
} from './storageSlice';

/**
 * The launch step. If it fails nothing has been written, and it can run again.
 * @returns {import('../store').Thunk<Promise<void>>}
 */
export const openStorage =
  () =>
  async (dispatch, getState, { storage, persistence, clock }) => {
    if (['claiming', 'opening', 'open'].includes(getState().storage.status)) {
      return;
    }
    dispatch(storageOpening());
    let loaded;
    try {
      await claimStorage();
      dispatch(storageClaimed());
      loaded = await load(storage, fraction =>
        dispatch(rebuildAdvanced(fraction)),
      );
    } catch (error) {
      const isNewer = error instanceof NewerFormatError;
      dispatch(storageRefused(isNewer ? 'newer' : 'unreadable'));
      return;
    }

    const { values, damaged } = loaded;
    const { practice } = values;
    // First in the writer's line, so each copy is safe before its value is replaced.
    for (const [key, text] of Object.entries(damaged)) {
      persistence.save(damagedKey(practice.generation, key, clock.now()), text);
    }
    await persistence.start(values);

    const { active } = practice.sessions;
    if (active) {
      const endedAt = active.attempts.at(-1)?.at ?? active.startedAt;
      dispatch(sessionAbandoned({ session: abandoned(active, endedAt) }));
    }
    dispatch(
      storageOpened({
        keys: Object.keys(damaged).filter(key => key !== GENERATION_KEY),
        unreadableSessions: loaded.unreadableSessions,
      }),
    );
    if (loaded.needsSweep) {
      dispatch(sweepOldHistory());
    }
  };
