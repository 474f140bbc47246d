import * as v from 'valibot';

export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const DAYS_BY_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

const MONTH = /\d{4}-(?:0[1-9]|1[0-2])/.source;
const DATE = `${MONTH}-(?:0[1-9]|[12]\\d|3[01])`;
const CLOCK = /(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?/.source;

/**
 * `daysInMonth('2028-02')` → `29`
 * @param {string} month Or any date in it.
 */
export function daysInMonth(month) {
  const number = Number(month.slice(5, 7));
  // Launch asks for each month practised, and a Date is slow on Hermes.
  return number === 2
    ? new Date(Date.UTC(Number(month.slice(0, 4)), 2, 0)).getUTCDate()
    : DAYS_BY_MONTH[number - 1];
}

/** @param {string} date */
function isRealDay(date) {
  const day = date.slice(8, 10);
  return day <= '28' || Number(day) <= daysInMonth(date);
}

/**
 * A test for text of a pattern that starts with a date, on a day that exists.
 * A rebuild checks two for each answer, which a date library is too slow for.
 * @param {RegExp} pattern
 * @returns {(text: unknown) => text is string}
 */
function onRealDay(pattern) {
  /** @type {string | undefined} */
  let lastPassed;
  return /** @returns {text is string} */ text => {
    if (typeof text !== 'string') {
      return false;
    }
    // A session's answers share their date.
    if (text !== lastPassed && !(pattern.test(text) && isRealDay(text))) {
      return false;
    }
    lastPassed = text;
    return true;
  };
}

export const isDate = onRealDay(RegExp(`^${DATE}$`));
export const isTime = onRealDay(RegExp(`^${DATE}T${CLOCK}Z$`));

const WHOLE_MONTH = RegExp(`^${MONTH}$`);
/** @param {string} text */
export const isMonth = text => WHOLE_MONTH.test(text);

/** @type {v.GenericSchema<string>} */
export const DateSchema = v.custom(isDate);
/** @type {v.GenericSchema<string>} */
export const TimeSchema = v.custom(isTime);

/**
 * The date on the device's calendar, as YYYY-MM-DD.
 * @param {number} epochMs
 */
export const localDate = epochMs =>
  timestamp(epochMs - new Date(epochMs).getTimezoneOffset() * MINUTE_MS).slice(
    0,
    10,
  );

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
