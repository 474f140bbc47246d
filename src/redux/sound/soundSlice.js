import { createSlice } from '@reduxjs/toolkit';

/** @typedef {import('@reduxjs/toolkit').PayloadAction<{at: number}>} TimedEvent */
/** @typedef {import('../playback/synthesis/renderNote').Timbre} Timbre */
/** @typedef {import('../music/passage').Passage} Passage */

/**
 * @typedef {object} Sound
 * @property {string} tag What a screen knows it by, to follow it as it plays.
 * @property {Passage} passage
 * @property {Passage} [lead] What is played first, such as a key.
 * @property {number[][]} [lit] The keys to light at each event, if not its own.
 */

/** @typedef {Sound & {at: number}} Sounding */

/** @type {{unavailable: boolean, soundsStarted: number, sounding: Sounding | null, silentSince: number, timbre: Timbre}} */
const initialState = {
  unavailable: false,
  soundsStarted: 0,
  sounding: null,
  silentSince: 0,
  timbre: 'piano',
};

/**
 * @param {typeof initialState} state
 * @param {TimedEvent} event
 */
function fallSilent(state, event) {
  if (state.sounding) {
    state.silentSince = event.payload.at;
  }
  state.sounding = null;
}

const soundSlice = createSlice({
  name: 'sound',
  initialState,
  reducers: {
    /** @param {import('@reduxjs/toolkit').PayloadAction<Timbre>} event */
    timbreChanged(state, event) {
      state.timbre = event.payload;
    },
    /** @param {import('@reduxjs/toolkit').PayloadAction<Sounding>} event */
    soundStarted(state, event) {
      state.unavailable = false;
      state.soundsStarted++;
      state.sounding = event.payload;
    },
    /** @param {TimedEvent} _event */
    leadEnded(_state, _event) {},
    /** @param {TimedEvent} event */
    soundFailed(state, event) {
      state.unavailable = true;
      fallSilent(state, event);
    },
    soundEnded: fallSilent,
    /** @param {TimedEvent} event */
    soundReleased(state, event) {
      state.unavailable = false;
      fallSilent(state, event);
    },
  },
});

export const {
  timbreChanged,
  soundStarted,
  leadEnded,
  soundFailed,
  soundEnded,
  soundReleased,
} = soundSlice.actions;
export const soundReducer = soundSlice.reducer;
