/** @typedef {() => number} Random From 0 up to, but not including, 1. */

/**
 * @template Value
 * @param {Value[]} values
 * @param {Random} random
 */
export const drawOne = (values, random) =>
  values[Math.floor(random() * values.length)];

/**
 * Draws each value in proportion to its weight.
 * @template Value
 * @param {Value[]} values
 * @param {(value: Value) => number} weightOf
 * @param {Random} random
 */
export function drawWeighted(values, weightOf, random) {
  const weights = values.map(weightOf);
  let left = random() * weights.reduce((sum, weight) => sum + weight, 0);
  const place = weights.findIndex(weight => (left -= weight) < 0);
  // Rounding errors can leave `left` just above 0 after the last weight.
  return values[place < 0 ? values.length - 1 : place];
}

/**
 * A repeatable stream (Park and Miller's generator).
 * @param {number} seed A whole number.
 * @returns {Random}
 */
export function seededRandom(seed) {
  let state = (Math.abs(seed) % 2147483646) + 1;
  const next = () => {
    state = (state * 48271) % 2147483647;
    return (state - 1) / 2147483646;
  };
  // Small seeds begin with small numbers.
  next();
  next();
  return next;
}
