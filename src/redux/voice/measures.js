/**
 * A difference in semitones, brought within ±6, since any octave will do.
 * @param {number} semitones
 */
export const fold = semitones => semitones - 12 * Math.round(semitones / 12);

/**
 * The semitones between two pitches, whatever their octaves.
 * @param {number} one
 * @param {number} other
 */
export const distance = (one, other) => Math.abs(fold(one - other));

/** @param {number[]} values */
export const sum = values => values.reduce((total, value) => total + value, 0);

/** @param {number[]} values */
export const mean = values => sum(values) / values.length;

/** @param {number[]} values */
export function median(values) {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** @param {number[]} frames */
export const countPitched = frames => frames.filter(Boolean).length;
