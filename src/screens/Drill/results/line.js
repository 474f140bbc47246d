import { getItem } from '../../../redux/catalogue/catalogue';
import { EventByEvent, wordsInKey } from './EventByEvent';

/**
 * @param {import('../../../redux/exercises/shapes').Mark} [mark]
 * @returns {import('./EventChip').Outcome}
 */
function outcomeOf(mark) {
  if (!mark) {
    return { kind: 'plain' };
  }
  const said = mark.answerId ? getItem(mark.answerId).abbrev : undefined;
  return mark.correct ? { kind: 'right' } : { kind: 'wrong', said };
}

/** @type {import('./views').View<import('../../../redux/exercises/views').Line>} */
export const line = {
  wordsOf({ passage, marks }) {
    const right = marks.filter(mark => mark?.correct).length;
    return {
      verdict: `${right} of ${marks.filter(Boolean).length} right`,
      ...wordsInKey(passage),
      difference: '',
    };
  },
  Figure: ({ facts: { passage, marks }, words }) => (
    <EventByEvent
      passage={passage}
      title={words.title}
      outcomes={marks.map(outcomeOf)}
    />
  ),
};
