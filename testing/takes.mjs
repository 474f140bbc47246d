/** Streams sounds through the app's own tracker, listener and marking, for the tests and the benchmark. */
import { createListener } from '../src/redux/voice/listener';
import { markTake } from '../src/redux/voice/markTake';
import {
  FRAME_SECONDS,
  createTracker,
  framesIn,
} from '../src/redux/voice/tracker';

export function framesOf(samples, blockSize = 1024) {
  const frames = [];
  const track = createTracker(pitch => frames.push(pitch));
  for (let from = 0; from < samples.length; from += blockSize) {
    track(samples.subarray(from, from + blockSize));
  }
  return frames;
}

/** The frames of a pitch held exactly, or of silence if it is 0. */
export const held = (pitch, seconds) => Array(framesIn(seconds)).fill(pitch);

/** The verdict on these frames and the silence after them, with the take and the `seconds` that it took. */
export function listenTo(aim, frames, before) {
  const listen = createListener(aim, before);
  let take = null;
  for (let i = 0; !take; i++) {
    take = listen(frames[i] ?? 0);
  }
  const seconds = take.frames.length * FRAME_SECONDS;
  return { ...markTake(aim, take), take, seconds };
}

/** Whether it would score with no miss. */
export const isPassed = ({ kind, notes }) =>
  kind === 'marked' &&
  notes.every(({ mark }) => mark === 'right' || mark === 'close');
