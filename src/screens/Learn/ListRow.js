import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/look/Text';
import { themedStyles } from '../../components/look/theme';

/**
 * One line of Learn's lists, which opens a page.
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.title
 * @param {string} [props.symbol]
 * @param {string} props.caption
 * @param {() => void} props.onPress
 */
export function ListRow({ label, title, symbol, caption, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      accessibilityHint={caption}
      onPress={onPress}
      style={styles.row}
    >
      <Text variant="label">{title}</Text>
      {symbol !== undefined && (
        <Text variant="label" tone="accent">
          {symbol}
        </Text>
      )}
      {caption !== '' && (
        <Text variant="caption" tone="muted" style={styles.caption}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'center',
    columnGap: 12,
    rowGap: 2,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  caption: { width: '100%' },
}));
