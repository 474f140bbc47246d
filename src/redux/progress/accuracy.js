import { AREAS } from '../catalogue/areas';
import { addDays } from '../base/dates';
import { countOn } from './calendar';
import { practisedIn } from './practised';

/** @typedef {import('./calendar').Count} Count */

export const CHART_DAYS = 30;

/**
 * Undefined where nothing was answered, which is not the same as 0%.
 * @param {Count | undefined} count
 */
export const accuracyOf = count =>
  count?.answered ? count.correct / count.answered : undefined;

/** @param {Count[]} counts */
export const total = counts => ({
  answered: counts.reduce((sum, count) => sum + count.answered, 0),
  correct: counts.reduce((sum, count) => sum + count.correct, 0),
});

/**
 * The 30 days that end today, oldest first.
 * @param {import('./calendar').Calendar} calendar
 * @param {string} today
 */
export const recentDays = (calendar, today) =>
  Array.from({ length: CHART_DAYS }, (_, i) => {
    const date = addDays(today, i + 1 - CHART_DAYS);
    return { date, accuracy: accuracyOf(countOn(calendar, date)) };
  });

/**
 * Every area's accuracy over all its answers.
 * @param {import('./tally').Tallies} tallies
 */
export function accuracyByArea(tallies) {
  const practised = practisedIn(tallies);
  return AREAS.map(area => {
    const counts = practised
      .filter(sound => sound.area === area)
      .flatMap(sound => Object.values(sound.modes));
    return { area, accuracy: accuracyOf(total(counts)) };
  });
}
