import { StyleSheet } from 'react-native';
import { Announced } from '../../../components/Announced';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { aloud } from '../../../components/format';
import { useIsShort } from '../../../components/useIsShort';
import { getItem } from '../../../redux/catalogue/catalogue';
import { playAnswers, playPrompt } from '../../../redux/drill/drillThunks';
import { useAppDispatch } from '../../../redux/hooks';
import { Songs } from '../Songs';
import { ResultKeys } from './ResultKeys';
import { StepByStep } from './StepByStep';
import { explain } from './explain';

/**
 * @param {object} props
 * @param {import('../../../redux/exercises/exercises').Question} props.question
 * @param {import('../../../redux/sessions/session').Attempt[]} props.result
 */
export function ResultCard({ question, result }) {
  const dispatch = useAppDispatch();
  const isShort = useIsShort();
  const [{ itemId, correct, answerId }] = result;
  const item = getItem(itemId);
  const wrongId = correct ? null : answerId;
  const verdict = correct ? `Correct: ${item.name}` : `It was ${item.name}`;
  const tone = correct ? 'right' : 'wrong';
  const explanation = explain(question, wrongId);
  const { answer, title, notes, difference } = explanation;
  const Notes = answer.steps[0].label ? StepByStep : ResultKeys;
  const inWords = Notes === ResultKeys && difference !== '' && (
    <Text variant={isShort ? 'caption' : 'body'}>{difference}</Text>
  );

  return (
    <>
      <Card style={isShort ? styles.short : styles.tall}>
        <Announced
          message={aloud(`${verdict}. ${title}: ${notes}. ${difference}`)}
        >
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
        <Notes explanation={explanation} />
        {!isShort && inWords}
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
        {/* After the buttons, so that those stay in view. */}
        {isShort && inWords}
        <Songs item={item} question={question} />
      </Card>
      <Text variant="caption" tone="muted" centered style={styles.hint}>
        Tap any answer to hear it from {answer.from}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  tall: { paddingVertical: 12, gap: 8 },
  short: { paddingHorizontal: 10, paddingVertical: 6, gap: 3 },
  shortTitle: { fontSize: 18, lineHeight: 24 },
  hint: { marginTop: 'auto' },
});
