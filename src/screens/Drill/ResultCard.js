import { StyleSheet } from 'react-native';
import { Announced } from '../../components/Announced';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Keyboard } from '../../components/Keyboard';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { plural } from '../../components/format';
import { useIsShort } from '../../components/useIsShort';
import { getItem, hookText, spanOf } from '../../redux/catalogue/catalogue';
import { playGuess, playPrompt } from '../../redux/drill/drillThunks';
import { useAppDispatch } from '../../redux/hooks';
import { guessPrompt, pitchesOf } from '../../redux/playback/notes';

/** @param {{attempt: import('../../redux/drill/session').Attempt}} props */
export function ResultCard({ attempt }) {
  const dispatch = useAppDispatch();
  const isShort = useIsShort();
  const { correct, answerId } = attempt;
  const item = getItem(attempt.itemId);
  const wrongId = correct ? null : answerId;
  const verdict = correct ? `Correct: ${item.name}` : `It was ${item.name}`;
  const tone = correct ? 'right' : 'wrong';
  /** @param {string} id */
  const distance = id => plural(spanOf(getItem(id)), 'semitone');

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
      <Keyboard
        label={`Keyboard: the notes are ${distance(item.id)} apart${
          wrongId ? `, and your guess is ${distance(wrongId)}` : ''
        }`}
        right={pitchesOf(attempt)}
        wrong={wrongId ? pitchesOf(guessPrompt(attempt, wrongId)) : []}
        height={isShort ? 44 : 68}
      />
      <Row gap={6}>
        <Icon name="musical-notes" size={15} tone="muted" />
        <Text variant="caption" tone="muted">
          {hookText(item, attempt.mode)}
        </Text>
      </Row>
      <ButtonRow>
        {wrongId && (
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
    </Card>
  );
}

const styles = StyleSheet.create({
  short: { padding: 10, gap: 6 },
  shortTitle: { fontSize: 18, lineHeight: 24 },
});
