import { isRunning } from '../drill/drillSlice';
import { guessPrompt, soundFor } from '../exercises/notes';
import { playSound, releaseSound } from '../playback/playbackThunks';
import { restOf } from '../playback/steps';

/** Sounds played outside a drill. Nothing is recorded of them. */

/** @typedef {import('../exercises/notes').Prompt} Prompt */
/** @typedef {import('../store').Thunk} Thunk */

const MIDDLE_C = 60;
const REST_BETWEEN_SECONDS = 0.4;

/**
 * @param {string} itemId
 * @param {import('../catalogue/catalogue').Mode} mode
 * @returns {Prompt}
 */
export const fromMiddleC = (itemId, mode) => ({
  itemId,
  mode,
  rootMidi: MIDDLE_C,
});

/**
 * Plays a prompt, then hands the speaker back to other apps.
 * @param {Prompt} prompt
 * @param {number} [restSeconds]
 * @returns {Thunk}
 */
export const playExample = (prompt, restSeconds) => (dispatch, getState) => {
  const { tag, steps } = soundFor(prompt, getState().settings);
  const rest = restSeconds ? [restOf(restSeconds)] : [];
  dispatch(
    playSound({ tag, steps: [...rest, ...steps] }, () =>
      dispatch(releaseSound()),
    ),
  );
};

/**
 * Plays a prompt, then the sound that it was taken for.
 * @param {Prompt} prompt
 * @param {string} guessId
 * @returns {Thunk}
 */
export const playComparison = (prompt, guessId) => (dispatch, getState) => {
  const guess = playExample(guessPrompt(prompt, guessId), REST_BETWEEN_SECONDS);
  dispatch(
    playSound(soundFor(prompt, getState().settings), () => dispatch(guess)),
  );
};

/**
 * Leaving for a drill must not cut the prompt that the same tap started.
 * @returns {Thunk}
 */
export const stopExample = () => (dispatch, getState) => {
  if (!isRunning(getState().drill)) {
    dispatch(releaseSound());
  }
};
