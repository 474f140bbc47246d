import { createClipCache } from './clipCache';
import { onsetsOf } from './steps';
import { CLICK_MIDI, CLICK_SECONDS } from './synthesis/click';
import { createWarmUp } from './warmUp';

/** @typedef {import('./steps').Step} Step */
/** @typedef {import('./synthesis/renderNote').Timbre} Timbre */
/** @typedef {ReturnType<typeof createPlayer>} Player */

/** An output wakes in about 10 ms. No screen waits for one that takes longer. */
const HEAD_START_MS = 20;

/**
 * Owns all sound: one sound at a time, and the latest request wins.
 * @param {import('./audio').Audio} audio
 */
export function createPlayer(audio) {
  const clipFor = createClipCache(audio.createClip);
  const warmUp = createWarmUp();
  let latestRequest = 0;

  /**
   * Each cue renders its note when asked, unless that is cached.
   * @param {Step[]} steps
   * @param {Timbre} timbre
   */
  function cuesFor(steps, timbre) {
    const onsets = onsetsOf(steps);
    return steps.flatMap((step, i) => {
      const { pitches, seconds, gain, bassGain = gain, clicks = [] } = step;
      return [
        ...pitches.map((midi, voice) => ({
          getClip: () => clipFor(timbre, { midi, seconds }),
          startSeconds: onsets[i],
          seconds,
          gain: voice === 0 ? bassGain : gain,
        })),
        ...clicks.map(({ after, isStrong }) => ({
          getClip: () =>
            clipFor('click', {
              midi: CLICK_MIDI[isStrong ? 'strong' : 'weak'],
              seconds: CLICK_SECONDS,
            }),
          startSeconds: onsets[i] + after,
          seconds: CLICK_SECONDS,
          gain: 1,
        })),
      ];
    });
  }

  return {
    /**
     * Opens the output and renders steps ahead of the tap that plays them.
     * That stops when a sound is asked for, and goes on once it has ended.
     * @param {Step[]} steps
     * @param {Timbre} timbre
     */
    warmUp: (steps, timbre) => warmUp.start(cuesFor(steps, timbre)),

    /** Wakes the output, and resolves once that is done or has had a head start. */
    wake: () =>
      new Promise(resolve => {
        setTimeout(resolve, HEAD_START_MS);
        // Playing meets the same fault, and reports it.
        audio.wake().then(resolve, resolve);
      }),

    /**
     * With the output awake, the sound is scheduled before this returns.
     * @param {Step[]} steps
     * @param {{timbre: Timbre, volume: number}} voice
     * @param {() => void} [onEnd] Called if the sound runs to its end.
     * @returns {Promise<'started' | 'failed' | 'superseded'>}
     */
    async play(steps, { timbre, volume }, onEnd) {
      const request = ++latestRequest;
      const isLatest = () => request === latestRequest;
      warmUp.pause();
      try {
        if (!audio.isAwake()) {
          await audio.wake();
        }
        if (!isLatest()) {
          return 'superseded';
        }
        audio.play(cuesFor(steps, timbre), volume, () => {
          warmUp.resume();
          onEnd?.();
        });
        return 'started';
      } catch {
        return isLatest() ? 'failed' : 'superseded';
      }
    },

    /** Silence, staying ready for the next sound. */
    stop() {
      latestRequest++;
      audio.stop();
    },

    /** Silence, letting other apps play again. */
    release() {
      latestRequest++;
      warmUp.cancel();
      audio.release();
    },
  };
}
