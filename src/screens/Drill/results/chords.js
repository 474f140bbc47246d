import { useNames } from '../../words/names';
import { EventByEvent, wordsInKey } from './EventByEvent';

/** @typedef {import('./views').View<import('../../../redux/exercises/views').Chords>} View */

/** @type {View} */
export const sequence = {
  wordsOf: ({ passage, guess, hasGuess }, names) => ({
    ...wordsInKey(passage, names),
    difference: hasGuess
      ? `Your guess was ${guess.events.map(names.label).join('–')}.`
      : '',
  }),
  Figure: function Sequence({ facts: { passage, guess }, words }) {
    const names = useNames();
    return (
      <EventByEvent
        passage={passage}
        title={words.title}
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
  Figure: ({ facts: { passage }, words }) => (
    <EventByEvent
      passage={passage}
      title={words.title}
      outcomes={passage.events.map(() => ({ kind: 'plain' }))}
    />
  ),
};
