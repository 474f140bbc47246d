import { idsOfTrack } from '../catalogue/catalogue';
import { TRACKS, TRAITS } from '../catalogue/tracks';
import { countOn } from './calendar';
import { addDays } from '../dates';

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
 * Every track's accuracy over all its answers. It is on Home, so it copies no tally.
 * @param {import('./tally').Tallies} tallies
 */
export const accuracyByTrack = tallies =>
  TRACKS.map(track => {
    const count = { answered: 0, correct: 0 };
    for (const exercise of TRAITS[track].exercises) {
      const sounds = tallies[exercise] ?? {};
      for (const itemId of idsOfTrack(track)) {
        const modes = sounds[itemId]?.modes;
        for (const mode in modes) {
          count.answered += modes[mode].answered;
          count.correct += modes[mode].correct;
        }
      }
    }
    return { track, accuracy: accuracyOf(count) };
  });
