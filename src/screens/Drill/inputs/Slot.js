import { View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Text } from '../../../components/look/Text';
import { themedStyles } from '../../../components/look/theme';
import { useAppDispatch, useAppSelector } from '../../../redux/app/hooks';
import { slotChosen } from '../../../redux/drill/drillSlice';

/**
 * One place of a line, to tap and fill.
 * @param {object} props
 * @param {number} props.place
 * @param {string} props.name
 * @param {string} [props.holds] For a screen reader, once it is filled.
 * @param {(tone: 'ink' | 'accent') => import('react').ReactNode} props.children What it shows then.
 */
export function Slot({ place, name, holds, children }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isNext = useAppSelector(state => state.drill.slots.cursor === place);
  return (
    <Touchable
      label={`${name}: ${holds ?? 'empty'}${isNext ? ', chosen' : ''}`}
      onPress={() => dispatch(slotChosen(place))}
      style={styles.target}
    >
      <View
        style={[
          styles.slot,
          Boolean(holds) && styles.filled,
          isNext && styles.next,
        ]}
      >
        {holds ? (
          children(isNext ? 'ink' : 'accent')
        ) : (
          <Text variant="label">{isNext ? '?' : ' '}</Text>
        )}
      </View>
    </Touchable>
  );
}

/** @param {{name: string, label: string}} props */
export function GivenSlot({ name, label }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${name} is given: the tonic`}
      style={styles.target}
    >
      <View style={styles.slot}>
        <Text variant="label" tone="muted">
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  target: { flexGrow: 1, padding: 2 },
  slot: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 10,
    borderTopRightRadius: 10,
    borderWidth: 2,
    borderColor: 'transparent',
    borderBottomColor: colors.muted,
    backgroundColor: `${colors.line}66`,
  },
  filled: { borderBottomColor: colors.accent, backgroundColor: colors.surface },
  next: {
    borderColor: colors.accent,
    borderBottomColor: colors.accent,
    backgroundColor: `${colors.accent}33`,
  },
}));
