import { daysInMonth, isMonth } from '../dates';
import { byId, schemaOf } from '../schemas';

/* eslint no-bitwise: ["error", {allow: [">>>"]}] */

const MONTH_DAYS = 31;

/** @param {unknown} counts */
const isMonthLong = counts =>
  Array.isArray(counts) && counts.length === MONTH_DAYS;

/**
 * With no call for each day, which would double the time that ten years take to check on Hermes.
 * @param {any} totals
 * @param {string} month
 * @returns {totals is {answered: number[], correct: number[]}}
 */
function isPossible(totals, month) {
  const { answered, correct } = totals ?? {};
  if (!isMonth(month) || !isMonthLong(answered) || !isMonthLong(correct)) {
    return false;
  }
  for (let i = 0; i < MONTH_DAYS; i++) {
    const count = answered[i];
    const right = correct[i];
    if (
      typeof count !== 'number' ||
      typeof right !== 'number' ||
      count >>> 0 !== count ||
      right >>> 0 !== right ||
      right > count
    ) {
      return false;
    }
  }
  for (let i = daysInMonth(month); i < MONTH_DAYS; i++) {
    if (answered[i] > 0) {
      return false;
    }
  }
  return true;
}

/**
 * Day totals by YYYY-MM, the 1st at index 0. An answer then copies one month,
 * and not a table of every day.
 */
export const CalendarSchema = schemaOf(byId(isPossible));

/** @typedef {import('valibot').InferOutput<typeof CalendarSchema>} Calendar */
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
