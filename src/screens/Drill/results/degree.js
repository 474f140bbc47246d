import { useMemo } from 'react';
import { notesIn } from '../../../redux/music/passage';
import { wayHomeOf } from '../../words/wayHome';
import { ResultNotes } from './ResultNotes';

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
  Figure: function Degree({ facts, words }) {
    const compared = useMemo(() => {
      const { event, guess, walk, hasGuess } = facts;
      const [, ...way] = notesIn(walk);
      return {
        passage: walk,
        notes: event.notes,
        guessed: guess.notes,
        lacked: [],
        added: hasGuess ? guess.notes : [],
        beside: way.slice(-1),
        passing: way,
      };
    }, [facts]);
    return <ResultNotes facts={compared} words={words} />;
  },
};
