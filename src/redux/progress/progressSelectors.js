import { createSelector } from '@reduxjs/toolkit';
import { isSung } from '../catalogue/areas';
import { accuracyByArea, recentDays } from './accuracy';
import { countOn } from './calendar';
import { clearedLessons, latestCleared } from './cleared';
import { lessonPath } from './path';
import { practisedIn } from './practised';
import { secureByArea } from './secure';
import { streaksOf } from './streak';
import { rankWeakest } from './weakSpots';

/** @typedef {import('../app/rootReducer').RootState} RootState */

/** @param {RootState} state */
const selectCalendar = state => state.practice.progress.calendar;

/** @param {RootState} state */
const selectToday = state => state.today;

/** @param {RootState} state */
const selectTallies = state => state.practice.progress.tallies;

export const selectPractised = createSelector([selectTallies], practisedIn);

/** A note sung wrongly may have been heard rightly, so it ranks no sound as weak or confused. */
export const selectUnsung = createSelector([selectPractised], practised =>
  practised.filter(sound => !isSung(sound)),
);

/** @param {RootState} state */
const selectLessonResults = state => state.practice.progress.lessons;

export const selectPath = createSelector(
  [selectLessonResults, selectToday],
  lessonPath,
);

export const selectCleared = createSelector(
  [selectLessonResults],
  clearedLessons,
);

export const selectLatestCleared = createSelector(
  [selectLessonResults],
  latestCleared,
);

/** @param {RootState} state */
export const selectProgress = state => state.practice.progress;

export const selectSecure = createSelector(
  [selectCleared, selectProgress],
  secureByArea,
);

export const selectStreaks = createSelector(
  [selectCalendar, selectToday],
  streaksOf,
);

export const selectRecentDays = createSelector(
  [selectCalendar, selectToday],
  recentDays,
);

export const selectAreaAccuracy = createSelector(
  [selectTallies],
  accuracyByArea,
);

export const selectWeakest = createSelector([selectUnsung], rankWeakest);

/** @param {RootState} state */
export const selectHasPractised = state =>
  Object.keys(selectCalendar(state)).length > 0;

/** @param {RootState} state */
export const selectAnsweredToday = state =>
  countOn(selectCalendar(state), state.today).answered;
