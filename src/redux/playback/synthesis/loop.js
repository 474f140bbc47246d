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
 * Sums partials into one loop.
 *
 * Hermes interprets, so array accesses and calls are the cost. Sines come from
 * sin((i+1)w) = 2 cos(w) sin(iw) − sin((i−1)w), two partials share each pass,
 * and only half the loop is summed: the other half is its negative mirror.
 *
 * @param {LoopShape} shape
 * @param {number[]} amplitudes Of consecutive partials.
 * @param {number} [firstPartial] 1 is the fundamental.
 */
export function fillLoop({ length, periods }, amplitudes, firstPartial = 1) {
  const loop = new Float32Array(length);
  const half = length / 2;
  const radians = (2 * Math.PI * periods) / length;
  for (let k = 0; k < amplitudes.length; k += 2) {
    const n = firstPartial + k;
    const stepA = 2 * Math.cos(n * radians);
    const stepB = 2 * Math.cos((n + 1) * radians);
    let oddA = polarity(n) * amplitudes[k] * Math.sin(n * radians);
    let oddB =
      polarity(n + 1) * (amplitudes[k + 1] ?? 0) * Math.sin((n + 1) * radians);
    let evenA = 0;
    let evenB = 0;
    // Odd and even samples leapfrog, which saves swapping the two.
    for (let i = 1; i < half; i += 2) {
      evenA = stepA * oddA - evenA;
      evenB = stepB * oddB - evenB;
      loop[i] += oddA + oddB;
      loop[i + 1] += evenA + evenB;
      oddA = stepA * evenA - oddA;
      oddB = stepB * evenB - oddB;
    }
  }
  for (let i = 1; i < half; i++) {
    loop[length - i] = -loop[i];
  }
  return loop;
}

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
