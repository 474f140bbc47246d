import * as v from 'valibot';
import { DateSchema } from '../base/dates';
import { addToDay } from '../progress/calendar';

/**
 * How each key's value changed. One that is not named is valid as it is.
 * @typedef {Partial<Record<import('./format').Key, (stored: any) => object>>} Migration
 */

/**
 * Version 1 kept one entry for each day.
 * @type {Migration}
 */
const fromVersion1 = {
  practice({ progress: { days, ...progress }, ...practice }) {
    /** @type {import('../progress/calendar').Calendar} */
    const calendar = {};
    for (const [date, count] of Object.entries(days)) {
      addToDay(calendar, v.parse(DateSchema, date), count);
    }
    return { ...practice, progress: { ...progress, calendar } };
  },
};

/** @param {{session: {attempts: object[]}}} holder */
const withOnePartRounds = ({ session, ...holder }) => ({
  ...holder,
  session: session && {
    ...session,
    attempts: session.attempts.map((attempt, round) =>
      Object.assign(attempt, { exercise: 'name', round }),
    ),
  },
});

/**
 * Version 2 had one exercise, and one part to a round.
 * @type {Migration}
 */
const fromVersion2 = {
  archive: withOnePartRounds,
  practice: ({ sessions, progress: { items, ...progress }, ...practice }) => ({
    ...practice,
    sessions: {
      ...sessions,
      active: withOnePartRounds({ session: sessions.active }).session,
      unarchived: sessions.unarchived.map(withOnePartRounds),
    },
    progress: { ...progress, tallies: { name: items } },
  }),
};

/** In order: the first takes a value from version 1 to 2. */
export const MIGRATIONS = [fromVersion1, fromVersion2];
