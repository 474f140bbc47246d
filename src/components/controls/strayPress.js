import { createContext } from 'react';

const DOUBLE_TAP_MS = 300;
/** Past the slowest double tap that a system counts as one. */
const SLOW_DOUBLE_PRESS_MS = 600;
const DOUBLE_TAP_DISTANCE = 24;
/** Long enough to see that the screen has changed, and hold back a finger on its way. */
const REACTION_MS = 700;

/** Tells the presses that were meant for what was on the screen a moment ago. */
export function createPressGuard() {
  let last = { control: '', at: -Infinity, x: NaN, y: NaN };
  let changedAt = -Infinity;
  let ignoredFrom = -Infinity;

  return {
    /** Call it when a timer, and not a press, changes the screen. */
    noteUnbiddenChange() {
      changedAt = Date.now();
    },

    /** For a moment no control takes a press, wary or not. */
    ignoreAll() {
      ignoredFrom = Date.now();
    },

    /**
     * Whether a press is the second half of a double one, landing on whatever
     * the first half brought under the finger. A wary control waits longer, and
     * after an unbidden change too. It also drops a second press of its own, and
     * a second key press, since the focus moves to it by itself.
     * @param {string} control
     * @param {import('react-native').GestureResponderEvent | undefined} event
     * @param {boolean} [isWary]
     */
    isStray(control, event, isWary) {
      if (Math.abs(Date.now() - ignoredFrom) < REACTION_MS) {
        return true;
      }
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
      const isStray = isWary
        ? ((isNear || areKeys) && apartMs < SLOW_DOUBLE_PRESS_MS) ||
          Math.abs(Date.now() - changedAt) < REACTION_MS
        : control !== last.control && isNear && apartMs < DOUBLE_TAP_MS;
      if (!isStray) {
        last = press;
      }
      return isStray;
    },
  };
}

/** `AppFrame` provides the one that every control shares. */
export const PressGuard = createContext(createPressGuard());
