import { getItem, traitsOf } from '../catalogue/catalogue';
import { fifthsOf, semitonesOf } from '../music/degrees';
import { readNumeral } from '../music/numerals';
import { soundOf } from './exercises';
import { nameOf, noteAt, plainestRoot, withoutTriple } from './noteNames';

/** @typedef {import('./exercises').Question} Question */
/** @typedef {import('../playback/steps').Step} Step */
/** @typedef {{midi: number, name: string}} Note */

/**
 * A sound in the notes that a teacher would write.
 * @typedef {object} Spelling
 * @property {string} title Its chord symbol, its scale or its key. An interval has none.
 * @property {string} from The note that every other answer is played from.
 * @property {{notes: Note[], label?: string, symbol?: string}[]} steps In a key, each has its degree and its note's name, or its numeral and its chord's symbol.
 */

/**
 * @param {Step} step
 * @param {number[]} notes Along the line of fifths.
 */
const notesOf = ({ pitches }, notes) =>
  pitches.map(midi => ({ midi, name: nameOf(noteAt(midi, notes)) }));

/** @type {(root: number, suffix: string, bass: number) => string} */
const symbolOf = (root, suffix, bass) =>
  `${nameOf(root)}${suffix}${bass === root ? '' : `/${nameOf(bass)}`}`;

/** @param {string} itemId */
const degreesOf = itemId => getItem(itemId).formula.split(' ');

/** @type {Record<string, string>} Where a chord's symbol is not its button's text. */
const SUFFIXES = { maj: '', mMaj7: 'm(maj7)', madd9: 'm(add9)' };

/**
 * A mode or a people keeps its capital. `inATitle('Melodic minor (jazz form)')` → `'melodic minor'`
 * @param {string} name
 */
const inATitle = name =>
  name
    .replace(/^(?!\w+ian\b)\w/, letter => letter.toLowerCase())
    .replace(/ \(.*/, '');

/**
 * How a sound of each kind is titled.
 * @type {Record<import('../catalogue/tracks').Traits['titledBy'], (itemId: string, root: number, bass: number) => string>}
 */
const TITLES = {
  nothing: () => '',
  symbol(itemId, root, bass) {
    const { abbrev } = getItem(getItem(itemId).inversionOf ?? itemId);
    return symbolOf(
      root,
      SUFFIXES[abbrev] ?? abbrev.replace(/^min/, 'm'),
      bass,
    );
  },
  name: (itemId, root) => `${nameOf(root)} ${inATitle(getItem(itemId).name)}`,
};

/**
 * An answer shares one note with the question, and keeps that note's name.
 * @param {Question} question
 * @param {string[]} answerIds
 * @returns {Spelling}
 */
function spellFromRoot(question, [answerId]) {
  const [{ itemId }] = question.parts;
  const { form, titledBy } = traitsOf(itemId);
  const [asked, answered] = [itemId, answerId].map(degreesOf);
  const shared = form === 'distance' && question.mode === 'descending' ? 1 : 0;
  const anchor =
    plainestRoot(
      question.rootMidi - semitonesOf(asked[0]),
      asked.map(fifthsOf),
    ) + fifthsOf(asked[shared]);

  const steps = answered.map(fifthsOf);
  const root = anchor - steps[shared];
  const notes = steps.map(step => withoutTriple(root + step));
  return {
    title: TITLES[titledBy](answerId, root, notes[0]),
    from: nameOf(anchor),
    steps: soundOf(question, [answerId]).map(step => ({
      notes: notesOf(step, notes),
    })),
  };
}

/**
 * @param {string} label A degree or a numeral.
 * @param {number} tonic
 */
function readLabel(label, tonic) {
  if (!/[iv]/i.test(label)) {
    const note = tonic + fifthsOf(label);
    return { notes: [note], symbol: nameOf(note) };
  }
  const { root, degrees, inversion, suffix } = readNumeral(label);
  const notes = degrees.map(
    degree => tonic + fifthsOf(root) + fifthsOf(degree),
  );
  return { notes, symbol: symbolOf(notes[0], suffix, notes[inversion]) };
}

/**
 * A root, renamed if some steps from it would take a double sharp or flat.
 * @type {(root: number, steps: number[]) => number}
 */
const withoutDoubles = (root, steps) =>
  steps.some(step => nameOf(root + step).length > 2)
    ? plainestRoot(7 * root, steps)
    : root;

const SCALE_IDS = { major: 'scale-major', minor: 'scale-natural-minor' };

/**
 * A key that is named before the answer is spelt by its scale, which gives
 * nothing away. Any other is spelt by its chords, as long as it has a
 * signature: there is no G♯ major.
 * @param {Question} question
 * @param {Step[]} heard Its own steps, or a guess's.
 */
function keyOf({ rootMidi, key, steps }, heard) {
  const hasMinorTonic = heard.some(({ label = '' }) => /^i\d*$/.test(label));
  const quality = key?.quality ?? (hasMinorTonic ? 'minor' : 'major');
  const scale = degreesOf(SCALE_IDS[quality]).map(fifthsOf);
  const notes = key
    ? scale
    : steps.flatMap(({ label = '' }) => readLabel(label, 0).notes);
  return {
    quality,
    tonic: withoutDoubles(plainestRoot(rootMidi, notes), scale),
  };
}

/**
 * @param {Question} question
 * @param {string[]} answerIds
 * @returns {Spelling}
 */
function spellInKey(question, answerIds) {
  const steps = soundOf(question, answerIds);
  const { tonic, quality } = keyOf(question, steps);
  return {
    title: `${nameOf(tonic)} ${quality}`,
    from: nameOf(keyOf(question, question.steps).tonic),
    steps: steps.map(step => {
      const { notes, symbol } = readLabel(step.label ?? '', tonic);
      return { notes: notesOf(step, notes), label: step.label, symbol };
    }),
  };
}

/**
 * @param {Question} question
 * @param {string[]} [answerIds] If not the right ones.
 */
export const spell = (
  question,
  answerIds = question.parts.map(part => part.itemId),
) =>
  (question.steps[0].label ? spellInKey : spellFromRoot)(question, answerIds);

/** @param {Spelling} spelling */
export const notesIn = ({ steps }) => steps.flatMap(step => step.notes);
