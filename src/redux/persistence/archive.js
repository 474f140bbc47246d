import { sessionArchived } from '../drill/sessionsSlice';
import { encode } from './format';
import { archiveKey } from './keys';

/**
 * Moves finished sessions out of the practice value, each to a value of its own.
 * @returns {import('../store').Thunk}
 */
export const archiveSessions =
  () =>
  (dispatch, getState, { persistence }) => {
    const { generation, sessions } = getState().practice;
    if (sessions.active) {
      // Mid-drill nothing new has finished, and the writer already holds the rest.
      return;
    }
    sessions.unarchived.forEach(async ({ sequence, session }) => {
      // Practice goes first, so that no archive holds an answer it has not counted.
      persistence.flush();
      await persistence.save(
        archiveKey(generation, sequence),
        encode({ session }),
      );
      dispatch(sessionArchived({ id: session.id }));
    });
  };
