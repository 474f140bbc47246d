import * as v from 'valibot';
import { CountSchema } from '../counts';
import { scoreOf } from '../drill/session';
import { CalendarSchema, addToDay } from './calendar';
import { TimeSchema } from './dates';

export const PASS_ACCURACY = 0.8;
export const RECENT_RESULTS = 50;

const ScoreSchema = v.pipe(
  v.object({ answered: CountSchema, correct: CountSchema }),
  v.check(({ answered, correct }) => correct <= answered),
);

export const ProgressSchema = v.object({
  lessons: v.record(
    v.string(),
    v.object({
      bestAccuracy: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
      passedAt: v.nullable(TimeSchema),
      updatedAt: TimeSchema,
    }),
  ),
  calendar: CalendarSchema,
  items: v.record(
    v.string(),
    v.object({
      /** The latest results, oldest first: 1 for right, 0 for wrong. */
      recent: v.pipe(
        v.string(),
        v.regex(/^[01]*$/),
        v.maxLength(RECENT_RESULTS),
      ),
      modes: v.record(v.string(), ScoreSchema),
      /** How often each other sound was named in its place. */
      confusions: v.record(v.string(), CountSchema),
    }),
  ),
});

/** @typedef {v.InferOutput<typeof ProgressSchema>} Progress */

/** @returns {Progress} */
export const noProgress = () => ({ lessons: {}, calendar: {}, items: {} });

/**
 * Folds an attempt into `progress`, in place. The reducer and the rebuild from
 * archives both call this, so they cannot disagree.
 * @param {Progress} progress
 * @param {import('../drill/session').Attempt} attempt
 */
export function tallyAttempt(progress, attempt) {
  const { itemId, mode, answerId, correct, date } = attempt;
  addToDay(progress.calendar, date, { answered: 1, correct: Number(correct) });
  progress.items[itemId] ??= { recent: '', modes: {}, confusions: {} };
  const item = progress.items[itemId];
  item.recent = (item.recent + Number(correct)).slice(-RECENT_RESULTS);
  item.modes[mode] ??= { answered: 0, correct: 0 };
  item.modes[mode].answered++;
  item.modes[mode].correct += Number(correct);
  if (!correct && answerId !== null) {
    item.confusions[answerId] = (item.confusions[answerId] ?? 0) + 1;
  }
}

/** @param {import('../drill/session').Session} session */
export const passes = session => scoreOf(session).accuracy >= PASS_ACCURACY;

/**
 * Folds a completed lesson's score into `progress`, in place. Any other session
 * changes nothing.
 * @param {Progress} progress
 * @param {import('../drill/session').Session} session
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
    updatedAt: endedAt,
  };
}
