import * as v from 'valibot';
import { TimeSchema, isDate, isTime } from '../base/dates';
import {
  CountSchema,
  IdSchema,
  isCount,
  isId,
  quickObject,
} from '../base/schemas';

/** The answer to one part of a round. */
const AttemptSchema = quickObject({
  id: id => typeof id === 'string',
  sessionId: id => typeof id === 'string',
  exercise: isId,
  /** From 0. The parts of one round share it. */
  round: isCount,
  itemId: isId,
  mode: isId,
  rootMidi: isCount,
  /** null is a skip. */
  answerId: id => id === null || isId(id),
  correct: value => typeof value === 'boolean',
  responseMs: isCount,
  at: isTime,
  /** The local date at the moment of the answer. */
  date: isDate,
});

export const SessionSchema = v.object({
  id: IdSchema,
  kind: IdSchema,
  lessonId: v.nullable(IdSchema),
  track: IdSchema,
  itemIds: v.array(IdSchema),
  modes: v.array(IdSchema),
  roundsPlanned: CountSchema,
  startedAt: TimeSchema,
  endedAt: v.nullable(TimeSchema),
  state: v.picklist(['active', 'completed', 'abandoned']),
  /** A session is stored from its first answer on. */
  attempts: v.pipe(v.array(AttemptSchema), v.nonEmpty()),
});

/** @typedef {v.InferOutput<typeof AttemptSchema>} Attempt */
/** @typedef {v.InferOutput<typeof SessionSchema>} Session */

/**
 * What is known of a session as it starts.
 * @typedef {Omit<Session, 'endedAt' | 'state' | 'attempts'>} Opening
 */

/**
 * @param {Opening} opening
 * @returns {Session}
 */
export const newSession = opening => ({
  ...opening,
  endedAt: null,
  state: 'active',
  attempts: [],
});

/**
 * The last round completes the session, so a pass is saved with it.
 * @param {Session} session
 * @param {Attempt[]} parts
 * @returns {Session}
 */
export function withRound(session, parts) {
  const attempts = [...session.attempts, ...parts];
  const [{ round, at }] = parts;
  return round + 1 < session.roundsPlanned
    ? { ...session, attempts }
    : { ...session, attempts, state: 'completed', endedAt: at };
}

/**
 * A skip counts as answered and wrong.
 * @param {Pick<Session, 'attempts'>} session
 */
export function scoreOf({ attempts }) {
  const correct = attempts.filter(attempt => attempt.correct).length;
  const answered = attempts.length;
  return { correct, answered, accuracy: correct / answered };
}
