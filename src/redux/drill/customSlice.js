import { createSlice } from '@reduxjs/toolkit';
import { progressReset } from '../events';

/** @typedef {import('./custom').Selection} Selection */

/** @type {Partial<Record<Selection['track'], Selection>>} */
const initialState = {};

/** What the Custom form last held for each track. */
const customSlice = createSlice({
  name: 'custom',
  initialState,
  reducers: {
    /** @param {import('@reduxjs/toolkit').PayloadAction<Selection>} event */
    selectionChanged(state, event) {
      state[event.payload.track] = event.payload;
    },
  },
  extraReducers: builder => builder.addCase(progressReset, () => initialState),
});

export const { selectionChanged } = customSlice.actions;
export const customReducer = customSlice.reducer;
