import * as v from 'valibot';

export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const MONTH = /\d{4}-(?:0[1-9]|1[0-2])/.source;
const DATE = `${MONTH}-(?:0[1-9]|[12]\\d|3[01])`;
const CLOCK = /(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?/.source;

/**
 * `daysInMonth('2028-02')` → `29`
 * @param {string} month Or any date in it.
 */
export const daysInMonth = month =>
  new Date(
    Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5, 7)), 0),
  ).getUTCDate();

/** @param {string} date */
function isRealDay(date) {
  const day = Number(date.slice(8, 10));
  return day <= 28 || day <= daysInMonth(date);
}

/**
 * A test for text of a pattern that starts with a date, on a day that exists.
 * @param {RegExp} pattern
 */
const onRealDay =
  pattern =>
  /** @returns {text is string} */
  (/** @type {unknown} */ text) =>
    typeof text === 'string' && pattern.test(text) && isRealDay(text);

export const isDate = onRealDay(RegExp(`^${DATE}$`));
export const isTime = onRealDay(RegExp(`^${DATE}T${CLOCK}Z$`));

export const MonthSchema = v.pipe(v.string(), v.regex(RegExp(`^${MONTH}$`)));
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
