import { v4 as uuid } from 'uuid';
import { problemsOf } from './form';
import { caseless, tidy } from '../base/typedText';
import { presetSaved, selectPresets } from './presetsSlice';

export const MAX_PRESETS = 20;
export const MAX_NAME_LENGTH = 30;

/**
 * Why no more presets can be saved, or null while there is room.
 * @param {unknown[]} presets
 */
export const roomProblem = presets =>
  presets.length < MAX_PRESETS
    ? null
    : `You have ${MAX_PRESETS} presets, which is the limit. Delete one first.`;

/**
 * Why a new preset cannot take a name, or null if it can.
 * @param {string} name Tidied.
 * @param {{name: string}[]} presets
 */
function nameProblem(name, presets) {
  const length = [...name].length;
  const key = caseless(name);
  if (key === '') {
    return 'Give the preset a name.';
  }
  if (length > MAX_NAME_LENGTH) {
    return `A name can have ${MAX_NAME_LENGTH} characters, and this has ${length}.`;
  }
  return presets.some(preset => caseless(preset.name) === key)
    ? 'You already have a preset with this name.'
    : null;
}

/**
 * @param {string} typedName
 * @param {import('./selection').Selection} selection
 * @returns {import('../app/store').Thunk<string | null>} The reason, if it was refused.
 */
export const savePreset = (typedName, selection) => (dispatch, getState) => {
  const name = tidy(typedName);
  const list = selectPresets(getState());
  const problem =
    Object.values(problemsOf(selection)).find(Boolean) ??
    roomProblem(list) ??
    nameProblem(name, list);
  if (!problem) {
    dispatch(presetSaved({ id: uuid(), name, selection }));
  }
  return problem;
};
