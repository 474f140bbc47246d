/**
 * A value at middle C, and what each octave up multiplies it by.
 * @typedef {[number, number]} ByOctave
 */

/**
 * How much of a band's sound dies at each rate: fast, prompt and after.
 * @typedef {[number, number, number]} Weights
 */

/**
 * @typedef {object} StringInstrument
 * @property {number} minLoop In samples. A longer loop places stretched partials more finely.
 * @property {number} mostPartials
 * @property {ByOctave} stiffness The inharmonicity, B.
 * @property {number} strike Where along the string it is struck or plucked.
 * @property {number} comb What is left of a partial with a node there.
 * @property {ByOctave} tilt Partial n falls as 1 / n^tilt.
 * @property {ByOctave} corner In Hz, of a low-pass.
 * @property {number} order Of that low-pass.
 * @property {ByOctave} lowEdge In Hz, where the middle band starts.
 * @property {ByOctave} highEdge In Hz, where the high band starts.
 * @property {[ByOctave, ByOctave, ByOctave]} decays Fast, prompt and after, in dB/s.
 * @property {[Weights, Weights, Weights]} weights For the low, middle and high band.
 * @property {ByOctave} beatHz Of the aftersound.
 * @property {number} beatDepth
 * @property {ByOctave} knockLevel
 * @property {import('./knock').Knock} knock
 */

/** @type {StringInstrument} */
export const PIANO = {
  minLoop: 4096,
  mostPartials: 40,
  stiffness: [0.00032, 2.7],
  strike: 0.12,
  comb: 0.4,
  tilt: [1.45, 1.47],
  corner: [2500, 1.67],
  order: 3.3,
  lowEdge: [620, 1.44],
  highEdge: [1200, 1.85],
  decays: [
    [120, 1.18],
    [20, 1.49],
    [6.4, 1.21],
  ],
  weights: [
    [0.09, 0.84, 0.13],
    [0.17, 0.37, 0.096],
    [0.52, 0.47, 0.089],
  ],
  beatHz: [1.1, 1.25],
  beatDepth: 0.8,
  knockLevel: [0.045, 1.14],
  knock: { pole: 0.067, open: 0.15, closeSeconds: 0.026, fall: 29 },
};

/** @type {StringInstrument} Steel-strung. */
export const GUITAR = {
  minLoop: 1800,
  mostPartials: 64,
  stiffness: [0, 1],
  strike: 0.17,
  comb: 0.3,
  tilt: [0.85, 0.95],
  corner: [5100, 1.05],
  order: 0.84,
  lowEdge: [790, 0.89],
  highEdge: [3300, 1.19],
  decays: [
    [74, 1.26],
    [16, 1.69],
    [8.3, 1.63],
  ],
  weights: [
    [0.1, 1.16, 0.13],
    [0.45, 0.28, 0.029],
    [1.24, 0.084, 0.024],
  ],
  beatHz: [0.9, 1.1],
  beatDepth: 0.4,
  knockLevel: [0.013, 1.3],
  knock: { pole: 0.074, open: 0.27, closeSeconds: 0.017, fall: 47 },
};

/**
 * @param {ByOctave} value
 * @param {number} midi
 */
export const valueAt = ([atMiddleC, perOctave], midi) =>
  atMiddleC * perOctave ** ((midi - 60) / 12);

/**
 * From −1 to 1, and always the same for a note and a trait: no two strings are quite alike.
 * @param {number} midi
 * @param {number} trait
 */
export function quirk(midi, trait) {
  const spun = 43758.5453 * Math.sin(12.9898 * midi + 78.233 * trait);
  return 2 * (spun - Math.floor(spun)) - 1;
}
