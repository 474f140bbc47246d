/** Five targets of 48 dp fit across the smallest phone. */
const MOST_IN_A_ROW = 5;

/**
 * The columns that lay a line's events out in one row, or else in two even ones.
 * @param {number} count
 */
export const columnsFor = count =>
  count > MOST_IN_A_ROW ? Math.ceil(count / 2) : count;
