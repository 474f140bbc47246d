import { SAMPLE_RATE, nepersOf } from './loop';
import { LOUDNESS_SECONDS } from './spectrum';
import { quirk, valueAt } from './stringTable';

/**
 * How one note dies away. A band's envelope, on side s = ±1 of the beat, is
 *
 *     w₁·fast(t) + w₂·prompt(t) + w₃·after(t)·(1 + s·depth·sin βt)
 *
 * @typedef {ReturnType<typeof envelopesOf>} Envelopes
 */

const BEAT_QUIRK = 0.3;
const LOUDNESS_POINTS = 16;

/**
 * @param {import('./stringTable').StringInstrument} instrument
 * @param {number} midi
 */
export const envelopesOf = ({ weights, decays, beatHz, beatDepth }, midi) => ({
  weights,
  depth: beatDepth,
  /** Per second: each decay is e^(−rate × t). */
  rates: decays.map(decay => nepersOf(valueAt(decay, midi))),
  /** In radians a second. */
  beat: 2 * Math.PI * valueAt(beatHz, midi) * (1 + BEAT_QUIRK * quirk(midi, 0)),
});

/**
 * Each envelope's RMS while loudness is measured, by band and side.
 * @param {Envelopes} envelopes
 */
export function levelsOf({ weights, depth, rates, beat }) {
  const points = Array.from({ length: LOUDNESS_POINTS }, (_, i) => {
    const time = ((i + 0.5) * LOUDNESS_SECONDS) / LOUDNESS_POINTS;
    return {
      fast: Math.exp(-rates[0] * time),
      prompt: Math.exp(-rates[1] * time),
      after: Math.exp(-rates[2] * time),
      swing: depth * Math.sin(beat * time),
    };
  });
  return weights.map(([w1, w2, w3]) =>
    [-1, 1].map(sign => {
      let sum = 0;
      for (const { fast, prompt, after, swing } of points) {
        sum += (w1 * fast + w2 * prompt + w3 * after * (1 + sign * swing)) ** 2;
      }
      return Math.sqrt(sum / LOUDNESS_POINTS);
    }),
  );
}

/**
 * Repeats six loops along `out`, each under its envelope.
 *
 * It goes by column: a place in the loops is read once, and written to every
 * repeat. There the six envelopes come down to three decays and a damped sine,
 * which is a two-step recurrence. Hermes interprets, so the inner loop makes no
 * call and reads no array.
 *
 * @param {Float32Array} out
 * @param {Float32Array[][]} loops By band and side.
 * @param {Envelopes} envelopes
 */
export function mixByColumn(out, loops, { weights, depth, rates, beat }) {
  const [[low0, low1], [middle0, middle1], [high0, high1]] = loops;
  const [
    [lowFast, lowPrompt, lowAfter],
    [middleFast, middlePrompt, middleAfter],
    [highFast, highPrompt, highAfter],
  ] = weights;
  const { length } = low0;
  const twoRepeats = 2 * length;
  const end = out.length;

  const perSample = rates.map(rate => Math.exp(-rate / SAMPLE_RATE));
  const [fastStep, promptStep, afterStep] = perSample;
  const [fastFall, promptFall, afterFall] = perSample.map(
    step => step ** length,
  );
  const turn = beat / SAMPLE_RATE;
  const turnStep = 2 * Math.cos(turn);
  const swingStep = 2 * afterFall * Math.cos(turn * length);
  const swingFall = afterFall * afterFall;

  // The envelopes' terms at the top of a column, and the sine one repeat before that.
  let [fastGain, promptGain, afterGain] = [1, 1, 1];
  let [sine, lastSine] = [0, -turn].map(angle => depth * Math.sin(angle));
  let [sineAbove, lastSineAbove] = [length, length + 1].map(
    samples => (depth * Math.sin(-turn * samples)) / afterFall,
  );

  for (let column = 0; column < length; column++) {
    const lowOne = low1[column];
    const middleOne = middle1[column];
    const highOne = high1[column];
    const low = lowOne + low0[column];
    const middle = middleOne + middle0[column];
    const high = highOne + high0[column];
    const lasting = lowAfter * low + middleAfter * middle + highAfter * high;
    const onSideOne =
      lowAfter * lowOne + middleAfter * middleOne + highAfter * highOne;
    const beating = afterGain * (onSideOne + onSideOne - lasting);

    let fast =
      fastGain * (lowFast * low + middleFast * middle + highFast * high);
    let prompt =
      promptGain *
      (lowPrompt * low + middlePrompt * middle + highPrompt * high);
    let after = afterGain * lasting;
    let swing = beating * sine;
    let otherSwing = beating * sineAbove;
    // Two repeats at a time, so that the swings leapfrog. A write past the end is dropped.
    for (let i = column; i < end; i += twoRepeats) {
      out[i] = fast + prompt + after + swing;
      otherSwing = swingStep * swing - swingFall * otherSwing;
      fast *= fastFall;
      prompt *= promptFall;
      after *= afterFall;
      out[i + length] = fast + prompt + after + otherSwing;
      swing = swingStep * otherSwing - swingFall * swing;
      fast *= fastFall;
      prompt *= promptFall;
      after *= afterFall;
    }

    fastGain *= fastStep;
    promptGain *= promptStep;
    afterGain *= afterStep;
    const nextSine = turnStep * sine - lastSine;
    lastSine = sine;
    sine = nextSine;
    const nextSineAbove = turnStep * sineAbove - lastSineAbove;
    lastSineAbove = sineAbove;
    sineAbove = nextSineAbove;
  }
}
