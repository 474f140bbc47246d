import { isSung } from '../catalogue/areas';
import { LESSONS } from '../catalogue/lessons';
import { localDate } from '../base/dates';
import { clearedIds } from './cleared';
import { PASS_ACCURACY } from './tally';

const STAR_ACCURACIES = [PASS_ACCURACY, 0.9, 1];

/**
 * @typedef {object} PathStep
 * @property {import('../catalogue/lessons').Lesson} lesson
 * @property {'locked' | 'available' | 'passed'} state
 * @property {boolean} isCleared Passed, or skipped on the way to one that is.
 * @property {boolean} isDone Passed, or a primer that is cleared. The path asks no more of it.
 * @property {number | undefined} bestAccuracy
 * @property {string | undefined} playedAt
 */

/**
 * Every lesson with its state. A failed try at a locked one leaves no mark.
 * @param {import('./cleared').LessonResults} results
 * @param {string} [today] A lesson played after it, by a wrong clock, is not the latest.
 * @returns {PathStep[]}
 */
export function lessonPath(results, today) {
  const cleared = clearedIds(results);
  return LESSONS.map(lesson => {
    const isOpen = lesson.follows === null || cleared.has(lesson.follows);
    const result = isOpen ? results[lesson.id] : undefined;
    const isFuture =
      today && result && localDate(Date.parse(result.updatedAt)) > today;
    const isCleared = cleared.has(lesson.id);
    return {
      lesson,
      state: result?.passedAt ? 'passed' : isOpen ? 'available' : 'locked',
      isCleared,
      isDone: lesson.leadsTo ? isCleared : Boolean(result?.passedAt),
      bestAccuracy: result?.bestAccuracy,
      playedAt: isFuture ? undefined : result?.updatedAt,
    };
  });
}

/** @param {number} accuracy */
export const starsFor = accuracy =>
  STAR_ACCURACIES.filter(least => accuracy >= least).length;

/** @param {PathStep[]} steps */
export const countDone = steps => steps.filter(step => step.isDone).length;

/**
 * Singing is a choice, so nothing waits on it.
 * @param {PathStep[]} path
 */
export const withoutSinging = path => path.filter(step => !isSung(step.lesson));

/**
 * The lesson to offer next: a new one before a skipped one, a playable one
 * before one that needs Premium, and in the unit last played before path order.
 * There is none once all are done.
 * @param {PathStep[]} whole
 * @param {(lesson: PathStep['lesson']) => boolean} needsPremium
 * @param {{sings?: boolean}} [learner] One who has just sung may be offered more of it.
 */
export function nextLesson(whole, needsPremium, { sings = false } = {}) {
  const path = sings ? whole : withoutSinging(whole);
  const { unit } = path.reduce((last, step) =>
    (step.playedAt ?? '') >= (last.playedAt ?? '') ? step : last,
  ).lesson;
  /** @param {PathStep} step */
  const rankOf = ({ lesson, isCleared }) =>
    4 * Number(isCleared) +
    2 * Number(needsPremium(lesson)) +
    Number(lesson.unit !== unit);
  return path
    .filter(({ state, isDone }) => state === 'available' && !isDone)
    .sort((a, b) => rankOf(a) - rankOf(b))
    .at(0)?.lesson;
}
