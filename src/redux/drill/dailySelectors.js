import { createSelector } from '@reduxjs/toolkit';
import { needsPremium } from '../entitlement/access';
import { selectCleared, selectProgress } from '../progress/progressSelectors';
import { dailyPlan } from './pickers/daily';
import { withPromise } from './pickers/promise';

/** @param {import('../app/rootReducer').RootState} state */
const selectHasPremium = state => state.entitlement.active;

/** @param {import('../app/rootReducer').RootState} state */
const selectToday = state => state.today;

/** Over the cleared lessons that this learner may play, or null before a first pass. */
const selectOpenPlan = createSelector(
  [selectCleared, selectHasPremium],
  (cleared, active) => {
    const lessons = cleared.filter(lesson => !needsPremium({ active }, lesson));
    return lessons.length > 0 ? dailyPlan(lessons) : null;
  },
);

/** With its promise, so that what Home names is what a tap starts. */
export const selectDailyPlan = createSelector(
  [selectOpenPlan, selectProgress, selectToday],
  (plan, progress, today) => plan && withPromise(plan, progress, today),
);
