import { createElement } from 'react';
import { Circle as PressableCircle } from 'react-native-svg/lib/module/index.js';

export * from 'react-native-svg/lib/module/index.js';
export { default } from 'react-native-svg/lib/module/index.js';

export const Circle = ({ onPress, onPressOut, ...props }) =>
  createElement(PressableCircle, props);
