import { getItem, traitsOf } from '../catalogue/catalogue';
import { fifthsOf, semitonesOf } from '../catalogue/degrees';
import { readNumeral } from '../catalogue/numerals';
import { soundOf } from './exercises';
import { nameOf, noteAt, plainestRoot } from './noteNames';

/** @typedef {import('./exercises').Question} Question */
/** @typedef {import('../playback/steps').Step} Step */
/** @typedef {{midi: number, name: string}} Note */

/**
 * A sound in the notes that a teacher would write.
 * @typedef {object} Spelling
 * @property {string} title Its chord symbol, its scale or its key. An interval has none.
 * @property {string} from The note that every other answer is played from.
 * @property {{notes: Note[], label?: string, symbol?: string}[]} steps A chord in a key has its numeral and symbol.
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

/**
 * How a sound of each kind is titled.
 * @type {Record<import('../catalogue/tracks').Traits['titledBy'], (itemId: string, root: number, bass: number) => string>}
 */
const TITLES = {
  nothing: () => '',
  symbol(itemId, root, bass) {
    const { abbrev } = getItem(itemId);
    return symbolOf(
      root,
      abbrev.replace(/^maj$/, '').replace(/^min/, 'm'),
      bass,
    );
  },
  name: (itemId, root) =>
    `${nameOf(root)} ${getItem(itemId).name.replace(/^(?!\w+ian\b)\w/, letter => letter.toLowerCase())}`,
};

/**
 * An answer shares one note with the question, and keeps that note's name
 * unless that takes a double sharp or flat.
 * @param {Question} question
 * @param {string} answerId
 * @returns {Spelling}
 */
function spellFromRoot(question, answerId) {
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
  const kept = anchor - steps[shared];
  const root = steps.some(step => nameOf(kept + step).length > 2)
    ? plainestRoot(7 * kept, steps)
    : kept;
  const notes = steps.map(step => root + step);
  return {
    title: TITLES[titledBy](answerId, root, notes[0]),
    from: nameOf(anchor),
    steps: soundOf(question, [answerId]).map(step => ({
      notes: notesOf(step, notes),
    })),
  };
}

/**
 * @param {string} numeral
 * @param {number} tonic
 */
function chordOf(numeral, tonic) {
  const { root, degrees, inversion, suffix } = readNumeral(numeral);
  const notes = degrees.map(
    degree => tonic + fifthsOf(root) + fifthsOf(degree),
  );
  return { notes, symbol: symbolOf(notes[0], suffix, notes[inversion]) };
}

/**
 * @param {Question} question
 * @param {string} answerId
 * @returns {Spelling}
 */
function spellChords(question, answerId) {
  const [asked, answered] = [question.parts[0].itemId, answerId].map(degreesOf);
  const tonic = plainestRoot(
    question.rootMidi,
    asked.flatMap(numeral => chordOf(numeral, 0).notes),
  );
  const isMinor = answered.some(numeral => /^i\d*$/.test(numeral));
  return {
    title: `${nameOf(tonic)} ${isMinor ? 'minor' : 'major'}`,
    from: nameOf(tonic),
    steps: soundOf(question, [answerId]).map((step, place) => {
      const { notes, symbol } = chordOf(answered[place], tonic);
      return { notes: notesOf(step, notes), label: answered[place], symbol };
    }),
  };
}

const SPELLERS = {
  distance: spellFromRoot,
  stack: spellFromRoot,
  sequence: spellChords,
};

/**
 * @param {Question} question
 * @param {string} [answerId] If not the right one.
 */
export const spell = (question, answerId = question.parts[0].itemId) =>
  SPELLERS[traitsOf(answerId).form](question, answerId);

/** @param {Spelling} spelling */
export const notesIn = ({ steps }) => steps.flatMap(step => step.notes);
