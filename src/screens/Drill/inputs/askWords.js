import { capitalised } from '../../../components/look/format';
import { taskOfSound } from '../../../redux/catalogue/areas';
import { getItem } from '../../../redux/catalogue/catalogue';
import { TRAITS } from '../../../redux/catalogue/tracks';
import { wordsOfTask } from '../../words/tasks';
import { MOST_IN_VIEW } from '../Stage';

/** @typedef {import('../../../redux/exercises/shapes').Question} Question */

/** @param {Question} question */
export const nounOf = ({ choices: [itemId], exercise }) =>
  wordsOfTask(taskOfSound({ itemId, exercise })).noun;

/** @param {Question} question */
function mannerOf({ choices, mode, passage: { events } }) {
  if (TRAITS[getItem(choices[0]).track].modes.length > 1) {
    return capitalised(mode);
  }
  // A count that only some answers have would tell them apart.
  const isCountShared = choices.every(
    id => getItem(id).numerals?.length === events.length,
  );
  return isCountShared ? `${events.length} chords` : 'Chords in turn';
}

/**
 * What stands under a question that is answered from buttons, as in `In E♭ major`.
 * @param {Question} question
 * @param {import('../../words/names').Names} names
 */
export function settingOf(question, names) {
  const { lead, choices } = question;
  const setting = lead ? `In ${names.key(lead.key)}` : mannerOf(question);
  // A list that is cut between two rows would look complete.
  return choices.length > MOST_IN_VIEW
    ? `${setting} · ${choices.length} answers`
    : setting;
}
