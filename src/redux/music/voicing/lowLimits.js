/**
 * By the semitones between two neighbouring notes that sound together, how low
 * the lower can be before they turn to mud. An octave has no limit.
 */
const LOW_LIMITS = [0, 52, 51, 48, 46, 46, 47, 34, 43, 41, 41, 41, 0, 40, 39];

/**
 * How far some pitches must move up to be clear. At 0 or less they already are.
 * `mudOf([43, 46, 50])` → `5`
 * @param {number[]} pitches Low to high.
 */
export const mudOf = pitches =>
  Math.max(
    ...pitches.map(
      (pitch, i) => (LOW_LIMITS[pitches[i + 1] - pitch] ?? 0) - pitch,
    ),
  );
