import { findLoop, frequencyOf, harmonicLoop, tile } from './loop';
import { harmonicGain, lowPass, scale, spectrum } from './spectrum';

/** Partials 1 to 8. A drawbar organ has no seventh. */
const DRAWBARS = [1, 0.75, 0.55, 0.55, 0.2, 0.45, 0, 0.45];

/**
 * Steady drawbar partials.
 * @type {import('./renderNote').Voice}
 */
export function organ(out, midi) {
  const hz = frequencyOf(midi);
  const amplitudes = spectrum(
    hz,
    DRAWBARS.length,
    (partial, partialHz) => DRAWBARS[partial - 1] * lowPass(partialHz, 3000),
  );
  const gain = harmonicGain(hz, amplitudes);
  tile(out, harmonicLoop(findLoop(hz), scale(amplitudes, gain)));
}
