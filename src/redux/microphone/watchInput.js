import { CAPTURE_RATE } from './capture';

/** Polls are counted, not timed: a busy thread holds back the buffers, and costs one poll. */
const POLL_MS = 100;
const MAX_EMPTY_POLLS = 7;
const MAX_STARTING_POLLS = 30;

const MAX_ZERO_SECONDS = 0.25;
/** A stream may open with zeros. */
const MAX_STARTING_ZERO_SECONDS = 0.7;
/** Sound this faint, for this long in all, is the room, which a noise gate would have cut. */
const ROOM_LEVEL = 0.01;
const ROOM_SECONDS = 0.4;

/** @param {Float32Array} samples */
function levelOf(samples) {
  let energy = 0;
  for (let i = 0; i < samples.length; i++) {
    energy += samples[i] * samples[i];
  }
  return Math.sqrt(energy / samples.length);
}

/**
 * Reports an input that dies with no error: its buffers stop, or turn to exact
 * zeros, as on Android when another app takes it. Either would pass for a singer who had finished.
 * @param {() => void} onSilent
 */
export function watchInput(onSilent) {
  /** @type {ReturnType<typeof setInterval> | undefined} */
  let timer;
  let pollsLeft = 0;
  let zeroSeconds = 0;
  let maxZeroSeconds = 0;
  let roomSeconds = 0;
  let isGated = false;

  const stop = () => clearInterval(timer);

  return {
    stop,

    /** For each start of the stream. What is known of the microphone is kept. */
    start() {
      stop();
      pollsLeft = MAX_STARTING_POLLS;
      zeroSeconds = 0;
      maxZeroSeconds = MAX_STARTING_ZERO_SECONDS;
      timer = setInterval(() => {
        if (--pollsLeft <= 0) {
          onSilent();
        }
      }, POLL_MS);
    },

    /** @param {Float32Array} samples */
    hear(samples) {
      pollsLeft = MAX_EMPTY_POLLS;
      const seconds = samples.length / CAPTURE_RATE;
      const level = levelOf(samples);
      if (level > 0) {
        zeroSeconds = 0;
        maxZeroSeconds = MAX_ZERO_SECONDS;
        roomSeconds += level < ROOM_LEVEL ? seconds : 0;
        return;
      }
      zeroSeconds += seconds;
      if (roomSeconds < ROOM_SECONDS) {
        isGated ||= zeroSeconds >= MAX_ZERO_SECONDS;
      } else if (!isGated && zeroSeconds >= maxZeroSeconds) {
        onSilent();
      }
    },
  };
}
