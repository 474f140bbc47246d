import { use, useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { PressGuard } from './strayPress';
import { MIN_TARGET } from '../look/theme';
import { useKeyboardFocus } from './useKeyboardFocus';

/**
 * The base of every control: it has a name, fits a thumb and shows a press.
 * @param {Omit<import('react-native').PressableProps, 'style' | 'onPress'> & {
 *   label: string,
 *   onPress: () => void,
 *   takesFocus?: boolean,
 *   wary?: boolean,
 *   style?: import('react-native').StyleProp<import('react-native').ViewStyle>,
 * }} props `wary` is for a control that a stray press would cost something.
 */
export function Touchable({
  label,
  onPress,
  takesFocus,
  wary,
  style,
  ...rest
}) {
  const control = useId();
  const { isStray } = use(PressGuard);
  return (
    <Pressable
      role="button"
      aria-label={label}
      ref={useKeyboardFocus(takesFocus)}
      {...rest}
      onPress={event => isStray(control, event, wary) || onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET },
  pressed: { opacity: 0.65 },
});
