import { createSlice } from '@reduxjs/toolkit';

/** @typedef {import('@reduxjs/toolkit').PayloadAction<{at: number}>} TimedEvent */

const playbackSlice = createSlice({
  name: 'playback',
  initialState: { unavailable: false, soundsStarted: 0 },
  reducers: {
    /** @param {TimedEvent} _event */
    soundStarted(state, _event) {
      state.unavailable = false;
      state.soundsStarted++;
    },
    /** @param {TimedEvent} _event */
    soundFailed(state, _event) {
      state.unavailable = true;
    },
    soundReleased(state) {
      state.unavailable = false;
    },
  },
});

export const { soundStarted, soundFailed, soundReleased } =
  playbackSlice.actions;
export const playbackReducer = playbackSlice.reducer;
