import fc from 'fast-check';
import { knowing, playOut, repeatsIn } from '../../../../testing/playOut';
import { progressAfter } from '../../../../testing/practised';
import { addDays } from '../../base/dates';
import { drawOne, seededRandom } from '../../base/random';
import { isSung } from '../../catalogue/areas';
import { LESSONS as ALL, findLesson } from '../../catalogue/lessons';
import { exerciseOf } from '../../exercises/exercises';
import { cellsOf } from '../../progress/cells';
import { tallyAttempt } from '../../progress/tally';
import { dailyPlan, pickDaily } from './daily';
import { withPromise } from './promise';

const LESSONS = ALL.filter(lesson => !isSung(lesson));
/** What Daily practice promises a learner, counted as a learner would count it. */

const TODAY = '2027-01-05';
const FIRST = findLesson('lesson-01');
const [A, B] = FIRST.itemIds;
const STAGES = [1, 15, 30, LESSONS.length].map(count => ({
  count,
  lessons: LESSONS.slice(0, count),
}));

const lessonOf = (itemIds, modes = ['ascending']) => ({
  exercise: 'name',
  itemIds,
  modes,
});
const namedIn = plan => plan.promised.map(({ itemId }) => itemId);
const timesOf = (itemId, asked) =>
  asked.filter(each => each.itemId === itemId).length;
const planFor = (lessons, progress) =>
  withPromise(dailyPlan(lessons), progress, TODAY);
const knownIn = (lessons, date = TODAY) =>
  cellsOf(lessons).map(cell => ({ ...cell, right: 20, date }));

/** A session's rounds, with each answer counted as it is given. */
function play(plan, progress, random, isRight, today = TODAY) {
  const asked = [];
  while (asked.length < plan.rounds) {
    const target = pickDaily({ plan, asked, progress, today }, random);
    const { pool, itemId, mode } = target;
    tallyAttempt(progress, {
      exercise: pool.exercise,
      itemId,
      mode,
      answerId: null,
      correct: isRight(target),
      date: today,
    });
    asked.push(target);
  }
  return asked;
}

/** Sessions that each start from one history, by a learner who misses only these sounds. */
function sessionsFrom(lessons, runs, missedIds, count) {
  const random = seededRandom(7);
  const history = JSON.stringify(progressAfter(runs));
  const plan = planFor(lessons, JSON.parse(history));
  return Array.from({ length: count }, () =>
    play(
      plan,
      JSON.parse(history),
      random,
      ({ itemId }) => !missedIds.includes(itemId),
    ),
  );
}

/** The buttons that a learner who knows every promise, and counts, cannot rule out. */
function possibleAt(round, asked, named) {
  const { pool, mode } = asked[round];
  const before = asked.slice(0, round);
  const last = before.at(-1);
  const roundsAfter = asked.length - round - 1;
  return pool.itemIds.filter(itemId => {
    const isRepeat =
      pool.itemIds.length > 2 && last?.itemId === itemId && last.mode === mode;
    const owes = named.map(id =>
      Math.max(0, 3 - timesOf(id, [...before, { itemId }])),
    );
    const canPay =
      (owes[0] ?? 0) + (owes[1] ?? 0) <= roundsAfter &&
      named.every(
        (id, i) => 2 * owes[i] - Number(id !== itemId) <= roundsAfter,
      );
    return !isRepeat && canPay && timesOf(itemId, before) < 7;
  });
}

function brokenIn(plan, asked) {
  const named = namedIn(plan);
  return [
    ...named.filter(id => timesOf(id, asked) < 3).map(id => `Too few ${id}`),
    ...asked
      .filter(({ itemId }) => timesOf(itemId, asked) > 7)
      .map(({ itemId }) => `Too many ${itemId}`),
    ...[...asked.keys()]
      .filter(round => possibleAt(round, asked, named).length < 2)
      .map(round => `Round ${round + 1} can be worked out`),
    ...repeatsIn(asked).map(({ itemId }) => `${itemId} twice running`),
  ];
}

/** Fair luck, or luck that keeps drawing from one end. */
const lucks = fc
  .tuple(fc.nat(), fc.constantFrom(0, 0.5, 0.9, 1), fc.constantFrom(0, 0.99999))
  .map(([seed, share, end]) => () => {
    const random = seededRandom(seed);
    return () => (random() < share ? end : random());
  });

/** How often a sound came at the gap of its last two rounds, of the times that it could have. */
function beatKeptIn(sessions, itemId) {
  const beats = sessions.flatMap(asked => {
    const at = [...asked.keys()].filter(i => asked[i].itemId === itemId);
    return at
      .slice(1)
      .map((round, i) => ({ next: 2 * round - at[i], came: at[i + 2] }))
      .filter(({ next }) => next < asked.length);
  });
  return beats.filter(({ next, came }) => next === came).length / beats.length;
}

