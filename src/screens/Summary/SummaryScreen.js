import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Fold } from '../../components/controls/Fold';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { BackHeader, Screen } from '../../components/layout/Screen';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { plural } from '../../components/look/format';
import { GAP } from '../../components/look/theme';
import { missedSounds, pairIn } from '../../redux/drill/missed';
import { retryPlan } from '../../redux/drill/pickers/retry';
import { lessonOutcome } from '../../redux/progress/outcome';
import { useNeedsPremium } from '../shared/useNeedsPremium';
import { useSilenceOnLeaving } from '../shared/useSound';
import { useStartSession } from '../shared/useStartSession';
import { GoalCard } from './GoalCard';
import { MissedList } from './MissedList';
import { PairCard } from './PairCard';
import { PathNotice } from './PathNotice';
import { ScoreCard } from './ScoreCard';
import { SectionScores } from './SectionScores';
import { useOnward } from './useOnward';

/** @param {import('../../navigation/routes').ScreenProps<'Summary'>} props */
export function SummaryScreen({ navigation, route }) {
  useSilenceOnLeaving();
  const start = useStartSession('replace');
  const needsPremium = useNeedsPremium();
  const isLargeText = useIsLargeText();
  const { run } = route.params;
  const { plan } = run;
  const outcome = lessonOutcome(run.lessonsBefore, run.session);
  const failed = outcome?.isPassed === false ? outcome.lesson : null;
  const pair = failed && pairIn(run);
  const onward = useOnward(plan, outcome, pair);
  const offersPair = pair?.isWhole === false;
  const missed = missedSounds(run);
  const others = missed.filter(
    ({ itemId }) => !pair?.pool.itemIds.includes(itemId),
  );

  const exits = (
    <ButtonRow isUneven={offersPair}>
      {offersPair && (
        <Button title="Try again" wary onPress={() => start(plan)} />
      )}
      {missed.length > 0 && (
        <Button
          title="Retry missed"
          icon={offersPair ? undefined : 'refresh'}
          wary
          onPress={() =>
            start({ ...retryPlan(run), backTo: failed?.id ?? plan.backTo })
          }
        />
      )}
      <Button
        title="Home"
        filled={!onward}
        takesFocus={!onward}
        wary
        onPress={() => navigation.popToTop()}
      />
    </ButtonRow>
  );
  // Three large buttons, all pinned, would leave no room to read.
  const exitsScroll = isLargeText && onward !== null;

  return (
    <Screen
      header={<BackHeader title="Summary" wary onBack={navigation.goBack} />}
      footer={
        <View style={styles.footer}>
          {!exitsScroll && exits}
          {onward && (
            <Button
              title={onward.title}
              icon={needsPremium(onward.plan) ? 'lock-closed' : undefined}
              filled
              takesFocus
              wary
              onPress={() => start(onward.plan)}
            />
          )}
        </View>
      }
    >
      <ScoreCard run={run} outcome={outcome} />
      {outcome && <PathNotice outcome={outcome} />}
      {pair && <PairCard pair={pair} />}
      {plan.title && plan.pools.length > 1 && <SectionScores run={run} />}
      {others.length > 0 && (
        <Fold
          title={pair ? 'Also missed' : 'Sounds missed'}
          note={plural(others.length, 'sound')}
          icon="ear-outline"
          startsOpen={!failed}
        >
          <MissedList missed={others} />
        </Fold>
      )}
      <GoalCard session={run.session} />
      {exitsScroll && exits}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: GAP } });
