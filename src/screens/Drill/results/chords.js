import { useNames } from '../../words/names';
import { EventByEvent, wordsInKey } from './EventByEvent';

/** @typedef {import('./views').View<import('../../../redux/exercises/views').Chords>} View */

/**
 * Under the staff, what each chord from some place on was wrongly taken for.
 * @param {import('../../../redux/exercises/views').Chords} facts
 * @param {import('../../words/names').Names} names
 * @returns {(import('../../shared/staff/Staff').Mark | undefined)[]}
 */
const marksOf = ({ passage, guess }, names, from = 0) =>
  passage.events.map((event, place) => {
    const said = guess.events[place] ?? event;
    const label = `not ${names.label(said)}`;
    return place < from || said.numeral === event.numeral
      ? undefined
      : { label, labelTone: 'wrong', aside: label };
  });

/** @type {View} */
export const sequence = {
  wordsOf: ({ passage, guess, hasGuess }, names) => ({
    ...wordsInKey(passage, names),
    difference: hasGuess
      ? `Your guess was ${guess.events.map(names.label).join('–')}.`
      : '',
  }),
  Figure: function Sequence({ facts, words }) {
    const { passage, guess } = facts;
    const names = useNames();
    return (
      <EventByEvent
        passage={passage}
        title={words.title}
        marks={marksOf(facts, names)}
        outcomes={passage.events.map((event, place) => {
          const said = guess.events[place] ?? event;
          return said.numeral === event.numeral
            ? { kind: 'plain' }
            : { kind: 'wrong', said: names.label(said) };
        })}
      />
    );
  },
};

/** @type {View} */
export const ending = {
  wordsOf({ passage, guess, hasGuess }, names) {
    const [end, guessed] = [passage, guess].map(({ events }) =>
      events.slice(-2).map(names.label).join(' to '),
    );
    return {
      ...wordsInKey(passage, names),
      difference: hasGuess
        ? `It ends ${end}, and your guess would end ${guessed}.`
        : `It ends ${end}.`,
    };
  },
  Figure: function Ending({ facts, words }) {
    const { passage } = facts;
    return (
      <EventByEvent
        passage={passage}
        title={words.title}
        marks={marksOf(facts, useNames(), passage.events.length - 2)}
        outcomes={passage.events.map(() => ({ kind: 'plain' }))}
      />
    );
  },
};
