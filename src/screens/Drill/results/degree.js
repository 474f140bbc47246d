import { notesIn } from '../../../redux/music/passage';
import { wayHomeOf } from '../../words/wayHome';
import { ResultKeys } from './ResultKeys';

/** @type {import('./views').View<import('../../../redux/exercises/views').Degree>} */
export const degree = {
  wordsOf: ({ key, event, walk }, names) => ({
    title: names.symbol(event, key),
    notes: `in ${names.key(key)}`,
    difference:
      walk.events.length > 1
        ? `It walks home: ${wayHomeOf(walk.events, key.quality, names)}.`
        : 'It is home already.',
  }),
  Figure({ facts: { event, guess, walk, hasGuess }, words }) {
    const [, ...way] = notesIn(walk);
    return (
      <ResultKeys
        facts={{
          notes: event.notes,
          lacked: [],
          added: hasGuess ? guess.notes : [],
          beside: way.slice(-1),
          passing: way,
        }}
        words={words}
      />
    );
  },
};
