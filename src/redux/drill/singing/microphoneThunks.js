import { stopSound } from '../../sound/soundThunks';
import {
  microphoneClosed,
  microphoneOpened,
  microphoneOpening,
  stanceTaken,
} from './singingSlice';

/**
 * @template [Result=void]
 * @typedef {import('../../app/store').Thunk<Result>} Thunk
 */

/** Long enough for an echo to pass, and then to hear what noise the room has. */
const ROOM_MS = 700;

/**
 * Whether a drill can listen with no question put to the learner.
 * @returns {Thunk<Promise<boolean>>}
 */
export const isReadyToSing =
  () =>
  async (_dispatch, getState, { microphone }) =>
    getState().settings.voice !== null && microphone.isAllowed();

/** @returns {Thunk<ReturnType<import('../../microphone/microphone').Microphone['ask']>>} */
export const askForMicrophone =
  () =>
  (_dispatch, _getState, { microphone }) =>
    microphone.ask();

/**
 * In silence, since on iOS it restarts the engine that plays.
 * @returns {Thunk<Promise<void>>}
 */
export const openMicrophone =
  () =>
  async (dispatch, _getState, { microphone, ear }) => {
    dispatch(stopSound());
    dispatch(microphoneOpening());
    const outcome = await microphone.open({
      onSamples: ear.hear,
      onFault(fault) {
        dispatch(stopSound());
        dispatch(microphoneClosed(fault));
      },
    });
    if (outcome !== 'superseded') {
      dispatch(
        outcome === 'open' ? microphoneOpened() : microphoneClosed(outcome),
      );
    }
  };

/** @returns {Thunk} */
export const closeMicrophone =
  () =>
  (dispatch, _getState, { microphone }) => {
    microphone.close();
    dispatch(microphoneClosed(null));
  };

/**
 * Plays a question once the microphone is open, unless something else comes first.
 * @param {Thunk} play
 * @param {number} [waitMs] For the learner to read or hear something.
 * @returns {Thunk}
 */
export const onceHearing =
  (play, waitMs = 0) =>
  async (dispatch, getState) => {
    const isOpen = getState().singing.microphone === 'open';
    if (isOpen && waitMs === 0) {
      dispatch(play);
      return;
    }
    dispatch(stanceTaken('held'));
    const { changes } = getState().singing;
    await dispatch(isOpen ? stopSound() : openMicrophone());
    setTimeout(
      () => getState().singing.changes === changes && dispatch(play),
      Math.max(waitMs, ROOM_MS),
    );
  };

/**
 * Follows the latest pitches, until the function that it gives is called.
 * @param {(trail: number[]) => void} watcher
 * @returns {Thunk<() => void>}
 */
export const watchVoice =
  watcher =>
  (_dispatch, _getState, { ear }) =>
    ear.watch(watcher);
