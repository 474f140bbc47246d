import { localDate } from '../dates';
import { saveFile } from './files';
import { writeBackup } from './writeBackup';

/**
 * Writes a backup, and has the learner choose where it goes.
 * @param {import('../persistence/pastSessions').OnProgress} onProgress It throws to stop.
 * @returns {import('../store').Thunk<Promise<import('./writeBackup').Written>>}
 */
export const saveBackup =
  onProgress =>
  (dispatch, _getState, { clock }) =>
    saveFile(`ear-training-backup-${localDate(clock.now())}.txt`, append =>
      dispatch(writeBackup(append, onProgress)),
    );
