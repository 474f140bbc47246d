import {
  configureStore,
  createListenerMiddleware,
  isAnyOf,
} from '@reduxjs/toolkit';
import { roundAnswered, sessionAbandoned } from '../base/events';
import { createEar } from '../drill/singing/ear';
import { followTurns } from '../drill/singing/takes';
import { archiveSessions } from '../persistence/archive';
import { createPersistence } from '../persistence/persistence';
import { createPlayer } from '../playback/player';
import { sequenceTaken } from '../progress/practiceSlice';
import { createRootReducer } from './rootReducer';

/**
 * All that the app takes from the device.
 * @typedef {object} Device
 * @property {import('../playback/audio').Audio} audio
 * @property {import('../microphone/microphone').Microphone} microphone
 * @property {import('../entitlement/billing').Billing} billing
 * @property {import('../persistence/storage').Storage} storage
 * @property {{now: () => number}} clock
 * @property {() => number} random
 */

/**
 * @typedef {Device & {
 *   player: import('../playback/player').Player,
 *   ear: import('../drill/singing/ear').Ear,
 *   persistence: import('../persistence/persistence').Persistence,
 * }} Services
 */

/** @typedef {import('./rootReducer').RootState} RootState */
/** @typedef {import('@reduxjs/toolkit').UnknownAction} Action */
/** @typedef {import('@reduxjs/toolkit').ThunkDispatch<RootState, Services, Action>} Dispatch */
/** @typedef {import('@reduxjs/toolkit').Store<RootState> & {dispatch: Dispatch}} Store */
/**
 * @template [Result=void]
 * @typedef {import('@reduxjs/toolkit').ThunkAction<Result, RootState, Services, Action>} Thunk
 */

/**
 * The store is empty, and writes nothing, until `openStorage` succeeds.
 * @param {Device} device
 * @returns {Store}
 */
export function createStore(device) {
  const persistence = createPersistence(device.storage, () => store);
  const services = {
    ...device,
    player: createPlayer(device.audio),
    ear: createEar(),
    persistence,
  };

  const listeners = createListenerMiddleware();
  listeners.startListening({
    matcher: isAnyOf(roundAnswered, sessionAbandoned, sequenceTaken),
    effect: () => store.dispatch(archiveSessions()),
  });

  listeners.startListening(followTurns(services));

  /** @type {Store} */
  const store = configureStore({
    reducer: createRootReducer(persistence.keep),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk years of history on every tap, in development.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(persistence.saveAtOnce),
  });
  return store;
}
