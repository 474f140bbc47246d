import { View } from 'react-native';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import { spell } from '../../redux/exercises/spelling';
import { useSoundingStep } from '../useSound';

/**
 * A sound's formula, each term lit as it sounds.
 * @param {object} props
 * @param {import('../../redux/catalogue/catalogue').Item} props.item
 * @param {import('../../redux/exercises/exercises').Question} props.example
 */
export function Formula({ item, example }) {
  const styles = useStyles();
  const sounding = useSoundingStep();
  const spelling = spell(example);
  const { steps } = spelling;
  const hasChords = steps[0].symbol !== undefined;
  const [title, formula] = hasChords
    ? [`Chords, in ${spelling.from}`, steps.map(step => step.label)]
    : ['Semitones above the root', item.semitones];
  /** @param {number} step */
  const isLit = step =>
    hasChords
      ? sounding?.index === step
      : sounding?.pitches.includes(steps[step].notes[0].midi);

  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${formula.join(', ')}`}
      style={styles.formula}
    >
      <Text variant="caption" tone="muted" style={styles.title}>
        {title}
      </Text>
      {formula.map((term, step) => (
        <View key={step} style={[styles.term, isLit(step) && styles.lit]}>
          <Text variant="label" tone={isLit(step) ? 'onFill' : 'ink'} centered>
            {term}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  formula: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  title: { width: '100%' },
  term: {
    flexGrow: 1,
    paddingHorizontal: 4,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colors.background,
  },
  lit: { backgroundColor: colors.accent },
}));
