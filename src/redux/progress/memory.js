import * as v from 'valibot';
import { DateSchema, dayNumber } from '../base/dates';
import { CountSchema, ShareSchema, byId } from '../base/schemas';

const FIRST_SKILL = 0.4;
const LEARNING_RATE = 0.2;
const NEED_A_DAY = 0.03;
const MOST_OVERDUE = 0.4;
/** Five right answers running lift any skill over this. */
const MISSED_UNDER_SKILL = 2 / 3;
const SECURE_FROM_SKILL = 0.9;
const SECURE_DOWN_TO_SKILL = 0.6;
export const SECURE_DAYS = 3;

const TraceSchema = v.object({
  /** A running average of the results. */
  skill: ShareSchema,
  /** The days that began with a right answer, halved by each miss. */
  good: CountSchema,
  /** When it was last answered. */
  day: DateSchema,
  isSecure: v.boolean(),
});

/** By exercise, then sound, then direction. */
export const MemorySchema = byId(byId(byId(TraceSchema)));

/** @typedef {v.InferOutput<typeof MemorySchema>} Memory */
/** @typedef {Pick<import('./tally').Progress, 'memory' | 'tallies'>} Evidence */

/**
 * One sound in one exercise and direction.
 * @typedef {{exercise: string, itemId: string, mode: string}} Cell
 */

const NO_TRACE = { skill: FIRST_SKILL, good: 0, day: '', isSecure: false };

/**
 * @param {Memory} memory
 * @param {Cell} cell
 */
export const traceOf = (memory, { exercise, itemId, mode }) =>
  memory[exercise]?.[itemId]?.[mode] ?? NO_TRACE;

/**
 * Folds an attempt into `memory`, in place.
 * @param {Memory} memory
 * @param {Cell & {correct: boolean, date: string}} attempt
 */
export function remember(memory, attempt) {
  const { exercise, itemId, mode, correct, date } = attempt;
  const traces = ((memory[exercise] ??= {})[itemId] ??= {});
  const before = traces[mode] ?? NO_TRACE;
  const skill = before.skill + LEARNING_RATE * (Number(correct) - before.skill);
  const good = correct
    ? before.good + Number(date > before.day)
    : Math.floor(before.good / 2);
  const isSecure = before.isSecure
    ? skill >= SECURE_DOWN_TO_SKILL
    : skill >= SECURE_FROM_SKILL && good >= SECURE_DAYS;
  traces[mode] = { skill, good, day: date, isSecure };
}

/**
 * Missed in its last five answers, and not yet made up for. A break changes nothing.
 * @param {Evidence} evidence
 * @param {Cell} cell
 */
export function isLatelyMissed({ memory, tallies }, cell) {
  // Skill starts low, so alone it would not tell a new cell from a missed one.
  const score = tallies[cell.exercise]?.[cell.itemId]?.modes[cell.mode];
  return (
    score?.correct < score?.answered &&
    traceOf(memory, cell).skill < MISSED_UNDER_SKILL
  );
}

/**
 * How weak or overdue a cell is: over 1 if lately missed, and otherwise under,
 * however long the break.
 * @param {Evidence} evidence
 * @param {Cell} cell
 * @param {string} today
 */
export function needOf(evidence, cell, today) {
  const { skill, good, day } = traceOf(evidence.memory, cell);
  const daysSince = day && day < today ? dayNumber(today) - dayNumber(day) : 0;
  const overdue = Math.min(MOST_OVERDUE, (NEED_A_DAY * daysSince) / (1 + good));
  return 1 - skill + overdue + Number(isLatelyMissed(evidence, cell));
}
