/** Tells a hum in the room, such as a fridge's, from the singer. */
import { framesIn } from './tracker';

/** In semitones. Narrow, so that a singer can be heard on the nearest note. */
const SAME_WITHIN = 0.25;
/** Of the frames before the question. A faint hum comes and goes. */
const LEAST_SHARE = 0.2;
const LEAST_FRAMES = 3;
const STOPPED_FRAMES = framesIn(0.15);
const STILL_THERE_FRAMES = framesIn(0.25);

/** @type {(one: number, other: number) => boolean} */
const isSame = (one, other) => Math.abs(one - other) <= SAME_WITHIN;

/**
 * A pitch from before the question is hum, unless listening finds silence before it finds that pitch.
 * Then it was the learner, humming.
 * @param {number[]} before The frames heard before the question.
 */
export function createHumFilter(before) {
  const least = Math.max(LEAST_FRAMES, LEAST_SHARE * before.length);
  const pitches = before.filter(
    pitch =>
      pitch && before.filter(other => isSame(pitch, other)).length >= least,
  );
  let heard = 0;
  let silent = 0;
  let stopped = false;

  /** @param {number} pitch */
  const wasThere = pitch => pitches.some(other => isSame(pitch, other));
  const isHumming = () => heard >= STILL_THERE_FRAMES;

  return {
    wasThere,
    isHumming,

    /**
     * The next frame, or 0 if it is hum.
     * @param {number} pitch
     */
    filter(pitch) {
      silent = pitch ? 0 : silent + 1;
      stopped ||= silent >= STOPPED_FRAMES && !isHumming();
      if (stopped || !wasThere(pitch)) {
        return pitch;
      }
      heard++;
      return 0;
    },
  };
}
