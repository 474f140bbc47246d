const LOWEST_MIDI = 43;
const HIGHEST_MIDI = 84;
const FEWEST_ROOTS = 13;

/**
 * By the semitones between two neighbouring notes that sound together, how low
 * the lower can be before they turn to mud. An octave has no limit.
 */
const LOW_LIMITS = [0, 52, 51, 48, 46, 46, 47, 34, 43, 41, 41, 41, 0, 40, 39];

/**
 * The lowest root that keeps a chord clear.
 * `lowestRootOf([0, 3, 7])` → `48`
 * @param {number[]} chord Steps from the root, low to high.
 */
const lowestRootOf = chord =>
  Math.max(
    ...chord.map(
      (step, i) =>
        Math.max(LOWEST_MIDI, LOW_LIMITS[chord[i + 1] - step] ?? 0) - step,
    ),
  );

/**
 * The roots of a range from which every choice can be played, so that the
 * register tells nothing.
 * @param {number[][]} chords Of all the choices, as steps from the root.
 * @param {{min: number, max: number}} range
 * @param {{everyKey?: boolean}} [options] Moves a low root up an octave, where it would be left out.
 */
export function rootsFor(chords, { min, max }, { everyKey } = {}) {
  const highest = Math.min(max, HIGHEST_MIDI - Math.max(...chords.flat()));
  // A wide sound extends the range downwards, and always leaves two roots.
  const first = Math.min(min, highest + 1 - FEWEST_ROOTS);
  const clear = Math.min(Math.max(...chords.map(lowestRootOf)), highest - 1);
  const roots = Array.from(
    { length: highest - first + 1 },
    (_, i) => first + i,
  );
  return everyKey
    ? roots.map(root => (root < clear ? root + 12 : root))
    : roots.filter(root => root >= clear);
}
