import { createSlice } from '@reduxjs/toolkit';

/**
 * What launch found damaged and put right.
 * @typedef {{keys: string[], unreadableSessions: number, unreadablePresets: number}} Repairs
 */

/**
 * @typedef {object} StorageState
 * @property {'closed' | 'claiming' | 'opening' | 'open' | 'unreadable' | 'newer'} status
 * @property {number | null} rebuilt How far a recount of the archives has come, from 0 to 1.
 * @property {boolean} isWriteFailing
 * @property {boolean} isOldHistoryLeft A reset has not managed to delete it.
 * @property {Repairs | null} repairs
 */

/** @type {StorageState} */
const initialState = {
  status: 'closed',
  rebuilt: null,
  isWriteFailing: false,
  isOldHistoryLeft: false,
  repairs: null,
};

/**
 * @template Payload
 * @typedef {import('@reduxjs/toolkit').PayloadAction<Payload>} Event
 */

const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageOpening(state) {
      state.status = 'claiming';
      state.rebuilt = null;
    },
    storageClaimed(state) {
      state.status = 'opening';
    },
    /** @param {Event<number>} event */
    rebuildAdvanced(state, event) {
      state.rebuilt = event.payload;
    },
    /** @param {Event<'unreadable' | 'newer'>} event */
    storageRefused(state, event) {
      state.status = event.payload;
    },
    /** @param {Event<Repairs>} event */
    storageOpened(state, event) {
      state.status = 'open';
      const { keys, unreadableSessions, unreadablePresets } = event.payload;
      const isRepaired =
        keys.length + unreadableSessions + unreadablePresets > 0;
      state.repairs = isRepaired ? event.payload : null;
    },
    sweepFailed(state) {
      state.isOldHistoryLeft = true;
    },
    sweepFailureAcknowledged(state) {
      state.isOldHistoryLeft = false;
    },
    repairsAcknowledged(state) {
      state.repairs = null;
    },
    /** @param {Event<{isFailing: boolean}>} event */
    writeHealthChanged(state, event) {
      state.isWriteFailing = event.payload.isFailing;
    },
  },
});

export const {
  storageOpening,
  storageClaimed,
  rebuildAdvanced,
  storageRefused,
  storageOpened,
  sweepFailed,
  sweepFailureAcknowledged,
  repairsAcknowledged,
  writeHealthChanged,
} = storageSlice.actions;
export const storageReducer = storageSlice.reducer;
