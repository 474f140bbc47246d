import { plural } from '../../../components/look/format';
import { noteName } from '../../words/notes';
import { ResultKeys } from './ResultKeys';

/** @param {import('../../../redux/music/notes').Note[]} notes */
const pairOf = notes => notes.map(noteName).join(' to ');

/** @type {import('./views').View<import('../../../redux/exercises/views').Distance>} */
export const distance = {
  wordsOf({ notes, size, guess, hasGuess }) {
    const error = plural(Math.abs(guess.size - size), 'semitone');
    const difference =
      guess.size > size
        ? `Your guess, ${pairOf(guess.notes)}, is ${error} too wide.`
        : `Your guess, ${pairOf(guess.notes)}, is ${error} too narrow.`;
    return {
      title: pairOf(notes),
      notes: plural(size, 'semitone'),
      difference: hasGuess ? difference : '',
    };
  },
  Figure: ResultKeys,
};
