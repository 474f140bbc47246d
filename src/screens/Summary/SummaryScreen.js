import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { BackHeader, Screen } from '../../components/Screen';
import { missedItems, retrySetup } from '../../redux/drill/missed';
import { useAppSelector } from '../../redux/hooks';
import { lessonOutcome } from '../../redux/progress/path';
import { selectLessonResults } from '../../redux/progress/progressSelectors';
import { useIsLocked, useStartSession } from '../usePremium';
import { MissedList } from './MissedList';
import { ScoreCard } from './ScoreCard';

/** @param {import('../../navigation/routes').ScreenProps<'Summary'>} props */
export function SummaryScreen({ navigation, route }) {
  const start = useStartSession('replace');
  const isLocked = useIsLocked();
  const { session } = route.params;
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
              onPress={() => start(retrySetup(session))}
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
          detail={`${outcome.unlocked.title}${isLocked(outcome.unlocked) ? ' · Premium' : ''}`}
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
