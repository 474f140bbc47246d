import { fillLoop, findLoop, tile } from './loop';
import { loudnessGain, lowPass, scale, spectrum } from './spectrum';

/** Partials 1 to 8. A drawbar organ has no seventh. */
const DRAWBARS = [1, 0.75, 0.55, 0.55, 0.2, 0.45, 0, 0.45];

/**
 * Steady drawbar partials.
 * @param {Float32Array} out
 * @param {number} hz
 */
export function organ(out, hz) {
  const amplitudes = spectrum(
    hz,
    DRAWBARS.length,
    (partial, partialHz) => DRAWBARS[partial - 1] * lowPass(partialHz, 3000),
  );
  const gain = loudnessGain(hz, amplitudes);
  tile(out, fillLoop(findLoop(hz), scale(amplitudes, gain)));
}
