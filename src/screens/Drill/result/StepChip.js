import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { aloud } from '../../../components/format';
import { themedStyles } from '../../../components/theme';
import { useIsLargeText } from '../../../components/useIsLargeText';

/**
 * @param {object} props
 * @param {import('../../../redux/exercises/spelling').Spelling['steps'][number]} props.step
 * @param {number} props.place From 0.
 * @param {string} [props.said] What it was wrongly taken for.
 * @param {boolean} props.isShown
 * @param {() => void} props.onPress
 */
export function StepChip({ step, place, said, isShown, onPress }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { label = '', symbol } = step;
  const mistake = said && `you said ${said}`;
  const tone = said ? 'onFill' : 'ink';
  return (
    <Touchable
      label={aloud(
        [`Play ${place + 1}: ${label}`, symbol, mistake]
          .filter(Boolean)
          .join(', '),
      )}
      onPress={onPress}
      style={[
        styles.chip,
        isLargeText && styles.wide,
        said ? styles.wrong : null,
        isShown && styles.shown,
      ]}
    >
      <Text
        variant={label.length > 4 ? 'captionBold' : 'label'}
        tone={tone}
        centered
      >
        {label}
      </Text>
      <Text
        variant="caption"
        tone={said ? tone : 'muted'}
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
    flexBasis: '21%',
    justifyContent: 'center',
    paddingVertical: 2,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.line,
  },
  wide: { flexBasis: '45%' },
  wrong: { borderColor: colors.wrong, backgroundColor: colors.wrong },
  shown: { borderColor: colors.accent },
  small: { fontSize: 11, lineHeight: 14 },
}));
