import { View } from 'react-native';
import { Text } from '../../components/look/Text';
import { aloud, capitalised } from '../../components/look/format';
import { themedStyles } from '../../components/look/theme';
import { useSoundingEvent } from '../shared/useSound';
import { formulaOf } from './formulaOf';
import { useNames } from '../words/names';

/**
 * A sound's formula over what each term comes to, lit as it sounds.
 * @param {object} props
 * @param {import('../../redux/catalogue/catalogue').Item} props.item
 * @param {import('../../redux/exercises/shapes').Question} props.example
 */
export function Formula({ item, example }) {
  const styles = useStyles();
  const sounding = useSoundingEvent();
  const formula = formulaOf(item, example, useNames());
  if (!formula) {
    return null;
  }
  const { title, meaning, terms } = formula;
  const taught = terms.map(term => term.taught).join(', ');
  const meant = terms.map(term => term.meant).join(', ');

  return (
    <View
      accessible
      role="group"
      aria-label={aloud(
        `${title}: ${taught}. ${capitalised(meaning)}: ${meant}`,
      )}
      style={styles.formula}
    >
      <Text variant="caption" tone="muted" style={styles.title}>
        {title}, with {meaning}
      </Text>
      {terms.map((term, place) => {
        // A key's own chords come before event 0, and light nothing.
        const isLit =
          sounding !== null &&
          sounding.index >= 0 &&
          (term.midi === undefined
            ? sounding.index === term.event
            : sounding.pitches.includes(term.midi));
        return (
          <View key={place} style={[styles.term, isLit && styles.lit]}>
            <Text variant="label" tone={isLit ? 'onFill' : 'ink'} centered>
              {term.taught}
            </Text>
            <Text variant="caption" tone={isLit ? 'onFill' : 'muted'} centered>
              {term.meant}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  formula: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  title: { width: '100%' },
  term: {
    flexGrow: 1,
    minWidth: 28,
    paddingHorizontal: 4,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colors.background,
  },
  lit: { backgroundColor: colors.accent },
}));
