import {
  soundEnded,
  soundFailed,
  soundReleased,
  soundStarted,
} from './playbackSlice';

/** @typedef {import('../store').Thunk} Thunk */

/**
 * @param {import('./notes').Prompt} prompt
 * @param {import('./player').PlayOptions} [options]
 * @returns {Thunk}
 */
export const playSound =
  (prompt, { restSeconds, onEnd } = {}) =>
  async (dispatch, getState, { player, clock }) => {
    const outcome = await player.play(prompt, getState().settings, {
      restSeconds,
      onEnd() {
        dispatch(soundEnded());
        onEnd?.();
      },
    });
    const at = clock.now();
    if (outcome === 'started') {
      dispatch(soundStarted({ prompt, at }));
    } else if (outcome === 'failed') {
      dispatch(soundFailed({ at }));
    }
  };

/** @returns {Thunk} */
export const releaseSound =
  () =>
  (dispatch, _getState, { player }) => {
    player.release();
    dispatch(soundReleased());
  };
