import FFT from 'fft.js';
import { PitchDetector } from 'pitchy';

/** Meters for rendered samples. They share no code with the synthesis. */

const { PI, abs, atan2, cos, hypot, log10, log2, max, round, sin, tan } = Math;

export const RATE = 44100;

export const decibels = ratio => 20 * log10(ratio);

export function median(values) {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

export const between = (samples, fromSeconds, toSeconds) =>
  samples.subarray(round(fromSeconds * RATE), round(toSeconds * RATE));

export function peak(samples) {
  let highest = 0;
  for (let i = 0; i < samples.length; i++) {
    highest = max(highest, abs(samples[i]));
  }
  return highest;
}

const detector = PitchDetector.forFloat32Array(2048);

/** The nearest MIDI note, found with no idea of what to expect. */
export function midiOf(samples, sampleRate = RATE) {
  // Past the attack, and for a short note before its release.
  const from = Math.min(7000, samples.length - 4000);
  const [hz] = detector.findPitch(
    samples.subarray(from, from + 2048),
    sampleRate,
  );
  return round(69 + 12 * log2(hz / 440));
}

const taperOf = length =>
  Float64Array.from({ length }, (_, i) => sin((PI * i) / length) ** 8);

const PARTIAL_TAPER = taperOf(RATE / 4);

/** The component at one frequency, over a quarter of a second. */
export function partialAt(samples, hz, fromSeconds) {
  const first = round(fromSeconds * RATE);
  const { length } = PARTIAL_TAPER;
  let real = 0;
  let imaginary = 0;
  for (let i = 0; i < length; i++) {
    const angle = (2 * PI * hz * (first + i)) / RATE;
    const sample = samples[first + i] * PARTIAL_TAPER[i];
    real += sample * cos(angle);
    imaginary -= sample * sin(angle);
  }
  return { level: hypot(real, imaginary), phase: atan2(imaginary, real) };
}

/** The exact frequency of the partial near `hz`, from how its phase drifts. */
export function exactHz(samples, hz) {
  const seconds = 0.02;
  const drift =
    partialAt(samples, hz, 0.2 + seconds).phase -
    partialAt(samples, hz, 0.2).phase;
  return hz + atan2(sin(drift), cos(drift)) / (2 * PI * seconds);
}

const SPECTRUM_SIZE = 32768;
const SPECTRUM_TAPER = taperOf(SPECTRUM_SIZE);
const fft = new FFT(SPECTRUM_SIZE);

/** The level in each bin, over three quarters of a second. */
export function spectrumOf(samples, fromSeconds) {
  const bins = new Float64Array(2 * SPECTRUM_SIZE);
  const first = round(fromSeconds * RATE);
  fft.realTransform(
    bins,
    new Float64Array(samples.subarray(first, first + SPECTRUM_SIZE)).map(
      (x, i) => x * SPECTRUM_TAPER[i],
    ),
  );
  return new Float64Array(SPECTRUM_SIZE / 2).map((_, bin) =>
    hypot(bins[2 * bin], bins[2 * bin + 1]),
  );
}

export const binOf = hz => (hz * SPECTRUM_SIZE) / RATE;

/** The strongest component that is no harmonic of `hz`, in dB under the strongest of all. */
export function strongestAliasDb(samples, hz) {
  const levels = spectrumOf(samples, 0.25);
  const spacing = binOf(hz);
  const aliases = levels.filter(
    (_, bin) => abs(bin - round(bin / spacing) * spacing) > 12,
  );
  return decibels(peak(aliases) / peak(levels));
}

/** The same for a note whose partials are stretched: the strongest above 12 kHz, from 0.5 s. */
export function strongestTrebleDb(samples) {
  const levels = spectrumOf(samples, 0.5);
  return decibels(peak(levels.subarray(round(binOf(12000)))) / peak(levels));
}

/** The pitch that the McLeod method hears, as the median over the first second. */
export function heardHz(samples) {
  const size = 4096;
  const listener = PitchDetector.forFloat32Array(size);
  return median(
    Array.from({ length: 10 }, (_, frame) => {
      const first = (frame + 0.5) * size;
      return listener.findPitch(samples.subarray(first, first + size), RATE)[0];
    }),
  );
}

function biquad(samples, [b0, b1, b2], k, q) {
  const a0 = 1 + k / q + k * k;
  const a1 = 2 * (k * k - 1);
  const a2 = 1 - k / q + k * k;
  const out = new Float64Array(samples.length);
  let x1 = 0;
  let x2 = 0;
  let y1 = 0;
  let y2 = 0;
  for (let i = 0; i < samples.length; i++) {
    const y = (b0 * samples[i] + b1 * x1 + b2 * x2 - a1 * y1 - a2 * y2) / a0;
    x2 = x1;
    x1 = samples[i];
    y2 = y1;
    y1 = out[i] = y;
  }
  return out;
}

const warp = hz => tan((PI * hz) / RATE);

/** A Butterworth high-pass of even order. */
export function highPass(samples, hz, order) {
  let out = samples;
  for (let pole = 1; pole < order; pole += 2) {
    const q = 1 / (2 * cos((PI * pole) / (2 * order)));
    out = biquad(out, [1, -2, 1], warp(hz), q);
  }
  return out;
}

/** The peak above 14 kHz, in dB under the sound's own peak. */
export function clickDb(samples) {
  const thenSilence = new Float32Array(samples.length + 256);
  thenSilence.set(samples);
  return decibels(peak(highPass(thenSilence, 14000, 8)) / peak(samples));
}

/** Through the K-weighting of ITU-R BS.1770. */
export function kWeighted(samples) {
  const [k, q, top] = [warp(1681.97), 0.70718, 10 ** (3.99984 / 20)];
  const middle = (top ** 0.49967 * k) / q;
  const shelf = [top + middle + k * k, 2 * (k * k - top), top - middle + k * k];
  return biquad(
    biquad(samples, shelf, k, q),
    [1, -2, 1],
    warp(38.135),
    0.50033,
  );
}

/** Loudness of the loudest 400 ms, by ITU-R BS.1770. */
export function lufs(samples) {
  const weighted = kWeighted(samples);
  const length = 0.4 * RATE;
  let energy = 0;
  let loudest = 0;
  for (let i = 0; i < weighted.length; i++) {
    energy += weighted[i] ** 2 - (i < length ? 0 : weighted[i - length] ** 2);
    loudest = max(loudest, energy);
  }
  return -0.691 + 10 * log10(loudest / length);
}
