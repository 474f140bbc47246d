import { combineReducers, createReducer } from '@reduxjs/toolkit';
import { customReducer } from './drill/customSlice';
import { acceptsAnswer, drillReducer } from './drill/drillSlice';
import { sessionsReducer } from './drill/sessionsSlice';
import { entitlementReducer } from './entitlement/entitlementSlice';
import { shopReducer } from './entitlement/shopSlice';
import { progressReset, roundAnswered } from './events';
import {
  ENTITLEMENT_KEY,
  PRACTICE_KEY,
  PRESETS_KEY,
  SETTINGS_KEY,
} from './persistence/keys';
import { storageReducer } from './persistence/storageSlice';
import { playbackReducer } from './playback/playbackSlice';
import { presetsReducer } from './presets/presetsSlice';
import { progressReducer } from './progress/progressSlice';
import { todayReducer } from './progress/todaySlice';
import { settingsReducer } from './settings/settingsSlice';

/** @typedef {ReturnType<ReturnType<typeof createRootReducer>>} RootState */

/** One stored value, so an answer and its tallies are written together. */
const practiceReducer = combineReducers({
  generation: createReducer(0, builder =>
    builder.addCase(progressReset, (_old, { payload }) => payload.generation),
  ),
  sessions: sessionsReducer,
  progress: progressReducer,
});

/** @param {import('./persistence/persistence').Persistence['keep']} keep */
export function createRootReducer(keep) {
  const reducer = combineReducers({
    practice: keep(PRACTICE_KEY, practiceReducer),
    settings: keep(SETTINGS_KEY, settingsReducer),
    presets: keep(PRESETS_KEY, presetsReducer),
    entitlement: keep(ENTITLEMENT_KEY, entitlementReducer),
    shop: shopReducer,
    custom: customReducer,
    drill: drillReducer,
    playback: playbackReducer,
    storage: storageReducer,
    today: todayReducer,
  });

  /**
   * The first answer of a round wins. Checking here keeps the slices agreed.
   * @param {ReturnType<typeof reducer> | undefined} state
   * @param {import('@reduxjs/toolkit').UnknownAction} action
   */
  return (state, action) =>
    state && roundAnswered.match(action) && !acceptsAnswer(state.drill)
      ? state
      : reducer(state, action);
}
