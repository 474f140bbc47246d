import { getItem } from '../../../redux/catalogue/catalogue';
import { EventByEvent, wordsInKey } from './EventByEvent';
import { useNames } from '../../words/names';

/**
 * @param {import('../../../redux/exercises/shapes').Mark | undefined} mark
 * @param {import('../../words/names').Names} names
 * @returns {import('./EventChip').Outcome}
 */
function outcomeOf(mark, names) {
  if (!mark) {
    return { kind: 'plain' };
  }
  const said = mark.answerId ? names.abbrev(getItem(mark.answerId)) : undefined;
  return mark.correct ? { kind: 'right' } : { kind: 'wrong', said };
}

/** @type {import('./views').View<import('../../../redux/exercises/views').Line>} */
export const line = {
  wordsOf({ passage, marks }, names) {
    const right = marks.filter(mark => mark?.correct).length;
    return {
      verdict: `${right} of ${marks.filter(Boolean).length} right`,
      ...wordsInKey(passage, names),
      difference: '',
    };
  },
  Figure: function Line({ facts: { passage, marks }, words, heading }) {
    const names = useNames();
    return (
      <EventByEvent
        passage={passage}
        title={words.title}
        heading={heading}
        isLine
        outcomes={marks.map(mark => outcomeOf(mark, names))}
      />
    );
  },
};
