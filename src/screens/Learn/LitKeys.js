import { View } from 'react-native';
import { Keyboard, marked } from '../../components/Keyboard';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import { useIsShort } from '../../components/useIsShort';
import { traitsOf } from '../../redux/catalogue/catalogue';
import { exampleOf } from '../../redux/exercises/exercises';
import { useAppSelector } from '../../redux/hooks';
import { useSoundingStep } from '../useSound';

const NOTE_NAMES = 'C D♭ D E♭ E F G♭ G A♭ A B♭ B'.split(' ');

/** @param {number} midi */
const nameOf = midi => `${NOTE_NAMES[midi % 12]}${Math.floor(midi / 12) - 1}`;

/**
 * A sound's keys and its formula, each lit as it sounds.
 * @param {{item: import('../../redux/catalogue/catalogue').Item}} props
 */
export function LitKeys({ item }) {
  const styles = useStyles();
  const sounding = useSoundingStep(item.id);
  const settings = useAppSelector(state => state.settings);
  const [mode] = traitsOf(item.id).modes;
  const steps = exampleOf({ itemId: item.id, mode }, settings).steps.map(
    step => step.pitches,
  );
  const lit = sounding?.pitches ?? [];
  const { resting, formula, title } = item.numerals
    ? {
        resting: sounding ? [] : steps[0],
        formula: item.numerals,
        title: 'Chords, in C',
      }
    : {
        resting: steps.flat(),
        formula: item.semitones,
        title: 'Semitones above the root',
      };
  /** @param {number} step */
  const isLit = step =>
    item.numerals ? sounding?.index === step : lit.includes(steps[step][0]);

  return (
    <>
      <Keyboard
        label={`Keyboard: ${(sounding ? lit : resting).map(nameOf).join(', ')}`}
        marks={{ ...marked(resting, 'resting'), ...marked(lit, 'sounding') }}
        range={steps.flat()}
        height={useIsShort() ? 72 : 110}
      />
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
            <Text
              variant="label"
              tone={isLit(step) ? 'onFill' : 'ink'}
              centered
            >
              {term}
            </Text>
          </View>
        ))}
      </View>
    </>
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
