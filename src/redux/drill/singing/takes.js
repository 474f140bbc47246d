import { NOT_HEARD, aimOf } from '../../exercises/sing/tries';
import { markTake } from '../../voice/markTake';
import { acceptsAnswer, roundPractised } from '../drillSlice';
import { answerRound } from '../drillThunks';
import { playQuestion, poseQuestion } from '../listening';
import { onceHearing } from './microphoneThunks';
import { listeningChanged, selectTurn, stanceTaken } from './singingSlice';

/** When the app listens, and what becomes of what it hears. */

/** @typedef {import('../../app/store').Thunk} Thunk */

/** From the end of the app's own last note. */
const ECHO_MS = 300;
/** To read why a round is asked again, or to hear it from a screen reader. */
const REASON_MS = { shown: 1500, spoken: 6000 };

/**
 * Whether a round that is asked again waits for a tap: after silence, after
 * two takes running that could not be heard, and if it is read.
 * @param {Pick<import('../drillSlice').Drill, 'question' | 'retries'>} drill
 */
export function waitsForTap({ question, retries }) {
  const [last, before] = retries.map(({ reason }) => reason).reverse();
  return (
    Boolean(question?.input.isRead) ||
    last === 'silence' ||
    (NOT_HEARD.includes(last) && NOT_HEARD.includes(before))
  );
}

/**
 * @param {import('../../voice/shapes').Take} take
 * @returns {Thunk}
 */
const answerWith = take => (dispatch, getState) => {
  dispatch(answerRound(take));
  const { drill } = getState();
  if (drill.question && acceptsAnswer(drill) && !waitsForTap(drill)) {
    const waitMs = REASON_MS[drill.run?.plan.isSpoken ? 'spoken' : 'shown'];
    dispatch(poseQuestion(drill.question, null, waitMs));
  }
};

/**
 * @param {import('../../voice/shapes').Take} take
 * @param {import('../../voice/shapes').Aim} aim
 */
const practiseWith = (take, aim) =>
  roundPractised(NOT_HEARD.includes(markTake(aim, take).kind) ? null : take);

/**
 * The answered question once more, with a take that is marked and not scored.
 * @returns {Thunk}
 */
export const singAgain = () => (dispatch, getState) => {
  const { question } = getState().drill;
  const listen = () => dispatch(stanceTaken('practising'));
  if (question) {
    dispatch(
      onceHearing(
        playQuestion(
          question,
          question.input.isRead ? 'cadence' : null,
          listen,
        ),
      ),
    );
  }
};

/**
 * Keeps the ear on whatever the turn is, for the store's listener middleware.
 * @param {Pick<import('../../app/store').Services, 'ear' | 'microphone' | 'clock'>} services
 * @returns {{
 *   predicate: (action: unknown, state: any, before: any) => boolean,
 *   effect: (action: unknown, api: import('@reduxjs/toolkit').ListenerEffectAPI<any, any>) => Promise<void>,
 * }}
 */
export const followTurns = ({ ear, microphone, clock }) => ({
  predicate: (_action, state, before) =>
    selectTurn(state) !== selectTurn(before),

  async effect(_action, { cancelActiveListeners, delay, pause, ...store }) {
    const { dispatch, getState } = store;
    const { sound, drill, singing } = getState();
    const turn = selectTurn(getState());
    cancelActiveListeners();
    ear.ignore();
    if (singing.isListening) {
      dispatch(listeningChanged(false));
    }
    if (!turn) {
      return;
    }
    const silentMs = Math.max(0, clock.now() - sound.silentSince);
    await delay(Math.max(0, ECHO_MS - silentMs));
    if (turn === 'room') {
      ear.hearRoom();
      return;
    }
    if (turn === 'humming') {
      ear.hearHumming();
    } else {
      await pause(microphone.renew());
      const aim = aimOf(drill.question);
      ear.hearAnswer(aim, take =>
        dispatch(
          turn === 'answer' ? answerWith(take) : practiseWith(take, aim),
        ),
      );
    }
    dispatch(listeningChanged(true));
  },
});
