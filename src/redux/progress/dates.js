import moment from 'moment';

const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * The date on the device's calendar, as YYYY-MM-DD.
 * @param {number} epochMs
 */
export const localDate = epochMs => moment(epochMs).format('YYYY-MM-DD');

/** @param {number} epochMs */
export const timestamp = epochMs => new Date(epochMs).toISOString();

/**
 * Counts dates in UTC, where every day is 24 hours long.
 * `dayNumber('1970-01-02')` → `1`
 * @param {string} date
 */
export const dayNumber = date => Date.parse(date) / DAY_MS;

/**
 * `addDays('2027-03-01', -1)` → `'2027-02-28'`
 * @param {string} date
 * @param {number} days
 */
export const addDays = (date, days) =>
  timestamp((dayNumber(date) + days) * DAY_MS).slice(0, 10);

/**
 * `shortDate('2026-12-07')` → `'7 Dec'`
 * @param {string} date
 */
export const shortDate = date => moment(date).format('D MMM');

/**
 * A moment's date on the device's calendar, as in `7 December 2026`.
 * @param {string} time
 */
export const longDate = time => moment(time).format('D MMMM YYYY');
