import { countInTo } from '../music/passage';
import {
  leadEnded,
  soundEnded,
  soundFailed,
  soundReleased,
  soundStarted,
} from './soundSlice';
import { perform, secondsOf, stepOf } from '../playback/steps';
import { timbreOf } from './timbre';

/** @typedef {import('../app/store').Thunk} Thunk */

/**
 * @param {import('./soundSlice').Sound} given A count-in takes the place of its lead.
 * @param {() => void} [onEnd] Called if the sound runs to its end.
 * @returns {Thunk}
 */
export const playSound =
  (given, onEnd) =>
  async (dispatch, getState, { player, clock }) => {
    const sound =
      given.passage.click === 'countedIn'
        ? { ...given, lead: countInTo(given.passage) }
        : given;
    const lead = sound.lead ? perform(sound.lead) : [];
    const steps = perform(sound.passage);
    const { volume } = getState().settings;
    const voice = { timbre: timbreOf(getState()), volume };
    const outcome = await player.play([...lead, ...steps], voice, () => {
      dispatch(soundEnded({ at: clock.now() }));
      onEnd?.();
    });
    const at = clock.now();
    if (outcome === 'started') {
      const { payload: sounding } = dispatch(soundStarted({ ...sound, at }));
      if (lead.length > 0) {
        setTimeout(
          () => {
            if (getState().sound.sounding === sounding) {
              dispatch(leadEnded({ at: clock.now() }));
            }
          },
          1000 * secondsOf(lead),
        );
      }
    } else if (outcome === 'failed') {
      dispatch(soundFailed({ at }));
    }
  };

/**
 * Pays for the audio output and for synthesis before the tap that needs them.
 * @param {import('../music/passage').Passage[]} [passages] Without any, one short note.
 * @param {import('../playback/synthesis/renderNote').Timbre} [timbre] If not the present one.
 * @returns {Thunk}
 */
export const warmUpSound =
  (passages, timbre) =>
  (_dispatch, getState, { player }) =>
    player.warmUp(
      passages?.flatMap(perform) ?? [stepOf([60], 0.6)],
      timbre ?? timbreOf(getState()),
    );

/** @returns {import('../app/store').Thunk<Promise<unknown>>} */
export const wakeSound =
  () =>
  (_dispatch, _getState, { player }) =>
    player.wake();

/** @returns {Thunk} */
export const stopSound =
  () =>
  (dispatch, _getState, { player, clock }) => {
    player.stop();
    dispatch(soundEnded({ at: clock.now() }));
  };

/** @returns {Thunk} */
export const releaseSound =
  () =>
  (dispatch, _getState, { player, clock }) => {
    player.release();
    dispatch(soundReleased({ at: clock.now() }));
  };
