import { PitchDetector } from 'pitchy';

const MICROPHONE_RATE = 48000;
/** A voice's pitch needs no more, and the detector does a sixth of the work. */
const RATE = 8000;
const AVERAGED = MICROPHONE_RATE / RATE;
const WINDOW = 256;
const HOP = 128;
const LEAST_RMS = 0.003;
const LEAST_CLARITY = 0.7;
const LOWEST_HZ = 70;
const HIGHEST_HZ = 1100;

export const FRAME_SECONDS = HOP / RATE;

/** @param {number} seconds */
export const framesIn = seconds => Math.round(seconds / FRAME_SECONDS);

/**
 * Removes the offset that some microphones add, which would pass for loudness and hide the period.
 * @param {Float32Array} samples
 * @param {Float32Array} centred Is overwritten.
 * @returns {number} The RMS of what is left.
 */
function centre(samples, centred) {
  let total = 0;
  for (let i = 0; i < WINDOW; i++) {
    total += samples[i];
  }
  const offset = total / WINDOW;
  let energy = 0;
  for (let i = 0; i < WINDOW; i++) {
    const sample = samples[i] - offset;
    centred[i] = sample;
    energy += sample * sample;
  }
  return Math.sqrt(energy / WINDOW);
}

/**
 * @param {(pitch: number) => void} onFrame
 * @returns {(samples: Float32Array) => void} Takes 48 kHz mono, in blocks of any size.
 */
export function createTracker(onFrame) {
  const detector = PitchDetector.forFloat32Array(WINDOW);
  const latest = new Float32Array(WINDOW);
  const centred = new Float32Array(WINDOW);
  let filled = 0;
  let carried = { total: 0, count: 0 };

  function pitchOfLatest() {
    if (centre(latest, centred) < LEAST_RMS) {
      return 0;
    }
    const [hz, clarity] = detector.findPitch(centred, RATE);
    return clarity >= LEAST_CLARITY && hz >= LOWEST_HZ && hz <= HIGHEST_HZ
      ? 69 + 12 * Math.log2(hz / 440)
      : 0;
  }

  /** @param {number} sample At 8 kHz. */
  function add(sample) {
    latest[filled++] = sample;
    if (filled === WINDOW) {
      const pitch = pitchOfLatest();
      latest.copyWithin(0, HOP);
      filled -= HOP;
      onFrame(pitch);
    }
  }

  return samples => {
    let { total, count } = carried;
    for (let i = 0, { length } = samples; i < length; i++) {
      total += samples[i];
      if (++count === AVERAGED) {
        add(total / AVERAGED);
        total = 0;
        count = 0;
      }
    }
    carried = { total, count };
  };
}
