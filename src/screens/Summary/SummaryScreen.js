import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { BackHeader, Screen } from '../../components/Screen';
import { startSession } from '../../redux/drill/drillThunks';
import { missedItems, retrySetup } from '../../redux/drill/missed';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { lessonOutcome } from '../../redux/progress/path';
import { selectLessonResults } from '../../redux/progress/progressSelectors';
import { MissedList } from './MissedList';
import { ScoreCard } from './ScoreCard';

/** @param {import('../../navigation/routes').ScreenProps<'Summary'>} props */
export function SummaryScreen({ navigation, route }) {
  const dispatch = useAppDispatch();
  const { session } = route.params;
  const outcome = lessonOutcome(useAppSelector(selectLessonResults), session);
  const missed = missedItems(session);

  function retryMissed() {
    dispatch(startSession(retrySetup(session)));
    navigation.replace('Drill');
  }

  return (
    <Screen
      header={<BackHeader title="Summary" onBack={navigation.goBack} />}
      footer={
        <ButtonRow>
          {missed.length > 0 && (
            <Button title="Retry missed" icon="refresh" onPress={retryMissed} />
          )}
          <Button title="Home" filled onPress={() => navigation.popToTop()} />
        </ButtonRow>
      }
    >
      <ScoreCard session={session} outcome={outcome} />
      {outcome?.unlocked && (
        <Notice
          title="Lesson unlocked"
          detail={outcome.unlocked.title}
          icon="lock-open"
          tone="accent"
        />
      )}
      {outcome?.completedPath && (
        <Notice
          title="Path complete"
          detail="You have passed every interval lesson."
          icon="trophy"
          tone="accent"
        />
      )}
      {missed.length > 0 && <MissedList missed={missed} />}
    </Screen>
  );
}
