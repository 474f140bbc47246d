import { plural } from '../../../components/look/format';
import { keyName, noteName } from '../../words/notes';
import { ResultKeys } from './ResultKeys';

/** @type {import('./views').View<import('../../../redux/exercises/views').Degree>} */
export const degree = {
  wordsOf({ key, note, guess, hasGuess }) {
    const error = plural(Math.abs(guess.midi - note.midi), 'semitone');
    const difference =
      guess.midi > note.midi
        ? `Your guess, ${noteName(guess)}, is ${error} higher.`
        : `Your guess, ${noteName(guess)}, is ${error} lower.`;
    return {
      title: noteName(note),
      notes: `in ${keyName(key)}`,
      difference: hasGuess ? difference : '',
    };
  },
  Figure: ({ facts: { note, guess, home, hasGuess }, words }) => (
    <ResultKeys
      facts={{
        notes: [note],
        lacked: [],
        added: hasGuess ? [guess] : [],
        beside: home.midi === note.midi ? [] : [home],
      }}
      words={words}
    />
  ),
};
