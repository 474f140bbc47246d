import { labelOf } from '../../words/notes';
import { EventByEvent, wordsInKey } from './EventByEvent';

/** @typedef {import('./views').View<import('../../../redux/exercises/views').Chords>} View */

/** @param {import('../../../redux/music/passage').Event[]} events */
const numeralsOf = events => events.map(labelOf).join('–');

/** @type {View} */
export const sequence = {
  wordsOf: ({ passage, guess, hasGuess }) => ({
    ...wordsInKey(passage),
    difference: hasGuess ? `Your guess was ${numeralsOf(guess.events)}.` : '',
  }),
  Figure: ({ facts: { passage, guess }, words }) => (
    <EventByEvent
      passage={passage}
      title={words.title}
      outcomes={passage.events.map((event, place) => {
        const said = guess.events[place] ?? event;
        return said.numeral === event.numeral
          ? { kind: 'plain' }
          : { kind: 'wrong', said: labelOf(said) };
      })}
    />
  ),
};

/** @type {View} */
export const ending = {
  wordsOf({ passage, guess, hasGuess }) {
    const [end, guessed] = [passage, guess].map(({ events }) =>
      numeralsOf(events.slice(-2)),
    );
    return {
      ...wordsInKey(passage),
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
