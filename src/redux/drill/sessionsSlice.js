import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { CountSchema } from '../counts';
import { progressReset, roundAnswered, sessionAbandoned } from '../events';
import { SessionSchema } from './session';

const UnarchivedSchema = v.object({
  sequence: CountSchema,
  session: SessionSchema,
});

/** @typedef {v.InferOutput<typeof UnarchivedSchema>} Unarchived */

/** The sessions that have no archive of their own yet. */
export const SessionsSchema = v.object({
  active: v.nullable(SessionSchema),
  unarchived: v.array(UnarchivedSchema),
  nextSequence: CountSchema,
});

/** @type {v.InferOutput<typeof SessionsSchema>} */
export const NO_SESSIONS = { active: null, unarchived: [], nextSequence: 1 };

const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: NO_SESSIONS,
  reducers: {
    /** @param {import('@reduxjs/toolkit').PayloadAction<{id: string}>} event */
    sessionArchived(state, event) {
      state.unarchived = state.unarchived.filter(
        ({ session }) => session.id !== event.payload.id,
      );
    },
    /** @param {import('@reduxjs/toolkit').PayloadAction<{id: string, firstFree: number}>} event */
    sequenceTaken(state, event) {
      const { id, firstFree } = event.payload;
      const waiting = state.unarchived.find(({ session }) => session.id === id);
      if (waiting) {
        waiting.sequence = Math.max(state.nextSequence, firstFree);
        state.nextSequence = waiting.sequence + 1;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(progressReset, () => NO_SESSIONS)
      // A session enters with its first answer, so an empty one leaves no trace.
      .addMatcher(
        isAnyOf(roundAnswered, sessionAbandoned),
        (state, { payload: { session } }) => {
          if (session.state === 'active') {
            state.active = session;
          } else if (session.attempts.length > 0) {
            state.active = null;
            state.unarchived.push({ sequence: state.nextSequence++, session });
          }
        },
      ),
});

export const { sessionArchived, sequenceTaken } = sessionsSlice.actions;
export const sessionsReducer = sessionsSlice.reducer;
