import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '../redux/hooks';

/**
 * Reads the store, but keeps its last value while the screen is covered, so
 * that charts under a drill are not redrawn on every answer.
 * @template Value
 * @param {(state: import('../redux/store').RootState) => Value} selector
 */
export function useShownSelector(selector) {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (old, next) => !isFocused || old === next);
}
