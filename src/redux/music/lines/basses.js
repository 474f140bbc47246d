import { fifthsOf } from '../degrees';
import { readNumeral, tonesOf } from '../numerals';
import { numeralsOfStyle } from './chordLine';

/** @typedef {import('../keys').Quality} Quality */

/** They stand on the same basses as the key's own chords, and would only distract. */
const BORROWED = { major: ['iv', 'II', 'III'], minor: [] };

/**
 * The chords of a style that have a degree in the bass.
 * @param {string} degree
 * @param {import('./chordLine').Style} style
 * @param {Quality} quality
 */
export const chordsOver = (degree, style, quality) =>
  numeralsOfStyle(style, quality).filter(
    numeral =>
      !BORROWED[quality].some(each => each === numeral) &&
      tonesOf(numeral)[readNumeral(numeral).inversion] === fifthsOf(degree),
  );

/**
 * The chord that most often has a degree in the bass.
 * @param {string} degree One that some style has there.
 * @param {Quality} quality
 */
export const plainestChordOver = (degree, quality) =>
  chordsOver(degree, 'pop', quality)[0] ??
  chordsOver(degree, 'classical', quality)[0];
