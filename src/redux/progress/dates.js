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
