import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { BackHeader, Screen } from '../../components/layout/Screen';
import { GAP } from '../../components/look/theme';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { missedSounds, pairPlan } from '../../redux/drill/missed';
import { retryPlan } from '../../redux/drill/pickers/retry';
import { lessonOutcome } from '../../redux/progress/outcome';
import { useSilenceOnLeaving } from '../shared/useSound';
import { useStartSession } from '../shared/useStartSession';
import { GoalCard } from './GoalCard';
import { MissedList } from './MissedList';
import { OnwardButton } from './OnwardButton';
import { PairCard } from './PairCard';
import { PathNotice } from './PathNotice';
import { ScoreCard } from './ScoreCard';

const FAILS_BEFORE_A_PAIR = 2;

/** @param {import('../../navigation/routes').ScreenProps<'Summary'>} props */
export function SummaryScreen({ navigation, route }) {
  useSilenceOnLeaving();
  const start = useStartSession('replace');
  const isLargeText = useIsLargeText();
  const { run } = route.params;
  const outcome = lessonOutcome(run.lessonsBefore, run.session);
  const missed = missedSounds(run);
  const pair =
    outcome && outcome.failsInARow >= FAILS_BEFORE_A_PAIR && pairPlan(run);

  const exits = (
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
        filled={!outcome}
        takesFocus={!outcome}
        wary
        onPress={() => navigation.popToTop()}
      />
    </ButtonRow>
  );
  // Three large buttons, all pinned, would leave no room to read.
  const exitsScroll = isLargeText && outcome !== null;

  return (
    <Screen
      header={<BackHeader title="Summary" wary onBack={navigation.goBack} />}
      footer={
        <View style={styles.footer}>
          {!exitsScroll && exits}
          {outcome && <OnwardButton outcome={outcome} onStart={start} />}
        </View>
      }
    >
      <ScoreCard session={run.session} outcome={outcome} />
      {pair && <PairCard plan={pair} onStart={() => start(pair)} />}
      <GoalCard session={run.session} />
      {missed.length > 0 && <MissedList missed={missed} />}
      {outcome && <PathNotice outcome={outcome} />}
      {exitsScroll && exits}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: GAP } });
