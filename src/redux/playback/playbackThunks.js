import {
  soundEnded,
  soundFailed,
  soundReleased,
  soundStarted,
} from './playbackSlice';
import { stepOf } from './steps';

/** @typedef {import('../store').Thunk} Thunk */

/**
 * @param {import('./playbackSlice').Sound} sound
 * @param {() => void} [onEnd] Called if the sound runs to its end.
 * @returns {Thunk}
 */
export const playSound =
  (sound, onEnd) =>
  async (dispatch, getState, { player, clock }) => {
    const outcome = await player.play(sound.steps, getState().settings, () => {
      dispatch(soundEnded());
      onEnd?.();
    });
    const at = clock.now();
    if (outcome === 'started') {
      dispatch(soundStarted({ ...sound, at }));
    } else if (outcome === 'failed') {
      dispatch(soundFailed({ at }));
    }
  };

/**
 * Pays for the audio output and for synthesis before the tap that needs them.
 * @param {import('./steps').Step[]} [steps] Without any, one short note.
 * @returns {Thunk}
 */
export const warmUpSound =
  (steps = [stepOf([60], 0.6)]) =>
  (_dispatch, getState, { player }) =>
    player.warmUp(steps, getState().settings.timbre);

/** @returns {Thunk} */
export const stopSound =
  () =>
  (dispatch, _getState, { player }) => {
    player.stop();
    dispatch(soundEnded());
  };

/** @returns {Thunk} */
export const releaseSound =
  () =>
  (dispatch, _getState, { player }) => {
    player.release();
    dispatch(soundReleased());
  };
