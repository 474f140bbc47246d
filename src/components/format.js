/**
 * `percent(0.75)` → `'75%'`
 * @param {number} fraction
 */
export const percent = fraction => `${Math.round(fraction * 100)}%`;

/**
 * `plural(2, 'day')` → `'2 days'`
 * @param {number} count
 * @param {string} noun
 */
export const plural = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** @param {string} word */
export const capitalised = word => word[0].toUpperCase() + word.slice(1);
