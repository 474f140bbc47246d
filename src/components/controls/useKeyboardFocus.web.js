import { useEffect, useRef } from 'react';

let isKeyboardInUse = false;

/** @param {KeyboardEvent} event */
function noteKey(event) {
  isKeyboardInUse = true;
  // Held down, Enter or space would press each control that the focus moves on to.
  const isOnButton = event.target instanceof window.HTMLButtonElement;
  if (
    event.repeat &&
    (event.key === 'Enter' || (event.key === ' ' && isOnButton))
  ) {
    event.preventDefault();
    event.stopPropagation();
  }
}
window.addEventListener('keydown', noteKey, true);
window.addEventListener('pointerdown', () => (isKeyboardInUse = false), true);

/** @type {typeof import('./useKeyboardFocus').useKeyboardFocus} */
export function useKeyboardFocus(takesFocus) {
  const ref = useRef(/** @type {HTMLElement | null} */ (null));
  useEffect(() => {
    if (takesFocus && isKeyboardInUse) {
      ref.current?.focus();
    }
  }, [takesFocus]);
  return ref;
}
