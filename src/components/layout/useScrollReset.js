import { useEffect, useRef, useState } from 'react';

/**
 * Gives the props of a ScrollView that each new `key` scrolls to its top, or
 * that centres `target` if it would be out of view from there.
 * @param {unknown} key
 * @param {import('react').RefObject<import('react-native').View | null>} [target]
 */
export function useScrollReset(key, target) {
  const ref = useRef(
    /** @type {import('react-native').ScrollView | null} */ (null),
  );
  const [room, setRoom] = useState(0);
  const shownKey = useRef(key);

  useEffect(() => {
    /** @param {number} y */
    const scrollTo = y => ref.current?.scrollTo({ y, animated: false });
    if (target && room > 0) {
      target.current?.measureLayout(
        // @ts-expect-error Phones and browsers both have it, though the types do not.
        ref.current?.getInnerViewRef(),
        (_x, y, _width, height) =>
          scrollTo(y + height <= room ? 0 : y - Math.max(0, room - height) / 2),
      );
    } else if (key !== shownKey.current) {
      scrollTo(0);
    }
    shownKey.current = key;
  }, [key, target, room]);

  /** @param {import('react-native').LayoutChangeEvent} event */
  function onLayout({ nativeEvent: { layout } }) {
    // Only the first counts: a browser lays a covered screen out again at 0.
    setRoom(known => known || layout.height);
  }
  return { ref, onLayout: target && onLayout };
}
