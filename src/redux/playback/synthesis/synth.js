import { findLoop, frequencyOf, harmonicLoop, tile, toSamples } from './loop';
import {
  LOUDNESS_SECONDS,
  harmonicGain,
  lowPass,
  partialCount,
  scale,
  spectrum,
} from './spectrum';

const CUTOFF_HZ = 2000;
const OPENING_CUTOFF_HZ = 4500;
const SWEEP_SECONDS = 0.15;

/**
 * A low-passed sawtooth whose filter closes as the note begins.
 * @type {import('./renderNote').Voice}
 */
export function synth(out, midi) {
  const hz = frequencyOf(midi);
  const count = partialCount(hz);
  /** @param {number} cutoffHz */
  const saw = cutoffHz =>
    spectrum(hz, count, (n, partialHz) => lowPass(partialHz, cutoffHz) / n);
  const body = saw(CUTOFF_HZ);
  const sparkle = saw(OPENING_CUTOFF_HZ).map((open, k) => open - body[k]);
  const meanSparkle = SWEEP_SECONDS / 2 / LOUDNESS_SECONDS;
  const gain = harmonicGain(
    hz,
    body.map((amplitude, k) => amplitude + sparkle[k] * meanSparkle),
  );

  const shape = findLoop(hz);
  tile(out, harmonicLoop(shape, scale(body, gain)));
  const bright = harmonicLoop(shape, scale(sparkle, gain));
  const sweep = toSamples(SWEEP_SECONDS);
  const { length } = shape;
  for (let i = 0; i < sweep; i++) {
    out[i] += bright[i % length] * (1 - i / sweep);
  }
}
