/** Any letter too, so that two fingers can take turns. */
const TAPPING_KEY = /^(Enter| |\p{L})$/u;

/** @type {typeof import('./useTapEvents').useTapEvents} */
export const useTapEvents = onTap =>
  /** @type {import('react-native').ViewProps} */ ({
    role: 'button',
    tabIndex: 0,
    onPointerDown: (/** @type {{timeStamp: number}} */ event) =>
      onTap(event.timeStamp),
    onKeyDown(/** @type {KeyboardEvent} */ event) {
      if (TAPPING_KEY.test(event.key) && !event.ctrlKey && !event.metaKey) {
        event.preventDefault();
        if (!event.repeat) {
          onTap(event.timeStamp);
        }
      }
    },
  });
