import { weakMapMemoize } from '@reduxjs/toolkit';
import { semitonesOf } from '../degrees';
import { pitchClassOf } from '../notes';
import { readNumeral, tonesOf } from '../numerals';
import { mudOf } from './lowLimits';

/** Bass, tenor, alto and soprano. */
const RANGES = [
  [43, 62],
  [50, 69],
  [55, 74],
  [60, 79],
];
const WIDEST_GAPS = [19, 12, 12];

/** Major chords on these degrees lead to the chord a fourth above. */
const DOMINANT_ROOTS = ['5', '2', '3'];

/**
 * A numeral in a key, as pitch classes.
 * @typedef {object} Chord
 * @property {number} tonic
 * @property {number} root
 * @property {number} third
 * @property {number} fifth
 * @property {number} [seventh]
 * @property {number[]} tones
 * @property {Record<number, number>} spelling Each tone's steps from the tonic along the line of fifths.
 * @property {boolean} isCadential A six-four on the tonic, which leans on the dominant.
 * @property {boolean} isDominant
 * @property {number[][]} shapes Every way to give it to four voices, bass first.
 */

/**
 * A chord is complete, but a seventh may trade its perfect fifth for a second
 * root. No leading note or diminished fifth is doubled, and a second inversion doubles its bass.
 * @param {number[]} shape
 * @param {Omit<Chord, 'shapes'>} chord
 */
function isWellDoubled(shape, chord) {
  const { tonic, root, third, fifth, seventh, isDominant } = chord;
  /** @param {number} tone */
  const count = tone => shape.filter(pitch => pitch % 12 === tone).length;
  const hasPerfectFifth = pitchClassOf(fifth - root) === 7;
  if (count(pitchClassOf(tonic - 1)) > 1) {
    return false;
  }
  if (seventh !== undefined) {
    const mayTrade = hasPerfectFifth && count(root) === 2;
    return (
      count(third) === 1 &&
      count(seventh) === 1 &&
      count(root) > 0 &&
      (count(fifth) === 1 || mayTrade)
    );
  }
  return (
    [root, third, fifth].every(count) &&
    !(isDominant && count(third) > 1) &&
    (hasPerfectFifth || count(fifth) === 1) &&
    (shape[0] % 12 !== fifth || count(fifth) === 2)
  );
}

/**
 * @param {number} bass
 * @param {number[]} tones
 */
function stacksOn(bass, tones) {
  /** @type {number[][]} */
  let stacks = [[]];
  RANGES.forEach(([low, high], voice) => {
    stacks = stacks.flatMap(below => {
      const last = below[voice - 1];
      const from = voice === 0 ? low : Math.max(low, last + 1);
      const to =
        voice === 0 ? high : Math.min(high, last + WIDEST_GAPS[voice - 1]);
      const taller = [];
      for (let pitch = from; pitch <= to; pitch++) {
        if (voice === 0 ? pitch % 12 === bass : tones.includes(pitch % 12)) {
          taller.push(below.concat(pitch));
        }
      }
      return taller;
    });
  });
  return stacks;
}

/** @type {(numeral: string, tonic: number) => Chord} The tonic is a pitch class. */
export const chordIn = weakMapMemoize((numeral, tonic) => {
  const { root: degree, degrees, inversion, suffix } = readNumeral(numeral);
  const tones = degrees.map(each =>
    pitchClassOf(tonic + semitonesOf(degree) + semitonesOf(each)),
  );
  const [root, third, fifth, seventh] = tones;
  const isDominant =
    suffix === '7' || (suffix === '' && DOMINANT_ROOTS.includes(degree));
  const spelling = Object.fromEntries(
    tonesOf(numeral).map((fifths, i) => [tones[i], fifths]),
  );
  const isCadential = degree === '1' && inversion === 2;
  const chord = {
    tonic,
    root,
    third,
    fifth,
    seventh,
    tones,
    spelling,
    isDominant,
    isCadential,
  };
  const shapes = stacksOn(tones[inversion], tones).filter(
    shape => isWellDoubled(shape, chord) && mudOf(shape) <= 0,
  );
  return { ...chord, shapes };
});
