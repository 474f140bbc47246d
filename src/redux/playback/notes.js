import { getItem, spanOf } from '../catalogue/catalogue';

/**
 * What a round plays. `rootMidi` is the lowest note, in every mode.
 * @typedef {object} Prompt
 * @property {string} itemId
 * @property {import('../catalogue/catalogue').Mode} mode
 * @property {number} rootMidi
 */

/**
 * @typedef {object} Note
 * @property {number} midi
 * @property {number} startSeconds
 * @property {number} seconds
 */

const HARMONIC_SECONDS = 1.5;

/**
 * A prompt's MIDI numbers, low to high.
 * @param {Prompt} prompt
 */
export const pitchesOf = ({ itemId, rootMidi }) =>
  getItem(itemId).semitones.map(step => rootMidi + step);

/**
 * @param {Prompt} prompt
 * @param {number} tempoBpm
 * @returns {Note[]}
 */
export function notesOf(prompt, tempoBpm) {
  const pitches = pitchesOf(prompt);
  if (prompt.mode === 'harmonic') {
    return pitches.map(midi => ({
      midi,
      startSeconds: 0,
      seconds: HARMONIC_SECONDS,
    }));
  }
  const seconds = 60 / tempoBpm;
  const ordered = prompt.mode === 'descending' ? pitches.reverse() : pitches;
  return ordered.map((midi, beat) => ({
    midi,
    startSeconds: beat * seconds,
    seconds,
  }));
}

/**
 * A guess as it would have sounded. It starts on the prompt's first note, so
 * that the two differ in one note only.
 * @param {Prompt} prompt
 * @param {string} guessId
 * @returns {Prompt}
 */
export function guessPrompt({ itemId, mode, rootMidi }, guessId) {
  const shift =
    mode === 'descending'
      ? spanOf(getItem(itemId)) - spanOf(getItem(guessId))
      : 0;
  return { itemId: guessId, mode, rootMidi: rootMidi + shift };
}

/**
 * Powers add, so 1/√n keeps n notes together as loud as one.
 * @param {Prompt} prompt
 */
export const gainOf = prompt =>
  prompt.mode === 'harmonic' ? 1 / Math.sqrt(pitchesOf(prompt).length) : 1;
