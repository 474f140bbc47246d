import { createSelector } from '@reduxjs/toolkit';
import { needsPremium } from '../entitlement/access';
import { selectCleared } from '../progress/progressSelectors';
import { dailyPlan } from './pickers/daily';

/** @param {import('../app/rootReducer').RootState} state */
const selectHasPremium = state => state.entitlement.active;

/** Over the cleared lessons that this learner may play, or null before a first pass. */
export const selectDailyPlan = createSelector(
  [selectCleared, selectHasPremium],
  (cleared, active) => {
    const lessons = cleared.filter(lesson => !needsPremium({ active }, lesson));
    return lessons.length > 0 ? dailyPlan(lessons) : null;
  },
);
