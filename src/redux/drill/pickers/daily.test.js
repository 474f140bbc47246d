import fc from 'fast-check';
import { knowing, playOut, repeatsIn } from '../../../../testing/playOut';
import { progressAfter } from '../../../../testing/practised';
import { isSung } from '../../catalogue/areas';
import { getItem, idsOfTrack } from '../../catalogue/catalogue';
import { LESSONS } from '../../catalogue/lessons';
import { seededRandom } from '../../base/random';
import { ask } from '../../exercises/exercises';
import { DEFAULT_SETTINGS } from '../../settings/settingsSlice';
import { dailyPlan, pickDaily } from './daily';
import { targetsOf } from './draw';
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
  [
    ...LESSONS.filter(lesson => !isSung(lesson)),
    lessonOf([A, B], ['descending', 'harmonic']),
  ],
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
        expect(open).toContain(itemId);
        expect(
          isWhole ? [open] : deck.map(each => each.itemIds),
        ).toContainEqual(questions[round].choices);
        // Fewer buttons may have to be left early, for the cap.
        if (asked.every(each => each.pool.itemIds.length > 3)) {
          expect(pool).toBe(first.pool);
          const { lead } = questions[round - (round % 4)];
          // A tune in minor cannot keep a major key.
          if (!pool.levels || pool.keys.length === 1) {
            expect(questions[round].lead?.key).toEqual(lead?.key);
          }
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

test('shaky and overdue sounds are drawn by their weight', () => {
  const progress = progressAfter([
    { itemId: A, right: 40, wrong: 1, date: TODAY },
    { itemId: B, right: 40, date: '2026-11-16' },
    { itemId: C, right: 40, date: TODAY },
    { itemId: D, right: 1, date: TODAY },
  ]);
  // Needs of 0.2, 0.4, 0 and 0.48 weigh 0.109, 0.273, 0.02 and 0.353.
  const shares = sharesOf(dailyPlan([lessonOf([A, B, C, D])]), progress);
  [0.145, 0.362, 0.026, 0.467].forEach((share, i) =>
    expect(Math.abs(shares[INTERVALS[i]] - share)).toBeLessThan(0.02),
  );
});

test('the buttons that a run opens with do not tell which missed sound it is for', () => {
  const progress = progressAfter([
    ...INTERVALS.map(itemId => ({ itemId, right: 40, date: TODAY })),
    { itemId: A, wrong: 9, date: TODAY },
  ]);
  for (const itemIds of [[A, B], [A, B, C], INTERVALS]) {
    const shares = sharesOf(dailyPlan([lessonOf(itemIds)]), progress);
    expect(Math.abs(shares[A] - 0.5)).toBeLessThan(0.03);
  }
});

test('no round asks for singing', () => {
  const random = seededRandom(1);
  const inputs = dailyPlan(LESSONS).pools.map(
    pool =>
      ask(targetsOf(pool)[0], { settings: DEFAULT_SETTINGS, random }).input
        .kind,
  );
  expect(inputs).toContain('slots');
  expect(inputs).not.toContain('voice');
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

  test('a sound that two lessons hold shares its runs between them', () => {
    const plan = dailyPlan([{ ...low, modes: ['ascending'] }, wide]);
    const shares = sharesOf(plan, progressAfter([]));
    // Of 13 sounds, `wide` has the runs of its own one, and half those of two.
    expect(Math.abs(shares['int-unheard-of'] - 2 / 13 / 3)).toBeLessThan(0.01);
    expect(Math.abs(shares[C] - 11 / 13 / 12)).toBeLessThan(0.01);
  });
});
