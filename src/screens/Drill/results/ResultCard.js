import { StyleSheet } from 'react-native';
import { ButtonRow } from '../../../components/layout/ButtonRow';
import { Card } from '../../../components/layout/Card';
import { useIsShort } from '../../../components/layout/useIsShort';
import { Text } from '../../../components/look/Text';
import { useAppDispatch, useAppSelector } from '../../../redux/app/hooks';
import { getItem } from '../../../redux/catalogue/catalogue';
import {
  EXTRA_TAG,
  GUESS_TAG,
  QUESTION_TAG,
  playAnswer,
  playExtra,
  playGuess,
} from '../../../redux/drill/listening';
import { selectExplanation } from '../../../redux/drill/sequel';
import { PlayButton } from '../../shared/PlayButton';
import { useNames } from '../../words/names';
import { KeyButton } from '../KeyButton';
import { Songs } from '../Songs';
import { WordLinks } from '../WordLinks';
import { Verdict } from './Verdict';
import { SHORT_PADDING } from './useResultWidth';
import { VIEWS } from './views';

const GUESS = { title: 'Your guess', label: 'Play your guess' };

/**
 * @param {object} props
 * @param {import('../../../redux/exercises/shapes').Question} props.question
 * @param {import('../../../redux/sessions/session').Attempt[]} props.result
 */
export function ResultCard({ question, result }) {
  const dispatch = useAppDispatch();
  const isShort = useIsShort();
  const names = useNames();
  const facts = useAppSelector(selectExplanation);
  if (!facts) {
    return null;
  }
  const { wordsOf, Figure, guess = GUESS, extra } = VIEWS[facts.view];
  const words = wordsOf(facts, names);
  const difference = words.difference !== '' && (
    <Text variant={isShort ? 'caption' : 'body'}>{words.difference}</Text>
  );

  return (
    <>
      <Card style={isShort ? styles.short : styles.tall}>
        <Verdict
          result={result}
          words={words}
          quality={question.lead?.key.quality}
        />
        <Figure facts={facts} words={words} />
        {!isShort && difference}
        <ButtonRow>
          {facts.hasGuess && (
            <PlayButton
              {...guess}
              tag={GUESS_TAG}
              onPress={() => dispatch(playGuess())}
            />
          )}
          <PlayButton
            title="The answer"
            label="Play the answer"
            tag={QUESTION_TAG}
            onPress={() => dispatch(playAnswer())}
          />
        </ButtonRow>
        {/* After the buttons, so that those stay in view. */}
        {isShort && difference}
        {question.lead && (
          <ButtonRow>
            {facts.extra && extra && (
              <PlayButton
                {...extra}
                tag={EXTRA_TAG}
                onPress={() => dispatch(playExtra())}
              />
            )}
            <KeyButton />
          </ButtonRow>
        )}
        <Songs item={getItem(result[0].itemId)} question={question} />
      </Card>
      <WordLinks />
      {facts.from && (
        <Text variant="caption" tone="muted" centered style={styles.hint}>
          Tap any answer to hear it from {names.note(facts.from)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tall: { paddingVertical: 12, gap: 8 },
  short: { paddingHorizontal: SHORT_PADDING, paddingVertical: 6, gap: 3 },
  hint: { marginTop: 'auto' },
});
