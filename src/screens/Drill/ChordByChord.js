import { StyleSheet, View } from 'react-native';
import { Keyboard, marked } from '../../components/Keyboard';
import { Text } from '../../components/Text';
import { useIsShort } from '../../components/useIsShort';
import { getItem } from '../../redux/catalogue/catalogue';
import { QUESTION_TAG } from '../../redux/drill/drillThunks';
import { useSoundingStep } from '../useSound';

/**
 * A progression's chords, each with its numeral, and the guess's where that differs.
 * @param {{question: import('../../redux/exercises/exercises').Question, wrongId: string | null}} props
 */
export function ChordByChord({ question, wrongId }) {
  const height = useIsShort() ? 28 : 38;
  const sounding = useSoundingStep(QUESTION_TAG);
  const chords = question.steps.map(step => step.pitches);
  const { numerals = [] } = getItem(question.parts[0].itemId);
  const guessed = (wrongId && getItem(wrongId).numerals) || numerals;
  return (
    <View style={styles.grid}>
      {chords.map((pitches, i) => (
        <View key={i} style={styles.chord}>
          <Text variant="caption" tone="muted">
            {i + 1}. <Text variant="captionBold">{numerals[i]}</Text>
            {guessed[i] !== numerals[i] && (
              <Text variant="caption" tone="wrong">
                {` not\u00A0${guessed[i]}`}
              </Text>
            )}
          </Text>
          <Keyboard
            label={`Keyboard: chord ${i + 1}`}
            marks={marked(
              pitches,
              sounding?.index === i ? 'sounding' : 'right',
            )}
            range={chords.flat()}
            height={height}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4 },
  chord: { flexGrow: 1, flexBasis: '45%', justifyContent: 'flex-end', gap: 2 },
});
