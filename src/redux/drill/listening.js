import { isSung } from '../catalogue/areas';
import { soundOf, soundOfChoice } from '../exercises/exercises';
import { SHORT_REST } from '../music/passage';
import { playSound } from '../sound/soundThunks';
import { promptEnded } from './drillSlice';
import { selectExplanation } from './sequel';
import { onceHearing } from './singing/microphoneThunks';

/** The ways to hear a round. */

/** @typedef {import('../app/store').Thunk} Thunk */
/** @typedef {import('../exercises/shapes').Question} Question */

export const QUESTION_TAG = 'question';
const PROMPT_TAG = 'prompt';
export const GUESS_TAG = 'guess';
export const EXTRA_TAG = 'extra';

/**
 * A question, after as much of its key as is asked for, if it has one.
 * @param {Question} question
 * @param {'cadence' | 'reminder' | null} keySetBy
 * @param {() => void} [onEnd]
 * @returns {Thunk}
 */
export const playQuestion =
  ({ lead, passage, prompt }, keySetBy, onEnd) =>
  (dispatch, _getState, { clock }) =>
    dispatch(
      playSound(
        {
          tag: prompt ? PROMPT_TAG : QUESTION_TAG,
          lead: keySetBy ? lead?.[keySetBy] : undefined,
          passage: prompt ?? passage,
        },
        onEnd ?? (() => dispatch(promptEnded({ at: clock.now() }))),
      ),
    );

/**
 * A question that is yet to be answered. One to sing waits for the microphone.
 * @param {Question} question
 * @param {'cadence' | 'reminder' | null} keySetBy
 * @param {number} [waitMs] Before one to sing.
 */
export function poseQuestion(question, keySetBy, waitMs) {
  const play = playQuestion(question, keySetBy);
  return isSung(question) ? onceHearing(play, waitMs) : play;
}

/** @param {import('./drillSlice').Drill} drill */
const repeaterIn = drill => (drill.result ? playQuestion : poseQuestion);

/**
 * @param {(question: Question, state: import('../app/store').RootState) => Thunk} thunkFor
 * @returns {Thunk}
 */
const withQuestion = thunkFor => (dispatch, getState) => {
  const { question } = getState().drill;
  if (question) {
    dispatch(thunkFor(question, getState()));
  }
};

export const playWithKey = () =>
  withQuestion((question, { drill }) => repeaterIn(drill)(question, 'cadence'));

/** The question alone, unless it is read, or its key was cut short, paused or failed to sound. */
export const playPrompt = () =>
  withQuestion((question, { drill, sound }) =>
    repeaterIn(drill)(
      question,
      drill.isKeySet && !sound.unavailable && !question.input.isRead
        ? null
        : 'cadence',
    ),
  );

/** The question as it would have been, were the learner's response right. */
export const playGuess = () =>
  withQuestion((question, { drill }) =>
    playSound({ tag: GUESS_TAG, passage: soundOf(question, drill.response) }),
  );

/**
 * What was right: the question, or its note walking home.
 * @param {import('../music/passage').Passage} [lead]
 */
export const playAnswer = lead =>
  withQuestion((question, state) => {
    const walk = selectExplanation(state)?.walk ?? question.passage;
    return playSound({ tag: QUESTION_TAG, lead, passage: walk });
  });

/** A brief wrong guess and then the answer, or else the answer alone. Whatever plays or stops next cuts it short. */
export const playCorrection = () =>
  withQuestion((question, state) => dispatch => {
    const { hasGuess, isBrief } = selectExplanation(state) ?? {};
    dispatch(
      hasGuess && isBrief
        ? playSound(
            {
              tag: GUESS_TAG,
              passage: soundOf(question, state.drill.response),
            },
            () => dispatch(playAnswer(SHORT_REST)),
          )
        : playAnswer(),
    );
  });

/**
 * One of the answer buttons, after the tonic chord if there is a key.
 * @param {string} itemId
 */
export const playChoice = itemId =>
  withQuestion(question =>
    playSound({
      tag: itemId,
      lead: question.lead?.reminder,
      passage: soundOfChoice(question, itemId),
    }),
  );

/**
 * One chord or note of the question.
 * @param {number} place
 */
export const playEvent = place =>
  withQuestion(({ passage }) =>
    playSound({
      tag: 'event',
      passage: { ...passage, events: [passage.events[place]] },
    }),
  );

/** A result's one more thing: the whole tune, or the bass alone. */
export const playExtra = () =>
  withQuestion((question, state) => {
    const extra = selectExplanation(state)?.extra ?? question.passage;
    return playSound({ tag: EXTRA_TAG, passage: extra });
  });
