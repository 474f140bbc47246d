import { progressReset } from '../base/events';
import { asSeen } from '../base/typedText';
import { encode } from './format';
import { GENERATION_KEY, inBatches, predates } from './keys';
import { sweepFailed } from './storageSlice';
import { HUNG_MS } from './writer';

export const RESET_WORD = 'RESET';

/**
 * Takes the word in any case or letter width, with stray spaces around it.
 * @param {string} typed
 * @returns {'complete' | 'partial' | 'wrong'}
 */
export function matchResetWord(typed) {
  const word = asSeen(typed).toUpperCase();
  if (word === RESET_WORD) {
    return 'complete';
  }
  return RESET_WORD.startsWith(word) ? 'partial' : 'wrong';
}

/**
 * Deletes the history of earlier generations. If that fails the learner is told,
 * and the generation stays unswept, so that the next launch takes it up again.
 * @returns {import('../app/store').Thunk}
 */
export const sweepOldHistory =
  () =>
  async (dispatch, getState, { storage, persistence }) => {
    const { generation } = getState().practice;
    try {
      // An old archive that is still waiting must land before it is looked for.
      await persistence.flush();
      const old = (await storage.getAllKeys()).filter(key =>
        predates(key, generation),
      );
      for (const keys of inBatches(old)) {
        await persistence.inTurn(() => storage.removeMany(keys));
      }
    } catch {
      dispatch(sweepFailed());
      return;
    }
    persistence.untilDone(GENERATION_KEY, async () => {
      if (getState().practice.generation === generation) {
        const record = encode({ generation, swept: true });
        await storage.setItem(GENERATION_KEY, record);
      }
    });
  };

/**
 * Writing the new generation is the moment of reset: before it nothing has
 * changed, and after it a launch would finish the job. A write that hangs
 * cannot be called back, so the reset then goes ahead as not saved yet.
 * @returns {import('../app/store').Thunk<Promise<boolean>>} false if nothing was reset.
 */
export const resetProgress =
  () =>
  (dispatch, getState, { storage, persistence }) =>
    new Promise(resolve => {
      const generation = getState().practice.generation + 1;
      const record = encode({ generation, swept: false });
      const isReset = () => getState().practice.generation >= generation;

      function goAhead() {
        if (!isReset()) {
          dispatch(progressReset({ generation }));
          dispatch(sweepOldHistory());
        }
        resolve(true);
      }

      const patience = setTimeout(goAhead, HUNG_MS);
      persistence
        .inTurn(async () => {
          await storage.setItem(GENERATION_KEY, record);
          goAhead();
        })
        .catch(() => {
          if (getState().practice.generation === generation) {
            persistence.save(GENERATION_KEY, record);
          }
          resolve(false);
        })
        .finally(() => clearTimeout(patience));
    });
