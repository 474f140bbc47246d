import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Dialog } from '../../components/layout/Dialog';
import { Text } from '../../components/look/Text';
import { percent } from '../../components/look/format';
import { PASS_ACCURACY } from '../../redux/progress/tally';
import { useNames } from '../words/names';

/**
 * @param {object} props
 * @param {import('../../redux/catalogue/lessons').Lesson} props.lesson
 * @param {boolean} props.needsPremium
 * @param {() => void} props.onSkip
 * @param {() => void} props.onDismiss
 */
export function SkipAheadDialog({ lesson, needsPremium, onSkip, onDismiss }) {
  return (
    <Dialog title={useNames().title(lesson)} onDismiss={onDismiss}>
      <Text tone="muted">
        Score {percent(PASS_ACCURACY)} to pass it now and skip the lessons
        before it. A lower score unlocks nothing, and counts as practice.
      </Text>
      {needsPremium && (
        <Text variant="captionBold" tone="accent">
          This lesson needs Premium.
        </Text>
      )}
      <ButtonRow>
        <Button title="Not now" onPress={onDismiss} />
        <Button title="Skip ahead" filled takesFocus wary onPress={onSkip} />
      </ButtonRow>
    </Dialog>
  );
}
