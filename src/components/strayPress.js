const DOUBLE_TAP_MS = 300;
/** Past the slowest double tap that a system counts as one. */
const SLOW_DOUBLE_PRESS_MS = 600;
const DOUBLE_TAP_DISTANCE = 24;

let last = { control: '', at: -Infinity, x: NaN, y: NaN };

/**
 * Whether a press is the second half of a double one, landing on whatever the
 * first half brought under the finger. A wary control waits longer, and also
 * counts a second key press, since the focus moves to it by itself.
 * @param {string} control
 * @param {import('react-native').GestureResponderEvent | undefined} event
 * @param {boolean} [isWary]
 */
export function isStrayPress(control, event, isWary) {
  // A key press has no place, or reports 0.
  const press = {
    control,
    at: event?.timeStamp ?? NaN,
    x: event?.nativeEvent?.pageX || NaN,
    y: event?.nativeEvent?.pageY || NaN,
  };
  const isNear =
    Math.hypot(press.x - last.x, press.y - last.y) < DOUBLE_TAP_DISTANCE;
  const areKeys = Number.isNaN(press.x) && Number.isNaN(last.x);
  const apartMs = Math.abs(press.at - last.at);
  const isStray =
    control !== last.control &&
    (isWary
      ? (isNear || areKeys) && apartMs < SLOW_DOUBLE_PRESS_MS
      : isNear && apartMs < DOUBLE_TAP_MS);
  if (!isStray) {
    last = press;
  }
  return isStray;
}
