import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

/**
 * Reads the store, but not while the screen is covered, so that an answer
 * neither counts nor draws what is under the drill. Covering it redraws nothing.
 * @template Value
 * @param {(state: import('../../redux/app/store').RootState) => Value} selector It gives one state the same value each time.
 */
export function useShownSelector(selector) {
  const store = /** @type {import('../../redux/app/store').Store} */ (
    useStore()
  );
  const navigation = useNavigation();
  const subscribe = useCallback(
    (/** @type {() => void} */ onChange) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => stops.forEach(stop => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
