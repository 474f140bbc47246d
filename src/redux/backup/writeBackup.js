import { timestamp } from '../base/dates';
import { sessionPlacesOf, readSessions } from '../persistence/pastSessions';
import { createIndex } from '../persistence/sessionIndex';
import { plain } from '../persistence/format';
import { endLine, openingLines, sessionLine } from './fileFormat';
import { BackupProblem } from './problem';

/** @typedef {{sessions: number, answers: number, unreadable: number}} Written */

/**
 * Writes the settings, the presets and every session. The entitlement is never read.
 * @param {import('./files').Append} append
 * @param {import('../persistence/pastSessions').OnProgress} onProgress It throws to stop.
 * @returns {import('../app/store').Thunk<Promise<Written>>}
 */
export const writeBackup =
  (append, onProgress) =>
  async (_dispatch, getState, { storage, clock }) => {
    const { practice, settings, presets } = getState();
    const places = sessionPlacesOf(practice, await storage.getAllKeys());
    await append(
      openingLines(timestamp(clock.now()), {
        settings: plain(settings),
        presets: presets.list,
        progress: practice.progress,
      }),
    );
    const index = createIndex();
    let sessionLines = 0;
    const unreadable = await readSessions(
      storage,
      places,
      onProgress,
      batch => {
        const lines = batch
          .filter(({ session, place }) => index.add(session, place))
          .map(({ session }) => sessionLine(session));
        sessionLines += lines.length;
        return append(lines.join(''));
      },
    );
    await append(endLine(sessionLines));
    onProgress(1);
    if (getState().practice.generation !== practice.generation) {
      throw new BackupProblem('changed');
    }
    return { ...index.totals(), unreadable };
  };
