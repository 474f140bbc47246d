import fc from 'fast-check';
import { knowing, playOut, repeatsIn } from '../../../../testing/playOut';
import { progressAfter } from '../../../../testing/practised';
import { getItem, idsOfTrack } from '../../catalogue/catalogue';
import { LESSONS } from '../../catalogue/lessons';
import { seededRandom } from '../../base/random';
import { dailyPlan, favouredSounds, pickDaily } from './daily';
import { retryPlan } from './retry';

const TODAY = '2027-01-05';
const INTERVALS = idsOfTrack('interval').slice(0, 12);
const [A, B, C, D] = INTERVALS;
const lessonOf = (itemIds, modes = ['ascending']) => ({
  exercise: 'name',
  itemIds,
  modes,
});
const someLessons = fc.subarray(
  [...LESSONS, lessonOf([A, B], ['descending', 'harmonic'])],
  { minLength: 1 },
);

/** Each sound's share of many sessions' first rounds. */
function sharesOf(plan, progress) {
  const random = seededRandom(3);
  const shares = {};
  for (let draw = 0; draw < 4000; draw++) {
    const situation = { plan, asked: [], progress, today: TODAY };
    const { itemId } = pickDaily(situation, random);
    shares[itemId] = (shares[itemId] ?? 0) + 1 / 4000;
  }
  return shares;
}

test('20 rounds come in runs of four, under their deck’s open sounds, and give nothing away', () => {
  fc.assert(
    fc.property(someLessons, fc.nat(), (lessons, seed) => {
      const random = seededRandom(seed);
      const answer = knowing(0.5, random);
      const { asked, questions } = playOut(dailyPlan(lessons), random, {
        answer,
      });
      expect(asked).toHaveLength(20);
      expect(repeatsIn(asked)).toEqual([]);
      asked.forEach(({ pool, itemId, mode }, round) => {
        const deck = lessons.filter(
          each => each.exercise === pool.exercise && each.modes.includes(mode),
        );
        const open = idsOfTrack(getItem(itemId).track).filter(id =>
          deck.some(each => each.itemIds.includes(id)),
        );
        const isWhole = pool.exercise === 'name' && open.length <= 12;
        const first = asked[round - (round % 4)];
        expect(pool).toBe(first.pool);
        expect(mode).toBe(first.mode);
        expect(open).toContain(itemId);
        expect(
          isWhole ? [open] : deck.map(each => each.itemIds),
        ).toContainEqual(questions[round].choices);
        if (pool.keys) {
          expect(questions[round].rootMidi).toBe(
            questions[round - (round % 4)].rootMidi,
          );
        }
      });
    }),
  );
});

test('Retry missed then asks every miss in its direction', () => {
  fc.assert(
    fc.property(someLessons, fc.nat(), (lessons, seed) => {
      const random = seededRandom(seed);
      const answer = knowing(0, random);
      const run = playOut(dailyPlan(lessons), random, { answer });
      const cellOf = ({ itemId, mode }) => `${itemId} ${mode}`;
      const missed = run.session.attempts.filter(each => !each.correct);
      const { asked } = playOut(retryPlan(run), random);
      expect(asked.map(cellOf)).toEqual(
        expect.arrayContaining(missed.map(cellOf)),
      );
      expect(repeatsIn(asked)).toEqual([]);
    }),
  );
});

test('weak and overdue sounds are drawn by their weight, and named as favoured', () => {
  const progress = progressAfter([
    { itemId: A, wrong: 3, date: TODAY },
    { itemId: B, right: 40, date: '2026-11-16' },
    { itemId: C, right: 40, date: TODAY },
    { itemId: D, right: 1, date: TODAY },
  ]);
  const plan = dailyPlan([lessonOf([A, B, C, D])]);
  // Needs of 0.795, 0.75, 0 and 0.48 weigh 0.729, 0.670, 0.02 and 0.353.
  const shares = sharesOf(plan, progress);
  [0.411, 0.378, 0.011, 0.199].forEach((share, i) =>
    expect(Math.abs(shares[INTERVALS[i]] - share)).toBeLessThan(0.02),
  );
  expect(favouredSounds(plan, progress.memory, TODAY)).toEqual([A, B]);
  expect(favouredSounds(plan, {}, TODAY)).toEqual([]);
});

describe('past twelve sounds', () => {
  const low = {
    ...lessonOf(INTERVALS, ['ascending', 'harmonic']),
    voicing: 'open',
  };
  const wide = lessonOf([A, B, 'int-unheard-of']);

  test('a run takes its buttons and options from one lesson, in one direction', () => {
    expect(dailyPlan([low, wide]).pools).toMatchObject([
      { ...low, modes: ['ascending'] },
      wide,
      lessonOf(INTERVALS, ['harmonic']),
    ]);
  });

  test('a sound that two lessons hold is drawn no more for it', () => {
    const plan = dailyPlan([{ ...low, modes: ['ascending'] }, wide]);
    const shares = Object.values(sharesOf(plan, progressAfter([])));
    expect(shares).toHaveLength(13);
    shares.forEach(share =>
      expect(Math.abs(share - 1 / 13)).toBeLessThan(0.02),
    );
  });
});
