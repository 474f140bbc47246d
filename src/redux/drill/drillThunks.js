import { v4 as uuid } from 'uuid';
import { isLocked } from '../entitlement/access';
import { roundAnswered, sessionAbandoned, sessionStarted } from '../events';
import { guessPrompt, soundFor } from '../exercises/notes';
import { soundEnded } from '../playback/playbackSlice';
import {
  playSound,
  releaseSound,
  stopSound,
  warmUpSound,
} from '../playback/playbackThunks';
import { localDate, timestamp } from '../progress/dates';
import { ROOT_RANGES } from '../settings/settingsSlice';
import { drawPrompts } from './drawPrompts';
import {
  drillPaused,
  hasNextRound,
  isRunning,
  listenedMsAt,
  resultOf,
  roundAdvanced,
} from './drillSlice';
import { abandoned, newSession, withAttempt } from './session';

/** @typedef {import('../store').Thunk} Thunk */

/**
 * Plays the round's prompt, which also resumes a pause and retries failed sound.
 * @returns {Thunk}
 */
export const playPrompt = () => (dispatch, getState) => {
  const { prompts, round } = getState().drill;
  dispatch(playSound(soundFor(prompts[round], getState().settings)));
};

/** @returns {Thunk} */
export const playGuess = () => (dispatch, getState) => {
  const attempt = resultOf(getState().drill);
  if (attempt?.answerId) {
    dispatch(
      playSound(
        soundFor(guessPrompt(attempt, attempt.answerId), getState().settings),
      ),
    );
  }
};

/**
 * The one way to start a session, and so the one check for Premium. It sounds
 * from the tap itself, without waiting for the Drill screen to mount.
 * @param {import('./session').Setup} setup
 * @returns {import('../store').Thunk<'started' | 'locked' | 'ignored'>}
 */
export const startSession =
  setup =>
  (dispatch, getState, { clock, random }) => {
    const { drill, settings, entitlement } = getState();
    if (isRunning(drill)) {
      return 'ignored';
    }
    if (isLocked(entitlement, setup)) {
      return 'locked';
    }
    dispatch(
      sessionStarted({
        session: newSession(setup, uuid(), timestamp(clock.now())),
        prompts: drawPrompts(setup, ROOT_RANGES[settings.range], random),
      }),
    );
    dispatch(playPrompt());
    return 'started';
  };

/**
 * @param {string | null} answerId null skips the round.
 * @returns {Thunk}
 */
export const answerRound =
  answerId =>
  (dispatch, getState, { clock }) => {
    const { drill } = getState();
    if (!drill.session) {
      return;
    }
    const prompt = drill.prompts[drill.round];
    const now = clock.now();
    const attempt = {
      id: uuid(),
      sessionId: drill.session.id,
      ...prompt,
      answerId,
      correct: answerId === prompt.itemId,
      responseMs: listenedMsAt(drill, now),
      at: timestamp(now),
      date: localDate(now),
    };
    const session = withAttempt(drill.session, attempt);
    dispatch(roundAnswered({ session, attempt }));
    if (resultOf(getState().drill) === attempt) {
      // A screen reader is about to speak the result.
      dispatch(stopSound());
    }
  };

/**
 * Renders the next prompt's notes while the learner reads a result.
 * @returns {Thunk}
 */
export const prepareNextRound = () => (dispatch, getState) => {
  const { drill, settings } = getState();
  if (hasNextRound(drill)) {
    dispatch(
      warmUpSound(soundFor(drill.prompts[drill.round + 1], settings).steps),
    );
  }
};

/** @returns {Thunk} */
export const nextRound = () => (dispatch, getState) => {
  if (hasNextRound(getState().drill)) {
    dispatch(roundAdvanced());
    dispatch(playPrompt());
  }
};

/**
 * Silences the app, and holds a round that awaits its answer.
 * @returns {Thunk}
 */
export const pauseDrill =
  () =>
  (dispatch, _getState, { clock, player }) => {
    player.release();
    dispatch(soundEnded());
    dispatch(drillPaused({ at: clock.now() }));
  };

/**
 * Leaves the Drill screen, abandoning the session if it has rounds left.
 * @returns {Thunk}
 */
export const leaveDrill =
  () =>
  (dispatch, getState, { clock }) => {
    dispatch(releaseSound());
    const { session } = getState().drill;
    if (session?.state === 'active') {
      const endedAt = timestamp(clock.now());
      dispatch(sessionAbandoned({ session: abandoned(session, endedAt) }));
    }
  };
