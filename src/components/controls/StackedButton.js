import { Icon } from '../look/Icon';
import { Text } from '../look/Text';
import { Touchable } from './Touchable';
import { themedStyles } from '../look/theme';

/**
 * An icon above a word, so that several fit across a small phone.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.label] The accessible name, where the title is too short.
 * @param {import('../look/Icon').IconName} props.icon
 * @param {boolean} [props.filled]
 * @param {() => void} props.onPress
 */
export function StackedButton({ title, label = title, icon, filled, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, filled && styles.filled]}
    >
      <Icon name={icon} size={24} tone={filled ? 'onFill' : 'ink'} />
      <Text variant="caption" tone={filled ? 'onFill' : 'muted'} centered>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: { alignItems: 'center', justifyContent: 'center', gap: 3 },
  filled: {
    paddingVertical: 9,
    borderRadius: 14,
    backgroundColor: colors.accent,
  },
}));