describe.each(STAGES)('with $count lessons cleared', ({ lessons }) => {
  const cells = cellsOf(lessons);
  const histories = fc.uniqueArray(
    fc.record({
      cell: fc.nat(cells.length - 1),
      results: fc.array(fc.boolean(), { minLength: 1, maxLength: 12 }),
      daysAgo: fc.integer({ min: 1, max: 180 }),
    }),
    { selector: ({ cell }) => cell, maxLength: 30 },
  );
  const runsOf = history =>
    history.flatMap(({ cell, results, daysAgo }) =>
      results.map(isRight => ({
        ...cells[cell],
        [isRight ? 'right' : 'wrong']: 1,
        date: addDays(TODAY, -daysAgo),
      })),
    );

  test('two sounds at most are named, each missed in its last five answers', () => {
    fc.assert(
      fc.property(histories, history => {
        const named = namedIn(planFor(lessons, progressAfter(runsOf(history))));
        const missed = history
          .filter(({ results }) => results.slice(-5).includes(false))
          .map(({ cell }) => cells[cell].itemId);
        expect(named.length).toBeLessThanOrEqual(2);
        expect(new Set(named).size).toBe(named.length);
        expect(missed).toEqual(expect.arrayContaining(named));
      }),
    );
  });

  test('whatever the history, luck and answers, each comes three times, none over seven, and none can be worked out', () => {
    const shares = fc.constantFrom(0, 0.6, 1);
    fc.assert(
      fc.property(histories, lucks, shares, (history, luck, share) => {
        const progress = progressAfter(runsOf(history));
        const plan = planFor(lessons, progress);
        const coin = seededRandom(history.length);
        const asked = play(plan, progress, luck(), () => coin() < share);
        expect(brokenIn(plan, asked)).toEqual([]);
      }),
    );
  });

  test('a sound that is always missed keeps no beat', () => {
    const runs = [...knownIn(lessons), { itemId: A, wrong: 9, date: TODAY }];
    const sessions = sessionsFrom(lessons, runs, [A], 60);
    expect(beatKeptIn(sessions, A)).toBeLessThan(0.25);
  });

  test.each([1, 7, 30, 180, -30])(
    'a break of %i days leaves a weak sound ahead of the overdue and the unasked',
    days => {
      const date = addDays(TODAY, -days);
      const weak = drawOne(cells, seededRandom(days));
      const runs = [
        ...cells
          .filter((cell, i) => i % 2 && cell !== weak)
          .map((cell, i) => ({ ...cell, right: 1 + (i % 5), date })),
        { ...weak, right: 6, wrong: 2, date },
      ];
      expect(namedIn(planFor(lessons, progressAfter(runs)))).toEqual([
        weak.itemId,
      ]);
      const asked = sessionsFrom(lessons, runs, [], 60).flat();
      const others = cells
        .filter(({ itemId }) => itemId !== weak.itemId)
        .map(({ itemId }) => timesOf(itemId, asked));
      expect(timesOf(weak.itemId, asked)).toBeGreaterThan(Math.max(...others));
    },
  );
});

test('sounds that are only overdue, new or made up for are not named', () => {
  const runs = [
    { itemId: A, right: 1, date: '2026-01-01' },
    { itemId: B, wrong: 9 },
    { itemId: B, right: 5 },
  ];
  expect(namedIn(planFor(LESSONS, progressAfter(runs)))).toEqual([]);
});

test('after a Skip ahead, a chord missed every time is named daily, and comes three times each day in its direction', () => {
  const chord = { itemId: 'chord-aug', mode: 'harmonic' };
  const progress = progressAfter([{ ...chord, wrong: 1 }]);
  const random = seededRandom(2);
  for (let day = 0; day < 8; day++) {
    const today = addDays(TODAY, day);
    const plan = withPromise(dailyPlan(LESSONS), progress, today);
    const isRight = ({ itemId }) => itemId !== chord.itemId;
    const asked = play(plan, progress, random, isRight, today);
    const inDirection = asked.filter(({ mode }) => mode === chord.mode);
    expect(namedIn(plan)).toEqual([chord.itemId]);
    expect(timesOf(chord.itemId, inDirection)).toBeGreaterThanOrEqual(3);
  }
});

test('with four sounds open, a missed one gets extra, but never four second rounds running', () => {
  const runs = [...knownIn([FIRST]), { itemId: A, wrong: 9, date: TODAY }];
  const sessions = sessionsFrom([FIRST], runs, [A], 200);
  const patterns = sessions.map(asked =>
    asked.map(({ itemId }) => (itemId === A ? 'x' : '-')).join(''),
  );
  expect(timesOf(A, sessions.flat()) / 200).toBeGreaterThan(5.3);
  expect(patterns.filter(each => each.includes('x-x-x-x'))).toEqual([]);
  expect(new Set(patterns).size).toBeGreaterThan(150);
});

