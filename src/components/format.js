/**
 * Halves round up, and only all or nothing shows as 100% or 0%.
 * `percent(23 / 40)` → `'58%'`, `percent(199 / 200)` → `'99%'`
 * @param {number} fraction
 */
export function percent(fraction) {
  // 23 / 40 × 100 comes out just under 57.5.
  const whole = Math.round(Number((fraction * 100).toFixed(9)));
  const isPartial = fraction > 0 && fraction < 1;
  return `${isPartial ? Math.min(99, Math.max(1, whole)) : whole}%`;
}

/**
 * `plural(2, 'day')` → `'2 days'`
 * @param {number} count
 * @param {string} noun
 */
export const plural = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** @param {string} word */
export const capitalised = word => word[0].toUpperCase() + word.slice(1);

/**
 * `listed(['C', 'E', 'G'])` → `'C, E and G'`
 * @param {string[]} words
 */
export const listed = words =>
  [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');

/**
 * For a screen reader, which may pass over the signs. `aloud('F♯ · A')` → `'F sharp, A'`
 * @param {string} text
 */
export const aloud = text =>
  text
    .replace(/♯/g, ' sharp ')
    .replace(/♭/g, ' flat ')
    .replace(/\s*·/g, ',')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.:]|$)|^ /g, '');
