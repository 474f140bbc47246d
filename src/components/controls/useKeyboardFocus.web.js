import { useEffect, useRef } from 'react';

let isKeyboardInUse = false;

/** @param {KeyboardEvent} event */
function noteKey(event) {
  isKeyboardInUse = true;
  // Held down, Enter would press each control that the focus moves on to.
  if (event.repeat && event.key === 'Enter') {
    event.preventDefault();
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
