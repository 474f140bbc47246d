import { listed } from '../../../components/look/format';
import { ResultNotes } from './ResultNotes';

/**
 * @param {string} lacked
 * @param {string} added
 */
function differenceOf(lacked, added) {
  if (lacked && added) {
    return `Your guess lacked the ${lacked}, and added ${added}.`;
  }
  return lacked
    ? `Your guess lacked the ${lacked}.`
    : added && `Your guess added ${added}.`;
}

/** @type {import('./views').View<import('../../../redux/exercises/views').Stack>} */
export const stack = {
  wordsOf(facts, names) {
    const [notes, lacked, added] = [facts.notes, facts.lacked, facts.added].map(
      each => [...new Set(each.map(names.note))],
    );
    return {
      title: names.stack(facts),
      notes: notes.join(' · '),
      difference: differenceOf(listed(lacked), listed(added)),
    };
  },
  Figure: ResultNotes,
};
