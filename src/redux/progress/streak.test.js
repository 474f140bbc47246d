import fc from 'fast-check';
import moment from 'moment';
import { currentStreak } from './streak';

test('the streak equals a plain walk back through the calendar, and ignores days to come', () => {
  const FUTURE_DAYS = 3;
  // Each has a leap day, a new year or a clock change just behind it.
  const todays = fc.constantFrom(
    '2028-03-02',
    '2027-01-02',
    '2027-03-16',
    '2027-11-09',
  );
  const counts = fc.array(fc.constantFrom(0, 9, 10, 10, 10, 11, 40, 200), {
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(todays, counts, (today, newestFirst) => {
      const days = {};
      newestFirst.forEach((answered, i) => {
        if (answered > 0) {
          const date = moment(today).add(FUTURE_DAYS - i, 'days');
          days[date.format('YYYY-MM-DD')] = { answered, correct: 0 };
        }
      });
      const [isToday, ...earlier] = newestFirst
        .slice(FUTURE_DAYS)
        .map(answered => answered >= 10);
      const expected = (isToday ? 1 : 0) + [...earlier, false].indexOf(false);
      expect(currentStreak(days, today)).toBe(expected);
    }),
    { numRuns: 300 },
  );
});
