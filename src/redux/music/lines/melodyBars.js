import { METRES } from '../passage';

/** The rhythms that one bar of a melody may have. */

/** @typedef {{ticks: number[], weight: number}} Figure The lengths of some notes. */

/**
 * @typedef {object} Time
 * @property {import('../passage').Metre} metre
 * @property {number} strong The ticks from one strong beat to the next.
 * @property {Figure[]} cells What its bars are made of.
 */

const PLAIN_CELLS = [
  { ticks: [12], weight: 10 },
  { ticks: [24], weight: 2 },
];
const SIMPLE_CELLS = [
  ...PLAIN_CELLS,
  { ticks: [6, 6], weight: 7 },
  { ticks: [18, 6], weight: 3 },
];
const COMPOUND_CELLS = [
  { ticks: [12, 6], weight: 10 },
  { ticks: [6, 6, 6], weight: 9 },
  { ticks: [18], weight: 2 },
];

/** @type {Time} */
export const PLAIN_TIME = { metre: '4/4', strong: 24, cells: PLAIN_CELLS };

/** @type {(Time & {weight: number})[]} */
export const TIMES = [
  { metre: '4/4', strong: 24, cells: SIMPLE_CELLS, weight: 2 },
  { metre: '3/4', strong: 36, cells: SIMPLE_CELLS, weight: 1 },
  { metre: '6/8', strong: 18, cells: COMPOUND_CELLS, weight: 1 },
];

/** How often a last bar with two strong beats ends on the second. */
const LATE_CLOSE = 0.7;

/** @param {number[]} numbers */
export const sumOf = numbers =>
  numbers.reduce((sum, number) => sum + number, 0);

/**
 * Every way to fill some ticks, with its chance. A cell starts only at a multiple of its length.
 * @param {Figure[]} cells
 * @param {number} end
 * @returns {Figure[]}
 */
function fillingsOf(cells, end, at = 0) {
  if (at === end) {
    return [{ ticks: [], weight: 1 }];
  }
  const fitting = cells.filter(
    ({ ticks }) => at % sumOf(ticks) === 0 && at + sumOf(ticks) <= end,
  );
  const total = sumOf(fitting.map(cell => cell.weight));
  return fitting.flatMap(cell =>
    fillingsOf(cells, end, at + sumOf(cell.ticks)).map(rest => ({
      ticks: cell.ticks.concat(rest.ticks),
      weight: (rest.weight * cell.weight) / total,
    })),
  );
}

/** @param {Time} time */
export const barsOf = ({ metre, cells }) =>
  fillingsOf(cells, METRES[metre].bar);

/**
 * The bars that may come last. Each ends with a long note on a strong beat.
 * @param {Time} time
 * @returns {Figure[]}
 */
export function lastBarsOf({ metre, strong, cells }) {
  const { bar } = METRES[metre];
  const lateCloses = strong < bar ? fillingsOf(cells, strong) : [];
  return [
    { ticks: [bar], weight: 1 - LATE_CLOSE },
    ...lateCloses.map(({ ticks, weight }) => ({
      ticks: [...ticks, strong],
      weight: weight * LATE_CLOSE,
    })),
  ];
}
