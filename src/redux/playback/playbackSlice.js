import { createSlice } from '@reduxjs/toolkit';

/** @typedef {import('@reduxjs/toolkit').PayloadAction<{at: number}>} TimedEvent */

/**
 * @typedef {object} Sound
 * @property {string} tag What a screen knows it by, to follow it as it plays.
 * @property {import('./steps').Step[]} steps
 * @property {number[][]} [lit] The keys to light at each step, if not its pitches.
 */

/** @typedef {Sound & {at: number}} Sounding */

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
});

export const { soundStarted, soundFailed, soundEnded, soundReleased } =
  playbackSlice.actions;
export const playbackReducer = playbackSlice.reducer;
