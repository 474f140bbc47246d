import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader, Screen } from '../../components/Screen';
import { TRACKS } from '../../redux/catalogue/catalogue';
import { selectTallies } from '../../redux/progress/progressSelectors';
import { weakSpotSetup } from '../../redux/progress/weakSpots';
import { useIsLocked, useStartSession } from '../usePremium';
import { useShownSelector } from '../useShownSelector';
import { useSilenceOnLeaving } from '../useSound';
import { AccuracyGrid } from './AccuracyGrid';
import { Confusions } from './Confusions';
import { WeakSpots } from './WeakSpots';

/** @param {import('../../navigation/routes').ScreenProps<'Insights'>} props */
export function InsightsScreen({ navigation }) {
  const tallies = useShownSelector(selectTallies);
  const start = useStartSession();
  const setup = weakSpotSetup(tallies);
  const header = <BackHeader title="Insights" onBack={navigation.goBack} />;
  useSilenceOnLeaving();

  // Premium can end while this screen is open.
  if (useIsLocked()('insights')) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="lock-closed"
          title="Insights needs Premium"
          detail="Your plan has ended. Your history is all still here."
        >
          <Button
            title="See plans"
            filled
            onPress={() => navigation.navigate('Paywall')}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          title="Drill weak spots"
          icon="barbell"
          filled
          disabled={!setup}
          onPress={() => setup && start(setup)}
        />
      }
    >
      <WeakSpots />
      <Confusions tallies={tallies} />
      {TRACKS.map(track => (
        <AccuracyGrid key={track} track={track} tallies={tallies} />
      ))}
    </Screen>
  );
}
