import DrawnSlider from '@react-native-community/slider';
import { useRef } from 'react';
import { View } from 'react-native';
import { useWidth } from '../layout/useWidth';

/** @typedef {import('react-native').GestureResponderEvent} Touch */

/** How far a finger moves before it is taken for a drag or a scroll. */
const AXIS_PX = 8;
const THUMB_PX = 20;

/** @type {object} Styles that only a browser has. */
const BROWSER_STYLE = { touchAction: 'pan-y', userSelect: 'none' };

/**
 * The library's slider follows any finger, even one that is scrolling the
 * page. Here it only draws, and the view around it takes the gesture.
 * @param {import('./Slider').SliderProps} props
 */
export function Slider({
  label,
  valueText,
  style,
  onValueChange,
  onSlidingComplete,
  ...slider
}) {
  const { value, minimumValue: min, maximumValue: max } = slider;
  const [width, onLayout] = useWidth();
  const gesture = useRef({ x: 0, y: 0, kind: 'tap' });

  /** @param {Touch} event */
  function valueAt({ nativeEvent: { locationX } }) {
    const along = (locationX - THUMB_PX / 2) / (width - THUMB_PX);
    return min + along * (max - min);
  }

  /** @param {Touch} event */
  function begin({ nativeEvent }) {
    const isMouse = 'type' in nativeEvent && nativeEvent.type === 'mousedown';
    const { pageX: x, pageY: y } = nativeEvent;
    gesture.current = { x, y, kind: isMouse ? 'drag' : 'tap' };
  }

  /** @param {Touch} event */
  function move(event) {
    const { x, y, kind } = gesture.current;
    const across = Math.abs(event.nativeEvent.pageX - x);
    const down = Math.abs(event.nativeEvent.pageY - y);
    if (kind === 'tap' && Math.max(across, down) >= AXIS_PX) {
      gesture.current.kind = across > down ? 'drag' : 'scroll';
    }
    if (gesture.current.kind === 'drag') {
      onValueChange(valueAt(event));
    }
  }

  /** @param {Touch} event */
  function end(event) {
    if (gesture.current.kind !== 'scroll') {
      onSlidingComplete(valueAt(event));
    }
  }

  return (
    <View
      style={[style, BROWSER_STYLE]}
      onLayout={onLayout}
      onStartShouldSetResponderCapture={() => true}
      onResponderTerminationRequest={() => gesture.current.kind !== 'drag'}
      onResponderGrant={begin}
      onResponderMove={move}
      onResponderRelease={end}
    >
      <DrawnSlider
        {...slider}
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        style={style}
      />
    </View>
  );
}
