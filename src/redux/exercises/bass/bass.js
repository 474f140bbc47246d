import { degreeAt } from '../../catalogue/catalogue';
import { chordNear } from '../../music/chords';
import { leadsInto } from '../../music/keys';
import { chordsOver, plainestChordOver } from '../../music/lines/basses';
import { lineOfChords } from '../dictation/chordLine';
import { degreeOf } from '../dictation/melody';
import { takingDown } from '../dictation/takingDown';
import { keyOf } from '../keyFrame';

/** @typedef {import('../../music/passage').Passage} Passage */

/** @type {(itemId: string, quality: import('../../music/keys').Quality) => string} */
const chordFor = (itemId, quality) =>
  plainestChordOver(degreeOf(itemId), quality);

const line = lineOfChords(
  ({ itemIds, style = 'pop' }, quality) =>
    new Map(
      itemIds.flatMap(id =>
        chordsOver(degreeOf(id), style, quality).map(numeral => [numeral, id]),
      ),
    ),
  chordFor,
);

const asLine = takingDown(() => line);

/**
 * Chords with their bass brought out, and named.
 * @param {Passage} passage
 * @returns {Passage}
 */
const overBass = passage => ({
  ...passage,
  isBassLed: true,
  events: passage.events.map(event => ({
    ...event,
    degree: degreeAt(event.notes[0].midi - keyOf({ passage }).tonic.midi)
      .formula,
  })),
});

/** @param {Passage} passage */
const bassAlone = passage => ({
  ...passage,
  events: passage.events.map(event => ({
    ...event,
    notes: event.notes.slice(0, 1),
  })),
});

/**
 * Take down the lowest of four parts, by degree.
 * @type {import('../shapes').Exercise<string[]>}
 */
export const bass = {
  ...asLine,

  ask(target, context) {
    const question = asLine.ask(target, context);
    return { ...question, passage: overBass(question.passage) };
  },

  example(example, settings) {
    const question = asLine.example(example, settings);
    const key = keyOf(question);
    const [home] = leadsInto(key).reminder.events;
    const chord = chordNear(key, chordFor(example.itemId, key.quality), home);
    return {
      ...question,
      passage: overBass({ ...question.passage, events: [chord] }),
    };
  },

  soundOf: (question, answerIds) =>
    overBass(asLine.soundOf(question, answerIds)),

  explain: (question, answerIds) => ({
    ...asLine.explain(question, answerIds),
    view: 'bass',
    extra: bassAlone(question.passage),
  }),
};
