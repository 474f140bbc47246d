import { drawWeighted } from '../../base/random';
import { harmonyOf } from './melodyHarmony';
import { SOL, notesOf } from './melodyMoves';
import { drawMetre } from './melodyRhythm';
import { walkBack } from './melodyWalk';

/** @typedef {import('./melodyMoves').Note} Note */

/**
 * @typedef {object} Rules
 * @property {import('./melodyRules').MoveRule[]} moves
 * @property {import('./melodyRules').LineRule[]} [lines]
 * @property {(note: Note, harmony: import('./melodyHarmony').Harmony, target?: string) => number} endingWeight
 * @property {number} effort How many notes the rhythms that are tried may add up to. A short melody needs more tries, and each costs less.
 */

/** A rhythm and an ending are kept for this many tries, or the easiest would win. */
const WALKS_A_RHYTHM = 10;

/** A last note from do to the sol above is this much likelier than its octave. */
const CENTRAL_WEIGHT = 3;

/**
 * A search for melodies of one metre. It always ends, and gives the first
 * that keeps some rules and is wanted, if it meets one.
 * @param {import('./melody').Brief} brief
 * @param {import('../../base/random').Random} random
 */
export function createSearch(brief, random) {
  const { degrees, range, quality, target } = brief;
  const notes = notesOf(degrees, range);
  const harmony = harmonyOf(quality, degrees);
  const { metre, drawRhythm } = drawMetre(brief, random);

  /**
   * @param {Note[]} endings One of each degree.
   * @param {(note: Note) => number} weightOf
   */
  function drawLast(endings, weightOf) {
    const { degree } = drawWeighted(endings, weightOf, random);
    return drawWeighted(
      notes.filter(note => note.degree === degree),
      ({ height }) => (height >= 0 && height <= SOL ? CENTRAL_WEIGHT : 1),
      random,
    );
  }

  /**
   * @param {Rules} rules
   * @param {(line: Note[]) => boolean} isWanted
   * @returns {import('./melody').Melody | null}
   */
  return function search(
    { moves, lines = [], endingWeight, effort },
    isWanted,
  ) {
    /** @param {Note} note */
    const weightOf = note => endingWeight(note, harmony, target);
    const endings = notes.filter(
      (note, i) => note.degree !== notes[i - 1]?.degree && weightOf(note) > 0,
    );
    let spent = 0;
    while (spent < effort && endings.length > 0) {
      const slots = drawRhythm();
      const plan = {
        slots,
        last: drawLast(endings, weightOf),
        harmony,
        rules: moves,
      };
      for (let walk = 0; walk < WALKS_A_RHYTHM; walk++) {
        const line = walkBack(plan, random);
        if (
          line &&
          lines.every(rule => rule(line, notes.length)) &&
          isWanted(line)
        ) {
          return {
            metre,
            notes: line.map(({ degree, height }, i) => ({
              degree,
              height,
              ticks: slots[i].ticks,
            })),
          };
        }
      }
      spent += slots.length;
    }
    return null;
  };
}
