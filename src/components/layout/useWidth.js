import { useState } from 'react';

/**
 * A view's width, 0 until it is laid out, and the `onLayout` to give that view.
 * @returns {[number, (event: import('react-native').LayoutChangeEvent) => void]}
 */
export function useWidth() {
  const [width, setWidth] = useState(0);
  // A covered screen measures 0 in a browser, which is no change of size.
  return [width, event => setWidth(event.nativeEvent.layout.width || width)];
}
