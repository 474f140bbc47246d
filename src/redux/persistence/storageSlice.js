import { createSlice } from '@reduxjs/toolkit';

/**
 * What launch found damaged and put right.
 * @typedef {{practice: boolean, settings: boolean, unreadableSessions: number}} Repairs
 */

/**
 * @typedef {object} StorageState
 * @property {'closed' | 'opening' | 'open' | 'unreadable' | 'newer'} status
 * @property {boolean} isWriteFailing
 * @property {Repairs | null} repairs
 */

/** @type {StorageState} */
const initialState = { status: 'closed', isWriteFailing: false, repairs: null };

/**
 * @template Payload
 * @typedef {import('@reduxjs/toolkit').PayloadAction<Payload>} Event
 */

const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageOpening(state) {
      state.status = 'opening';
    },
    /** @param {Event<'unreadable' | 'newer'>} event */
    storageRefused(state, event) {
      state.status = event.payload;
    },
    /** @param {Event<Repairs>} event */
    storageOpened(state, event) {
      state.status = 'open';
      const isRepaired = Object.values(event.payload).some(Boolean);
      state.repairs = isRepaired ? event.payload : null;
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
  storageRefused,
  storageOpened,
  repairsAcknowledged,
  writeHealthChanged,
} = storageSlice.actions;
export const storageReducer = storageSlice.reducer;
