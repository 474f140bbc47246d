import { localDate } from '../base/dates';
import { saveFile } from './files';
import { writeBackup } from './writeBackup';

/** @typedef {import('./writeBackup').Written & {delivery: import('./files').Delivery}} Saved */

/**
 * Writes a backup, and has the learner choose where it goes.
 * @param {import('../persistence/pastSessions').OnProgress} onProgress It throws to stop.
 * @returns {import('../app/store').Thunk<Promise<Saved>>}
 */
export const saveBackup =
  onProgress =>
  (dispatch, _getState, { clock }) =>
    saveFile(`ear-training-backup-${localDate(clock.now())}.txt`, append =>
      dispatch(writeBackup(append, onProgress)),
    );
