import { findLesson } from '../catalogue/lessons';
import { scoreOf } from '../sessions/session';
import { lessonPath, starsFor, withoutSinging } from './path';
import { PASS_ACCURACY, passes, tallyLesson } from './tally';

/** @typedef {NonNullable<ReturnType<typeof lessonOutcome>>} LessonOutcome */

/**
 * What a completed session did for the path, or null if it was no lesson.
 * @param {import('./cleared').LessonResults} before As the session started.
 * @param {import('../sessions/session').Session} session
 */
export function lessonOutcome(before, session) {
  const lesson = findLesson(session.lessonId);
  if (!lesson) {
    return null;
  }
  const after = { ...before };
  tallyLesson({ lessons: after }, session);
  const [was, is] = [lessonPath(before), lessonPath(after)];
  const opened = is.filter(
    ({ state }, index) =>
      state === 'available' && was[index].state === 'locked',
  );
  const { accuracy, answered } = scoreOf(session);
  const oldBest = before[lesson.id]?.bestAccuracy ?? Infinity;
  return {
    lesson,
    isPassed: passes(session),
    stars: starsFor(accuracy),
    /** The best that this score beat. A first try beats none. */
    beaten: accuracy > oldBest ? oldBest : null,
    correctToPass: Math.ceil(PASS_ACCURACY * answered),
    failsInARow: after[lesson.id].failsInARow,
    /** The lessons ahead that it opened, and not those that it skipped. */
    unlocked: opened.filter(step => !step.isCleared).map(step => step.lesson),
    completedPath:
      withoutSinging(is).every(step => step.isDone) &&
      withoutSinging(was).some(step => !step.isDone),
  };
}
