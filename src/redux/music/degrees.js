/** A degree is written as taught, counted along the major scale: `♭3`, `♯11`. */

const SEMITONES = [0, 2, 4, 5, 7, 9, 11];
const FIFTHS = [0, 2, 4, -1, 1, 3, 5];

/**
 * Sharps less flats. `alterationOf('B♭♭')` → `-2`
 * @param {string} text
 */
export const alterationOf = text =>
  text.split('♯').length - text.split('♭').length;

/** @param {string} degree */
const placeOf = degree => (Number(degree.replace(/\D/g, '')) - 1) % 7;

/**
 * From 0 to 11, whatever the octave or the sign.
 * @param {number} semitones
 */
export const pitchClassOf = semitones => ((semitones % 12) + 12) % 12;

/**
 * Within the octave. `semitonesOf('♭9')` → `1`
 * @param {string} degree
 */
export const semitonesOf = degree =>
  pitchClassOf(SEMITONES[placeOf(degree)] + alterationOf(degree));

/**
 * Steps along the line of fifths, which tell ♯4 (6) from ♭5 (−6).
 * @param {string} degree
 */
export const fifthsOf = degree =>
  FIFTHS[placeOf(degree)] + 7 * alterationOf(degree);
