import FFT from 'fft.js';
import { RATE, between, kWeighted } from './acoustics.mjs';

/** How far a note is from a sampled instrument's, in three log-mel spectrograms. */

const VIEWS = [
  { size: 512, hop: 256, bands: 20, frames: 20 },
  { size: 2048, hop: 1764, bands: 48, frames: 34 },
  { size: 8192, hop: 4410, bands: 128, frames: 13 },
];
const FLOOR_DB = -60;
const [LOWEST_MEL, HIGHEST_MEL] = [60, 10000].map(melOf);

function melOf(hz) {
  return 2595 * Math.log10(1 + hz / 700);
}

const mean = values => values.reduce((sum, x) => sum + x, 0) / values.length;

/** A reference's cells in dB: a character's code less 100, with `~N~` for N at the floor. */
const cellsIn = text =>
  [
    ...text.replace(/~(\d+)~/g, (_, count) =>
      String.fromCharCode(100 + FLOOR_DB).repeat(count),
    ),
  ].map(cell => cell.charCodeAt(0) - 100);

/** The power in each triangular band, frame by frame. A frame's bands add up to its mean square. */
function melPowers(samples, { size, hop, bands, frames }) {
  const fft = new FFT(size);
  const bins = fft.createComplexArray();
  const hann = i => Math.sin((Math.PI * i) / size) ** 2;
  const scale = 2 / ((3 / 8) * size * size);
  return Array.from({ length: frames }, (_, frame) => {
    const first = (frame + 1) * hop - size / 2;
    fft.realTransform(
      bins,
      Array.from(
        { length: size },
        (__, i) => (samples[first + i] ?? 0) * hann(i),
      ),
    );
    const powers = Array(bands).fill(0);
    for (let bin = 0; bin < size / 2; bin++) {
      const power = scale * (bins[2 * bin] ** 2 + bins[2 * bin + 1] ** 2);
      const place =
        ((melOf((bin * RATE) / size) - LOWEST_MEL) /
          (HIGHEST_MEL - LOWEST_MEL)) *
          (bands + 1) -
        1;
      for (const band of [Math.floor(place), Math.floor(place) + 1]) {
        if (band >= 0 && band < bands) {
          powers[band] += power * (1 - Math.abs(place - band));
        }
      }
    }
    return powers;
  }).flat();
}

/** A note's cells in each view, in dB from its K-weighted power over the first 400 ms. */
function spectrograms(samples) {
  const loudness = mean(between(kWeighted(samples), 0, 0.4).map(x => x * x));
  return VIEWS.map(view =>
    melPowers(samples, view).map(power =>
      Math.max(FLOOR_DB, 10 * Math.log10(power / loudness)),
    ),
  );
}

/** The mean difference in dB, over the cells that sound in either, the views and the reference's notes. */
export const distanceDb = (noteOf, reference) =>
  mean(
    Object.entries(reference.notes).flatMap(([midi, views]) =>
      spectrograms(noteOf(Number(midi))).map((ours, view) =>
        mean(
          cellsIn(views[view]).flatMap((theirs, cell) =>
            Math.max(theirs, ours[cell]) > FLOOR_DB
              ? [Math.abs(theirs - ours[cell])]
              : [],
          ),
        ),
      ),
    ),
  );
