import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Card } from '../../components/layout/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { BackHeader, Screen } from '../../components/layout/Screen';
import { Text } from '../../components/look/Text';
import { plural } from '../../components/look/format';
import { LESSONS } from '../../redux/catalogue/lessons';
import { lessonPlan } from '../../redux/drill/pickers/even';
import {
  selectHasPractised,
  selectStreaks,
} from '../../redux/progress/progressSelectors';
import { useNeedsPremium } from '../shared/useNeedsPremium';
import { useStartSession } from '../shared/useStartSession';
import { useShownSelector } from '../shared/useShownSelector';
import { AccuracyLine } from './AccuracyLine';
import { AreaBars } from './AreaBars';
import { WeakestList } from './WeakestList';

/** @param {{title: string, days: number}} props */
function Streak({ title, days }) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${title}: ${plural(days, 'day')}`}
      style={styles.streak}
    >
      <Text variant="title">{plural(days, 'day')}</Text>
      <Text variant="caption" tone="muted">
        {title}
      </Text>
    </Card>
  );
}

/** @param {import('../../navigation/routes').ScreenProps<'Progress'>} props */
export function ProgressScreen({ navigation }) {
  const hasPractised = useShownSelector(selectHasPractised);
  const { current, longest } = useShownSelector(selectStreaks);
  const isPremiumOnly = useNeedsPremium()('insights');
  const start = useStartSession();

  return (
    <Screen
      header={<BackHeader title="Progress" onBack={navigation.goBack} />}
      footer={
        <Button
          title="Insights"
          label={isPremiumOnly ? 'Insights, Premium' : 'Insights'}
          icon={isPremiumOnly ? 'lock-closed' : undefined}
          filled={hasPractised}
          onPress={() =>
            navigation.navigate(isPremiumOnly ? 'Paywall' : 'Insights')
          }
        />
      }
    >
      {hasPractised ? (
        <>
          <ButtonRow minWidth={120}>
            <Streak title="Current streak" days={current} />
            <Streak title="Longest streak" days={longest} />
          </ButtonRow>
          <AccuracyLine />
          <AreaBars />
          <WeakestList
            onOpen={itemId => navigation.navigate('Sound', { itemId })}
          />
        </>
      ) : (
        <EmptyState
          icon="stats-chart"
          title="No practice yet"
          detail="Your streak, accuracy and weakest sounds will show here."
        >
          <Button
            title="Start"
            icon="play"
            filled
            onPress={() => start(lessonPlan(LESSONS[0]))}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ streak: { gap: 2 } });
