import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { GUTTER, MAX_COLUMN_WIDTH } from '../look/theme';

const BORDER = 1;

/**
 * The width inside a card that spans the screen. It is known at the first render,
 * for content whose height follows from it.
 */
export function useCardWidth(padding = GUTTER) {
  const { left, right } = useSafeAreaInsets();
  const screen = useSafeAreaFrame().width - left - right;
  return Math.min(screen, MAX_COLUMN_WIDTH) - 2 * (GUTTER + BORDER + padding);
}
