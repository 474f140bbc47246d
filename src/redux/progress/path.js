import { LESSONS } from '../catalogue/catalogue';
import { PASS_ACCURACY, passes } from './tally';

/** @typedef {import('./tally').Progress['lessons']} LessonResults */

/**
 * @typedef {object} PathStep
 * @property {import('../catalogue/catalogue').Lesson} lesson
 * @property {'locked' | 'available' | 'passed'} state
 * @property {number | undefined} bestAccuracy
 */

/**
 * Every lesson with its state. Passing one opens the next.
 * @param {LessonResults} results
 * @returns {PathStep[]}
 */
export function lessonPath(results) {
  /** @param {number} index */
  const isPassed = index => Boolean(results[LESSONS[index].id]?.passedAt);
  return LESSONS.map((lesson, index) => {
    const isOpen = index === 0 || isPassed(index - 1);
    return {
      lesson,
      state: isPassed(index) ? 'passed' : isOpen ? 'available' : 'locked',
      bestAccuracy: results[lesson.id]?.bestAccuracy,
    };
  });
}

/**
 * What a completed session did for the path, or null if it was no lesson.
 * @param {LessonResults} results
 * @param {import('../sessions/session').Session} session
 */
export function lessonOutcome(results, session) {
  const index = LESSONS.findIndex(({ id }) => id === session.lessonId);
  if (index < 0) {
    return null;
  }
  const lesson = LESSONS[index];
  const isFirstPass = results[lesson.id]?.passedAt === session.endedAt;
  return {
    lesson,
    verdict: /** @type {'passed' | 'failed'} */ (
      passes(session) ? 'passed' : 'failed'
    ),
    correctToPass: Math.ceil(PASS_ACCURACY * session.roundsPlanned),
    unlocked: isFirstPass ? LESSONS.at(index + 1) : undefined,
    completedPath: isFirstPass && index === LESSONS.length - 1,
  };
}

/** @param {PathStep[]} steps */
export const countPassed = steps =>
  steps.filter(({ state }) => state === 'passed').length;

/**
 * The next lesson to pass, or the last one once the path is complete.
 * @param {PathStep[]} path
 */
export const nextStep = path =>
  path.find(({ state }) => state === 'available') ?? path[path.length - 1];
