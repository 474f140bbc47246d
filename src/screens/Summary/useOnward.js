import { useAppSelector } from '../../redux/app/hooks';
import { isSung } from '../../redux/catalogue/areas';
import { findLesson } from '../../redux/catalogue/lessons';
import { selectDailyPlan } from '../../redux/drill/dailySelectors';
import { pairPlan } from '../../redux/drill/missed';
import { lessonPlan } from '../../redux/drill/pickers/even';
import { nextLesson } from '../../redux/progress/path';
import { selectPath } from '../../redux/progress/progressSelectors';
import { useNeedsPremium } from '../shared/useNeedsPremium';

/**
 * The one step that a Summary recommends, if it is not Home.
 * @param {import('../../redux/drill/pickers/pickers').Plan} plan Of the session that ended.
 * @param {import('../../redux/progress/outcome').LessonOutcome | null} outcome
 * @param {import('../../redux/drill/missed').Pair | null} pair
 * @returns {{title: string, plan: import('../../redux/drill/pickers/pickers').Plan} | null}
 */
export function useOnward(plan, outcome, pair) {
  const next = nextLesson(useAppSelector(selectPath), useNeedsPremium(), {
    sings: plan.pools.some(isSung),
  });
  const daily = useAppSelector(selectDailyPlan);
  if (!outcome) {
    const lesson = findLesson(plan.backTo ?? null);
    return lesson
      ? { title: 'Back to the lesson', plan: lessonPlan(lesson) }
      : null;
  }
  if (pair && !pair.isWhole) {
    return {
      title: 'Practise these two',
      plan: { ...pairPlan(pair), backTo: outcome.lesson.id },
    };
  }
  if (!outcome.isPassed) {
    return { title: 'Try again', plan };
  }
  return next
    ? { title: 'Next lesson', plan: lessonPlan(next) }
    : daily && { title: 'Daily practice', plan: daily };
}
