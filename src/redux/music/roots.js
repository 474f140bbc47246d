import { mudOf } from './voicing/lowLimits';
import { HIGHEST_MIDI } from './notes';

const LOWEST_MIDI = 43;
const FEWEST_ROOTS = 13;

/**
 * The roots of a range from which every choice can be played, so that the
 * register tells nothing.
 * @param {number[][]} chords Of all the choices, as steps from the root.
 * @param {{min: number, max: number}} range
 */
export function rootsFor(chords, { min, max }) {
  const span = Math.max(...chords.map(chord => chord[chord.length - 1]));
  const highest = Math.min(max, HIGHEST_MIDI - span);
  // A wide sound extends the range downwards, and always leaves two roots.
  const wanted = Math.min(min, highest + 1 - FEWEST_ROOTS);
  const clear = Math.max(LOWEST_MIDI, wanted, ...chords.map(mudOf));
  const lowest = Math.min(clear, highest - 1);
  return Array.from({ length: highest - lowest + 1 }, (_, i) => lowest + i);
}
