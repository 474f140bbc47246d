import * as v from 'valibot';
import { MODES, TRACKS, trackOf } from '../catalogue/catalogue';
import { CountSchema } from '../counts';
import { DateSchema, TimeSchema } from '../progress/dates';

const AttemptSchema = v.object({
  id: v.string(),
  sessionId: v.string(),
  itemId: v.string(),
  mode: v.picklist(MODES),
  rootMidi: CountSchema,
  /** null is a skip. */
  answerId: v.nullable(v.string()),
  correct: v.boolean(),
  responseMs: CountSchema,
  at: TimeSchema,
  /** The local date at the moment of the answer. */
  date: DateSchema,
});

export const SessionSchema = v.object({
  id: v.string(),
  kind: v.picklist(['lesson', 'custom', 'weak']),
  lessonId: v.nullable(v.string()),
  track: v.picklist([...TRACKS, 'mixed']),
  itemIds: v.array(v.string()),
  modes: v.array(v.picklist(MODES)),
  roundsPlanned: CountSchema,
  startedAt: TimeSchema,
  endedAt: v.nullable(TimeSchema),
  state: v.picklist(['active', 'completed', 'abandoned']),
  /** A session is stored from its first answer on. */
  attempts: v.pipe(v.array(AttemptSchema), v.nonEmpty()),
});

/** @typedef {v.InferOutput<typeof AttemptSchema>} Attempt */
/** @typedef {v.InferOutput<typeof SessionSchema>} Session */
/** @typedef {Pick<Session, 'kind' | 'lessonId' | 'track' | 'itemIds' | 'modes' | 'roundsPlanned'>} Setup */

/**
 * @param {import('../catalogue/catalogue').Lesson} lesson
 * @returns {Setup}
 */
export const lessonSetup = ({ id, itemIds, modes, rounds }) => ({
  kind: 'lesson',
  lessonId: id,
  track: trackOf(itemIds),
  itemIds,
  modes,
  roundsPlanned: rounds,
});

/**
 * @param {Setup} setup
 * @param {string} id
 * @param {string} startedAt
 * @returns {Session}
 */
export const newSession = (setup, id, startedAt) => ({
  id,
  ...setup,
  startedAt,
  endedAt: null,
  state: 'active',
  attempts: [],
});

/**
 * The last answer completes the session, so a pass is saved with it.
 * @param {Session} session
 * @param {Attempt} attempt
 * @returns {Session}
 */
export function withAttempt(session, attempt) {
  const attempts = [...session.attempts, attempt];
  return attempts.length < session.roundsPlanned
    ? { ...session, attempts }
    : { ...session, attempts, state: 'completed', endedAt: attempt.at };
}

/**
 * @param {Session} session
 * @param {string} endedAt
 * @returns {Session}
 */
export const abandoned = (session, endedAt) => ({
  ...session,
  state: 'abandoned',
  endedAt,
});

/**
 * A skip counts as answered and wrong.
 * @param {Session} session
 */
export function scoreOf({ attempts }) {
  const correct = attempts.filter(attempt => attempt.correct).length;
  const answered = attempts.length;
  return { correct, answered, accuracy: correct / answered };
}
