/** As loud as leaves headroom for six notes together. */
const TARGET_LUFS = -19.5;
const LOW_CUT_HZ = 280;
const MAX_PARTIALS = 48;
export const TOP_HZ = 9000;

/**
 * How many partials a bright note gets. None is near enough to Nyquist to alias.
 * @param {number} hz
 */
export const partialCount = hz =>
  Math.min(MAX_PARTIALS, Math.floor(TOP_HZ / hz));

/**
 * Gain of a second-order Butterworth low-pass.
 * @param {number} hz
 * @param {number} cutoffHz
 */
export const lowPass = (hz, cutoffHz) =>
  1 / Math.hypot(1, (hz / cutoffHz) ** 2);

/**
 * Weakens bass that a phone speaker cannot play, so that it does not use up a
 * note's loudness.
 * @param {number} hz
 * @param {number} cutoffHz
 */
export const lowCut = (hz, cutoffHz) => hz / Math.hypot(hz, cutoffHz);

/**
 * Amplitudes of a note's first harmonics, with the bass cut.
 * @param {number} hz The fundamental.
 * @param {number} count
 * @param {(partial: number, partialHz: number) => number} amplitudeOf
 */
export const spectrum = (hz, count, amplitudeOf) =>
  Array.from({ length: count }, (_, index) => {
    const partialHz = (index + 1) * hz;
    return amplitudeOf(index + 1, partialHz) * lowCut(partialHz, LOW_CUT_HZ);
  });

/**
 * Power gain of the K-weighting of ITU-R BS.1770, in its analogue form: a
 * high-pass at 38 Hz and a 4 dB shelf at 1682 Hz.
 * @param {number} hz
 */
function kWeighting(hz) {
  const low = (hz / 38.14) ** 2;
  const high = (hz / 1682) ** 4;
  return (low / (1 + low)) ** 2 * ((1 + 2.512 * high) / (1 + high));
}

/**
 * The gain that makes a note as loud as every other.
 * LUFS = −0.691 + 10 log₁₀ Σ K(f) a² / 2
 * @param {{hz: number, rms: number}[]} partials With their amplitudes as RMS over the first 400 ms.
 */
export function loudnessGain(partials) {
  const power = partials.reduce(
    (sum, { hz, rms }) => sum + (kWeighting(hz) * rms ** 2) / 2,
    0,
  );
  return Math.sqrt(10 ** ((TARGET_LUFS + 0.691) / 10) / power);
}

/**
 * @param {number} hz The fundamental.
 * @param {number[]} amplitudes From the fundamental up.
 */
export const harmonicGain = (hz, amplitudes) =>
  loudnessGain(amplitudes.map((rms, k) => ({ hz: (k + 1) * hz, rms })));

/** The window over which loudness is measured. */
export const LOUDNESS_SECONDS = 0.4;

/**
 * @param {number[]} amplitudes
 * @param {number} gain
 */
export const scale = (amplitudes, gain) =>
  amplitudes.map(amplitude => amplitude * gain);
