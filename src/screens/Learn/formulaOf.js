import { fifthsOf } from '../../redux/music/degrees';
import { TRAITS } from '../../redux/catalogue/tracks';
import { nameOf } from '../../redux/exercises/noteNames';
import { notesIn, spell } from '../../redux/exercises/spelling';

/**
 * @typedef {object} Formula
 * @property {string} title What its terms are.
 * @property {string} meaning What they come to.
 * @property {{taught: string, meant: string | number, midi?: number, step?: number}[]} terms Each sounds as one note, or as a whole step.
 */

/**
 * @param {import('../../redux/catalogue/catalogue').Item} item
 * @param {import('../../redux/exercises/exercises').Question} example From C: rising, or all at once.
 * @returns {Formula}
 */
export function formulaOf(item, example) {
  const { form } = TRAITS[item.track];
  const spelling = spell(example);
  const notes = notesIn(spelling);
  const degrees = item.formula.split(' ');

  if (form === 'sequence' || form === 'ending') {
    return {
      title: 'Numerals',
      meaning: `chords in ${spelling.from}`,
      terms: spelling.steps.map(({ label = '', symbol = '' }, step) => ({
        taught: label,
        meant: symbol,
        step,
      })),
    };
  }
  if (form === 'numeral') {
    return {
      title: 'Degrees',
      meaning: `notes in ${spelling.title}`,
      // All of them, though a voicing may leave out the fifth.
      terms: degrees.map(taught => ({
        taught,
        meant: nameOf(fifthsOf(taught)),
        step: 0,
      })),
    };
  }
  const base =
    form === 'degree' ? 'home' : item.inversionOf ? 'the bass' : 'the root';
  return {
    title: 'Formula',
    meaning: `semitones above ${base}`,
    terms: item.semitones.map((meant, place) => ({
      // A scale's formula stops short of its octave.
      taught: degrees[place] ?? '8',
      meant,
      midi: notes[place].midi,
    })),
  };
}
