import { soundFailed, soundReleased, soundStarted } from './playbackSlice';

/** @typedef {import('../store').Thunk} Thunk */

/**
 * @param {import('./notes').Prompt} prompt
 * @param {() => void} [onEnd]
 * @returns {Thunk}
 */
export const playSound =
  (prompt, onEnd) =>
  async (dispatch, getState, { player, clock }) => {
    const outcome = await player.play(prompt, getState().settings, onEnd);
    if (outcome !== 'superseded') {
      const event = outcome === 'started' ? soundStarted : soundFailed;
      dispatch(event({ at: clock.now() }));
    }
  };

/** @returns {Thunk} */
export const releaseSound =
  () =>
  (dispatch, _getState, { player }) => {
    player.release();
    dispatch(soundReleased());
  };
