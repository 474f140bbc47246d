import { playExample } from '../playback/examples';
import { ROOT_RANGES } from './settingsSlice';

/**
 * A rising fifth from the middle of the chosen range.
 * @param {import('./settingsSlice').Settings} settings
 * @returns {import('../playback/notes').Prompt}
 */
function samplePrompt({ range }) {
  const { min, max } = ROOT_RANGES[range];
  const rootMidi = Math.round((min + max) / 2);
  return { itemId: 'int-p5', mode: 'ascending', rootMidi };
}

/**
 * Shows how drills will sound.
 * @returns {import('../store').Thunk}
 */
export const playSample = () => (dispatch, getState) =>
  dispatch(playExample(samplePrompt(getState().settings)));

/**
 * Pays for the audio context and the first synthesis before any tap.
 * @returns {import('../store').Thunk}
 */
export const warmUpSound =
  () =>
  (_dispatch, getState, { player }) => {
    const { settings } = getState();
    player.warmUp(samplePrompt(settings), settings);
  };
