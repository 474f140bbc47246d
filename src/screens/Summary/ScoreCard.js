import { StyleSheet } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Disc } from '../../components/look/Disc';
import { Moment } from '../../components/feedback/Moment';
import { Stars } from '../../components/feedback/Stars';
import { Text } from '../../components/look/Text';
import { percent } from '../../components/look/format';
import { useIsShort } from '../../components/layout/useIsShort';
import { scoreOf } from '../../redux/sessions/session';
import { useNames } from '../words/names';

const VERDICTS = /** @type {const} */ ({
  passed: { title: 'Lesson passed', tone: 'right' },
  failed: { title: 'Not there yet', tone: 'ink' },
  standing: { title: 'Your pass stands', tone: 'right' },
  practice: { title: 'Practice done', tone: 'accent' },
});

/**
 * @param {object} props
 * @param {import('../../redux/drill/drillSlice').Run} props.run
 * @param {import('../../redux/progress/outcome').LessonOutcome | null} props.outcome
 */
export function ScoreCard({ run: { session, plan, lessonsBefore }, outcome }) {
  const isShort = useIsShort();
  const { correct, answered, accuracy } = scoreOf(session);
  const names = useNames();
  const before = outcome && lessonsBefore[outcome.lesson.id];
  const best =
    before?.passedAt && accuracy < before.bestAccuracy
      ? before.bestAccuracy
      : null;
  const verdict = best ? 'standing' : outcome?.isPassed ? 'passed' : 'failed';
  const subject = outcome ? names.title(outcome.lesson) : plan.title;
  const { title, tone } = VERDICTS[outcome ? verdict : 'practice'];
  const beaten = outcome?.beaten ?? null;
  return (
    <Card style={[styles.card, isShort && styles.short]}>
      {outcome ? (
        <Stars count={outcome.stars} size={isShort ? 32 : 44} justEarned />
      ) : (
        <Disc icon="musical-notes" fill={tone} size={isShort ? 40 : 56} />
      )}
      <Text variant="title" tone={tone} centered>
        {title}
      </Text>
      {subject && (
        <Text variant="caption" tone="muted" centered>
          {subject}
        </Text>
      )}
      <Moment isEarned={beaten !== null} beat={4} swell={1.15}>
        <Text variant="score" centered maxFontSizeMultiplier={1.25}>
          {correct} of {answered}
        </Text>
      </Moment>
      <Text tone="muted" centered>
        {percent(accuracy)}
        {beaten === null
          ? ' accuracy'
          : ` · your best here, up from ${percent(beaten)}`}
      </Text>
      {best && (
        <Text tone="muted" centered>
          Your best here is still {percent(best)}
        </Text>
      )}
      {verdict === 'failed' && outcome && (
        <Text tone="muted" centered>
          {outcome.correctToPass - correct} more would pass
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 4, paddingVertical: 20 },
  short: { gap: 0, paddingVertical: 12 },
});
