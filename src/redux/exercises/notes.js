import { getItem, spanOf } from '../catalogue/catalogue';
import { stepOf } from '../playback/steps';

/**
 * What a round plays. `rootMidi` is a progression's tonic, and otherwise the
 * lowest note, in every mode.
 * @typedef {object} Prompt
 * @property {string} itemId
 * @property {import('../catalogue/catalogue').Mode} mode
 * @property {number} rootMidi
 */

const HARMONIC_SECONDS = 1.5;
const BEATS_A_CHORD = 2;

/**
 * A prompt's MIDI numbers in playing order, grouped where they sound together.
 * A falling fifth from middle C's G is `[[67], [60]]`.
 * @param {Prompt} prompt
 */
export function stepsOf({ itemId, mode, rootMidi }) {
  const { voicings, semitones } = getItem(itemId);
  const steps =
    voicings ??
    (mode === 'harmonic' ? [semitones] : semitones.map(step => [step]));
  const rising = steps.map(step => step.map(semitone => rootMidi + semitone));
  return mode === 'descending' ? rising.reverse() : rising;
}

/** @param {Prompt} prompt */
export const pitchesOf = prompt => stepsOf(prompt).flat();

/**
 * How long each of a prompt's steps lasts.
 * @param {Prompt} prompt
 * @param {number} tempoBpm
 */
export function stepSeconds({ itemId, mode }, tempoBpm) {
  const beat = 60 / tempoBpm;
  if (getItem(itemId).voicings) {
    return BEATS_A_CHORD * beat;
  }
  return mode === 'harmonic' ? HARMONIC_SECONDS : beat;
}

/**
 * @param {Prompt} prompt
 * @param {{tempoBpm: number}} settings
 */
export const soundFor = (prompt, { tempoBpm }) => ({
  tag: prompt.itemId,
  steps: stepsOf(prompt).map(pitches =>
    stepOf(pitches, stepSeconds(prompt, tempoBpm)),
  ),
});

/**
 * A guess as it would have sounded, from the prompt's root. A falling interval
 * starts on the prompt's first note, so that the two differ in one note only.
 * @param {Prompt} prompt
 * @param {string} guessId
 * @returns {Prompt}
 */
export function guessPrompt({ itemId, mode, rootMidi }, guessId) {
  const item = getItem(itemId);
  const shift =
    mode === 'descending' && item.track === 'interval'
      ? spanOf(item) - spanOf(getItem(guessId))
      : 0;
  return { itemId: guessId, mode, rootMidi: rootMidi + shift };
}
