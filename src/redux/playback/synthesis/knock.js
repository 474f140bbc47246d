import { SAMPLE_RATE, nepersOf, toSamples } from './loop';
import { LOUDNESS_SECONDS } from './spectrum';

/**
 * The noise of a hammer or a pick, through a low-pass that closes.
 * @typedef {object} Knock
 * @property {number} pole The low-pass's coefficient once closed.
 * @property {number} open What is added to that at the start.
 * @property {number} closeSeconds
 * @property {number} fall In dB/s.
 */

const SECONDS = 0.37;
const RUMBLE_POLE = 0.01;
/** A note's own RMS, so that a knock's level is its share of that. */
const RMS = 0.115;

/** @param {Knock} knock */
function makeKnock({ pole, open, closeSeconds, fall }) {
  const samples = new Float32Array(toSamples(SECONDS));
  const { length } = samples;
  const closing = Math.exp(-1 / (closeSeconds * SAMPLE_RATE));
  const fading = Math.exp(-nepersOf(fall) / SAMPLE_RATE);
  let seed = 1;
  let [first, second, third, rumble, energy] = [0, 0, 0, 0, 0];
  let [opening, level] = [open, 1];
  for (let i = 0; i < length; i++) {
    const coefficient = pole + opening;
    seed = (seed * 48271) % 2147483647;
    first += coefficient * (seed / 1073741823.5 - 1 - first);
    second += coefficient * (first - second);
    third += coefficient * (second - third);
    rumble += RUMBLE_POLE * (third - rumble);
    const sample = (third - rumble) * level * (1 - (i * i) / (length * length));
    samples[i] = sample;
    energy += sample * sample;
    opening *= closing;
    level *= fading;
  }
  return {
    samples,
    gain: RMS / Math.sqrt(energy / toSamples(LOUDNESS_SECONDS)),
  };
}

/** @type {Map<Knock, ReturnType<typeof makeKnock>>} */
const made = new Map();

/**
 * @param {Float32Array} out
 * @param {Knock} knock
 * @param {number} level
 */
export function addKnock(out, knock, level) {
  const noise = made.get(knock) ?? makeKnock(knock);
  made.set(knock, noise);
  const { samples } = noise;
  const gain = noise.gain * level;
  for (let i = 0, end = Math.min(samples.length, out.length); i < end; i++) {
    out[i] += gain * samples[i];
  }
}
