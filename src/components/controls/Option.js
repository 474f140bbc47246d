import { View } from 'react-native';
import { Icon } from '../look/Icon';
import { Text } from '../look/Text';
import { Touchable } from './Touchable';
import { themedStyles } from '../look/theme';

/**
 * A radio button or a checkbox, drawn as a pill that fills when chosen.
 * @param {object} props
 * @param {'radio' | 'checkbox'} props.role
 * @param {string} props.title
 * @param {boolean} props.checked
 * @param {boolean} [props.locked] Marks it as Premium.
 * @param {boolean} [props.compact] Smaller words, and its signs in the corners, so that three fit across a small phone.
 * @param {() => void} props.onPress
 */
export function Option({ role, title, checked, locked, compact, onPress }) {
  const styles = useStyles();
  const tone = checked ? 'onFill' : 'ink';
  return (
    <Touchable
      role={role}
      label={locked ? `${title}, Premium` : title}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.option, checked && styles.chosen]}
    >
      {checked && (
        <View style={compact && styles.check}>
          <Icon name="checkmark" size={compact ? 13 : 16} tone={tone} />
        </View>
      )}
      <Text
        variant={compact ? 'captionBold' : 'label'}
        tone={tone}
        centered
        style={styles.title}
      >
        {title}
      </Text>
      {locked && (
        <View style={compact && styles.lock}>
          <Icon
            name="lock-closed"
            size={compact ? 10 : 13}
            tone={checked ? tone : 'muted'}
          />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 2,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  check: { position: 'absolute', top: 2, left: 5 },
  lock: { position: 'absolute', top: 3, right: 6 },
  title: { flexShrink: 1 },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
