import { playExample } from './examples';
import { ROOT_RANGES } from '../settings/settingsSlice';

/**
 * A rising fifth from the middle of the chosen range.
 * @param {import('../settings/settingsSlice').Settings} settings
 * @returns {import('../exercises/notes').Prompt}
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
