import { aloud, listed } from '../../../components/look/format';

/** @typedef {import('../../../redux/music/notation/rhythm').Value} Value */

const DIVISIONS = {
  1: 'whole',
  2: 'half',
  4: 'quarter',
  8: 'eighth',
  16: 'sixteenth',
};

/** @param {Value} value */
const lengthOf = ({ division, isDotted, isTriplet }) =>
  `${isDotted ? 'dotted ' : ''}${isTriplet ? 'triplet ' : ''}${DIVISIONS[division]}`;

/**
 * A staff for a screen reader, as in `Staff, treble clef, G major, 3/4 time: D4 quarter; G4 half`.
 * @param {import('../../../redux/music/passage').Passage} passage
 * @param {import('../../../redux/music/notation/score').Score} score
 * @param {import('../../words/names').Names} names
 * @param {(string | undefined)[]} asides What to add to each event.
 */
export function staffWords(passage, { clefs, columns }, names, asides) {
  const { key, metre, isUnpitched } = passage;
  const setting = [
    'Staff',
    !isUnpitched && `${listed(clefs)} ${clefs.length > 1 ? 'clefs' : 'clef'}`,
    !isUnpitched && key && names.key(key),
    metre && `${metre} time`,
  ];
  const events = passage.events.map(({ notes }, event) => {
    const lengths = columns
      .filter(column => column.event === event)
      .map(({ value }) => (metre || isUnpitched ? lengthOf(value) : ''));
    const words =
      notes.length === 0
        ? lengths.map(length => `${length} rest`).join(', ')
        : `${isUnpitched ? '' : listed(notes.map(names.withOctave))} ${lengths.join(' tied to ')}`;
    return [words.trim(), asides[event]].filter(Boolean).join(', ');
  });
  return aloud(`${setting.filter(Boolean).join(', ')}: ${events.join('; ')}`);
}
