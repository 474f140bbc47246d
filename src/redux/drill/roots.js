import { getItem } from '../catalogue/catalogue';
import { stepsOf } from '../exercises/notes';

const LOWEST_MIDI = 43;
const HIGHEST_MIDI = 84;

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
 * @param {string[]} choices
 * @param {import('../catalogue/catalogue').Mode} mode
 * @param {{min: number, max: number}} range
 */
export function rootsFor(choices, mode, { min, max }) {
  const chords = choices.flatMap(itemId =>
    stepsOf({ itemId, mode, rootMidi: 0 }),
  );
  const lowest = Math.max(...chords.map(lowestRootOf));
  const highest = Math.min(max, HIGHEST_MIDI - Math.max(...chords.flat()));
  const roots = Array.from({ length: highest - min + 1 }, (_, i) => min + i);
  // A progression keeps all its keys, by moving a low tonic up an octave.
  return getItem(choices[0]).voicings
    ? roots.map(root => (root < lowest ? root + 12 : root))
    : roots.filter(root => root >= lowest);
}
