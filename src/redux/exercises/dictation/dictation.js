import { drawLine } from '../../music/lines/search';
import { inKey } from '../inKey/inKey';
import { frameInKey, keyOf } from '../keyFrame';
import { markNames, wrongGuessIn } from '../naming';
import { faultIn } from './faults';
import { USUAL_RANGE, formOf, idsIn, rulesFor } from './lineForms';

/**
 * Take down a melody or a line of chords, part by part.
 * @type {import('../shapes').Exercise<string[]>}
 */
export const dictation = {
  traits: { keepsButtons: true, isLine: true, isByButton: false },

  ask(target, context) {
    const { pool, itemId } = target;
    const { random, settings } = context;
    const { given, eventsOf } = formOf(itemId);
    const frame = frameInKey(target, context);
    const { key } = frame.lead;
    const line = drawLine(
      rulesFor(pool, itemId, key.quality, [frame.rootMidi]),
      random,
    );
    if (!line) {
      throw new Error(`No line of ${pool.itemIds} holds ${itemId}`);
    }
    return {
      ...frame,
      range: pool.range ?? USUAL_RANGE,
      passage: {
        events: eventsOf(line, key, random),
        bpm: settings.tempoBpm,
        key,
      },
      parts: idsIn(pool, line).map((id, part) => ({
        itemId: id,
        event: given + part,
      })),
      input: { kind: 'slots', opens: 'withSound' },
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
    return inKey.example(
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

  faultIn,
};
