import { dayNumber } from '../base/dates';

/** Answers on one date that make it count toward the streak. */
export const STREAK_ANSWERS = 10;

/**
 * Runs of consecutive qualifying days: the one that ends today or yesterday,
 * and the longest. Days after today do not count yet.
 * @param {import('./calendar').Calendar} calendar
 * @param {string} today
 */
export function streaksOf(calendar, today) {
  const todayNumber = dayNumber(today);
  let [run, longest, lastDay] = [0, 0, -Infinity];
  for (const month of Object.keys(calendar).sort()) {
    const { answered } = calendar[month];
    const first = dayNumber(`${month}-01`);
    const days = Math.min(answered.length, todayNumber - first + 1);
    for (let i = 0; i < days; i++) {
      if (answered[i] >= STREAK_ANSWERS) {
        run = first + i === lastDay + 1 ? run + 1 : 1;
        lastDay = first + i;
        longest = Math.max(longest, run);
      }
    }
  }
  return { current: lastDay >= todayNumber - 1 ? run : 0, longest };
}