test('after 180 days, weak sounds that are not named still lead those that are only overdue', () => {
  const date = addDays(TODAY, -180);
  const weak = ['scale-lydian', 'chord-dom7-inv2', 'prog-backdoor'];
  const runs = [
    ...knownIn(LESSONS, date),
    ...weak.map((itemId, i) => ({
      ...cellsOf(LESSONS).find(cell => cell.itemId === itemId),
      wrong: 9 - i,
      date,
    })),
  ];
  const { promised } = planFor(LESSONS, progressAfter(runs));
  expect(promised).toMatchObject([{ itemId: weak[0] }]);
  const asked = sessionsFrom(LESSONS, runs, weak, 40).flat();
  // The other buttons of a weak sound have to come with it.
  const beside = asked
    .filter(({ itemId }) => weak.includes(itemId))
    .flatMap(({ pool }) => pool.itemIds);
  const overdue = asked
    .filter(({ itemId }) => !beside.includes(itemId))
    .map(({ itemId }) => timesOf(itemId, asked));
  for (const itemId of weak) {
    expect(timesOf(itemId, asked)).toBeGreaterThan(2 * Math.max(...overdue));
  }
});

test('a sound that is always missed leaves runs for the rest', () => {
  const lessons = LESSONS.slice(0, 30);
  const runs = [...knownIn(lessons), { itemId: A, wrong: 9, date: TODAY }];
  const asked = sessionsFrom(lessons, runs, [A], 60).flat();
  const elsewhere = asked.filter(({ pool }) => !pool.itemIds.includes(A));
  expect(elsewhere.length / 60).toBeGreaterThan(4);
});

test('after a Skip ahead, a second missed sound under other buttons is not named, but comes about once a session', () => {
  const missed = ['int-min6', 'chord-aug'];
  const runs = missed.map((itemId, i) => ({ itemId, wrong: 4 - i }));
  expect(namedIn(planFor(LESSONS, progressAfter(runs)))).toEqual(['int-min6']);
  const asked = sessionsFrom(LESSONS, runs, missed, 60).flat();
  expect(timesOf('chord-aug', asked) / 60).toBeGreaterThan(0.9);
});

test('a sound named for a line is heard in three lines', () => {
  const inLines = cellsOf(LESSONS.filter(({ levels }) => !levels)).filter(
    cell => exerciseOf(cell).traits.isLine,
  );
  inLines.forEach((cell, seed) => {
    const progress = progressAfter([{ ...cell, wrong: 2 }]);
    const random = seededRandom(seed);
    const { questions } = playOut(planFor(LESSONS, progress), random, {
      answer: knowing(0.5, random),
      progress,
    });
    const holding = questions.filter(
      ({ exercise, parts }) =>
        exercise === cell.exercise && timesOf(cell.itemId, parts) > 0,
    );
    expect(holding.length).toBeGreaterThanOrEqual(3);
  });
});

describe('with few buttons', () => {
  const TRIADS = ['chord-maj', 'chord-min'];
  const two = lessonOf(TRIADS, ['ascending', 'harmonic']);

  test.each([
    ['four', [FIRST]],
    ['four and two', [FIRST, two]],
    ['four and three', [FIRST, lessonOf([...TRIADS, 'chord-dim'])]],
    ['four and a fifth', [FIRST, lessonOf(['int-min3', B])]],
  ])('%s keep every promise, whichever are missed', (_, lessons) => {
    const cells = cellsOf(lessons);
    fc.assert(
      fc.property(fc.subarray(cells), lucks, (missed, luck) => {
        const progress = progressAfter([
          ...knownIn(lessons),
          ...missed.map(cell => ({ ...cell, wrong: 9 })),
        ]);
        const plan = planFor(lessons, progress);
        const asked = play(plan, progress, luck(), ({ itemId }) =>
          missed.every(cell => cell.itemId !== itemId),
        );
        expect(brokenIn(plan, asked)).toEqual([]);
      }),
      { numRuns: 300 },
    );
  });

  test('a missed sound of two is not named, and its rounds are a coin’s', () => {
    const [major, minor] = TRIADS;
    const runs = [...knownIn([FIRST, two]), { itemId: minor, wrong: 9 }];
    expect(namedIn(planFor([FIRST, two], progressAfter(runs)))).toEqual([]);
    const asked = sessionsFrom([FIRST, two], runs, [minor], 200).flat();
    expect(timesOf(minor, asked)).toBeGreaterThan(timesOf(A, asked));
    expect(timesOf(minor, asked) / timesOf(major, asked)).toBeCloseTo(1, 0);
  });

  test('two sounds alone cannot keep to seven, and stay a coin’s to the end', () => {
    const runs = [{ itemId: A, wrong: 9 }];
    const sessions = sessionsFrom([lessonOf([A, B])], runs, [A], 400);
    const behind = sessions.filter(asked => {
      const isAhead = timesOf(A, asked.slice(0, 19)) > 9;
      return asked[19].itemId === (isAhead ? B : A);
    });
    expect(Math.abs(behind.length / 400 - 0.5)).toBeLessThan(0.08);
  });
});
