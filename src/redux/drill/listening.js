import { soundOf, soundOfChoice } from '../exercises/exercises';
import { playSound } from '../sound/soundThunks';
import { acceptsAnswer, awaitsAnswer } from './drillSlice';

/** The ways to hear a round. */

/** @typedef {import('../app/store').Thunk} Thunk */
/** @typedef {import('../exercises/exercises').Question} Question */

export const QUESTION_TAG = 'question';

/**
 * @param {(question: Question, state: import('../app/store').RootState) => import('../sound/soundSlice').Sound} soundFor
 * @returns {Thunk}
 */
const play = soundFor => (dispatch, getState) => {
  const { question } = getState().drill;
  if (question) {
    dispatch(playSound(soundFor(question, getState())));
  }
};

/**
 * A question after its key, if it has one. A fresh key needs only its tonic chord.
 * @param {Question} question
 * @param {{isKeyFresh?: boolean}} [options]
 */
export const afterKey = ({ key, steps }, { isKeyFresh } = {}) => ({
  tag: QUESTION_TAG,
  lead: isKeyFresh ? key?.reminder : key?.cadence,
  steps,
});

export const playWithKey = () => play(question => afterKey(question));

/** The question alone, unless its key was cut short, paused or failed to sound. */
export const playPrompt = () =>
  play(({ key, steps }, { drill, sound }) => {
    const lacksKey =
      sound.unavailable || (awaitsAnswer(drill) && !acceptsAnswer(drill));
    return {
      tag: QUESTION_TAG,
      lead: lacksKey ? key?.cadence : undefined,
      steps,
    };
  });

/**
 * The question as it would have been with these answers.
 * @param {string[]} answerIds
 */
export const playGuess = answerIds =>
  play(question => ({ tag: 'guess', steps: soundOf(question, answerIds) }));

/**
 * One of the answer buttons, after the tonic chord if there is a key.
 * @param {string} itemId
 */
export const playChoice = itemId =>
  play((question, { settings }) => ({
    tag: itemId,
    lead: question.key?.reminder,
    steps: soundOfChoice(question, itemId, settings),
  }));

/**
 * One chord or note of the question.
 * @param {number} place
 */
export const playStep = place =>
  play(({ steps }) => ({ tag: 'step', steps: [steps[place]] }));
