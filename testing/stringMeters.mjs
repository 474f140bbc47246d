import {
  RATE,
  between,
  binOf,
  decibels,
  median,
  partialAt,
  peak,
  spectrumOf,
} from './acoustics.mjs';

/** Meters for what makes a string: stiffness, a decay in stages, and beating. */

/** 60 dB under the strongest. */
const FAINTEST = 0.001;

const sum = values => values.reduce((total, x) => total + x, 0);

/** The least-squares line through some [x, y]. */
function lineThrough(points) {
  const [meanX, meanY] = [0, 1].map(
    axis => sum(points.map(point => point[axis])) / points.length,
  );
  const slope =
    sum(points.map(([x, y]) => (x - meanX) * (y - meanY))) /
    sum(points.map(([x]) => (x - meanX) ** 2));
  return { slope, intercept: meanY - slope * meanX };
}

const timesFrom = (from, to, step) =>
  Array.from(
    { length: Math.round((to - from) / step) },
    (_, i) => from + i * step,
  );

/** The frequencies of the first partials, as far as they sound, each found a little over `hz` above the last. */
function partialsIn(samples, hz, most) {
  const levels = spectrumOf(samples, 0);
  const found = [0];
  while (found.length <= most && found.at(-1) + 1.3 * hz < 9000) {
    const [from, to] = [0.8, 1.3].map(step =>
      Math.round(binOf(found.at(-1) + step * hz)),
    );
    const near = levels.subarray(from, to);
    const top = from + near.indexOf(Math.max(...near));
    if (levels[top] < FAINTEST * peak(levels)) {
      break;
    }
    const [left, middle, right] = levels.slice(top - 1, top + 2).map(Math.log);
    const offset = (left - right) / (2 * (left - 2 * middle + right));
    found.push((top + offset) / binOf(1));
  }
  return found.slice(1);
}

/** B, for which partial n is at n·f·√(1 + Bn²). */
export function inharmonicity(samples, hz) {
  const { slope, intercept } = lineThrough(
    partialsIn(samples, hz, 30).map((partialHz, k) => [
      (k + 1) ** 2,
      (partialHz / (k + 1)) ** 2,
    ]),
  );
  return slope / intercept;
}

/** How fast the whole note falls between two times, in dB/s. */
export function decayDb(samples, from, to) {
  const step = 0.05;
  const levelAt = time =>
    10 *
    Math.log10(sum(between(samples, time, time + step).map(x => x * x)) / RATE);
  return -lineThrough(
    timesFrom(from, to, step).map(time => [time, levelAt(time)]),
  ).slope;
}

/** How far the median of ten partials strays about a straight decay, in dB from peak to peak. */
export const beatDb = (samples, hz) =>
  median(
    partialsIn(samples, hz, 10).map(partialHz => {
      const points = timesFrom(0, 1.25, 0.05).map(time => [
        time,
        decibels(partialAt(samples, partialHz, time).level),
      ]);
      const { slope } = lineThrough(points);
      const strays = points.map(([time, level]) => level - slope * time);
      return Math.max(...strays) - Math.min(...strays);
    }),
  );
