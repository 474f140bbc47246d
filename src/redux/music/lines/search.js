import { drawWeighted } from '../../base/random';

/**
 * @template Value
 * @typedef {{value: Value, weight: number}} Option
 */

/**
 * The rules of a sequence that is built one value at a time.
 * @template Value
 * @typedef {object} Rules
 * @property {number} length
 * @property {(line: Value[]) => Option<Value>[]} optionsAfter
 * @property {(line: Value[]) => boolean} [accepts] A whole line.
 */

/** Past this many redraws a target is rare, and is searched for. */
const MOST_REDRAWS = 40;

/** @param {{weight: number}} option */
const weightOf = option => option.weight;

/**
 * Searches depth first, trying options by weight. It finds a line if there is
 * one, and always ends.
 * @template Value
 * @param {Rules<Value>} rules
 * @param {import('../../base/random').Random} random
 * @param {Value[]} [line]
 * @returns {Value[] | null}
 */
export function searchLine(rules, random, line = []) {
  if (line.length === rules.length) {
    return (rules.accepts?.(line) ?? true) ? line : null;
  }
  let options = rules.optionsAfter(line);
  while (options.length > 0) {
    const option = drawWeighted(options, weightOf, random);
    const found = searchLine(rules, random, line.concat([option.value]));
    if (found) {
      return found;
    }
    options = options.filter(other => other !== option);
  }
  return null;
}

/**
 * Redraws whole lines until one is accepted. A search alone would mend each at
 * its end, and so put the target last.
 * @template Value
 * @param {Rules<Value>} rules
 * @param {import('../../base/random').Random} random
 */
export function drawLine(rules, random) {
  for (let redraw = 0; redraw < MOST_REDRAWS; redraw++) {
    const line = [];
    while (line.length < rules.length) {
      const options = rules.optionsAfter(line);
      if (options.length === 0) {
        break;
      }
      line.push(drawWeighted(options, weightOf, random).value);
    }
    if (line.length === rules.length && (rules.accepts?.(line) ?? true)) {
      return line;
    }
  }
  return searchLine(rules, random);
}

/**
 * Any line at all, the same each time.
 * @template Value
 * @param {Rules<Value>} rules
 */
export const findLine = rules => searchLine(rules, () => 0);

/**
 * The line that costs least, of those that `optionsAfter` allows (Viterbi's method).
 * @template Value
 * @param {object} rules
 * @param {number} rules.length
 * @param {(last: Value | undefined, place: number) => Value[]} rules.optionsAfter
 * @param {(value: Value, last: Value | undefined, place: number) => number} rules.costOf
 * @returns {Value[] | null}
 */
export function cheapestLine({ length, optionsAfter, costOf }) {
  /** @type {{line: Value[], cost: number}[]} */
  let best = [{ line: [], cost: 0 }];
  for (let place = 0; place < length; place++) {
    /** @type {Map<Value, typeof best[number]>} */
    const endingOn = new Map();
    for (const { line, cost: soFar } of best) {
      const last = line.at(-1);
      for (const value of optionsAfter(last, place)) {
        const cost = soFar + costOf(value, last, place);
        if (cost < (endingOn.get(value)?.cost ?? Infinity)) {
          endingOn.set(value, { line: [...line, value], cost });
        }
      }
    }
    best = [...endingOn.values()];
  }
  return best.sort((a, b) => a.cost - b.cost).at(0)?.line ?? null;
}
