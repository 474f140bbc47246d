import fc from 'fast-check';
import moment from 'moment';
import { seededRandom } from '../base/random';
import { taskOf } from '../catalogue/areas';
import { ITEMS, getItem, idsOfTrack } from '../catalogue/catalogue';
import { TRAITS } from '../catalogue/tracks';
import { accuracyByArea, recentDays } from './accuracy';
import { practisedIn } from './practised';
import { noProgress, tallyAttempt } from './tally';
import { rankWeakest } from './weakSpots';

const TODAY = '2027-03-16';
const DATES = Array.from({ length: 45 }, (_, i) =>
  moment(TODAY)
    .add(i - 41, 'days')
    .format('YYYY-MM-DD'),
);

const histories = fc
  .tuple(
    fc.subarray(ITEMS, { minLength: 1, maxLength: 10 }),
    fc.integer({ min: 0, max: 600 }),
    fc.integer(),
  )
  .map(([items, length, seed]) => {
    const random = seededRandom(seed);
    const pick = list => list[Math.floor(random() * list.length)];
    return Array.from({ length }, () => {
      const { id, track } = pick(items);
      const answerId = pick([id, id, null, pick(idsOfTrack(track))]);
      const [mode, date] = [pick(TRAITS[track].modes), pick(DATES)];
      return {
        exercise: taskOf({ track }).exercise,
        itemId: id,
        mode,
        date,
        answerId,
        correct: answerId === id,
      };
    });
  });

function tally(attempts) {
  const progress = noProgress();
  attempts.forEach(attempt => tallyAttempt(progress, attempt));
  return progress;
}

const accuracy = attempts =>
  attempts.length
    ? attempts.filter(each => each.correct).length / attempts.length
    : undefined;

test('daily and track accuracy equal a plain recount, with gaps for no practice', () => {
  fc.assert(
    fc.property(histories, history => {
      const { calendar, tallies } = tally(history);
      expect(recentDays(calendar, TODAY)).toEqual(
        DATES.slice(12, 42).map(date => ({
          date,
          accuracy: accuracy(history.filter(each => each.date === date)),
        })),
      );
      for (const row of accuracyByArea(tallies)) {
        expect(row.accuracy).toBe(
          accuracy(
            history.filter(each => getItem(each.itemId).track === row.area),
          ),
        );
      }
    }),
  );
});

test('the weakest list equals a plain recount', () => {
  fc.assert(
    fc.property(histories, history => {
      const rows = ITEMS.map(({ id }, place) => {
        const own = history.filter(each => each.itemId === id);
        return {
          itemId: id,
          place,
          attempts: own.length,
          accuracy: accuracy(own.slice(-50)),
        };
      })
        .filter(row => row.attempts >= 5)
        .sort(
          (a, b) =>
            a.accuracy - b.accuracy ||
            b.attempts - a.attempts ||
            a.place - b.place,
        )
        .map(({ place, ...row }) => row);
      expect(rankWeakest(practisedIn(tally(history).tallies))).toMatchObject(
        rows.length < 3 ? [] : rows,
      );
    }),
    { numRuns: 300 },
  );
});
