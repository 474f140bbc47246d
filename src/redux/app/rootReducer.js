import { combineReducers } from '@reduxjs/toolkit';
import { drillReducer } from '../drill/drillSlice';
import { singingReducer } from '../drill/singing/singingSlice';
import { entitlementReducer } from '../entitlement/entitlementSlice';
import { shopReducer } from '../entitlement/shopSlice';
import {
  ENTITLEMENT_KEY,
  PRACTICE_KEY,
  PRESETS_KEY,
  SETTINGS_KEY,
} from '../persistence/keys';
import { storageReducer } from '../persistence/storageSlice';
import { soundReducer } from '../sound/soundSlice';
import { presetsReducer } from '../presets/presetsSlice';
import { practiceReducer } from '../progress/practiceSlice';
import { todayReducer } from '../progress/todaySlice';
import { settingsReducer } from '../settings/settingsSlice';

/** @typedef {ReturnType<ReturnType<typeof createRootReducer>>} RootState */

/** @param {import('../persistence/persistence').Persistence['keep']} keep */
export function createRootReducer(keep) {
  return combineReducers({
    practice: keep(PRACTICE_KEY, practiceReducer),
    settings: keep(SETTINGS_KEY, settingsReducer),
    presets: keep(PRESETS_KEY, presetsReducer),
    entitlement: keep(ENTITLEMENT_KEY, entitlementReducer),
    shop: shopReducer,
    drill: drillReducer,
    singing: singingReducer,
    sound: soundReducer,
    storage: storageReducer,
    today: todayReducer,
  });
}
