import { selectDailyPlan } from '../../redux/drill/dailySelectors';
import { nextLesson } from '../../redux/progress/path';
import { selectPath } from '../../redux/progress/progressSelectors';
import { useNeedsPremium } from '../shared/useNeedsPremium';
import { useShownSelector } from '../shared/useShownSelector';
import { ContinueCard } from './ContinueCard';
import { DailyCard } from './DailyCard';

/** The next lesson while one is left, and Daily practice once one is passed. */
export function NextCards() {
  const lesson = nextLesson(useShownSelector(selectPath), useNeedsPremium());
  const daily = useShownSelector(selectDailyPlan);
  return (
    <>
      {lesson && <ContinueCard lesson={lesson} />}
      {daily && <DailyCard plan={daily} isPathComplete={!lesson} />}
    </>
  );
}
