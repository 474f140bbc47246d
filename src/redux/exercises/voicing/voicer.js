import { searchLine } from '../lines/search';
import { chordIn } from './chordShapes';
import { leadsWell, motionOf } from './voiceLeading';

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
        const chord = chords[place];
        if (place === 0) {
          return chord.shapes.map(value => ({ value, weight: 1 }));
        }
        const from = { chord: chords[place - 1], pitches: line[place - 1] };
        tried[place - 1].add(from.pitches);
        return chord.shapes
          .filter(
            pitches =>
              !tried[place].has(pitches) && leadsWell(from, { chord, pitches }),
          )
          .map(value => ({
            value,
            weight: Math.exp(-motionOf(from.pitches, value) / 3),
          }));
      },
    },
    random,
  );
}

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
