/**
 * The degrees of a walk home, as in `mi, re, do` or `3, 2, 1`.
 * @param {{degree?: string}[]} events
 * @param {import('../../redux/music/keys').Quality} quality
 * @param {import('./names').Names} names
 */
export const wayHomeOf = (events, quality, names) =>
  events
    .map(({ degree = '' }) => names.syllable(degree, quality) ?? degree)
    .join(', ');
