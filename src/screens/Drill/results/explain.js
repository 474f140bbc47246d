import { listed, plural } from '../../../components/look/format';
import { getItem, traitsOf } from '../../../redux/catalogue/catalogue';
import { notesIn, spell } from '../../../redux/exercises/spelling';

/** A result in words, for the card and for a screen reader alike. */

/** @typedef {import('../../../redux/exercises/exercises').Question} Question */
/** @typedef {import('../../../redux/exercises/spelling').Note} Note */
/** @typedef {import('../../../redux/exercises/spelling').Spelling} Spelling */

/**
 * @typedef {object} Explanation
 * @property {Spelling} answer
 * @property {string} title
 * @property {string} notes
 * @property {string} difference
 * @property {Note[]} [lacked]
 * @property {Note[]} [added]
 * @property {Note[]} [context] To show beside the answer's notes.
 * @property {Mark[]} [marks] For an answer that is shown step by step.
 */

/**
 * How one step of a longer answer went, and what it was wrongly taken for.
 * @typedef {{outcome: 'plain' | 'right' | 'wrong', said?: string}} Mark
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
 * @typedef {(answer: Spelling, guess: Spelling | null, question: Question, wrongIds: string[]) => Omit<Explanation, 'answer'>} Explainer
 */

/** @type {Explainer} */
function explainDistance(
  answer,
  guess,
  { parts: [{ itemId }] },
  [wrongId = itemId],
) {
  const [size, guessed] = [itemId, wrongId].map(id => getItem(id).semitones[1]);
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
function explainDegree(answer, guess, { rootMidi }) {
  const [right, wrong] = [answer, guess ?? answer].map(notesIn);
  const error = wrong[0].midi - right[0].midi;
  const home = rootMidi + 12 * Math.floor((right[0].midi - rootMidi) / 12);
  return {
    title: right[0].name,
    notes: `in ${answer.title}`,
    difference: guess
      ? `Your guess, ${wrong[0].name}, is ${plural(Math.abs(error), 'semitone')} ${error > 0 ? 'higher' : 'lower'}.`
      : '',
    added: without(wrong, right, Infinity),
    context: [{ midi: home, name: answer.from }],
  };
}

/** @param {Spelling} answer */
const inItsKey = ({ title, steps }) => ({
  title: `In ${title}`,
  notes: steps.map(step => step.symbol).join(' · '),
});

/** @param {Spelling['steps']} steps */
const labelsOf = steps => steps.map(step => step.label).join('–');

/** @type {Explainer} */
const explainSequence = (answer, guess) => ({
  ...inItsKey(answer),
  difference: guess ? `Your guess was ${labelsOf(guess.steps)}.` : '',
  marks: answer.steps.map(({ label }, place) => {
    const said = guess?.steps[place]?.label ?? label;
    return said === label ? { outcome: 'plain' } : { outcome: 'wrong', said };
  }),
});

/** @type {Explainer} */
const explainEnding = (answer, guess) => ({
  ...inItsKey(answer),
  difference: `It ends ${labelsOf(answer.steps.slice(-2))}${guess ? `, and your guess would end ${labelsOf(guess.steps.slice(-2))}` : ''}.`,
  marks: answer.steps.map(() => ({ outcome: 'plain' })),
});

/** @type {Record<string, Explainer>} */
const EXPLAINERS = {
  distance: explainDistance,
  stack: explainStack,
  degree: explainDegree,
  sequence: explainSequence,
  ending: explainEnding,
};

/**
 * @param {Spelling} answer
 * @param {Question} question
 * @param {(string | null)[]} answerIds
 * @returns {Omit<Explanation, 'answer'>}
 */
function explainLine(answer, { parts }, answerIds) {
  /** @type {Mark[]} */
  const marks = answer.steps.map(() => ({ outcome: 'plain' }));
  parts.forEach(({ itemId, step }, part) => {
    const answerId = answerIds[part];
    marks[step] =
      answerId === itemId
        ? { outcome: 'right' }
        : {
            outcome: 'wrong',
            said: answerId ? getItem(answerId).abbrev : undefined,
          };
  });
  return { ...inItsKey(answer), difference: '', marks };
}

/**
 * The answers given, unless they were all right or the round was skipped.
 * @param {Question} question
 * @param {(string | null)[]} answerIds
 */
export function wrongGuessIn({ parts }, answerIds) {
  const given = answerIds.filter(id => id !== null);
  return given.some((id, part) => id !== parts[part].itemId) ? given : null;
}

/**
 * @param {Question} question
 * @param {Spelling} answer The question's own.
 * @param {(string | null)[]} answerIds By part.
 * @returns {Explanation}
 */
export function explain(question, answer, answerIds) {
  if (question.parts.length > 1) {
    return { answer, ...explainLine(answer, question, answerIds) };
  }
  const wrongIds = wrongGuessIn(question, answerIds);
  const guess = wrongIds && spell(question, wrongIds);
  const explainer = EXPLAINERS[traitsOf(question.parts[0].itemId).form];
  return { answer, ...explainer(answer, guess, question, wrongIds ?? []) };
}
