import { Disc } from '../../components/look/Disc';
import { Fill } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { Touchable } from '../../components/controls/Touchable';
import { GUTTER, RADIUS, themedStyles } from '../../components/look/theme';
import { useIsShort } from '../../components/layout/useIsShort';

/**
 * A card that starts a session with one tap.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.lead] A line above the title.
 * @param {string} props.title
 * @param {string} props.detail
 * @param {boolean} props.isMain Whether it is the screen's main action.
 * @param {boolean} [props.isLocked]
 * @param {() => void} props.onPress
 */
export function StartCard({
  label,
  lead,
  title,
  detail,
  isMain,
  isLocked,
  onPress,
}) {
  const styles = useStyles();
  const isShort = useIsShort();
  const minorTone = isMain ? 'onFill' : 'muted';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[
        styles.card,
        isMain ? styles.main : styles.minor,
        isShort && styles.short,
      ]}
    >
      <Fill style={isMain && !isShort && styles.airy}>
        {lead && (
          <Text variant="caption" tone={minorTone}>
            {lead}
          </Text>
        )}
        <Text
          variant={isMain ? 'title' : 'label'}
          tone={isMain ? 'onFill' : 'ink'}
        >
          {title}
        </Text>
        <Text variant="caption" tone={minorTone}>
          {detail}
        </Text>
      </Fill>
      <Disc
        icon={isLocked ? 'lock-closed' : 'play'}
        fill={isMain ? 'onFill' : 'accent'}
        tone={isMain ? 'accent' : 'onFill'}
        size={isMain && !isShort ? 56 : 44}
      />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: GUTTER,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  main: {
    paddingVertical: 20,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  minor: { borderColor: colors.line, backgroundColor: colors.surface },
  short: { paddingVertical: 10 },
  airy: { gap: 6 },
}));
