import { SAMPLE_RATE, frequencyOf, toSamples } from './loop';

export const CLICK_SECONDS = 0.04;
/** Far above the rhythm's own note, and where a phone's speaker is loudest. */
export const CLICK_MIDI = { strong: 98, weak: 93 };

const PEAK = 0.3;
const RISE_SECONDS = 0.0005;
const FALL_SECONDS = 0.006;

/**
 * A short knock of wood, from silence to silence.
 * @param {number} midi
 */
export function renderClick(midi) {
  const length = toSamples(CLICK_SECONDS);
  const turn = 2 * Math.PI * frequencyOf(midi);
  return new Float32Array(length).map((_, i) => {
    const time = i / SAMPLE_RATE;
    const rise = Math.min(1, time / RISE_SECONDS);
    // A straight rise would crackle at its corners.
    const level =
      Math.sin((Math.PI * rise) / 2) ** 2 *
      Math.exp(-time / FALL_SECONDS) *
      (1 - i / (length - 1));
    return PEAK * level * Math.sin(turn * time);
  });
}
