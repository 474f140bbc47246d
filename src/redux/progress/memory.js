import * as v from 'valibot';
import { DateSchema, dayNumber } from '../base/dates';
import { CountSchema, ShareSchema, byId } from '../base/schemas';

const FIRST_SKILL = 0.4;
const LEARNING_RATE = 0.2;
const NEED_A_DAY = 0.03;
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
 * How weak or overdue a cell is, from 0 to 1.
 * @param {Memory} memory
 * @param {Cell} cell
 * @param {string} today
 */
export function needOf(memory, cell, today) {
  const { skill, good, day } = traceOf(memory, cell);
  const daysSince = day && day < today ? dayNumber(today) - dayNumber(day) : 0;
  return Math.min(1, 1 - skill + (NEED_A_DAY * daysSince) / (1 + good));
}
