import { weakMapMemoize } from '@reduxjs/toolkit';
import { fifthsOf } from './degrees';

const ROMAN = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];

/** By a numeral's case (M or m) and its sign: the chord symbol's ending, and the chord. */
const QUALITIES = {
  M: ['', '1 3 5'],
  m: ['m', '1 ♭3 5'],
  'm°': ['dim', '1 ♭3 ♭5'],
  M7: ['7', '1 3 5 ♭7'],
  Mmaj7: ['maj7', '1 3 5 7'],
  m7: ['m7', '1 ♭3 5 ♭7'],
  mø7: ['m7♭5', '1 ♭3 ♭5 ♭7'],
};

const FIGURES = ['', '6', '64'];

/**
 * A chord of a key. Numerals count from the major scale, in a minor key too.
 * @typedef {object} Numeral
 * @property {string} root A degree of the key.
 * @property {string[]} degrees From that root.
 * @property {number} inversion Which of them is in the bass.
 * @property {string} suffix Of its chord symbol.
 */

/**
 * `readNumeral('ii6')` → `{root: '2', degrees: ['1', '♭3', '5'], inversion: 1, suffix: 'm'}`
 * @param {string} text
 * @returns {Numeral}
 */
export function readNumeral(text) {
  const [, flat, roman, sign, figure = ''] =
    /^(♭?)([IV]+|[iv]+)(.*?)(64|6)?$/.exec(text) ?? [];
  const capitals = roman.toUpperCase();
  const quality = `${roman === capitals ? 'M' : 'm'}${sign}`;
  const [suffix, formula] =
    QUALITIES[/** @type {keyof typeof QUALITIES} */ (quality)];
  return {
    root: `${flat}${ROMAN.indexOf(capitals) + 1}`,
    degrees: formula.split(' '),
    inversion: FIGURES.indexOf(figure),
    suffix,
  };
}

/** @type {(numeral: string) => number[]} A chord's tones from its root up, as steps from the tonic along the line of fifths. */
export const tonesOf = weakMapMemoize(numeral => {
  const { root, degrees } = readNumeral(numeral);
  return degrees.map(degree => fifthsOf(root) + fifthsOf(degree));
});

/**
 * The key that some chords are in, by their tonic chord.
 * @param {string[]} numerals
 * @returns {import('./keys').Quality}
 */
export const qualityOf = numerals =>
  numerals
    .map(readNumeral)
    .some(({ root, degrees }) => root === '1' && degrees.includes('♭3'))
    ? 'minor'
    : 'major';
