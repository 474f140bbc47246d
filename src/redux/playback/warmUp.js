/** A slice ends with the first note that takes it past this, so a tap waits for one note at most. */
const SLICE_MS = 2;

/** Renders notes ahead of their sound, in slices that leave room for taps. */
export function createWarmUp() {
  /** @type {import('./schedule').Cue[]} */
  let waiting = [];
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;

  const pause = () => clearTimeout(timer);

  function resume() {
    pause();
    if (waiting.length > 0) {
      timer = setTimeout(renderSlice, 0);
    }
  }

  function renderSlice() {
    const until = Date.now() + SLICE_MS;
    try {
      do {
        waiting.shift()?.getClip();
      } while (waiting.length > 0 && Date.now() < until);
    } catch {
      // Playing meets the same fault, and reports it.
      waiting = [];
    }
    resume();
  }

  return {
    pause,
    resume,

    /** @param {import('./schedule').Cue[]} cues In place of any that still wait. */
    start(cues) {
      waiting = [...cues];
      renderSlice();
    },

    cancel() {
      waiting = [];
      pause();
    },
  };
}
