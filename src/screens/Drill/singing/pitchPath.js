/**
 * From −6 to 6: how far apart two pitches are, whatever their octaves.
 * @param {number} semitones
 */
const folded = semitones => semitones - 12 * Math.round(semitones / 12);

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
      last !== null && Math.abs(folded(pitch - last)) < 1 ? last : near;
    last = pitch ? from + folded(pitch - from) : null;
    if (last !== null) {
      path += `${move}${xOf(frame).toFixed(1)} ${yOf(last).toFixed(1)}`;
    }
  }
  return { path, last };
}
