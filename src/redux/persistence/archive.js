import { sequenceTaken, sessionArchived } from '../progress/practiceSlice';
import { decode, encode } from './format';
import { archiveKey, archivesAmong, sequenceAfter } from './keys';

/**
 * @param {string} text
 * @param {string} sessionId
 */
function isArchiveOf(text, sessionId) {
  try {
    return decode('archive', text)?.session.id === sessionId;
  } catch {
    return false;
  }
}

/**
 * Writes a session to its key if that is free. If anything else is there, the
 * session gets a new number, which is saved before it is used.
 * @param {import('../sessions/unarchived').Unarchived} waiting
 * @returns {import('../app/store').Thunk<Promise<void>>}
 */
const archive =
  waiting =>
  async (dispatch, getState, { storage }) => {
    const { generation, sessions } = getState().practice;
    if (!sessions.unarchived.includes(waiting)) {
      // It was archived, renumbered or reset while it stood in line.
      return;
    }
    const { sequence, session } = waiting;
    const { id } = session;
    const key = archiveKey(generation, sequence);
    const found = (await storage.getMany([key]))[key] ?? null;
    if (found === null) {
      await storage.setItem(key, encode({ session }));
    } else if (!isArchiveOf(found, id)) {
      const archives = archivesAmong(await storage.getAllKeys());
      const firstFree = sequenceAfter(archives, generation);
      dispatch(sequenceTaken({ id, firstFree }));
      return;
    }
    dispatch(sessionArchived({ id }));
  };

/**
 * Moves finished sessions out of the practice value, each to a value of its own.
 * Practice is ahead in the line, so no archive holds an answer it has not counted.
 * @returns {import('../app/store').Thunk}
 */
export const archiveSessions =
  () =>
  (dispatch, getState, { persistence }) => {
    const { sessions } = getState().practice;
    if (sessions.active) {
      // Mid-drill nothing new has finished.
      return;
    }
    for (const waiting of sessions.unarchived) {
      persistence.untilDone(`${waiting.session.id}/${waiting.sequence}`, () =>
        dispatch(archive(waiting)),
      );
    }
  };
