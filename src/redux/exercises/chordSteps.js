import { stepOf } from '../playback/steps';
import { seededRandom } from '../random';
import { voice } from './voicing/voicer';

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

/**
 * Chords in four parts. Without `random` they are voiced the same each time.
 * @param {string[]} numerals Which the rules allow a way to voice.
 * @param {{rootMidi: number, beat: number}} frame
 */
export function chordSteps(
  numerals,
  { rootMidi, beat },
  random = seededRandom(1),
) {
  const chords = voice(numerals, rootMidi, random);
  if (!chords) {
    throw new Error(`${numerals} cannot be voiced`);
  }
  return chords.map((pitches, i) => chordStep(numerals[i], pitches, beat));
}
