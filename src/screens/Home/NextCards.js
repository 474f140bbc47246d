import { selectDailyPlan } from '../../redux/drill/dailySelectors';
import { nextLesson } from '../../redux/progress/path';
import { selectPath } from '../../redux/progress/progressSelectors';
import { useNeedsPremium } from '../shared/useNeedsPremium';
import { useShownSelector } from '../shared/useShownSelector';
import { ContinueCard } from './ContinueCard';
import { DailyCard } from './DailyCard';

/** @param {import('../../redux/progress/path').PathStep[]} path */
const endOf = path =>
  path.every(step => step.isDone)
    ? 'Path complete'
    : 'Path complete, but for singing';

/** The next lesson while one is left, and Daily practice once one is passed. */
export function NextCards() {
  const path = useShownSelector(selectPath);
  const lesson = nextLesson(path, useNeedsPremium());
  const daily = useShownSelector(selectDailyPlan);
  return (
    <>
      {lesson && <ContinueCard lesson={lesson} />}
      {daily && (
        <DailyCard plan={daily} pathEnd={lesson ? undefined : endOf(path)} />
      )}
    </>
  );
}
