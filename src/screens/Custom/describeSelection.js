import { plural } from '../../components/look/format';
import { isSung, taskOf } from '../../redux/catalogue/areas';
import { TRAITS } from '../../redux/catalogue/tracks';
import { wordsOfTask } from '../words/tasks';
import { TRACK_LOOKS } from '../words/tracks';

/** @param {import('../../redux/presets/selection').Selection} selection */
export const lineNameOf = ({ exercise, style, length }) =>
  `${exercise === 'bass' ? 'bass line' : style ? 'line' : 'melody'} of ${length}`;

/**
 * `'4 chords · harmonic · 20 rounds'`, `'7 notes · melody of 4 · minor key · 20 rounds'`
 * @param {import('../../redux/presets/selection').Selection} selection
 */
export function describeSelection(selection) {
  const { track, itemIds, modes, rounds, voicing, key, style, length } =
    selection;
  const task = taskOf(selection);
  return [
    (isSung(task) || track === 'rhythm') && wordsOfTask(task).title,
    selection.level
      ? `${isSung(task) ? '' : 'Real tunes of '}level ${selection.level}`
      : plural(itemIds.length, TRACK_LOOKS[track].noun),
    TRAITS[track].modes.length > 1 && modes.join(', '),
    voicing === 'open' && 'open voicing',
    length && lineNameOf(selection),
    key && (key === 'both' ? 'major and minor keys' : `${key} key`),
    style,
    plural(rounds, 'round'),
  ]
    .filter(Boolean)
    .join(' · ');
}
