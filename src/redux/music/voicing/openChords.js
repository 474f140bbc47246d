import { weakMapMemoize } from '@reduxjs/toolkit';

const OCTAVE = 12;
const WIDEST_ABOVE_BASS = 16;
const MINOR_NINTH = 13;

/** @param {number[]} chord */
const isOpen = ([bass, ...upper]) =>
  upper[upper.length - 1] > OCTAVE &&
  upper[0] - bass <= WIDEST_ABOVE_BASS &&
  upper.every(
    (step, i) =>
      (upper[i + 1] ?? step) - step <= OCTAVE &&
      !upper.includes(step + MINOR_NINTH),
  );

/**
 * Every way to spread a chord over its own bass, by raising some of its notes
 * an octave. A triad may double its bass.
 * `openVoicingsOf([0, 4, 7])` → `[[0, 7, 16], [0, 16, 19], [0, 7, 12, 16], …]`
 */
export const openVoicingsOf = weakMapMemoize(
  (/** @type {number[]} */ [bass, ...upper]) =>
    upper
      .reduce(
        (chords, step) =>
          chords.flatMap(chord =>
            (step < OCTAVE ? [step, step + OCTAVE] : [step]).map(placed => [
              ...chord,
              placed,
            ]),
          ),
        upper.length === 2 ? [[bass], [bass, OCTAVE]] : [[bass]],
      )
      .map(chord => chord.sort((a, b) => a - b))
      .filter(isOpen),
);

/**
 * How far some notes lie, in all, from the nearest of some others.
 * @type {(notes: number[], others: number[]) => number}
 */
const strayOf = (notes, others) =>
  notes.reduce(
    (sum, note) => sum + Math.min(...others.map(each => Math.abs(each - note))),
    0,
  );

/**
 * Of some voicings, the one that is spaced most like a model.
 * @param {number[][]} voicings
 * @param {number[]} model
 */
export function nearestVoicing(voicings, model) {
  /** @param {number[]} voicing */
  const distanceOf = voicing =>
    strayOf(voicing, model) + strayOf(model, voicing);
  return voicings.reduce((best, each) =>
    distanceOf(each) < distanceOf(best) ? each : best,
  );
}
