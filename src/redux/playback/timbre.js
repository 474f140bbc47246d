import { drawOne } from '../random';
import { timbreChanged } from './playbackSlice';
import { TIMBRES } from './synthesis/renderNote';

/** @typedef {import('./synthesis/renderNote').Timbre} Timbre */

/**
 * The instrument that sounds now. Under Mixed it lasts until the next round or
 * the next tap on Mixed, so whatever is compared in between shares it.
 * @param {import('../store').RootState} state
 */
export const timbreOf = ({ settings, playback }) =>
  settings.timbre === 'mixed' ? playback.timbre : settings.timbre;

/**
 * The instrument to come: under Mixed, any but the present one.
 * @returns {import('../store').Thunk<Timbre>}
 */
export const drawTimbre =
  () =>
  (_dispatch, getState, { random }) => {
    const { settings, playback } = getState();
    return settings.timbre === 'mixed'
      ? drawOne(
          TIMBRES.filter(timbre => timbre !== playback.timbre),
          random,
        )
      : settings.timbre;
  };

/**
 * @param {Timbre} timbre
 * @returns {import('../store').Thunk}
 */
export const takeUpTimbre = timbre => (dispatch, getState) => {
  if (timbre !== getState().playback.timbre) {
    dispatch(timbreChanged(timbre));
  }
};
