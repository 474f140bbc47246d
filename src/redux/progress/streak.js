import { dayNumber } from './dates';

/** Rounds on one date that make it count toward the streak. */
export const STREAK_ROUNDS = 10;

/**
 * Consecutive qualifying days ending today or yesterday.
 * @param {import('./tally').Progress['days']} days
 * @param {string} today
 */
export function currentStreak(days, today) {
  const qualifying = new Set();
  for (const date of Object.keys(days)) {
    if (days[date].answered >= STREAK_ROUNDS) {
      qualifying.add(dayNumber(date));
    }
  }
  const todayNumber = dayNumber(today);
  const last = qualifying.has(todayNumber) ? todayNumber : todayNumber - 1;
  let streak = 0;
  while (qualifying.has(last - streak)) {
    streak++;
  }
  return streak;
}
