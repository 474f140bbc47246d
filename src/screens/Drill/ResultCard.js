import { StyleSheet } from 'react-native';
import { Announced } from '../../components/Announced';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsShort } from '../../components/useIsShort';
import { getItem, hookText, traitsOf } from '../../redux/catalogue/catalogue';
import { playAnswers, playPrompt } from '../../redux/drill/drillThunks';
import { useAppDispatch } from '../../redux/hooks';
import { ChordByChord } from './ChordByChord';
import { ResultKeys } from './ResultKeys';

const NOTES_BY_FORM = {
  distance: ResultKeys,
  stack: ResultKeys,
  sequence: ChordByChord,
};

/**
 * @param {object} props
 * @param {import('../../redux/exercises/exercises').Question} props.question
 * @param {import('../../redux/sessions/session').Attempt} props.attempt
 */
export function ResultCard({ question, attempt }) {
  const dispatch = useAppDispatch();
  const isShort = useIsShort();
  const mayScroll = useIsLargeText() || isShort;
  const { correct, answerId } = attempt;
  const item = getItem(attempt.itemId);
  const wrongId = correct ? null : answerId;
  const verdict = correct ? `Correct: ${item.name}` : `It was ${item.name}`;
  const tone = correct ? 'right' : 'wrong';
  const Notes = NOTES_BY_FORM[traitsOf(item.id).form];
  const hook = (
    <Row gap={6}>
      <Icon name="musical-notes" size={15} tone="muted" />
      <Text variant="caption" tone="muted">
        {hookText(item, question.mode)}
      </Text>
    </Row>
  );

  return (
    <Card style={isShort && styles.short}>
      <Announced message={verdict}>
        <Row gap={6}>
          <Icon
            name={correct ? 'checkmark-circle' : 'close-circle'}
            size={22}
            tone={tone}
          />
          <Text
            variant="title"
            tone={tone}
            style={isShort && styles.shortTitle}
          >
            {verdict}
          </Text>
        </Row>
      </Announced>
      <Notes question={question} wrongId={wrongId} />
      {!mayScroll && hook}
      <ButtonRow>
        {wrongId && (
          <Button
            title="Your guess"
            label="Play your guess"
            icon="play"
            tone="wrong"
            onPress={() => dispatch(playAnswers([wrongId]))}
          />
        )}
        <Button
          title="The answer"
          label="Play the answer"
          icon="play"
          tone="right"
          onPress={() => dispatch(playPrompt())}
        />
      </ButtonRow>
      {/* Last, so that the buttons stay in view. */}
      {mayScroll && hook}
    </Card>
  );
}

const styles = StyleSheet.create({
  short: { paddingHorizontal: 10, paddingVertical: 8, gap: 4 },
  shortTitle: { fontSize: 18, lineHeight: 24 },
});
