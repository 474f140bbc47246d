import { StyleSheet } from 'react-native';
import { Icon } from '../look/Icon';
import { Text } from '../look/Text';
import { Touchable } from './Touchable';
import { useColors } from '../look/theme';

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.label] The accessible name, where the title is too short.
 * @param {() => void} props.onPress
 * @param {import('../look/Icon').IconName} [props.icon]
 * @param {import('../look/theme').Tone} [props.tone] Of the text, or of the fill if filled.
 * @param {boolean} [props.filled]
 * @param {boolean} [props.isLit] What it plays is sounding.
 * @param {boolean} [props.disabled]
 * @param {boolean} [props.takesFocus]
 * @param {boolean} [props.wary] See `Touchable`.
 */
export function Button({
  title,
  label = title,
  onPress,
  icon,
  filled,
  isLit,
  tone = filled || isLit ? 'accent' : 'ink',
  disabled,
  takesFocus,
  wary,
}) {
  const colors = useColors();
  const textTone = filled ? 'onFill' : tone;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      takesFocus={takesFocus}
      wary={wary}
      style={[
        styles.button,
        filled
          ? { backgroundColor: colors[tone], borderColor: colors[tone] }
          : {
              backgroundColor: colors.surface,
              borderColor: isLit ? colors.accent : colors.line,
            },
        disabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={18} tone={textTone} />}
      <Text variant="label" tone={textTone} centered>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 5,
    paddingVertical: 6,
    borderRadius: 14,
    borderWidth: 1,
  },
  disabled: { opacity: 0.35 },
});
