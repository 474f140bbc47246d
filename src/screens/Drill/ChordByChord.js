import { StyleSheet, View } from 'react-native';
import { Keyboard, marked } from '../../components/Keyboard';
import { Text } from '../../components/Text';
import { useIsShort } from '../../components/useIsShort';
import { getItem, numeralsOf } from '../../redux/catalogue/catalogue';
import { stepsOf } from '../../redux/exercises/notes';
import { useSoundingStep } from '../useSound';

/**
 * A progression's chords, each with its numeral, and the guess's where that differs.
 * @param {{prompt: import('../../redux/exercises/notes').Prompt, wrongId: string | null}} props
 */
export function ChordByChord({ prompt, wrongId }) {
  const height = useIsShort() ? 28 : 38;
  const sounding = useSoundingStep(prompt.itemId);
  const chords = stepsOf(prompt);
  const numerals = numeralsOf(getItem(prompt.itemId));
  const guessed = wrongId ? numeralsOf(getItem(wrongId)) : numerals;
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
