import { listed } from '../../../components/look/format';
import { noteName, stackTitle } from '../../words/notes';
import { ResultKeys } from './ResultKeys';

/** @param {import('../../../redux/music/notes').Note[]} notes */
const namesIn = notes => [...new Set(notes.map(noteName))];

/** @param {import('../../../redux/exercises/views').Comparison} facts */
function differenceIn({ lacked, added }) {
  const [missing, extra] = [lacked, added].map(notes => listed(namesIn(notes)));
  if (missing && extra) {
    return `Your guess lacked the ${missing}, and added ${extra}.`;
  }
  return missing
    ? `Your guess lacked the ${missing}.`
    : extra && `Your guess added ${extra}.`;
}

/** @type {import('./views').View<import('../../../redux/exercises/views').Stack>} */
export const stack = {
  wordsOf: facts => ({
    title: stackTitle(facts),
    notes: namesIn(facts.notes).join(' · '),
    difference: differenceIn(facts),
  }),
  Figure: ResultKeys,
};
