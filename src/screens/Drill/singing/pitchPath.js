import { fold } from '../../../redux/voice/measures';

/**
 * A voice as an SVG path, broken at each silence. Any octave will do, so each
 * stretch starts in the one nearest a pitch.
 * @param {number[]} frames
 * @param {object} plot
 * @param {number} plot.near
 * @param {(frame: number) => number} plot.xOf
 * @param {(pitch: number) => number} plot.yOf
 */
export function pitchPath(frames, { near, xOf, yOf }) {
  let path = '';
  /** @type {number | null} */
  let last = null;
  for (const [frame, pitch] of frames.entries()) {
    const move = last === null ? 'M' : 'L';
    /** @type {number} */
    const from =
      last !== null && Math.abs(fold(pitch - last)) < 1 ? last : near;
    last = pitch ? from + fold(pitch - from) : null;
    if (last !== null) {
      path += `${move}${xOf(frame).toFixed(1)} ${yOf(last).toFixed(1)}`;
    }
  }
  return { path, last };
}
