import { v4 as uuid } from 'uuid';
import { problemsOf } from './form';
import { caseless, tidy } from '../base/typedText';
import { presetSaved, selectPresets } from './presetsSlice';

export const MAX_PRESETS = 20;
export const MAX_NAME_LENGTH = 30;

/**
 * Why a preset was not saved.
 * @typedef {{kind: 'unplayable' | 'noRoom' | 'noName' | 'nameTaken'} | {kind: 'longName', length: number}} Refusal
 */

/** @param {unknown[]} presets */
export const hasRoom = presets => presets.length < MAX_PRESETS;

/**
 * @param {string} name Tidied.
 * @param {import('./selection').Selection} selection
 * @param {{name: string}[]} presets
 * @returns {Refusal | null}
 */
function refusalOf(name, selection, presets) {
  const length = [...name].length;
  const key = caseless(name);
  if (problemsOf(selection).length > 0) {
    return { kind: 'unplayable' };
  }
  if (!hasRoom(presets)) {
    return { kind: 'noRoom' };
  }
  if (key === '') {
    return { kind: 'noName' };
  }
  if (length > MAX_NAME_LENGTH) {
    return { kind: 'longName', length };
  }
  return presets.some(preset => caseless(preset.name) === key)
    ? { kind: 'nameTaken' }
    : null;
}

/**
 * @param {string} typedName
 * @param {import('./selection').Selection} selection
 * @returns {import('../app/store').Thunk<Refusal | null>}
 */
export const savePreset = (typedName, selection) => (dispatch, getState) => {
  const name = tidy(typedName);
  const refusal = refusalOf(name, selection, selectPresets(getState()));
  if (!refusal) {
    dispatch(presetSaved({ id: uuid(), name, selection }));
  }
  return refusal;
};
