import fc from 'fast-check';
import { addDays } from '../base/dates';
import { isLatelyMissed, needOf, traceOf } from './memory';
import { noProgress, tallyAttempt } from './tally';

const CELL = { exercise: 'name', itemId: 'int-p5', mode: 'ascending' };
const day = number => addDays('2027-01-01', number);

/** Each text is a day's results, 1 for right. */
function progressAfter(...days) {
  const progress = noProgress();
  days.forEach((results, number) =>
    [...results].forEach(result =>
      tallyAttempt(progress, {
        ...CELL,
        answerId: null,
        correct: result === '1',
        date: day(number),
      }),
    ),
  );
  return progress;
}
const traceAfter = (...days) => traceOf(progressAfter(...days).memory, CELL);

test.each([
  [[], 0.4, 0],
  [['1'], 0.52, 1],
  [['0'], 0.32, 0],
  [['11'], 0.616, 1],
  [['1', '', '1'], 0.616, 2],
  [['0', '01'], 0.4048, 0],
  [['1', '1', '1', '0'], 0.55424, 1],
])('after %j, skill is %f and good is %i', (days, skill, good) => {
  expect(traceAfter(...days)).toMatchObject({
    skill: expect.closeTo(skill, 9),
    good,
  });
});

test.each([
  ['right often, on two days', ['11111111', '11111111'], false],
  ['right eight times over three days', ['111', '111', '11'], false],
  ['right nine times over three days', ['111', '111', '111'], true],
  ['then missed once', ['111', '111', '111', '0'], true],
  ['then missed twice', ['111', '111', '111', '00'], false],
  ['and then right twice', ['111', '111', '111', '0011'], false],
])('%s, %j, is secure: %s', (_, days, isSecure) => {
  expect(traceAfter(...days).isSecure).toBe(isSecure);
});

test.each([
  ['', false],
  ['1', false],
  ['0', true],
  ['011', true],
  ['01111', false],
  ['1111111111110', false],
  ['11111111111100', true],
  ['000000001111', true],
  ['0000000011111', false],
])('after "%s", lately missed is %s', (results, expected) => {
  expect(isLatelyMissed(progressAfter(results), CELL)).toBe(expected);
});

test('need grows by the day up to a limit, and a date in the future counts as today', () => {
  const progress = progressAfter('1');
  expect([-9, 0, 10, 400].map(n => needOf(progress, CELL, day(n)))).toEqual(
    [0.48, 0.48, 0.63, 0.88].map(need => expect.closeTo(need, 9)),
  );
});

test('whatever the answers and the break, a lately missed cell is needed more than any other', () => {
  const days = fc.array(fc.stringMatching(/^[01]{0,8}$/), { maxLength: 6 });
  fc.assert(
    fc.property(days, fc.integer({ min: -30, max: 4000 }), (results, n) => {
      const progress = progressAfter(...results);
      expect(needOf(progress, CELL, day(n)) > 1).toBe(
        isLatelyMissed(progress, CELL),
      );
    }),
    { numRuns: 500 },
  );
});

test.each([{ exercise: 'other' }, { itemId: 'int-p4' }, { mode: 'harmonic' }])(
  'a cell that differs in %j is still unasked, and never overdue',
  other => {
    expect(needOf(progressAfter('111'), { ...CELL, ...other }, day(99))).toBe(
      0.6,
    );
  },
);
