import { degreesOf, getItem, traitsOf } from '../../catalogue/catalogue';
import { fifthsOf } from '../../music/degrees';
import { notesIn } from '../../music/passage';
import { keyOf } from '../keyFrame';
import { sharedNoteOf } from './stacks';

/** @typedef {import('../../music/notes').Note} Note */
/** @typedef {import('../../music/passage').Passage} Passage */

/** @param {string} itemId A scale alone cannot be played all at once. */
const isScale = itemId => !traitsOf(itemId).modes.includes('harmonic');

/**
 * @param {Passage} answer
 * @param {Passage} guess
 * @param {number} span Notes this far apart count as the same.
 * @returns {import('../views').Comparison}
 */
function compare(answer, guess, span) {
  const [right, wrong] = [answer, guess].map(notesIn);
  /** @type {(notes: Note[], others: Note[]) => Note[]} */
  const without = (notes, others) =>
    notes.filter(a => !others.some(b => (a.midi - b.midi) % span === 0));
  return {
    passage: answer,
    notes: right,
    guessed: wrong,
    lacked: without(right, wrong),
    added: without(wrong, right),
  };
}

/**
 * @param {import('../shapes').Question} question
 * @param {string} guessId The right one, after a skip.
 * @param {Passage} guess
 * @returns {import('../views').Distance | import('../views').Stack | import('../views').Chords}
 */
export function explainName(question, guessId, guess) {
  const { passage, parts, mode } = question;
  const [{ itemId }] = parts;
  const { form } = traitsOf(itemId);
  const hasGuess = guessId !== itemId;
  if (form === 'sequence') {
    return {
      view: form,
      hasGuess,
      from: keyOf(question).tonic,
      passage,
      guess,
    };
  }
  const from = sharedNoteOf(question);
  if (form === 'distance') {
    const [size, guessed] = [itemId, guessId].map(
      id => getItem(id).semitones[1],
    );
    return {
      view: form,
      hasGuess,
      isBrief: true,
      from,
      mode,
      size,
      guess: { notes: notesIn(guess), size: guessed },
      ...compare(passage, guess, Infinity),
    };
  }
  return {
    view: 'stack',
    hasGuess,
    isBrief: !isScale(itemId),
    from,
    itemId,
    root: from.fifths - fifthsOf(degreesOf(itemId)[0]),
    bass: from.fifths,
    ...compare(passage, guess, 12),
  };
}
