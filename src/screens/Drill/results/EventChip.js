import { Touchable } from '../../../components/controls/Touchable';
import { Text } from '../../../components/look/Text';
import { aloud } from '../../../components/look/format';
import { themedStyles } from '../../../components/look/theme';

/**
 * How one event went, and what it was wrongly taken for.
 * @typedef {{kind: 'plain' | 'right' | 'wrong', said?: string}} Outcome
 */

const SPOKEN = { plain: '', right: 'right', wrong: 'skipped' };

/**
 * What was played, in plain ink, over how it was answered.
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.symbol
 * @param {number} props.place From 0.
 * @param {Outcome} props.outcome
 * @param {boolean} props.isShown
 * @param {() => void} props.onPress
 */
export function EventChip({ label, symbol, place, outcome, isShown, onPress }) {
  const styles = useStyles();
  const { kind, said } = outcome;
  const verdict = said ? `you said ${said}` : SPOKEN[kind];
  return (
    <Touchable
      label={aloud(
        [`Play ${place + 1}: ${label}`, symbol, verdict]
          .filter(Boolean)
          .join(', '),
      )}
      onPress={onPress}
      style={[styles.chip, isShown && styles.shown]}
    >
      <Text variant={label.length > 5 ? 'captionBold' : 'label'} centered>
        {label}
      </Text>
      <Text variant="caption" tone="muted" centered style={styles.small}>
        {symbol}
      </Text>
      {kind !== 'plain' && (
        <Text variant="captionBold" tone={kind} centered style={styles.small}>
          {kind === 'right' ? '✓' : `✕ ${said ?? ''}`.trim()}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  chip: {
    flexGrow: 1,
    paddingVertical: 3,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.line,
  },
  shown: { borderColor: colors.accent },
  small: { fontSize: 12, lineHeight: 14 },
}));
