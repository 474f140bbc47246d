import { Text } from '../../../components/look/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { aloud } from '../../../components/look/format';
import { themedStyles } from '../../../components/look/theme';

/**
 * How one event went, and what it was wrongly taken for.
 * @typedef {{kind: 'plain' | 'right' | 'wrong', said?: string}} Outcome
 */

const OUTCOMES = {
  plain: { sign: '', spoken: '' },
  right: { sign: '\u00A0✓', spoken: 'right' },
  wrong: { sign: '\u00A0✕', spoken: 'skipped' },
};

/**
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
  const mistake = said && `you said ${said}`;
  const { sign, spoken } = OUTCOMES[kind];
  const tone = sign ? 'onFill' : 'ink';
  return (
    <Touchable
      label={aloud(
        [`Play ${place + 1}: ${label}`, symbol, mistake ?? spoken]
          .filter(Boolean)
          .join(', '),
      )}
      onPress={onPress}
      style={[styles.chip, styles[kind], isShown && styles.shown]}
    >
      <Text
        variant={label.length > 4 ? 'captionBold' : 'label'}
        tone={tone}
        centered
      >
        {label}
        {label.length > 4 && said ? '' : sign}
      </Text>
      <Text
        variant="caption"
        tone={sign ? tone : 'muted'}
        centered
        style={styles.small}
      >
        {symbol}
      </Text>
      {mistake && (
        <Text variant="caption" tone={tone} centered style={styles.small}>
          {mistake}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: 2,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.line,
  },
  plain: {},
  right: { borderColor: colors.right, backgroundColor: colors.right },
  wrong: { borderColor: colors.wrong, backgroundColor: colors.wrong },
  shown: { borderColor: colors.accent },
  small: { fontSize: 11, lineHeight: 14 },
}));
