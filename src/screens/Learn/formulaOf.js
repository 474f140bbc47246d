import { degreesOf } from '../../redux/catalogue/catalogue';
import { TRAITS } from '../../redux/catalogue/tracks';
import { keyOf } from '../../redux/exercises/keyFrame';
import { fifthsOf } from '../../redux/music/degrees';
import { notesIn } from '../../redux/music/passage';

/**
 * @typedef {object} Formula
 * @property {string} title What its terms are.
 * @property {string} meaning What they come to.
 * @property {{taught: string, meant: string | number, midi?: number, event?: number}[]} terms Each sounds as one note, or as a whole event.
 */

/** @typedef {(item: import('../../redux/catalogue/catalogue').Item, example: import('../../redux/exercises/shapes').Question, names: import('../words/names').Names) => Formula} Writer */

/** @type {Writer} */
const asNumerals = (_item, example, names) => ({
  title: 'Numerals',
  meaning: `chords in ${names.note(keyOf(example).tonic)}`,
  terms: example.passage.events.map((each, event) => ({
    taught: names.label(each),
    meant: names.symbol(each, keyOf(example)),
    event,
  })),
});

/** @type {Writer} */
const asDegrees = ({ id }, example, names) => ({
  title: 'Degrees',
  meaning: `notes in ${names.key(keyOf(example))}`,
  // All of them, though a voicing may leave out the fifth.
  terms: degreesOf(id).map(taught => ({
    taught,
    meant: names.note({ fifths: fifthsOf(taught) }),
    event: 0,
  })),
});

/** @type {Writer} */
function asSemitones({ id, semitones, inversionOf }, { lead, passage }) {
  const base = lead ? 'home' : inversionOf ? 'the bass' : 'the root';
  return {
    title: 'Formula',
    meaning: `semitones above ${base}`,
    terms: semitones.map((meant, place) => ({
      // A scale's formula stops short of its octave.
      taught: degreesOf(id)[place] ?? '8',
      meant,
      midi: notesIn(passage)[place].midi,
    })),
  };
}

/** @type {Partial<Record<import('../../redux/catalogue/tracks').Traits['form'], Writer>>} */
const WRITERS = {
  distance: asSemitones,
  stack: asSemitones,
  degree: asSemitones,
  sequence: asNumerals,
  ending: asNumerals,
  numeral: asDegrees,
};

/**
 * A sound's formula, if its form has one.
 * @param {import('../../redux/catalogue/catalogue').Item} item
 * @param {import('../../redux/exercises/shapes').Question} example From C: rising, or all at once.
 * @param {import('../words/names').Names} names
 */
export const formulaOf = (item, example, names) =>
  WRITERS[TRAITS[item.track].form]?.(item, example, names);
