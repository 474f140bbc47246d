import { stepOf } from '../playback/steps';
import { voice, voiceLike } from '../music/voicing/voicer';

const BEATS_A_CHORD = 2;

/**
 * @param {string} numeral
 * @param {number[]} pitches
 * @param {number} beat
 * @returns {import('../playback/steps').Step}
 */
export const chordStep = (numeral, pitches, beat) => ({
  ...stepOf(pitches, BEATS_A_CHORD * beat),
  label: numeral,
});

/** @typedef {{numerals: string[], closes?: boolean}} Chords Which the rules allow a way to voice. */

/**
 * @param {string[]} numerals
 * @param {number[][] | null} voiced
 * @param {number} beat
 */
function stepsOf(numerals, voiced, beat) {
  if (!voiced) {
    throw new Error(`${numerals} cannot be voiced`);
  }
  return voiced.map((pitches, i) => chordStep(numerals[i], pitches, beat));
}

/**
 * Chords in four parts.
 * @param {Chords} chords
 * @param {{rootMidi: number, beat: number}} frame
 * @param {import('../base/random').Random} random
 */
export const chordSteps = (chords, { rootMidi, beat }, random) =>
  stepsOf(
    chords.numerals,
    voice({ ...chords, tonicMidi: rootMidi }, random),
    beat,
  );

/**
 * Other chords in place of a question's, voiced as like them as they can be.
 * @param {Chords} chords
 * @param {import('./exercises').Question} question
 */
export function chordStepsLike(chords, { rootMidi, beat, steps }) {
  const model = steps.map(step => step.pitches);
  return stepsOf(
    chords.numerals,
    voiceLike({ ...chords, tonicMidi: rootMidi }, model),
    beat,
  );
}
