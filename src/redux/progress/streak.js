import { dayNumber } from '../dates';

/** Rounds on one date that make it count toward the streak. */
export const STREAK_ROUNDS = 10;

/**
 * Runs of consecutive qualifying days: the one that ends today or yesterday,
 * and the longest. Days after today do not count yet.
 * @param {import('./calendar').Calendar} calendar
 * @param {string} today
 */
export function streaksOf(calendar, today) {
  const todayNumber = dayNumber(today);
  let run = 0;
  let longest = 0;
  let lastDay = -Infinity;
  for (const month of Object.keys(calendar).sort()) {
    const { answered } = calendar[month];
    const first = dayNumber(month);
    const days = Math.min(answered.length, todayNumber - first + 1);
    for (let i = 0; i < days; i++) {
      const from = i;
      while (i < days && answered[i] >= STREAK_ROUNDS) {
        i++;
      }
      if (i > from) {
        run = i - from + (first + from === lastDay + 1 ? run : 0);
        lastDay = first + i - 1;
        longest = Math.max(longest, run);
      }
    }
  }
  return { current: lastDay >= todayNumber - 1 ? run : 0, longest };
}
