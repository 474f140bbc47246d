import { progressReset } from '../events';
import { asSeen } from '../typedText';
import { encode } from './format';
import { GENERATION_KEY, inBatches, predates } from './keys';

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
 * Deletes the history of earlier generations.
 * @returns {import('../store').Thunk}
 */
export const sweepOldHistory =
  () =>
  async (_dispatch, getState, { storage, persistence }) => {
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
      await persistence.inTurn(async () => {
        if (getState().practice.generation === generation) {
          const record = encode({ generation, swept: true });
          await storage.setItem(GENERATION_KEY, record);
        }
      });
    } catch {
      // The generation stays unswept, so the next launch takes this up again.
    }
  };

/**
 * Writing the new generation is the moment of reset: before it nothing has
 * changed, and after it a launch would finish the job.
 * @returns {import('../store').Thunk<Promise<boolean>>} false if nothing was reset.
 */
export const resetProgress =
  () =>
  async (dispatch, getState, { storage, persistence }) => {
    try {
      await persistence.inTurn(async () => {
        const generation = getState().practice.generation + 1;
        const record = encode({ generation, swept: false });
        await storage.setItem(GENERATION_KEY, record);
        dispatch(progressReset({ generation }));
      });
    } catch {
      return false;
    }
    dispatch(sweepOldHistory());
    return true;
  };
