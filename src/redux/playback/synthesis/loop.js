export const SAMPLE_RATE = 44100;

const MAX_DETUNE = 2 ** (0.5 / 1200) - 1;

/**
 * A stretch of samples that holds whole periods of a note, so it repeats
 * without a seam.
 * @typedef {{length: number, periods: number}} LoopShape
 */

/**
 * f = 440 × 2^((midi − 69) / 12)
 * @param {number} midi
 */
export const frequencyOf = midi => 440 * 2 ** ((midi - 69) / 12);

/** @param {number} seconds */
export const toSamples = seconds => Math.round(seconds * SAMPLE_RATE);

/**
 * The rate r for which e^(−rt) falls by that many dB a second.
 * @param {number} dbPerSecond
 */
export const nepersOf = dbPerSecond => (dbPerSecond * Math.LN10) / 20;

/**
 * The shortest loop within half a cent of a pitch.
 * `findLoop(440)` → `{length: 401, periods: 4}`
 * @param {number} hz
 * @returns {LoopShape}
 */
export function findLoop(hz) {
  for (let periods = 1; ; periods++) {
    const exact = (periods * SAMPLE_RATE) / hz;
    const length = Math.round(exact);
    if (Math.abs(exact / length - 1) <= MAX_DETUNE) {
      return { length, periods };
    }
  }
}

/**
 * Flipping some partials stops their peaks lining up. Those an octave apart
 * share a sign, or a note's second partial would cancel the note above it.
 * @param {number} partial
 * @returns {number}
 */
function polarity(partial) {
  if (partial % 2 === 0) {
    return polarity(partial / 2);
  }
  return (partial * partial * 0.381966) % 1 < 0.5 ? 1 : -1;
}

/**
 * Partial `number` of a note, which makes whole `cycles` in a loop.
 * @typedef {{number: number, cycles: number, amplitude: number}} Sine
 */

const SILENT = { step: 0, first: 0 };

/**
 * Sums sines into one loop.
 *
 * Hermes interprets, so array accesses and calls are the cost. Sines come from
 * sin((i+1)w) = 2 cos(w) sin(iw) − sin((i−1)w), three partials share each pass,
 * and only half the loop is summed: the other half is its negative mirror.
 *
 * @param {number} length
 * @param {Sine[]} sines
 */
export function fillLoop(length, sines) {
  const loop = new Float32Array(length);
  const half = length / 2;
  const terms = sines.map(({ number, cycles, amplitude }) => {
    const radians = (2 * Math.PI * cycles) / length;
    return {
      step: 2 * Math.cos(radians),
      first: polarity(number) * amplitude * Math.sin(radians),
    };
  });
  for (let k = 0; k < terms.length; k += 3) {
    const [a, b = SILENT, c = SILENT] = terms.slice(k, k + 3);
    const stepA = a.step;
    const stepB = b.step;
    const stepC = c.step;
    let oddA = a.first;
    let oddB = b.first;
    let oddC = c.first;
    let evenA = 0;
    let evenB = 0;
    let evenC = 0;
    // Odd and even samples leapfrog, which saves swapping the two.
    for (let i = 1; i < half; i += 2) {
      evenA = stepA * oddA - evenA;
      evenB = stepB * oddB - evenB;
      evenC = stepC * oddC - evenC;
      loop[i] += oddA + oddB + oddC;
      loop[i + 1] += evenA + evenB + evenC;
      oddA = stepA * evenA - oddA;
      oddB = stepB * evenB - oddB;
      oddC = stepC * evenC - oddC;
    }
  }
  if (terms.length > 0) {
    for (let i = 1; i < half; i++) {
      loop[length - i] = -loop[i];
    }
  }
  return loop;
}

/**
 * A loop of true harmonics.
 * @param {LoopShape} shape
 * @param {number[]} amplitudes From the fundamental up.
 */
export const harmonicLoop = ({ length, periods }, amplitudes) =>
  fillLoop(
    length,
    amplitudes.map((amplitude, k) => ({
      number: k + 1,
      cycles: (k + 1) * periods,
      amplitude,
    })),
  );

/**
 * Fills `out` with repeats of a loop, doubling the filled part with each copy.
 * @param {Float32Array} out
 * @param {Float32Array} loop
 */
export function tile(out, loop) {
  out.set(loop);
  for (let filled = loop.length; filled < out.length; filled *= 2) {
    out.set(out.subarray(0, Math.min(filled, out.length - filled)), filled);
  }
}
