import { plural } from '../../../components/look/format';
import { getItem } from '../../../redux/catalogue/catalogue';
import { getSong } from '../../../redux/catalogue/songbook';
import { notesIn } from '../../../redux/music/passage';
import { fullNameOf, phraseOf } from '../../words/soundNames';

/** @typedef {import('../../../redux/exercises/views').Sung} Sung */
/** @typedef {import('../../words/names').Names} Names */

/** @type {Partial<Record<Sung['kind'], string>>} */
const UNMARKED = {
  otherStart: 'It was the right tune, but from another starting note.',
  tooMany: 'There were too many notes to mark.',
  otherMelody: 'That sounded like another melody.',
};

const STEPS = ['', 'a half step', 'a whole step'];

/**
 * What a singer calls a note: its syllable or degree in a key, and otherwise its name.
 * @param {import('../../../redux/music/passage').Event} event
 * @param {Sung['passage']} passage
 * @param {Names} names
 */
export const calledIn = ({ degree, notes }, { key }, names) =>
  key && degree
    ? (names.syllable(degree, key.quality) ?? degree)
    : notes.map(names.note).join();

/** @type {(facts: Sung, names: Names) => string} */
function differenceOf({ kind, notes, passage }, names) {
  const wrong = notes.filter(note => note.mark === 'wrong');
  const [first] = wrong;
  if (first?.instead) {
    const asked = passage.events[first.event];
    const [sung, right] = [first.instead, asked].map(event =>
      calledIn(event, passage, names),
    );
    const rise = asked.notes[0].midi - Number(first.sung);
    const size = STEPS[Math.abs(rise)] ?? plural(Math.abs(rise), 'semitone');
    const who =
      notes.length > 1 ? `On note ${notes.indexOf(first) + 1} you` : 'You';
    return `${who} sang ${sung}. It is ${right}, ${size} ${rise > 0 ? 'higher' : 'lower'}.`;
  }
  const close = notes.filter(note => note.mark === 'close');
  if (close.length === notes.length) {
    return Number(close[0].cents) < 0 ? 'A little flat.' : 'A little sharp.';
  }
  if (notes.some(note => note.mark === 'unheard')) {
    return 'A note marked ? was not heard.';
  }
  return close.length > 0
    ? 'A note marked ≈ was close, and counts neither way.'
    : (UNMARKED[kind] ?? '');
}

/** @type {(facts: Sung, names: Names) => string} */
function verdictOf({ notes, passage }, names) {
  const scores = notes.flatMap(note => note.score ?? []);
  const right = scores.filter(score => score.correct).length;
  if (notes.length > 1) {
    return `${right} of ${scores.length} right`;
  }
  const item = getItem(notes[0].itemId);
  const quality = passage.key?.quality;
  const note = names.note(notesIn(passage)[0]);
  return right > 0
    ? `Correct: ${item.isSungOnly ? note : fullNameOf(item, names, quality)}`
    : `It was ${item.isSungOnly ? note : phraseOf(item, names, quality)}`;
}

/** @type {(facts: Sung, names: Names) => import('../results/views').Words} */
export function sungWords(facts, names) {
  const { passage, songId, mode, notes } = facts;
  const written = notesIn(passage).map(names.note);
  const title = passage.key
    ? `In ${names.key(passage.key)}`
    : written.join(mode === 'descending' ? ' down to ' : ' up to ');
  return {
    verdict: verdictOf(facts, names),
    isRight: notes.every(({ score }) => score?.correct ?? true),
    title: songId ? `${getSong(songId).title}. ${title}` : title,
    notes: passage.key ? written.join(' · ') : '',
    difference: differenceOf(facts, names),
  };
}
