/** Five targets of 48 dp fit across the smallest phone. */
const MOST_IN_A_ROW = 5;

/**
 * The width that lays a line's steps out in one row, or else in two even ones.
 * @param {number} count
 */
export function basisFor(count) {
  const inARow = count > MOST_IN_A_ROW ? Math.ceil(count / 2) : count;
  return /** @type {const} */ (`${100 / (inARow + 0.9)}%`);
}
