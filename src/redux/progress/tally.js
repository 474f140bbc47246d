import * as v from 'valibot';
import { TimeSchema } from '../base/dates';
import { CountSchema, IdSchema, ShareSchema, byId } from '../base/schemas';
import { scoreOf } from '../sessions/session';
import { CalendarSchema, addToDay } from './calendar';
import { MemorySchema, remember } from './memory';

export const PASS_ACCURACY = 0.8;
export const RECENT_RESULTS = 50;

const ScoreSchema = v.pipe(
  v.object({ answered: CountSchema, correct: CountSchema }),
  v.check(({ answered, correct }) => correct <= answered),
);

const TallySchema = v.object({
  /** The latest results, oldest first: 1 for right, 0 for wrong. */
  recent: v.pipe(v.string(), v.regex(/^[01]*$/), v.maxLength(RECENT_RESULTS)),
  modes: byId(ScoreSchema),
  /** How often each other sound was named in its place. */
  confusions: byId(CountSchema),
  /** The direction in which each of those last was. Before 0.3.2 none was kept. */
  confusedIn: v.optional(byId(IdSchema)),
});

const LessonResultSchema = v.object({
  bestAccuracy: ShareSchema,
  passedAt: v.nullable(TimeSchema),
  /** Formats 1 and 2 had none. */
  failsInARow: v.optional(CountSchema, 0),
  updatedAt: TimeSchema,
});

export const ProgressSchema = v.object({
  lessons: byId(LessonResultSchema),
  calendar: CalendarSchema,
  /** By exercise, then by sound. */
  tallies: byId(byId(TallySchema)),
  memory: MemorySchema,
});

/** @typedef {v.InferOutput<typeof TallySchema>} Tally */
/** @typedef {v.InferOutput<typeof ProgressSchema>} Progress */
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
  const sounds = (progress.tallies[exercise] ??= {});
  const item = (sounds[itemId] ??= { recent: '', modes: {}, confusions: {} });
  item.recent = (item.recent + Number(correct)).slice(-RECENT_RESULTS);
  const score = (item.modes[mode] ??= { answered: 0, correct: 0 });
  score.answered++;
  score.correct += Number(correct);
  if (!correct && answerId !== null) {
    item.confusions[answerId] = (item.confusions[answerId] ?? 0) + 1;
    (item.confusedIn ??= {})[answerId] = mode;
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
