import moment from 'moment';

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
