import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Disc } from '../../components/Disc';
import { Text } from '../../components/Text';
import { percent } from '../../components/format';
import { scoreOf } from '../../redux/sessions/session';

const VERDICTS = /** @type {const} */ ({
  passed: { title: 'Lesson passed', icon: 'checkmark', fill: 'right' },
  failed: { title: 'Below the pass mark', icon: 'barbell', fill: 'warm' },
  practice: { title: 'Practice done', icon: 'musical-notes', fill: 'accent' },
});

/**
 * @param {object} props
 * @param {import('../../redux/sessions/session').Session} props.session
 * @param {ReturnType<typeof import('../../redux/progress/path').lessonOutcome>} props.outcome
 */
export function ScoreCard({ session, outcome }) {
  const { correct, answered, accuracy } = scoreOf(session);
  const { title, icon, fill } = VERDICTS[outcome?.verdict ?? 'practice'];
  return (
    <Card style={styles.card}>
      <Disc icon={icon} fill={fill} size={64} />
      <Text variant="title" tone={fill} centered style={styles.verdict}>
        {title}
      </Text>
      {outcome && (
        <Text variant="caption" tone="muted" centered>
          {outcome.lesson.title}
        </Text>
      )}
      <Text variant="score" centered style={styles.verdict}>
        {correct} of {answered}
      </Text>
      <Text tone="muted" centered>
        {percent(accuracy)} accuracy
        {outcome?.verdict === 'failed' &&
          ` · You need ${outcome.correctToPass} to pass`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 2, paddingVertical: 24 },
  verdict: { marginTop: 10 },
});
