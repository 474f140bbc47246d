import fc from 'fast-check';
import moment from 'moment';
import { seededRandom } from '../../../testing/seededRandom';
import {
  ITEMS,
  TRACK_MODES,
  getItem,
  idsOfTrack,
  peersOf,
} from '../catalogue/catalogue';
import { accuracyByTrack, recentDays } from './accuracy';
import { noProgress, tallyAttempt } from './tally';
import { rankWeakest, weakSpotSetup } from './weakSpots';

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
      const [mode, date] = [pick(TRACK_MODES[track]), pick(DATES)];
      return { itemId: id, mode, date, answerId, correct: answerId === id };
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
      const { calendar, items } = tally(history);
      expect(recentDays(calendar, TODAY)).toEqual(
        DATES.slice(12, 42).map(date => ({
          date,
          accuracy: accuracy(history.filter(each => each.date === date)),
        })),
      );
      for (const row of accuracyByTrack(items)) {
        expect(row.accuracy).toBe(
          accuracy(
            history.filter(each => getItem(each.itemId).track === row.track),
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
      expect(rankWeakest(tally(history).items)).toEqual(
        rows.length < 3 ? [] : rows,
      );
    }),
    { numRuns: 300 },
  );
});

test('a weak-spot drill has the six weakest, and a partner only for a sound alone in its track', () => {
  fc.assert(
    fc.property(histories, history => {
      const { items } = tally(history);
      const weakest = rankWeakest(items)
        .slice(0, 6)
        .map(row => row.itemId);
      const itemIds = weakSpotSetup(items)?.itemIds ?? [];
      const alone = weakest.filter(id => peersOf(id, weakest).length === 1);
      expect(itemIds).toEqual(expect.arrayContaining(weakest));
      expect(itemIds).toHaveLength(weakest.length + alone.length);
      expect(itemIds.filter(id => peersOf(id, itemIds).length < 2)).toEqual([]);
    }),
  );
});

test('a partner is the commonest confusion, or else the neighbour', () => {
  const missed = (itemId, answerId, times) =>
    Array(times).fill({
      itemId,
      answerId,
      mode: 'ascending',
      correct: false,
      date: TODAY,
    });
  const { items } = tally([
    ...missed('int-p4', 'int-min2', 2),
    ...missed('int-p4', 'int-octave', 3),
    ...missed('chord-maj', null, 5),
    ...missed('scale-blues', null, 5),
  ]);
  expect(weakSpotSetup(items)).toEqual({
    kind: 'weak',
    lessonId: null,
    track: 'mixed',
    itemIds: [
      'int-p4',
      'int-octave',
      'chord-maj',
      'chord-min',
      'scale-minor-pentatonic',
      'scale-blues',
    ],
    modes: ['ascending', 'descending', 'harmonic'],
    roundsPlanned: 20,
  });
});
