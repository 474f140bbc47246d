import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { roundAnswered } from '../../base/events';
import { soundStarted } from '../../sound/soundSlice';
import { acceptsAnswer, responseDeclined, roundPractised } from '../drillSlice';

/** @typedef {import('../../microphone/microphone').Fault} Fault */

/**
 * @typedef {object} Singing
 * @property {'closed' | 'opening' | 'open'} microphone
 * @property {Fault | null} fault Why it last would not open, or closed by itself.
 * @property {'usual' | 'held' | 'ready' | 'practising'} stance Whether listening waits for a tap, or has had one.
 * @property {boolean} isListening
 * @property {number} changes Counts whatever calls off a question that is waiting to sound.
 */

/** @type {Singing} */
const initialState = {
  microphone: 'closed',
  fault: null,
  stance: 'usual',
  isListening: false,
  changes: 0,
};

const singingSlice = createSlice({
  name: 'singing',
  initialState,
  reducers: {
    microphoneOpening(singing) {
      singing.microphone = 'opening';
      singing.fault = null;
    },
    microphoneOpened(singing) {
      singing.microphone = 'open';
    },
    /** @param {import('@reduxjs/toolkit').PayloadAction<Fault | null>} event */
    microphoneClosed(singing, event) {
      return {
        ...initialState,
        fault: event.payload,
        changes: singing.changes + 1,
      };
    },
    /** @param {import('@reduxjs/toolkit').PayloadAction<Singing['stance']>} event */
    stanceTaken(singing, event) {
      singing.stance = event.payload;
      singing.changes++;
    },
    /** @param {import('@reduxjs/toolkit').PayloadAction<boolean>} event */
    listeningChanged(singing, event) {
      singing.isListening = event.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(responseDeclined, singing => {
        singing.stance = 'held';
      })
      .addMatcher(
        isAnyOf(soundStarted, roundAnswered, roundPractised),
        singing => {
          singing.stance = 'usual';
          singing.changes++;
        },
      ),
});

/**
 * What the microphone is being heard for. While the app sounds, it is not heard.
 * @param {import('../../app/store').RootState} state
 * @returns {'room' | 'humming' | 'answer' | 'practice' | null}
 */
export function selectTurn({ singing: { microphone, stance }, sound, drill }) {
  if (microphone !== 'open' || sound.sounding) {
    return null;
  }
  if (drill.isMeeting) {
    return 'humming';
  }
  if (stance === 'practising') {
    return 'practice';
  }
  const isDue =
    stance === 'ready' || (stance === 'usual' && !drill.question?.input.isRead);
  return isDue && acceptsAnswer(drill) ? 'answer' : 'room';
}

export const {
  microphoneOpening,
  microphoneOpened,
  microphoneClosed,
  stanceTaken,
  listeningChanged,
} = singingSlice.actions;
export const singingReducer = singingSlice.reducer;
