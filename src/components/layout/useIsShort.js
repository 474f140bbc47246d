import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/** Whether the system bars leave so little height that layouts should give up their spare room. */
export function useIsShort() {
  const { top, bottom } = useSafeAreaInsets();
  return useSafeAreaFrame().height - top - bottom < 700;
}
