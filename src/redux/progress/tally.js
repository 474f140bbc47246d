import * as v from 'valibot';
import {
  CountSchema,
  IdSchema,
  byId,
  hasFields,
  isCount,
  schemaOf,
  within,
} from '../schemas';
import { scoreOf } from '../sessions/session';
import { CalendarSchema, addToDay } from './calendar';
import { TimeSchema } from '../dates';
import { MemorySchema, remember } from './memory';

export const PASS_ACCURACY = 0.8;
export const RECENT_RESULTS = 50;

const hasCounts = hasFields({ answered: isCount, correct: isCount });

/**
 * @param {unknown} score
 * @returns {score is {answered: number, correct: number}}
 */
const isScore = score => hasCounts(score) && score.correct <= score.answered;

/**
 * @param {unknown} text
 * @returns {text is string}
 */
const isResults = text =>
  typeof text === 'string' &&
  text.length <= RECENT_RESULTS &&
  /^[01]*$/.test(text);

const TallySchema = schemaOf(
  hasFields({
    /** The latest results, oldest first: 1 for right, 0 for wrong. */
    recent: isResults,
    modes: byId(isScore),
    /** How often each other sound was named in its place. */
    confusions: byId(isCount),
  }),
);

export const ProgressSchema = v.object({
  lessons: v.record(
    IdSchema,
    v.object({
      bestAccuracy: within({ min: 0, max: 1 }),
      passedAt: v.nullable(TimeSchema),
      failsInARow: v.optional(CountSchema, 0),
      updatedAt: TimeSchema,
    }),
  ),
  calendar: CalendarSchema,
  /** By exercise, then by sound. */
  tallies: v.record(IdSchema, v.record(IdSchema, TallySchema)),
  memory: MemorySchema,
});

/** @typedef {v.InferOutput<typeof ProgressSchema>} Progress */
/** @typedef {v.InferOutput<typeof TallySchema>} Tally */
/** @typedef {Progress['tallies']} Tallies */

/** @returns {Progress} */
export const noProgress = () => ({
  lessons: {},
  calendar: {},
  tallies: {},
  memory: {},
});

/**
 * Folds an attempt into `progress`, in place. The reducer and the rebuild from
 * archives both call this, so they cannot disagree.
 * @param {Progress} progress
 * @param {import('../sessions/session').Attempt} attempt
 */
export function tallyAttempt(progress, attempt) {
  const { exercise, itemId, mode, answerId, correct, date } = attempt;
  addToDay(progress.calendar, date, { answered: 1, correct: Number(correct) });
  remember(progress.memory, attempt);
  progress.tallies[exercise] ??= {};
  const sounds = progress.tallies[exercise];
  sounds[itemId] ??= { recent: '', modes: {}, confusions: {} };
  const item = sounds[itemId];
  item.recent = (item.recent + Number(correct)).slice(-RECENT_RESULTS);
  item.modes[mode] ??= { answered: 0, correct: 0 };
  item.modes[mode].answered++;
  item.modes[mode].correct += Number(correct);
  if (!correct && answerId !== null) {
    item.confusions[answerId] = (item.confusions[answerId] ?? 0) + 1;
  }
}

/** @param {import('../sessions/session').Session} session */
export const passes = session => scoreOf(session).accuracy >= PASS_ACCURACY;

/**
 * Folds a completed lesson's score into `progress`, in place. Any other session
 * changes nothing.
 * @param {Pick<Progress, 'lessons'>} progress
 * @param {import('../sessions/session').Session} session
 */
export function tallyLesson(progress, session) {
  const { state, lessonId, endedAt } = session;
  if (state !== 'completed' || !lessonId || !endedAt) {
    return;
  }
  const { accuracy } = scoreOf(session);
  const before = progress.lessons[lessonId];
  progress.lessons[lessonId] = {
    bestAccuracy: Math.max(accuracy, before?.bestAccuracy ?? 0),
    passedAt: before?.passedAt ?? (passes(session) ? endedAt : null),
    failsInARow: passes(session) ? 0 : (before?.failsInARow ?? 0) + 1,
    updatedAt: endedAt,
  };
}

/**
 * Folds a whole session into `progress`, in place.
 * @param {Progress} progress
 * @param {import('../sessions/session').Session} session
 */
export function tallySession(progress, session) {
  session.attempts.forEach(attempt => tallyAttempt(progress, attempt));
  tallyLesson(progress, session);
}
