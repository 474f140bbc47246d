import fc from 'fast-check';
import moment from 'moment';
import { addToDay } from './calendar';
import { streaksOf } from './streak';

test('both streaks equal a plain walk back through the calendar, and ignore days to come', () => {
  const FUTURE_DAYS = 3;
  // Each has a leap day, a new year or a clock change just behind it.
  const todays = fc.constantFrom(
    '2028-03-02',
    '2027-01-02',
    '2027-03-16',
    '2027-11-09',
  );
  const counts = fc.array(fc.constantFrom(0, 9, 10, 10, 10, 11, 40, 200), {
    maxLength: 90,
    size: 'max',
  });
  fc.assert(
    fc.property(todays, counts, (today, newestFirst) => {
      const calendar = {};
      newestFirst.forEach((answered, i) => {
        if (answered > 0) {
          const date = moment(today).add(FUTURE_DAYS - i, 'days');
          addToDay(calendar, date.format('YYYY-MM-DD'), {
            answered,
            correct: 0,
          });
        }
      });
      const [isToday, ...earlier] = newestFirst
        .slice(FUTURE_DAYS)
        .map(answered => answered >= 10);
      const expected = (isToday ? 1 : 0) + [...earlier, false].indexOf(false);
      const runs = [isToday, ...earlier]
        .map(counted => (counted ? 'x' : ' '))
        .join('')
        .split(' ');
      expect(streaksOf(calendar, today)).toEqual({
        current: expected,
        longest: Math.max(...runs.map(run => run.length)),
      });
    }),
    { numRuns: 300 },
  );
});
