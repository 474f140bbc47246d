import { createClipCache } from './clipCache';
import { gainOf, notesOf } from './notes';

/** @typedef {import('./notes').Prompt} Prompt */
/** @typedef {import('../settings/settingsSlice').Settings} Settings */
/** @typedef {ReturnType<typeof createPlayer>} Player */

/**
 * Owns all sound: one prompt at a time, and the latest request wins.
 * @param {import('./audio').Audio} audio
 */
export function createPlayer(audio) {
  const clipFor = createClipCache(audio.createClip);
  let latestRequest = 0;

  /**
   * Renders whichever of a prompt's notes are not cached yet.
   * @param {Prompt} prompt
   * @param {Settings} settings
   */
  function cuesFor(prompt, { timbre, tempoBpm }) {
    return notesOf(prompt, tempoBpm).map(note => ({
      clip: clipFor(timbre, note),
      startSeconds: note.startSeconds,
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
        cuesFor(prompt, settings);
      } catch {
        // Playing meets the same fault, and reports it.
      }
    },

    /**
     * With the output awake, the sound is scheduled before this returns.
     * @param {Prompt} prompt
     * @param {Settings} settings
     * @param {() => void} [onEnd]
     * @returns {Promise<'started' | 'failed' | 'superseded'>}
     */
    async play(prompt, settings, onEnd) {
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
        audio.play(cuesFor(prompt, settings), level, onEnd);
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
