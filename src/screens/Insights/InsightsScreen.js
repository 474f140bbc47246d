import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { BackHeader, Screen } from '../../components/layout/Screen';
import { weakPlan } from '../../redux/drill/pickers/weak';
import {
  selectProgress,
  selectCleared,
  selectPractised,
  selectUnsung,
  selectWeakest,
} from '../../redux/progress/progressSelectors';
import { isAnySecure } from '../../redux/progress/secure';
import { useNeedsPremium } from '../shared/useNeedsPremium';
import { useStartSession } from '../shared/useStartSession';
import { useShownSelector } from '../shared/useShownSelector';
import { useSilenceOnLeaving } from '../shared/useSound';
import { Confusions } from './Confusions';
import { Grids } from './Grids';
import { SecureNote } from './SecureMark';
import { WeakSpots } from './WeakSpots';

/** @param {import('../../navigation/routes').ScreenProps<'Insights'>} props */
export function InsightsScreen({ navigation }) {
  const practised = useShownSelector(selectPractised);
  const unsung = useShownSelector(selectUnsung);
  const weakest = useShownSelector(selectWeakest);
  const progress = useShownSelector(selectProgress);
  const cleared = useShownSelector(selectCleared);
  const start = useStartSession();
  const header = <BackHeader title="Insights" onBack={navigation.goBack} />;
  useSilenceOnLeaving();

  // Premium can end while this screen is open.
  if (useNeedsPremium()('insights')) {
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
          disabled={weakest.length === 0}
          onPress={() => start(weakPlan(weakest, cleared))}
        />
      }
    >
      <WeakSpots ranked={weakest} />
      <Confusions practised={unsung} />
      {isAnySecure(progress, practised) && <SecureNote />}
      <Grids practised={practised} evidence={progress} />
    </Screen>
  );
}
