import * as v from 'valibot';
import { byId, isCount, isShare, schemaOf } from '../schemas';
import { scoreOf } from '../sessions/session';
import { CalendarSchema, addToDay } from './calendar';
import { isTime } from '../dates';
import { MemorySchema, remember } from './memory';

export const PASS_ACCURACY = 0.8;
export const RECENT_RESULTS = 50;

const NOT_A_RESULT = /[^01]/;

/**
 * @param {any} score
 * @returns {score is {answered: number, correct: number}}
 */
const isScore = score =>
  isCount(score?.answered) &&
  isCount(score.correct) &&
  score.correct <= score.answered;

/**
 * @param {unknown} text
 * @returns {text is string}
 */
const isResults = text =>
  typeof text === 'string' &&
  text.length <= RECENT_RESULTS &&
  !NOT_A_RESULT.test(text);

const isScores = byId(isScore);
const isCounts = byId(isCount);

/**
 * @typedef {object} Tally
 * @property {string} recent The latest results, oldest first: 1 for right, 0 for wrong.
 * @property {Record<string, import('./calendar').Count>} modes
 * @property {Record<string, number>} confusions How often each other sound was named in its place.
 */

/**
 * @param {any} tally
 * @returns {tally is Tally}
 */
const isTally = tally =>
  isResults(tally?.recent) &&
  isScores(tally.modes) &&
  isCounts(tally.confusions);

/**
 * @typedef {object} LessonResult
 * @property {number} bestAccuracy
 * @property {string | null} passedAt
 * @property {number} [failsInARow] Formats 1 and 2 had none.
 * @property {string} updatedAt
 */

/**
 * @param {any} result
 * @returns {result is LessonResult}
 */
const isLessonResult = result =>
  isShare(result?.bestAccuracy) &&
  (result.passedAt === null || isTime(result.passedAt)) &&
  (result.failsInARow === undefined || isCount(result.failsInARow)) &&
  isTime(result.updatedAt);

export const ProgressSchema = v.object({
  lessons: schemaOf(byId(isLessonResult)),
  calendar: CalendarSchema,
  /** By exercise, then by sound. */
  tallies: schemaOf(byId(byId(isTally))),
  memory: MemorySchema,
});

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
