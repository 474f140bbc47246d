import { createSelector } from '@reduxjs/toolkit';
import { lessonPath } from './path';
import { currentStreak } from './streak';

/** @typedef {import('../rootReducer').RootState} RootState */

/** @param {RootState} state */
const selectDays = state => state.practice.progress.days;

/** @param {RootState} state */
const selectToday = state => state.today;

/** @param {RootState} state */
export const selectLessonResults = state => state.practice.progress.lessons;

export const selectPath = createSelector([selectLessonResults], lessonPath);

export const selectStreak = createSelector(
  [selectDays, selectToday],
  currentStreak,
);

/** @param {RootState} state */
export const selectAnsweredToday = state =>
  selectDays(state)[state.today]?.answered ?? 0;
