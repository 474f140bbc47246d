import { soundOf, soundOfChoice } from '../exercises/exercises';
import { playSound } from '../sound/soundThunks';
import { promptEnded } from './drillSlice';

/** The ways to hear a round. */

/** @typedef {import('../app/store').Thunk} Thunk */
/** @typedef {import('../exercises/shapes').Question} Question */

export const QUESTION_TAG = 'question';

/**
 * A question, after as much of its key as is asked for, if it has one.
 * @param {Question} question
 * @param {'cadence' | 'reminder' | null} keySetBy
 * @returns {Thunk}
 */
export const playQuestion =
  ({ lead, passage }, keySetBy) =>
  (dispatch, _getState, { clock }) =>
    dispatch(
      playSound(
        {
          tag: QUESTION_TAG,
          lead: keySetBy ? lead?.[keySetBy] : undefined,
          passage,
        },
        () => dispatch(promptEnded({ at: clock.now() })),
      ),
    );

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
  withQuestion(question => playQuestion(question, 'cadence'));

/** The question alone, unless its key was cut short, paused or failed to sound. */
export const playPrompt = () =>
  withQuestion((question, { drill, sound }) =>
    playQuestion(
      question,
      drill.isKeySet && !sound.unavailable ? null : 'cadence',
    ),
  );

/** The question as it would have been, were the learner's response right. */
export const playGuess = () =>
  withQuestion((question, { drill }) =>
    playSound({ tag: 'guess', passage: soundOf(question, drill.response) }),
  );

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
