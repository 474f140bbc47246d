import { StyleSheet } from 'react-native';
import { Announced } from '../../../components/feedback/Announced';
import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/layout/ButtonRow';
import { Card } from '../../../components/layout/Card';
import { Icon } from '../../../components/look/Icon';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/look/Text';
import { aloud } from '../../../components/look/format';
import { useIsShort } from '../../../components/layout/useIsShort';
import { getItem } from '../../../redux/catalogue/catalogue';
import { playGuess, playPrompt } from '../../../redux/drill/listening';
import { useAppDispatch } from '../../../redux/app/hooks';
import { scoreOf } from '../../../redux/sessions/session';
import { fullNameOf } from '../../words/tracks';
import { KeyButton } from '../KeyButton';
import { Songs } from '../Songs';
import { ResultKeys } from './ResultKeys';
import { StepByStep } from './StepByStep';
import { explain, wrongGuessIn } from './explain';

const LOOKS = /** @type {const} */ ({
  right: { tone: 'right', icon: 'checkmark-circle' },
  partly: { tone: 'warm', icon: 'remove-circle' },
  wrong: { tone: 'wrong', icon: 'close-circle' },
});

/** @param {import('../../../redux/sessions/session').Attempt[]} attempts */
function verdictOn(attempts) {
  const { correct, answered } = scoreOf({ attempts });
  const name = fullNameOf(getItem(attempts[0].itemId));
  const ofOne = correct ? `Correct: ${name}` : `It was ${name}`;
  return {
    verdict: answered > 1 ? `${correct} of ${answered} right` : ofOne,
    ...LOOKS[correct === answered ? 'right' : correct > 0 ? 'partly' : 'wrong'],
  };
}

/**
 * @param {object} props
 * @param {import('../../../redux/exercises/exercises').Question} props.question
 * @param {import('./explain').Spelling} props.spelling The question's.
 * @param {import('../../../redux/sessions/session').Attempt[]} props.result
 */
export function ResultCard({ question, spelling, result }) {
  const dispatch = useAppDispatch();
  const isShort = useIsShort();
  const answerIds = result.map(attempt => attempt.answerId);
  const wrongIds = wrongGuessIn(question, answerIds);
  const { verdict, tone, icon } = verdictOn(result);
  const explanation = explain(question, spelling, answerIds);
  const { answer, title, notes, difference, marks } = explanation;
  const Notes = marks ? StepByStep : ResultKeys;
  const inWords = difference !== '' && (
    <Text variant={isShort ? 'caption' : 'body'}>{difference}</Text>
  );

  return (
    <>
      <Card style={isShort ? styles.short : styles.tall}>
        <Announced
          message={aloud(`${verdict}. ${title}: ${notes}. ${difference}`)}
        >
          <Row gap={6}>
            <Icon name={icon} size={22} tone={tone} />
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
          {wrongIds && (
            <Button
              title="Your guess"
              label="Play your guess"
              icon="play"
              tone="wrong"
              onPress={() => dispatch(playGuess(wrongIds))}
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
        {question.key && <KeyButton />}
        <Songs item={getItem(result[0].itemId)} question={question} />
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
