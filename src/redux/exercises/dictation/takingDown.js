import { inKey } from '../inKey/inKey';
import { frameInKey, keyOf } from '../keyFrame';
import { markNames, wrongGuessIn } from '../naming';

/** @type {import('../shapes').Input} */
export const SLOTS = { kind: 'slots', opens: 'withSound' };

/**
 * An exercise of taking down a line in a key, part by part.
 * @param {(itemId: string) => import('./lineForm').LineForm} formOf
 * @returns {import('../shapes').Exercise<string[]>}
 */
export const takingDown = formOf => ({
  traits: { keepsButtons: true, isLine: true, isByButton: false },

  ask(target, context) {
    const frame = frameInKey(target, context);
    return {
      ...frame,
      ...formOf(target.itemId).draw(target, frame.lead.key, context),
      input: SLOTS,
    };
  },

  example: inKey.example,
  mark: markNames,

  soundOf: (question, answerIds) => ({
    ...question.passage,
    events: formOf(answerIds[0]).instead(answerIds, question),
  }),

  soundOfChoice(question, itemId) {
    const { exercise, mode, rootMidi, choices, passage } = question;
    const pool = {
      exercise,
      itemIds: choices,
      modes: [mode],
      keys: [keyOf(question).quality],
    };
    return this.example(
      { itemId, mode, rootMidi, pool },
      { range: 'mid', tempoBpm: passage.bpm },
    ).passage;
  },

  /** @returns {import('../views').Line} */
  explain(question, answerIds) {
    const { passage, parts } = question;
    const marks = markNames(question, answerIds ?? []);
    return {
      view: 'line',
      hasGuess: wrongGuessIn(question, answerIds) !== null,
      from: keyOf(question).tonic,
      passage,
      marks: passage.events.map(
        (_, event) => marks[parts.findIndex(part => part.event === event)],
      ),
    };
  },

  faultIn: pool => formOf(pool.itemIds[0]).faultIn(pool),
});
