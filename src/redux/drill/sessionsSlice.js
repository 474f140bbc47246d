import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { progressReset, roundAnswered, sessionAbandoned } from '../events';
import { SessionSchema } from './session';

/** The sessions that have no archive of their own yet. */
export const SessionsSchema = v.object({
  active: v.nullable(SessionSchema),
  unarchived: v.array(
    v.object({ sequence: v.number(), session: SessionSchema }),
  ),
  nextSequence: v.number(),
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

export const { sessionArchived } = sessionsSlice.actions;
export const sessionsReducer = sessionsSlice.reducer;
