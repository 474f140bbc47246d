import { seededRandom } from '../../base/random';
import { traitsOf } from '../../catalogue/catalogue';
import { lessonHolding } from '../../catalogue/lessons';
import { MIDDLE_C } from '../../music/notes';
import { walkHome } from '../../music/walkHome';
import { frameInKey, keyOf } from '../keyFrame';
import { CHOICE, markNames } from '../naming';
import { DEGREE_RANGE, FORMS } from './forms';

/** @typedef {import('../shapes').Exercise<string[]>} Exercise */

/** An example lies in the octave above its tonic. */
const EXAMPLE_RANGE = [0, 11];

/** @type {Exercise['ask']} */
function ask(target, context) {
  const { pool, itemId } = target;
  const { form } = traitsOf(itemId);
  const frame = {
    ...frameInKey(target, context),
    range: pool.range ?? DEGREE_RANGE,
  };
  const { lead } = frame;
  return {
    ...frame,
    // A cadence to set the key would be taken for the one that is asked.
    lead: form === 'ending' ? { ...lead, cadence: lead.reminder } : lead,
    passage: {
      events: FORMS[form].asked(itemId, frame, context.random),
      bpm: context.settings.tempoBpm,
      key: lead.key,
    },
    parts: [{ itemId, event: 0 }],
    input: CHOICE,
  };
}

/** @type {Exercise['soundOfChoice']} */
const soundOfChoice = (question, itemId) =>
  itemId === question.parts[0].itemId
    ? question.passage
    : {
        ...question.passage,
        events: FORMS[traitsOf(itemId).form].instead(itemId, question),
      };

/**
 * @param {import('../shapes').Question} question
 * @param {string[] | null} answerIds
 * @returns {import('../views').Degree | import('../views').Chords}
 */
function explain(question, answerIds) {
  const { passage, parts } = question;
  const [{ itemId }] = parts;
  const [guessId = itemId] = answerIds ?? [];
  const guess = soundOfChoice(question, guessId);
  const key = keyOf(question);
  const facts = { hasGuess: guessId !== itemId, from: key.tonic };
  if (traitsOf(itemId).form !== 'degree') {
    return { view: 'ending', ...facts, passage, guess };
  }
  const [event] = passage.events;
  const walk = { ...passage, events: walkHome(key, event) };
  return {
    view: 'degree',
    ...facts,
    isBrief: true,
    key,
    event,
    guess: guess.events[0],
    walk,
  };
}

/**
 * Name one note, chord or cadence, heard after its key.
 * @type {Exercise}
 */
export const inKey = {
  traits: { keepsButtons: true, isLine: false, isByButton: true },
  ask,
  example({ itemId, mode, rootMidi = MIDDLE_C, pool }, settings) {
    const keys = (pool ?? lessonHolding({ itemId }))?.keys?.slice(0, 1);
    return ask(
      {
        itemId,
        mode,
        pool: {
          exercise: 'inKey',
          itemIds: [itemId],
          modes: [mode],
          keys,
          range: EXAMPLE_RANGE,
        },
      },
      { settings, random: seededRandom(1), rootMidi },
    );
  },
  mark: markNames,
  soundOf: (question, [answerId]) => soundOfChoice(question, answerId),
  soundOfChoice,
  explain,
};
