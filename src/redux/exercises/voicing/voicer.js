import { weakMapMemoize } from '@reduxjs/toolkit';
import { searchLine } from '../lines/search';
import { chordIn } from './chordShapes';
import { leadsWell, motionOf } from './voiceLeading';

/** @typedef {import('./chordShapes').Chord} Chord */
/** @typedef {import('../lines/search').Option<number[]>} Option */

/** @type {(chord: Chord) => Option[]} */
const openingsOf = weakMapMemoize(chord =>
  chord.shapes.map(value => ({ value, weight: 1 })),
);

/** @type {(chord: Chord, next: Chord, pitches: number[]) => Option[]} The shapes that may follow one. */
const followersOf = weakMapMemoize((chord, next, pitches) => {
  const from = { chord, pitches };
  return next.shapes
    .filter(shape => leadsWell(from, { chord: next, pitches: shape }))
    .map(value => ({ value, weight: Math.exp(-motionOf(pitches, value) / 3) }));
});

/**
 * Gives chords to four voices, afresh each time, or null if the rules allow no
 * way. The first is drawn evenly, and the others by e^(−motion / 3).
 * @param {string[]} numerals
 * @param {number} tonicMidi
 * @param {import('../../random').Random} random
 * @returns {number[][] | null}
 */
export function voice(numerals, tonicMidi, random) {
  const chords = numerals.map(numeral => chordIn(numeral, tonicMidi % 12));
  /** The shapes of each chord that were found to lead nowhere, so that none is searched twice. */
  const tried = chords.map(() => new Set());
  return searchLine(
    {
      length: chords.length,
      /** @param {number[][]} line */
      optionsAfter(line) {
        const place = line.length;
        if (place === 0) {
          return openingsOf(chords[0]);
        }
        const last = line[place - 1];
        tried[place - 1].add(last);
        return followersOf(chords[place - 1], chords[place], last).filter(
          option => !tried[place].has(option.value),
        );
      },
    },
    random,
  );
}

/** @type {(numerals: string[], tonicMidi: number) => boolean} */
export const canVoice = (numerals, tonicMidi) =>
  voice(numerals, tonicMidi, () => 0.5) !== null;

/**
 * One chord, placed as near as it can be to another.
 * @param {string} numeral
 * @param {number} tonicMidi
 * @param {number[]} near
 */
export const voiceNear = (numeral, tonicMidi, near) =>
  chordIn(numeral, tonicMidi % 12).shapes.reduce((best, shape) =>
    motionOf(near, shape) < motionOf(near, best) ? shape : best,
  );
