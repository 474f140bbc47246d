import { SAMPLE_RATE, fillLoop, findLoop, toSamples } from './loop';
import {
  LOUDNESS_SECONDS,
  loudnessGain,
  lowPass,
  partialCount,
  scale,
  spectrum,
} from './spectrum';

/** Groups of partials that die away together, the highest fastest. */
const LAYERS = [
  { first: 1, last: 2, dbPerSecondAtMiddleC: 12 },
  { first: 3, last: 6, dbPerSecondAtMiddleC: 16 },
  { first: 7, last: Infinity, dbPerSecondAtMiddleC: 22 },
];

const THUMP_SECONDS = 0.14;
const THUMP_GAIN = 0.45;

/** @type {Float32Array | undefined} */
let thump;

/** The hammer: fading noise through three low-pass poles, the same for every note. */
function makeThump() {
  const samples = new Float32Array(toSamples(THUMP_SECONDS));
  let seed = 1;
  let first = 0;
  let second = 0;
  let third = 0;
  for (let i = 0; i < samples.length; i++) {
    seed = (seed * 48271) % 2147483647;
    first += 0.1 * (seed / 1073741823.5 - 1 - first);
    second += 0.1 * (first - second);
    third += 0.1 * (second - third);
    const left = 1 - i / samples.length;
    samples[i] = THUMP_GAIN * third * left * left * left;
  }
  return samples;
}

/**
 * A hammer an eighth of the way along the string weakens every eighth partial.
 * @param {number} partial
 * @param {number} partialHz
 */
function struckString(partial, partialHz) {
  const strike = 0.7 + 0.3 * Math.abs(Math.sin((Math.PI * partial) / 8));
  const dip = partial % 8 === 0 ? 0.4 : 1;
  return (strike * dip * lowPass(partialHz, 2600)) / partial ** 1.1;
}

/**
 * Mixes three decaying loops by column: each loop sample is read once, then
 * written to every repeat.
 * @param {Float32Array} out
 * @param {Float32Array[]} loops
 * @param {number[]} decays Amplitude falls as e^(−decay × seconds).
 */
function mixDecaying(out, [low, middle, high], decays) {
  const { length } = low;
  const end = out.length;
  const perSample = decays.map(decay => Math.exp(-decay / SAMPLE_RATE));
  const [lowStep, middleStep, highStep] = perSample;
  const [lowFall, middleFall, highFall] = perSample.map(step => step ** length);
  let lowGain = 1;
  let middleGain = 1;
  let highGain = 1;
  for (let column = 0; column < length; column++) {
    let a = low[column] * lowGain;
    let b = middle[column] * middleGain;
    let c = high[column] * highGain;
    for (let i = column; i < end; i += length) {
      out[i] = a + b + c;
      a *= lowFall;
      b *= middleFall;
      c *= highFall;
    }
    lowGain *= lowStep;
    middleGain *= middleStep;
    highGain *= highStep;
  }
}

/**
 * Decaying partials and a hammer thump. Higher notes die away sooner.
 * @param {Float32Array} out
 * @param {number} hz
 */
export function piano(out, hz) {
  const count = partialCount(hz);
  const amplitudes = spectrum(hz, count, struckString);
  const layers = LAYERS.map(({ first, last, dbPerSecondAtMiddleC }) => {
    const dbPerSecond = dbPerSecondAtMiddleC * (hz / 261.6) ** 0.6;
    const decay = (dbPerSecond * Math.LN10) / 20;
    const exponent = 2 * decay * LOUDNESS_SECONDS;
    const rms = Math.sqrt((1 - Math.exp(-exponent)) / exponent);
    return { first, decay, rms, partials: amplitudes.slice(first - 1, last) };
  });
  const gain = loudnessGain(
    hz,
    layers.flatMap(({ partials, rms }) => scale(partials, rms)),
  );

  const shape = findLoop(hz);
  mixDecaying(
    out,
    layers.map(({ partials, first }) =>
      fillLoop(shape, scale(partials, gain), first),
    ),
    layers.map(({ decay }) => decay),
  );
  const hammer = (thump ??= makeThump());
  for (let i = 0, end = hammer.length; i < end; i++) {
    out[i] += hammer[i];
  }
}
