import { playSound, releaseSound } from '../playback/playbackThunks';
import { ROOT_RANGES, settingsChanged } from './settingsSlice';

/**
 * Changes how drills sound, and plays a rising fifth to show it.
 * @param {Partial<import('./settingsSlice').Settings>} change
 * @returns {import('../store').Thunk}
 */
export const changeSound = change => (dispatch, getState) => {
  dispatch(settingsChanged(change));
  const { min, max } = ROOT_RANGES[getState().settings.range];
  const rootMidi = Math.round((min + max) / 2);
  dispatch(
    playSound({ itemId: 'int-p5', mode: 'ascending', rootMidi }, () =>
      dispatch(releaseSound()),
    ),
  );
};
