import { AppState } from 'react-native';
import { pauseDrill } from '../drill/drillThunks';
import { timeObserved } from '../entitlement/entitlementSlice';
import { refreshShop } from '../entitlement/shopThunks';
import { openStorage } from '../persistence/openStorage';
import { MINUTE_MS, localDate } from '../base/dates';
import { dateObserved } from '../progress/todaySlice';
import { createStore } from './store';

/**
 * Follows the date and the interruptions for as long as the app lives.
 * @returns {import('./store').Thunk}
 */
const watchDevice =
  () =>
  (dispatch, getState, { audio, clock }) => {
    const observeDate = () => dispatch(dateObserved(localDate(clock.now())));

    // One timer set for midnight would miss after sleep or a change of clock.
    function observeEachMinute() {
      observeDate();
      dispatch(timeObserved(clock.now()));
      setTimeout(observeEachMinute, MINUTE_MS - (clock.now() % MINUTE_MS));
    }
    observeEachMinute();

    audio.onInterruption(() => dispatch(pauseDrill()));
    AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        observeDate();
        // Refunds and lapses send no event. On iOS the question would queue behind a purchase.
        const { storage, shop } = getState();
        if (storage.status === 'open' && shop.purchase !== 'buying') {
          dispatch(refreshShop());
        }
      } else {
        dispatch(pauseDrill());
        if (appState === 'background') {
          audio.close();
        }
      }
    });
  };

/**
 * Builds the store and starts reading, so that storage works while React mounts.
 * @param {import('./store').Device} device
 */
export function launch(device) {
  const store = createStore(device);
  store.dispatch(watchDevice());
  store.dispatch(openStorage());
  return store;
}
