import NativeSlider from '@react-native-community/slider';
import { View } from 'react-native';

/**
 * @typedef {import('@react-native-community/slider').SliderProps & {
 *   label: string,
 *   valueText: string,
 *   value: number,
 *   step: number,
 *   minimumValue: number,
 *   maximumValue: number,
 *   onValueChange: (value: number) => void,
 *   onSlidingComplete: (value: number) => void,
 * }} SliderProps The two callbacks may be given a value between steps or past an end.
 */

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * A screen reader gets the view around the library's slider, which passes on
 * neither `aria-value*` nor `onAccessibilityAction`.
 * @param {SliderProps} props
 */
export function Slider({ label, valueText, style, ...slider }) {
  const { value, step, onSlidingComplete } = slider;
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      // Text alone, since a phone takes only whole numbers for `now`.
      accessibilityValue={{ text: valueText }}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onSlidingComplete(value + (actionName === 'increment' ? step : -step))
      }
      style={style}
    >
      <NativeSlider
        {...slider}
        tapToSeek
        importantForAccessibility="no"
        style={style}
      />
    </View>
  );
}
