import { drawWeighted } from '../../base/random';
import { semitonesOf } from '../degrees';
import { SCALES } from '../keys';
import { DO, FA, LA, LE, RE, SOL, TE, TI } from './melodyMoves';

/** The chords that a melody implies. They are never played. */

/** @typedef {'I' | 'IV' | 'V'} Chord */

/**
 * In semitones from the tonic, within the octave.
 * @typedef {object} Harmony
 * @property {boolean} isMinor
 * @property {number[]} scale
 * @property {Record<Chord, number[]>} chords
 * @property {Record<number, number | undefined>} endings The weight of each as the last note.
 */

/** @type {Record<Chord, [Chord, number][]>} */
const CHORDS_BEFORE = {
  I: [
    ['V', 5],
    ['I', 3],
    ['IV', 2],
  ],
  IV: [['I', 1]],
  V: [
    ['I', 5],
    ['IV', 3],
    ['V', 2],
  ],
};

/**
 * @param {import('../keys').Quality} quality
 * @param {string[]} degrees
 * @returns {Harmony}
 */
export function harmonyOf(quality, degrees) {
  const isMinor = quality === 'minor';
  const scale = SCALES[quality].map(semitonesOf);
  const third = scale[2];
  return {
    isMinor,
    scale,
    chords: {
      I: [DO, third, SOL],
      IV: [FA, isMinor ? LE : LA, DO],
      V: [SOL, isMinor && !degrees.includes('7') ? TE : TI, RE, FA],
    },
    endings: { [DO]: 5, [RE]: 1, [third]: 2, [SOL]: 2 },
  };
}

/**
 * The chord under each note. One starts on every strong beat, and the first is I.
 * @param {import('./melodyRhythm').Slot[]} slots
 * @param {number} lastTone
 * @param {import('../../base/random').Random} random
 */
export function drawHarmony(slots, lastTone, random) {
  const isHalfClose = lastTone === RE || (lastTone === SOL && random() < 0.5);
  const second = slots.findIndex((slot, i) => i > 0 && slot.isStrong);
  /** @type {Chord[]} */
  const chords = slots.map(() => 'I');
  chords[slots.length - 1] = isHalfClose ? 'V' : 'I';
  for (let i = slots.length - 1; i > second; i--) {
    chords[i - 1] = slots[i].isStrong
      ? drawWeighted(CHORDS_BEFORE[chords[i]], each => each[1], random)[0]
      : chords[i];
  }
  return chords;
}
