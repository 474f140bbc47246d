import { StyleSheet } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Icon } from '../../components/look/Icon';
import { Moment } from '../../components/feedback/Moment';
import { Fill } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { useAppSelector } from '../../redux/app/hooks';
import {
  selectAnsweredToday,
  selectStreaks,
} from '../../redux/progress/progressSelectors';
import { STREAK_ANSWERS } from '../../redux/progress/streak';

/** @param {{session: import('../../redux/sessions/session').Session}} props */
export function GoalCard({ session }) {
  const streak = useAppSelector(state => selectStreaks(state).current);
  const answered = useAppSelector(selectAnsweredToday);
  const goal = useAppSelector(state => state.settings.dailyGoal);
  const today = useAppSelector(state => state.today);
  const added = session.attempts.filter(({ date }) => date === today).length;
  const isMet = answered >= goal;
  const toGo = STREAK_ANSWERS - answered;
  return (
    <Card accessible style={styles.card}>
      <Moment isEarned={isMet && answered - added < goal} beat={6}>
        <Icon name="flame" size={26} tone={streak > 0 ? 'warm' : 'muted'} />
      </Moment>
      <Fill>
        <Text variant="label">
          {streak === 0
            ? `${toGo} more to start a streak`
            : `${streak}-day streak${toGo > 0 ? ` · ${toGo} more to keep it` : ''}`}
        </Text>
        <Text variant="caption" tone="muted">
          {isMet ? 'Goal met' : 'Goal'}: {answered} of {goal} today
        </Text>
      </Fill>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 12 },
});
