import { createReducer } from '@reduxjs/toolkit';
import { progressReset, roundAnswered } from '../events';
import { noProgress, tallyAttempt, tallyLesson } from './tally';

export const progressReducer = createReducer(noProgress, builder =>
  builder
    .addCase(roundAnswered, (progress, { payload }) => {
      tallyAttempt(progress, payload.attempt);
      tallyLesson(progress, payload.session);
    })
    .addCase(progressReset, noProgress),
);
