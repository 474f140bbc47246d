import * as v from 'valibot';
import { MonthSchema, daysInMonth } from '../base/dates';
import { CountSchema, recordOf } from '../base/schemas';

const MONTH_DAYS = 31;

const DailyCountsSchema = v.pipe(v.array(CountSchema), v.length(MONTH_DAYS));

/** @param {[string, {answered: number[], correct: number[]}]} entry */
function isPossible([month, { answered, correct }]) {
  const days = daysInMonth(month);
  return answered.every(
    (count, day) => correct[day] <= count && (day < days || count === 0),
  );
}

/**
 * Day totals by YYYY-MM, the 1st at index 0. An answer then copies one month,
 * and not a table of every day.
 */
export const CalendarSchema = v.pipe(
  recordOf(
    MonthSchema,
    v.object({ answered: DailyCountsSchema, correct: DailyCountsSchema }),
  ),
  v.check(calendar => Object.entries(calendar).every(isPossible)),
);

/** @typedef {v.InferOutput<typeof CalendarSchema>} Calendar */
/** @typedef {{answered: number, correct: number}} Count */

/** @param {string} date */
const monthOf = date => date.slice(0, 7);

/** @param {string} date */
const indexOf = date => Number(date.slice(8)) - 1;

/**
 * Adds to a date's totals, in place.
 * @param {Calendar} calendar
 * @param {string} date
 * @param {Count} count
 */
export function addToDay(calendar, date, { answered, correct }) {
  const month = (calendar[monthOf(date)] ??= {
    answered: Array(MONTH_DAYS).fill(0),
    correct: Array(MONTH_DAYS).fill(0),
  });
  const day = indexOf(date);
  month.answered[day] += answered;
  month.correct[day] += correct;
}

/**
 * @param {Calendar} calendar
 * @param {string} date
 * @returns {Count}
 */
export function countOn(calendar, date) {
  const month = calendar[monthOf(date)];
  return {
    answered: month?.answered[indexOf(date)] ?? 0,
    correct: month?.correct[indexOf(date)] ?? 0,
  };
}
