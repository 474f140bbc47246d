import { getItem } from '../../redux/catalogue/catalogue';
import { alterationOf, letterOf, octaveOf } from '../../redux/music/notes';
import { readNumeral, tonesOf } from '../../redux/music/numerals';

/** What notes, keys and chords are called. */

/** @typedef {import('../../redux/music/keys').Key} Key */

/**
 * `noteName({fifths: -2})` → `'B♭'`
 * @param {{fifths: number}} note
 */
export function noteName({ fifths }) {
  const sharps = alterationOf(fifths);
  return (
    'CDEFGAB'[letterOf(fifths)] +
    (sharps > 0 ? '♯' : '♭').repeat(Math.abs(sharps))
  );
}

/**
 * `withOctave({midi: 59, fifths: -7})` → `'C♭4'`
 * @param {import('../../redux/music/notes').Note} note
 */
export const withOctave = note => `${noteName(note)}${octaveOf(note)}`;

/** @param {Key} key */
export const keyName = ({ tonic, quality }) => `${noteName(tonic)} ${quality}`;

/** @type {(root: number, ending: string, bass: number) => string} */
function overBass(root, ending, bass) {
  const title = noteName({ fifths: root }) + ending;
  return bass === root ? title : `${title}/${noteName({ fifths: bass })}`;
}

/**
 * A chord's symbol or a scale's title, as in `C7/E` or `D Dorian`.
 * @param {{itemId: string, root: number, bass: number}} stack Its names are along the line of fifths.
 */
export const stackTitle = ({ itemId, root, bass }) =>
  overBass(
    root,
    getItem(getItem(itemId).inversionOf ?? itemId).afterRoot ?? '',
    bass,
  );

/**
 * What an event of a key comes to: a note's name, or a chord's symbol.
 * @param {import('../../redux/music/passage').Event} event
 * @param {Key} key
 */
export function symbolOf({ notes, numeral }, { tonic }) {
  if (!numeral) {
    return noteName(notes[0]);
  }
  const [root] = tonesOf(numeral);
  return overBass(
    tonic.fifths + root,
    readNumeral(numeral).suffix,
    notes[0].fifths,
  );
}

/**
 * An event's degree or numeral.
 * @param {import('../../redux/music/passage').Event} event
 */
export const labelOf = ({ degree, numeral }) => degree ?? numeral ?? '';
