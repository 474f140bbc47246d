import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { BackHeader, Screen } from '../../components/Screen';
import { missedItems } from '../../redux/drill/missed';
import { retryPlan } from '../../redux/drill/pickers/retry';
import { useAppSelector } from '../../redux/hooks';
import { lessonOutcome } from '../../redux/progress/path';
import { selectLessonResults } from '../../redux/progress/progressSelectors';
import { useNeedsPremium } from '../useNeedsPremium';
import { useStartSession } from '../useStartSession';
import { MissedList } from './MissedList';
import { ScoreCard } from './ScoreCard';

/** @param {import('../../navigation/routes').ScreenProps<'Summary'>} props */
export function SummaryScreen({ navigation, route }) {
  const start = useStartSession('replace');
  const needsPremium = useNeedsPremium();
  const { run } = route.params;
  const { session } = run;
  const outcome = lessonOutcome(useAppSelector(selectLessonResults), session);
  const missed = missedItems(session);

  return (
    <Screen
      header={<BackHeader title="Summary" onBack={navigation.goBack} />}
      footer={
        <ButtonRow>
          {missed.length > 0 && (
            <Button
              title="Retry missed"
              icon="refresh"
              wary
              onPress={() => start(retryPlan(run))}
            />
          )}
          <Button
            title="Home"
            filled
            takesFocus
            wary
            onPress={() => navigation.popToTop()}
          />
        </ButtonRow>
      }
    >
      <ScoreCard session={session} outcome={outcome} />
      {outcome?.unlocked && (
        <Notice
          title="Lesson unlocked"
          detail={`${outcome.unlocked.title}${needsPremium(outcome.unlocked) ? ' · Premium' : ''}`}
          icon="lock-open"
          tone="accent"
        />
      )}
      {outcome?.completedPath && (
        <Notice
          title="Path complete"
          detail="You have passed every lesson."
          icon="trophy"
          tone="accent"
        />
      )}
      {missed.length > 0 && <MissedList missed={missed} />}
    </Screen>
  );
}
