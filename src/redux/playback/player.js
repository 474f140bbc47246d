import { createClipCache } from './clipCache';
import { gainOf, notesOf } from './notes';

/** @typedef {import('./notes').Prompt} Prompt */
/** @typedef {import('../settings/settingsSlice').Settings} Settings */
/** @typedef {ReturnType<typeof createPlayer>} Player */
/**
 * @typedef {object} PlayOptions
 * @property {number} [restSeconds] Silence before the first note.
 * @property {() => void} [onEnd] Called if the sound runs to its end.
 */

/**
 * Owns all sound: one prompt at a time, and the latest request wins.
 * @param {import('./audio').Audio} audio
 */
export function createPlayer(audio) {
  const clipFor = createClipCache(audio.createClip);
  let latestRequest = 0;

  /**
   * Each cue renders its note when asked, unless that is cached.
   * @param {Prompt} prompt
   * @param {Settings} settings
   */
  function cuesFor(prompt, { timbre, tempoBpm }, restSeconds = 0) {
    return notesOf(prompt, tempoBpm).map(note => ({
      getClip: () => clipFor(timbre, note),
      startSeconds: restSeconds + note.startSeconds,
    }));
  }

  return {
    /**
     * Opens the output and renders a prompt ahead of the tap that plays it.
     * @param {Prompt} prompt
     * @param {Settings} settings
     */
    warmUp(prompt, settings) {
      try {
        cuesFor(prompt, settings).forEach(cue => cue.getClip());
      } catch {
        // Playing meets the same fault, and reports it.
      }
    },

    /**
     * With the output awake, the sound is scheduled before this returns.
     * @param {Prompt} prompt
     * @param {Settings} settings
     * @param {PlayOptions} [options]
     * @returns {Promise<'started' | 'failed' | 'superseded'>}
     */
    async play(prompt, settings, { restSeconds, onEnd } = {}) {
      const request = ++latestRequest;
      const isLatest = () => request === latestRequest;
      try {
        if (!audio.isAwake()) {
          await audio.wake();
        }
        if (!isLatest()) {
          return 'superseded';
        }
        const level = gainOf(prompt) * settings.volume;
        audio.play(cuesFor(prompt, settings, restSeconds), level, onEnd);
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
      audio.release();
    },
  };
}
