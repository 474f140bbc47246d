import { createSlice } from '@reduxjs/toolkit';
import { roundAnswered, sessionAbandoned, sessionStarted } from '../events';
import { soundFailed, soundStarted } from '../playback/playbackSlice';

/**
 * What the Drill screen shows. None of it is stored.
 * @typedef {object} Drill
 * @property {import('./session').Session | null} session The running session, or the last one.
 * @property {import('../exercises/notes').Prompt[]} prompts
 * @property {number} round From 0.
 * @property {boolean} paused
 * @property {number | null} listeningSince Set while the round is open for an answer.
 * @property {number} listenedMs Time on this round before its last pause.
 */

const UNHEARD = { paused: false, listeningSince: null, listenedMs: 0 };

/** @type {Drill} */
const initialState = { session: null, prompts: [], round: 0, ...UNHEARD };

/**
 * The current round's attempt, once it has one.
 * @param {Drill} drill
 */
export const resultOf = drill => drill.session?.attempts.at(drill.round);

/** @param {Drill} drill */
export const isRunning = drill => drill.session?.state === 'active';

/** @param {Drill} drill */
const awaitsAnswer = drill => isRunning(drill) && !resultOf(drill);

/**
 * Only a prompt that has sounded can be answered, and only once.
 * @param {Drill} drill
 */
export const acceptsAnswer = drill => drill.listeningSince !== null;

/** @param {Drill} drill */
export const hasNextRound = drill => isRunning(drill) && !awaitsAnswer(drill);

/**
 * Time since the round's first sound, less any pause.
 * @param {Drill} drill
 * @param {number} now
 */
export const listenedMsAt = ({ listenedMs, listeningSince }, now) =>
  listenedMs + Math.max(0, now - (listeningSince ?? now));

/**
 * @param {Drill} drill
 * @param {number} now
 */
function stopListening(drill, now) {
  drill.listenedMs = listenedMsAt(drill, now);
  drill.listeningSince = null;
}

const drillSlice = createSlice({
  name: 'drill',
  initialState,
  reducers: {
    roundAdvanced: drill =>
      hasNextRound(drill)
        ? { ...drill, round: drill.round + 1, ...UNHEARD }
        : drill,
    /** @param {import('../playback/playbackSlice').TimedEvent} event */
    drillPaused(drill, event) {
      stopListening(drill, event.payload.at);
      drill.paused = awaitsAnswer(drill);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sessionStarted, (_drill, { payload }) => ({
        ...initialState,
        ...payload,
      }))
      .addCase(soundStarted, (drill, { payload }) => {
        drill.paused = false;
        if (awaitsAnswer(drill)) {
          drill.listeningSince ??= payload.at;
        }
      })
      .addCase(soundFailed, (drill, { payload }) => {
        stopListening(drill, payload.at);
        drill.paused = false;
      });
    for (const event of [roundAnswered, sessionAbandoned]) {
      builder.addCase(event, (drill, { payload }) => {
        drill.session = payload.session;
        drill.listeningSince = null;
      });
    }
  },
});

export const { roundAdvanced, drillPaused } = drillSlice.actions;
export const drillReducer = drillSlice.reducer;
