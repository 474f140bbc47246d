import { timestamp } from '../base/dates';
import { isSung } from '../catalogue/areas';
import { needsPremium } from '../entitlement/access';
import {
  roundAnswered,
  sessionAbandoned,
  sessionStarted,
} from '../base/events';
import { ask, mark } from '../exercises/exercises';
import { soundEnded } from '../sound/soundSlice';
import { releaseSound, stopSound, warmUpSound } from '../sound/soundThunks';
import { drawTimbre, takeUpTimbre } from '../sound/timbre';
import {
  acceptsAnswer,
  drillPaused,
  hasNextRound,
  isRunning,
  listenedMsAt,
  meetingEnded,
  nextRoundDrawn,
  responseDeclined,
  roundAdvanced,
} from './drillSlice';
import { poseQuestion } from './listening';
import { opensWithMeeting } from './meeting';
import { pick } from './pickers/pickers';
import { attemptsFor, openingOf } from './record';
import { closeMicrophone, openMicrophone } from './singing/microphoneThunks';

/**
 * @template [Result=void]
 * @typedef {import('../app/store').Thunk<Result>} Thunk
 */

/** @typedef {import('./drillSlice').Run} Run */

/** A key outlasts 15 to 20 s in another (Farbood, 2016), so it surely outlasts this much silence. */
const KEY_LASTS_MS = 15_000;
const ROUNDS_NEAR_HUM = 3;
/** For a screen reader to say what is to be sung. */
const TASK_MS = 3000;

/**
 * A round's first sound.
 * @param {import('../exercises/shapes').Question} question
 * @param {'cadence' | 'reminder'} keySetBy
 * @returns {Thunk}
 */
const beginRound = (question, keySetBy) => (dispatch, getState) => {
  const waitMs = getState().drill.run?.plan.isSpoken ? TASK_MS : 0;
  dispatch(poseQuestion(question, keySetBy, waitMs));
};

/**
 * @param {Pick<Run, 'plan' | 'asked'> & Partial<Run>} run
 * @param {import('../exercises/shapes').Question} [previous]
 * @returns {Thunk<import('./drillSlice').Round>}
 */
const drawRound =
  ({ plan, asked, spent, session, hummed }, previous) =>
  (dispatch, getState, { random }) => {
    const { practice, today, settings } = getState();
    const { progress } = practice;
    const target = pick(
      { plan, asked, attempts: session?.attempts, progress, today },
      random,
    );
    const question = ask(target, {
      settings,
      previous,
      spent,
      random,
      hummed: asked.length < ROUNDS_NEAR_HUM ? hummed : undefined,
    });
    return { target, question, timbre: dispatch(drawTimbre()) };
  };

/**
 * The one way to start a session, and so the one check for Premium. It sounds
 * from the tap itself, without waiting for the Drill screen to mount.
 * @param {import('./pickers/pickers').Plan} plan
 * @returns {Thunk<'started' | 'locked' | 'ignored'>}
 */
export const startSession =
  plan =>
  (dispatch, getState, { clock }) => {
    const { drill, entitlement, practice } = getState();
    if (isRunning(drill)) {
      return 'ignored';
    }
    if (needsPremium(entitlement, plan)) {
      return 'locked';
    }
    const first = dispatch(drawRound({ plan, asked: [] }));
    const opening = openingOf(plan, clock.now());
    const { progress } = practice;
    const isMeeting = opensWithMeeting(plan, progress);
    const lessonsBefore = progress.lessons;
    dispatch(takeUpTimbre(first.timbre));
    dispatch(
      sessionStarted({ plan, opening, lessonsBefore, first, isMeeting }),
    );
    if (isMeeting) {
      dispatch(isSung(first.question) ? openMicrophone() : stopSound());
    } else {
      dispatch(beginRound(first.question, 'cadence'));
    }
    return 'started';
  };

/**
 * Leaves Meet the sounds for the first round.
 * @returns {Thunk}
 */
export const startRounds =
  () =>
  (dispatch, getState, { ear }) => {
    const { isMeeting, run, question } = getState().drill;
    if (isMeeting && run && question) {
      const hummed = isSung(question) ? ear.takeHummed() : undefined;
      const first = hummed
        ? dispatch(drawRound({ plan: run.plan, asked: [], hummed }))
        : undefined;
      dispatch(meetingEnded({ hummed, first }));
      dispatch(beginRound(first?.question ?? question, 'cadence'));
    }
  };

/**
 * The first response that can be marked wins.
 * @param {unknown} response What the question's input gave. With null, the round is skipped.
 * @returns {Thunk}
 */
export const answerRound =
  response =>
  (dispatch, getState, { clock }) => {
    const { drill } = getState();
    const { run, question } = drill;
    if (!run || !question || !acceptsAnswer(drill)) {
      return;
    }
    const marks = mark(question, response, drill.retries);
    if (!Array.isArray(marks)) {
      dispatch(responseDeclined(marks));
      return;
    }
    const now = clock.now();
    const attempts = attemptsFor(question, marks, {
      sessionId: run.opening.id,
      round: run.asked.length - 1,
      responseMs: listenedMsAt(drill, now),
      now,
    });
    dispatch(roundAnswered({ opening: run.opening, attempts, response }));
    // A screen reader is about to speak the result.
    dispatch(stopSound());
  };

/**
 * The next round, if one is due: the one drawn ahead, or else a new one.
 * @returns {Thunk<import('./drillSlice').Round | null>}
 */
const dueRound = () => (dispatch, getState) => {
  const { drill } = getState();
  if (!drill.run || !drill.question || !hasNextRound(drill)) {
    return null;
  }
  return drill.next ?? dispatch(drawRound(drill.run, drill.question));
};

/**
 * Renders the coming question's notes while the learner reads a result, or meets the sounds.
 * @returns {Thunk}
 */
export const prepareNextRound = () => (dispatch, getState) => {
  const { isMeeting, question } = getState().drill;
  const next = dispatch(dueRound());
  if (next) {
    dispatch(nextRoundDrawn(next));
  }
  const coming = isMeeting ? question : next?.question;
  if (coming) {
    const { lead, passage, prompt = passage } = coming;
    dispatch(
      warmUpSound(lead ? [lead.cadence, prompt] : [prompt], next?.timbre),
    );
  }
};

/**
 * A key is set again after a change, a wrong answer or a long silence.
 * @returns {Thunk}
 */
export const nextRound =
  () =>
  (dispatch, getState, { clock }) => {
    const { drill, sound } = getState();
    const next = dispatch(dueRound());
    if (next) {
      const isKeyFresh = Boolean(
        next.question.lead?.age &&
        drill.result?.every(attempt => attempt.correct) &&
        (sound.sounding || clock.now() - sound.silentSince < KEY_LASTS_MS),
      );
      dispatch(takeUpTimbre(next.timbre));
      // The sound need not wait for the store, which hears that it started only after this tap.
      dispatch(beginRound(next.question, isKeyFresh ? 'reminder' : 'cadence'));
      dispatch(roundAdvanced(next));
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
    dispatch(closeMicrophone());
    dispatch(soundEnded({ at: clock.now() }));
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
    dispatch(closeMicrophone());
    if (isRunning(getState().drill)) {
      dispatch(sessionAbandoned({ at: timestamp(clock.now()) }));
    }
  };
