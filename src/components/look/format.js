/**
 * Halves round up, but never to a whole ten, where the marks for a pass and a
 * star lie. Only nothing shows as 0%.
 * `percent(23 / 40)` → `'58%'`, `percent(43 / 48)` → `'89%'`
 * @param {number} fraction
 */
export function percent(fraction) {
  // 23 / 40 × 100 comes out just under 57.5.
  const exact = Number((fraction * 100).toFixed(9));
  const whole = Math.round(exact);
  const shown = whole % 10 === 0 && whole > exact ? whole - 1 : whole;
  return `${fraction > 0 ? Math.max(1, shown) : 0}%`;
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
    .replace(/[⁶₄⁷]/g, figure => ` ${figure.normalize('NFKC')} `)
    .replace(/♯/g, ' sharp ')
    .replace(/♭/g, ' flat ')
    .replace(/\s*·/g, ',')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.:]|$)|^ /g, '');
