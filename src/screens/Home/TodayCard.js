import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Icon } from '../../components/look/Icon';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { plural } from '../../components/look/format';
import {
  selectAnsweredToday,
  selectStreaks,
} from '../../redux/progress/progressSelectors';
import { STREAK_ANSWERS } from '../../redux/progress/streak';
import { useShownSelector } from '../shared/useShownSelector';

/**
 * The goal and the streak have different thresholds, so this says where each stands.
 * @param {number} answered
 * @param {number} goal
 * @param {number} streak
 */
function encouragement(answered, goal, streak) {
  if (answered < STREAK_ANSWERS) {
    const aim = streak > 0 ? 'keep your streak' : 'start a streak';
    return answered === 0
      ? `${STREAK_ANSWERS} answers a day ${aim}`
      : `${plural(STREAK_ANSWERS - answered, 'more answer')} to ${aim}`;
  }
  return answered < goal
    ? 'Your streak is safe today'
    : 'Goal met, and your streak is safe';
}

export function TodayCard() {
  const streak = useShownSelector(state => selectStreaks(state).current);
  const answered = useShownSelector(selectAnsweredToday);
  const goal = useShownSelector(state => state.settings.dailyGoal);
  const flexBasis = 140 * useWindowDimensions().fontScale;
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={`Streak: ${plural(streak, 'day')}`}
      >
        <Row gap={4}>
          <Icon name="flame" size={22} tone={streak > 0 ? 'warm' : 'muted'} />
          <Text variant="display">{streak}</Text>
        </Row>
        <Text variant="caption" tone="muted">
          day streak
        </Text>
      </View>
      <View style={[styles.today, { flexBasis }]}>
        <Row
          spread
          accessible
          role="group"
          aria-label={`Today: ${answered} of ${goal}`}
        >
          <Text variant="label">Today</Text>
          <Text variant="caption" tone="muted">
            {answered} of {goal}
          </Text>
        </Row>
        <ProgressBar
          fraction={answered / goal}
          tone={answered < goal ? 'accent' : 'right'}
        />
        <Text variant="caption" tone="muted">
          {encouragement(answered, goal, streak)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 20,
  },
  today: { flexGrow: 1, flexShrink: 1, gap: 6 },
});
