import { createSlice } from '@reduxjs/toolkit';
import { roundAnswered } from '../events';

/** @typedef {import('@reduxjs/toolkit').PayloadAction<{at: number}>} TimedEvent */
/** @typedef {{prompt: import('./notes').Prompt, at: number}} Sounding */

/** @type {{unavailable: boolean, soundsStarted: number, sounding: Sounding | null}} */
const initialState = { unavailable: false, soundsStarted: 0, sounding: null };

/** @param {typeof initialState} state */
function fallSilent(state) {
  state.sounding = null;
}

const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    /** @param {import('@reduxjs/toolkit').PayloadAction<Sounding>} event */
    soundStarted(state, event) {
      state.unavailable = false;
      state.soundsStarted++;
      state.sounding = event.payload;
    },
    /** @param {TimedEvent} _event */
    soundFailed(state, _event) {
      state.unavailable = true;
      fallSilent(state);
    },
    soundEnded: fallSilent,
    soundReleased(state) {
      state.unavailable = false;
      fallSilent(state);
    },
  },
  extraReducers: builder => builder.addCase(roundAnswered, fallSilent),
});

export const { soundStarted, soundFailed, soundEnded, soundReleased } =
  playbackSlice.actions;
export const playbackReducer = playbackSlice.reducer;
