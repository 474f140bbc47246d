import { useMemo } from 'react';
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
import { explain } from '../../../redux/exercises/exercises';
import { useAppDispatch, useAppSelector } from '../../../redux/app/hooks';
import { scoreOf } from '../../../redux/sessions/session';
import { noteName } from '../../words/notes';
import { fullNameOf } from '../../words/soundNames';
import { KeyButton } from '../KeyButton';
import { Songs } from '../Songs';
import { VIEWS } from './views';

const LOOKS = /** @type {const} */ ({
  right: { tone: 'right', icon: 'checkmark-circle' },
  partly: { tone: 'warm', icon: 'remove-circle' },
  wrong: { tone: 'wrong', icon: 'close-circle' },
});

/** @param {import('../../../redux/sessions/session').Attempt[]} attempts */
function verdictOn(attempts) {
  const { correct, answered } = scoreOf({ attempts });
  const name = fullNameOf(getItem(attempts[0].itemId));
  return {
    ofOne: correct ? `Correct: ${name}` : `It was ${name}`,
    ...LOOKS[correct === answered ? 'right' : correct > 0 ? 'partly' : 'wrong'],
  };
}

/**
 * @param {object} props
 * @param {import('../../../redux/exercises/shapes').Question} props.question
 * @param {import('../../../redux/sessions/session').Attempt[]} props.result
 */
export function ResultCard({ question, result }) {
  const dispatch = useAppDispatch();
  const isShort = useIsShort();
  const response = useAppSelector(state => state.drill.response);
  const facts = useMemo(
    () => explain(question, response),
    [question, response],
  );
  const { wordsOf, Figure } = VIEWS[facts.view];
  const words = wordsOf(facts);
  const { ofOne, tone, icon } = verdictOn(result);
  const { verdict = ofOne, title, notes, difference } = words;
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
        <Figure facts={facts} words={words} />
        {!isShort && inWords}
        <ButtonRow>
          {facts.hasGuess && (
            <Button
              title="Your guess"
              label="Play your guess"
              icon="play"
              tone="wrong"
              onPress={() => dispatch(playGuess())}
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
        {question.lead && <KeyButton />}
        <Songs item={getItem(result[0].itemId)} question={question} />
      </Card>
      {facts.from && (
        <Text variant="caption" tone="muted" centered style={styles.hint}>
          Tap any answer to hear it from {noteName(facts.from)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tall: { paddingVertical: 12, gap: 8 },
  short: { paddingHorizontal: 10, paddingVertical: 6, gap: 3 },
  shortTitle: { fontSize: 18, lineHeight: 24 },
  hint: { marginTop: 'auto' },
});
