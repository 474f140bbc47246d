import * as v from 'valibot';
import { CountSchema } from '../base/schemas';
import { SessionSchema } from './session';

const UnarchivedSchema = v.object({
  sequence: CountSchema,
  session: SessionSchema,
});

/** @typedef {v.InferOutput<typeof UnarchivedSchema>} Unarchived */

/** The sessions that have no archive of their own yet. */
export const SessionsSchema = v.object({
  active: v.nullable(SessionSchema),
  unarchived: v.array(UnarchivedSchema),
  nextSequence: CountSchema,
});

/** @typedef {v.InferOutput<typeof SessionsSchema>} Sessions */

/** @type {Sessions} */
export const NO_SESSIONS = { active: null, unarchived: [], nextSequence: 1 };

/**
 * Keeps a session as the running one, or in line for its archive, in place.
 * @param {Sessions} sessions
 * @param {import('./session').Session} session
 */
export function keepSession(sessions, session) {
  if (session.state === 'active') {
    sessions.active = session;
  } else {
    sessions.active = null;
    sessions.unarchived.push({ sequence: sessions.nextSequence++, session });
  }
}
