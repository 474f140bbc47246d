import { chordEvent } from './keys';
import { pitchesIn } from './passage';
import { voice, voiceLike, voiceNear } from './voicing/voicer';

/** Chords of a key, in four parts. */

/** @typedef {import('./keys').Key} Key */
/** @typedef {import('./passage').Event} Event */
/** @typedef {{numerals: string[], closes?: boolean}} Chords Which the rules allow a way to voice. */

/**
 * @param {Key} key
 * @param {string[]} numerals
 * @param {number[][] | null} voiced
 */
function eventsOf(key, numerals, voiced) {
  if (!voiced) {
    throw new Error(`${numerals} cannot be voiced`);
  }
  return voiced.map((pitches, i) => chordEvent(key, numerals[i], pitches));
}

/**
 * Voiced afresh.
 * @param {Key} key
 * @param {Chords} chords
 * @param {import('../base/random').Random} random
 */
export const drawChords = (key, chords, random) =>
  eventsOf(
    key,
    chords.numerals,
    voice({ ...chords, tonicMidi: key.tonic.midi }, random),
  );

/**
 * Voiced as like some others as they can be.
 * @param {Key} key
 * @param {Chords} chords
 * @param {Event[]} model
 */
export const chordsLike = (key, chords, model) =>
  eventsOf(
    key,
    chords.numerals,
    voiceLike({ ...chords, tonicMidi: key.tonic.midi }, model.map(pitchesIn)),
  );

/**
 * One chord, as near as it can be to another.
 * @param {Key} key
 * @param {string} numeral
 * @param {Event} near
 */
export const chordNear = (key, numeral, near) =>
  chordEvent(key, numeral, voiceNear(numeral, key.tonic.midi, pitchesIn(near)));
