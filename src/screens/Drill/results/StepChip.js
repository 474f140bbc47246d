import { Text } from '../../../components/look/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { aloud } from '../../../components/look/format';
import { themedStyles } from '../../../components/look/theme';

const OUTCOMES = {
  plain: { sign: '', spoken: '' },
  right: { sign: '\u00A0✓', spoken: 'right' },
  wrong: { sign: '\u00A0✕', spoken: 'skipped' },
};

/**
 * @param {object} props
 * @param {import('../../../redux/exercises/spelling').Spelling['steps'][number]} props.step
 * @param {number} props.place From 0.
 * @param {import('./explain').Mark} props.mark
 * @param {boolean} props.isShown
 * @param {() => void} props.onPress
 */
export function StepChip({ step, place, mark, isShown, onPress }) {
  const styles = useStyles();
  const { label = '', symbol } = step;
  const { outcome, said } = mark;
  const mistake = said && `you said ${said}`;
  const { sign, spoken } = OUTCOMES[outcome];
  const tone = sign ? 'onFill' : 'ink';
  return (
    <Touchable
      label={aloud(
        [`Play ${place + 1}: ${label}`, symbol, mistake ?? spoken]
          .filter(Boolean)
          .join(', '),
      )}
      onPress={onPress}
      style={[styles.chip, styles[outcome], isShown && styles.shown]}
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
