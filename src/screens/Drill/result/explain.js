import { listed, plural } from '../../../components/format';
import { getItem, traitsOf } from '../../../redux/catalogue/catalogue';
import { notesIn, spell } from '../../../redux/exercises/spelling';

/** A result in words, for the card and for a screen reader alike. */

/** @typedef {import('../../../redux/exercises/exercises').Question} Question */
/** @typedef {import('../../../redux/exercises/spelling').Note} Note */
/** @typedef {import('../../../redux/exercises/spelling').Spelling} Spelling */

/**
 * @typedef {object} Explanation
 * @property {Spelling} answer
 * @property {Spelling | null} guess A wrong one.
 * @property {string} title
 * @property {string} notes
 * @property {string} difference
 * @property {Note[]} lacked
 * @property {Note[]} added
 */

/** @param {Note[]} notes */
const namesOf = notes => [...new Set(notes.map(note => note.name))];

/**
 * @param {Note[]} notes
 * @param {Note[]} others
 * @param {number} span Notes this far apart count as the same.
 */
const without = (notes, others, span) =>
  notes.filter(a => !others.some(b => (a.midi - b.midi) % span === 0));

/** @param {Spelling} spelling */
const pairOf = spelling =>
  notesIn(spelling)
    .map(note => note.name)
    .join(' to ');

/**
 * @typedef {(answer: Spelling, guess: Spelling | null, ids: string[]) => Omit<Explanation, 'answer' | 'guess'>} Explainer
 */

/** @type {Explainer} */
function explainDistance(answer, guess, ids) {
  const [size, guessed] = ids.map(id => getItem(id).semitones[1]);
  const [right, wrong] = [answer, guess ?? answer].map(notesIn);
  const error = `${plural(Math.abs(guessed - size), 'semitone')} too ${guessed > size ? 'wide' : 'narrow'}`;
  return {
    title: pairOf(answer),
    notes: plural(size, 'semitone'),
    difference: guess ? `Your guess, ${pairOf(guess)}, is ${error}.` : '',
    lacked: without(right, wrong, Infinity),
    added: without(wrong, right, Infinity),
  };
}

/** @type {Explainer} */
function explainStack(answer, guess) {
  const [right, wrong] = [answer, guess ?? answer].map(notesIn);
  const [lacked, added] = [
    without(right, wrong, 12),
    without(wrong, right, 12),
  ];
  const faults = [
    lacked.length > 0 && `lacked the ${listed(namesOf(lacked))}`,
    added.length > 0 && `added ${listed(namesOf(added))}`,
  ].filter(Boolean);
  return {
    title: answer.title,
    notes: namesOf(right).join(' · '),
    difference: guess ? `Your guess ${faults.join(', and ')}.` : '',
    lacked,
    added,
  };
}

/** @type {Explainer} */
function explainSequence(answer, guess) {
  const labels = guess?.steps.map(step => step.label).join('–');
  return {
    title: `In ${answer.title}`,
    notes: answer.steps.map(step => step.symbol).join(' · '),
    difference: guess ? `Your guess was ${labels}.` : '',
    lacked: [],
    added: [],
  };
}

const EXPLAINERS = {
  distance: explainDistance,
  stack: explainStack,
  sequence: explainSequence,
};

/**
 * @param {Question} question
 * @param {string | null} wrongId
 * @returns {Explanation}
 */
export function explain(question, wrongId) {
  const [{ itemId }] = question.parts;
  const answer = spell(question);
  const guess = wrongId ? spell(question, wrongId) : null;
  const explainer = EXPLAINERS[traitsOf(itemId).form];
  return {
    answer,
    guess,
    ...explainer(answer, guess, [itemId, wrongId ?? itemId]),
  };
}
