import { drawOne } from '../base/random';
import { timbreChanged } from './soundSlice';
import { TIMBRES } from '../playback/synthesis/renderNote';

/** @typedef {import('../playback/synthesis/renderNote').Timbre} Timbre */

/**
 * The instrument that sounds now. Under Mixed it lasts until the next round or
 * the next tap on Mixed, so whatever is compared in between shares it.
 * @param {import('../app/store').RootState} state
 */
export const timbreOf = ({ settings, sound }) =>
  settings.timbre === 'mixed' ? sound.timbre : settings.timbre;

/**
 * The instrument to come: under Mixed, any but the present one.
 * @returns {import('../app/store').Thunk<Timbre>}
 */
export const drawTimbre =
  () =>
  (_dispatch, getState, { random }) => {
    const { settings, sound } = getState();
    return settings.timbre === 'mixed'
      ? drawOne(
          TIMBRES.filter(timbre => timbre !== sound.timbre),
          random,
        )
      : settings.timbre;
  };

/**
 * @param {Timbre} timbre
 * @returns {import('../app/store').Thunk}
 */
export const takeUpTimbre = timbre => (dispatch, getState) => {
  if (timbre !== getState().sound.timbre) {
    dispatch(timbreChanged(timbre));
  }
};
