import fc from 'fast-check';
import { knowing, playOut, repeatsIn } from '../../../../testing/playOut';
import { idsOfTrack } from '../../catalogue/catalogue';
import { LESSONS } from '../../catalogue/lessons';
import { MODES } from '../../catalogue/tracks';
import { seededRandom } from '../../base/random';
import { customPlan, lessonPlan } from './even';
import { retryPlan } from './retry';

/** Letters stand for the first six intervals. */
const ids = letters =>
  [...letters].map(letter => idsOfTrack('interval')['abcdef'.indexOf(letter)]);

/** Each answer is what was asked, then what was said, if anything. */
function runOf(letters, answers) {
  const pool = {
    exercise: 'name',
    itemIds: ids(letters),
    modes: ['descending'],
  };
  const attempts = answers.map(ids).map(([itemId, answerId = null], round) => ({
    round,
    itemId,
    answerId,
    correct: itemId === answerId,
  }));
  return {
    session: { itemIds: pool.itemIds, attempts },
    asked: attempts.map(({ itemId }) => ({ pool, itemId, mode: 'descending' })),
  };
}

test.each([
  [
    'the missed sounds and the answers given',
    'abcdef',
    ['fb', 'de', 'aa'],
    'bdef',
  ],
  ['topped up to three', 'abcdef', ['e', 'bb'], 'abe'],
  ['or to all there are', 'ab', ['b'], 'ab'],
])('a retry offers %s', (_, letters, answers, expected) => {
  expect(retryPlan(runOf(letters, answers))).toMatchObject({
    kind: 'custom',
    lessonId: null,
    pools: [{ itemIds: ids(expected), modes: ['descending'] }],
    rounds: 10,
  });
});

const plans = fc.oneof(
  fc.constantFrom(...LESSONS).map(lessonPlan),
  fc
    .record({
      itemIds: fc.subarray(idsOfTrack('interval'), { minLength: 2 }),
      modes: fc.subarray([...MODES], { minLength: 1 }),
      rounds: fc.integer({ min: 5, max: 100 }),
    })
    .map(customPlan),
);
const pairOf = ({ itemId, mode }) => `${itemId} ${mode}`;

test('every missed sound comes back in the direction missed, in 10 rounds or as many as that takes, with no repeat', () => {
  fc.assert(
    fc.property(plans, fc.nat(9), fc.integer(), (plan, skill, seed) => {
      const random = seededRandom(seed);
      const run = playOut(plan, random, {
        answer: knowing(skill / 10, random),
      });
      const missed = new Set(
        run.session.attempts.filter(each => !each.correct).map(pairOf),
      );
      fc.pre(missed.size > 0);
      const { asked, session } = playOut(retryPlan(run), random);
      expect(session.attempts.map(pairOf)).toEqual(
        expect.arrayContaining([...missed]),
      );
      expect(asked).toHaveLength(Math.max(10, missed.size));
      expect(repeatsIn(asked)).toEqual([]);
    }),
    { numRuns: 400 },
  );
});

test('a missed sound is as likely early as late', () => {
  const plan = retryPlan(runOf('abcdef', ['ab', 'cd', 'ef']));
  const [missed] = ids('a');
  const random = seededRandom(3);
  const drills = Array.from({ length: 600 }, () => playOut(plan, random).asked);
  for (let round = 0; round < 10; round++) {
    const share =
      drills.filter(asked => asked[round].itemId === missed).length / 600;
    expect(share).toBeGreaterThan(0.12);
    expect(share).toBeLessThan(0.28);
  }
});
