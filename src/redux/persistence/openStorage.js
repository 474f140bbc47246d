import { openShop } from '../entitlement/shopThunks';
import { sessionAbandoned } from '../base/events';
import { archiveSessions } from './archive';
import { claimStorage } from './claim';
import { NewerFormatError, encode } from './format';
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
 * @returns {import('../app/store').Thunk<Promise<void>>}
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
      loaded = await load(
        storage,
        fraction => dispatch(rebuildAdvanced(Math.floor(100 * fraction) / 100)),
        clock.now(),
      );
    } catch (error) {
      const isNewer = error instanceof NewerFormatError;
      dispatch(storageRefused(isNewer ? 'newer' : 'unreadable'));
      return;
    }

    const { values, unsaved, setAside } = loaded;
    const { generation, sessions } = values.practice;
    // First in the writer's line, so each copy is safe before its value is replaced.
    for (const [key, text] of Object.entries(setAside)) {
      persistence.save(damagedKey(generation, key, clock.now()), text);
    }
    if (loaded.needsRecord) {
      persistence.save(GENERATION_KEY, encode({ generation, swept: true }));
    }
    await persistence.start(values, unsaved);

    const { active } = sessions;
    if (active) {
      const at = active.attempts.at(-1)?.at ?? active.startedAt;
      dispatch(sessionAbandoned({ at }));
    }
    dispatch(storageOpened(loaded.repairs));
    dispatch(archiveSessions());
    if (loaded.needsSweep) {
      dispatch(sweepOldHistory());
    }
    // Not sooner, or the stored entitlement would land on top of the store's answer.
    dispatch(openShop());
  };
