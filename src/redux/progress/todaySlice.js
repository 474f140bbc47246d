import { createSlice } from '@reduxjs/toolkit';
import { roundAnswered } from '../base/events';

/** The local date, kept in the store so that screens follow it past midnight. */
const todaySlice = createSlice({
  name: 'today',
  initialState: '',
  reducers: {
    /** @param {import('@reduxjs/toolkit').PayloadAction<string>} event */
    dateObserved: (_today, event) => event.payload,
  },
  extraReducers: builder =>
    builder.addCase(
      roundAnswered,
      (_today, { payload }) => payload.attempts[0].date,
    ),
});

export const { dateObserved } = todaySlice.actions;
export const todayReducer = todaySlice.reducer;
