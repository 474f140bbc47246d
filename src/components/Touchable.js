import { useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { MIN_TARGET } from './theme';
import { useKeyboardFocus } from './useKeyboardFocus';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_DISTANCE = 24;

let lastTap = { control: '', at: -Infinity, x: NaN, y: NaN };

/**
 * Whether a press is the second half of a double tap, landing on whatever the
 * first half brought under the finger. A key press, which has no place or
 * reports 0, never is.
 * @param {string} control
 * @param {import('react-native').GestureResponderEvent | undefined} event
 */
function isStrayTap(control, event) {
  const tap = {
    control,
    at: event?.timeStamp ?? NaN,
    x: event?.nativeEvent?.pageX || NaN,
    y: event?.nativeEvent?.pageY || NaN,
  };
  const isStray =
    control !== lastTap.control &&
    Math.abs(tap.at - lastTap.at) < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP_DISTANCE;
  if (!isStray) {
    lastTap = tap;
  }
  return isStray;
}

/**
 * The base of every control: it has a name, fits a thumb and shows a press.
 * @param {Omit<import('react-native').PressableProps, 'style' | 'onPress'> & {
 *   label: string,
 *   onPress: () => void,
 *   takesFocus?: boolean,
 *   style?: import('react-native').StyleProp<import('react-native').ViewStyle>,
 * }} props
 */
export function Touchable({ label, onPress, takesFocus, style, ...rest }) {
  const control = useId();
  return (
    <Pressable
      role="button"
      aria-label={label}
      ref={useKeyboardFocus(takesFocus)}
      {...rest}
      onPress={event => isStrayTap(control, event) || onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET },
  pressed: { opacity: 0.65 },
});
