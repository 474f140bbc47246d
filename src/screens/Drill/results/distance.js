import { useMemo } from 'react';
import { plural } from '../../../components/look/format';
import { ResultNotes } from './ResultNotes';

const OCTAVE = 12;

/** @type {Record<import('../../../redux/catalogue/tracks').Mode, (first: string, second: string) => string>} */
const PAIRS = {
  ascending: (first, second) => `${first} up to ${second}`,
  descending: (first, second) => `${first} down to ${second}`,
  harmonic: (first, second) => `${first} with ${second} above`,
};

/**
 * @param {string} guess
 * @param {number} excess In semitones.
 */
function differenceOf(guess, excess) {
  const error = plural(Math.abs(excess), 'semitone');
  if (Math.abs(excess) === OCTAVE) {
    return excess > 0
      ? `Your guess, ${guess}, is an octave out: the right notes, but too wide.`
      : `Your guess, ${guess}, is an octave out: the right notes, but too narrow.`;
  }
  return excess > 0
    ? `Your guess, ${guess}, is ${error} too wide.`
    : `Your guess, ${guess}, is ${error} too narrow.`;
}

/** @type {import('./views').View<import('../../../redux/exercises/views').Distance>} */
export const distance = {
  wordsOf({ notes, mode, size, guess, hasGuess }, names) {
    const [title, guessed] = [notes, guess.notes].map(([first, second]) =>
      PAIRS[mode](names.note(first), names.note(second)),
    );
    return {
      title,
      notes: plural(size, 'semitone'),
      difference: hasGuess ? differenceOf(guessed, guess.size - size) : '',
    };
  },
  Figure: function Distance({ facts, words }) {
    // Both notes are the answer, so neither is marked as lacking.
    const compared = useMemo(() => ({ ...facts, lacked: [] }), [facts]);
    return <ResultNotes facts={compared} words={words} />;
  },
};
