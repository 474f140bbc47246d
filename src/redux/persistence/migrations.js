import * as v from 'valibot';
import { addToDay } from '../progress/calendar';
import { DateSchema } from '../progress/dates';

/**
 * Version 1 kept one entry for each day. Its other values are valid as they are.
 * @param {any} stored
 */
function fromVersion1(stored) {
  if (!stored.progress) {
    return stored;
  }
  const { days, ...progress } = stored.progress;
  /** @type {import('../progress/calendar').Calendar} */
  const calendar = {};
  for (const [date, count] of Object.entries(days)) {
    addToDay(calendar, v.parse(DateSchema, date), count);
  }
  return { ...stored, progress: { ...progress, calendar } };
}

/** In order: the first takes a value from version 1 to 2. */
export const MIGRATIONS = [fromVersion1];
