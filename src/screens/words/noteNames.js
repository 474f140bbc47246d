import { alterationOf, letterOf } from '../../redux/music/notes';

/** @typedef {import('../../redux/settings/settingsSlice').Settings['noteNames']} NoteNames */

/** @param {number} sharps */
const signsOf = sharps => (sharps > 0 ? '♯' : '♭').repeat(Math.abs(sharps));

/** @type {Record<string, string>} Where German does not just add its ending to the letter. */
const GERMAN_FLATS = {
  Ees: 'Es',
  Eeses: 'Eses',
  Aes: 'As',
  Aeses: 'Ases',
  Hes: 'B',
};

/** @type {Record<NoteNames, (letter: number, sharps: number) => string>} */
const WRITERS = {
  letters: (letter, sharps) => 'CDEFGAB'[letter] + signsOf(sharps),
  german(letter, sharps) {
    const name =
      'CDEFGAH'[letter] + (sharps > 0 ? 'is' : 'es').repeat(Math.abs(sharps));
    return GERMAN_FLATS[name] ?? name;
  },
  solfege: (letter, sharps) =>
    'Do Re Mi Fa Sol La Si'.split(' ')[letter] + signsOf(sharps),
};

/**
 * `noteName(-2, 'letters')` → `'B♭'`
 * @param {number} fifths
 * @param {NoteNames} noteNames
 */
export const noteName = (fifths, noteNames) =>
  WRITERS[noteNames](letterOf(fifths), alterationOf(fifths));
