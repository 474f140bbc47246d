import { addDays } from '../base/dates';
import { needOf, remember, traceOf } from './memory';

const CELL = { exercise: 'name', itemId: 'int-p5', mode: 'ascending' };
const day = number => addDays('2027-01-01', number);

/** Each text is a day's results, 1 for right. */
function memoryAfter(...days) {
  const memory = {};
  days.forEach((results, number) =>
    [...results].forEach(result =>
      remember(memory, { ...CELL, correct: result === '1', date: day(number) }),
    ),
  );
  return memory;
}
const traceAfter = (...days) => traceOf(memoryAfter(...days), CELL);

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

test('need grows by the day up to 1, and a clock set back adds none', () => {
  const memory = memoryAfter('1');
  expect([-9, 0, 10, 400].map(n => needOf(memory, CELL, day(n)))).toEqual(
    [0.48, 0.48, 0.63, 1].map(need => expect.closeTo(need, 9)),
  );
});

test.each([{ exercise: 'other' }, { itemId: 'int-p4' }, { mode: 'harmonic' }])(
  'a cell that differs in %j is still unasked, and never overdue',
  other => {
    expect(needOf(memoryAfter('111'), { ...CELL, ...other }, day(99))).toBe(
      0.6,
    );
  },
);
