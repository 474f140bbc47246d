import { createSlice, original } from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  backupMerged,
  progressReset,
  roundAnswered,
  sessionAbandoned,
} from '../base/events';
import { CountSchema } from '../base/schemas';
import { newSession, withRound } from '../sessions/session';
import {
  NO_SESSIONS,
  SessionsSchema,
  keepSession,
} from '../sessions/unarchived';
import { ProgressSchema, noProgress, tallyAttempt, tallyLesson } from './tally';

/** One stored value, so an answer and its tallies are written together. */
export const PracticeSchema = v.object({
  generation: CountSchema,
  sessions: SessionsSchema,
  // Formats 1 and 2 had no memory, so launch replays it.
  progress: v.partial(ProgressSchema, ['memory']),
});

/** @typedef {v.InferOutput<typeof PracticeSchema>} StoredPractice */
/** @typedef {Omit<StoredPractice, 'progress'> & {progress: import('./tally').Progress}} Practice */

/**
 * @param {number} generation
 * @returns {Practice}
 */
const noPractice = generation => ({
  generation,
  sessions: NO_SESSIONS,
  progress: noProgress(),
});

const practiceSlice = createSlice({
  name: 'practice',
  initialState: noPractice(0),
  reducers: {
    /** @param {import('@reduxjs/toolkit').PayloadAction<{id: string}>} event */
    sessionArchived(practice, event) {
      const { sessions } = practice;
      sessions.unarchived = sessions.unarchived.filter(
        ({ session }) => session.id !== event.payload.id,
      );
    },
    /** @param {import('@reduxjs/toolkit').PayloadAction<{id: string, firstFree: number}>} event */
    sequenceTaken(practice, event) {
      const { sessions } = practice;
      const { id, firstFree } = event.payload;
      const waiting = sessions.unarchived.find(each => each.session.id === id);
      if (waiting) {
        waiting.sequence = Math.max(sessions.nextSequence, firstFree);
        sessions.nextSequence = waiting.sequence + 1;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(roundAnswered, (practice, { payload }) => {
        const { opening, attempts } = payload;
        // A session enters with its first answer, so an empty one leaves no trace.
        const { active } = (original(practice) ?? practice).sessions;
        const session = withRound(active ?? newSession(opening), attempts);
        keepSession(practice.sessions, session);
        attempts.forEach(attempt => tallyAttempt(practice.progress, attempt));
        tallyLesson(practice.progress, session);
      })
      .addCase(sessionAbandoned, ({ sessions }, { payload }) => {
        if (sessions.active) {
          keepSession(sessions, {
            ...sessions.active,
            state: 'abandoned',
            endedAt: payload.at,
          });
        }
      })
      .addCase(backupMerged, (practice, { payload }) => {
        practice.progress = payload.progress;
      })
      .addCase(progressReset, (_practice, { payload }) =>
        noPractice(payload.generation),
      ),
});

export const { sessionArchived, sequenceTaken } = practiceSlice.actions;
export const practiceReducer = practiceSlice.reducer;
