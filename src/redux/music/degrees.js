import { pitchClassOf } from './notes';

/** A degree is counted along the major scale, and written as taught: `♭3`, `♯11`. */

const SEMITONES = [0, 2, 4, 5, 7, 9, 11];
const FIFTHS = [0, 2, 4, -1, 1, 3, 5];

/** @param {string} degree */
function readDegree(degree) {
  const number = Number(degree.replace(/\D/g, ''));
  const sharps = degree.split('♯').length - degree.split('♭').length;
  return { step: (number - 1) % 7, sharps };
}

/**
 * Within the octave. `semitonesOf('♭9')` → `1`
 * @param {string} degree
 */
export function semitonesOf(degree) {
  const { step, sharps } = readDegree(degree);
  return pitchClassOf(SEMITONES[step] + sharps);
}

/**
 * Steps along the line of fifths, which tell ♯4 (6) from ♭5 (−6).
 * @param {string} degree
 */
export function fifthsOf(degree) {
  const { step, sharps } = readDegree(degree);
  return FIFTHS[step] + 7 * sharps;
}

/**
 * Where a degree lies within a range, in semitones from the tonic.
 * `heightsOf('5', [-5, 12])` → `[-5, 7]`
 * @param {string} degree
 * @param {number[]} range Of two octaves at most.
 */
export function heightsOf(degree, [low, high]) {
  const first = low + pitchClassOf(semitonesOf(degree) - low);
  return [first, first + 12].filter(height => height <= high);
}
