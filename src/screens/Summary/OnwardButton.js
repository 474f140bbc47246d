import { Button } from '../../components/controls/Button';
import { selectDailyPlan } from '../../redux/drill/dailySelectors';
import { lessonPlan } from '../../redux/drill/pickers/even';
import { useAppSelector } from '../../redux/app/hooks';
import { nextLesson } from '../../redux/progress/path';
import { selectPath } from '../../redux/progress/progressSelectors';
import { useNeedsPremium } from '../shared/useNeedsPremium';

/**
 * The main button after a lesson.
 * @param {object} props
 * @param {import('../../redux/progress/outcome').LessonOutcome} props.outcome
 * @param {(plan: import('../../redux/drill/pickers/pickers').Plan) => void} props.onStart
 */
export function OnwardButton({ outcome, onStart }) {
  const needsPremium = useNeedsPremium();
  const next = nextLesson(useAppSelector(selectPath), needsPremium);
  const daily = useAppSelector(selectDailyPlan);
  const { title, plan } = !outcome.isPassed
    ? { title: 'Try again', plan: lessonPlan(outcome.lesson) }
    : next
      ? { title: 'Next lesson', plan: lessonPlan(next) }
      : { title: 'Daily practice', plan: daily };
  return (
    plan && (
      <Button
        title={title}
        icon={needsPremium(plan) ? 'lock-closed' : undefined}
        filled
        takesFocus
        wary
        onPress={() => onStart(plan)}
      />
    )
  );
}
