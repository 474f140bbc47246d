import { abbreviate } from '../catalogue/catalogue';
import { guessableShareOf, unplayableIn } from '../exercises/dictation';
import { PASS_ACCURACY } from '../progress/tally';
import { basicSounds, offeredSounds, optionsOf, twinsIn } from './options';
import { gapsIn, poolOf } from './selection';

/** The form's rules that search for a line, which is too slow for every preset. */

/** @typedef {import('./selection').Selection} Selection */

/** @param {Selection} selection */
export const lineNameOf = ({ style, length }) =>
  `${style ? 'line' : 'melody'} of ${length}`;

/** @param {Selection} selection */
function lineProblem(selection) {
  if (!selection.length) {
    return null;
  }
  const pool = poolOf(selection);
  const stuck = unplayableIn(pool);
  const line = lineNameOf(selection);
  if (stuck.length === 0) {
    return guessableShareOf(pool) < PASS_ACCURACY
      ? null
      : `These sounds keep making the same ${line}, which needs no listening. Pick more.`;
  }
  return stuck.length === selection.itemIds.length
    ? `These sounds cannot make a ${line}. Pick more.`
    : `No ${line} can reach ${abbreviate(stuck)} from these sounds. Untick ${stuck.length === 1 ? 'it' : 'them'}, or pick more.`;
}

/**
 * What keeps a selection from being played or saved, by field.
 * @param {Selection} selection
 */
export function problemsOf(selection) {
  const gaps = gapsIn(selection);
  return { ...gaps, itemIds: gaps.itemIds ?? lineProblem(selection) };
}

/**
 * Changes one option. A new key or style takes back the sounds that it last
 * held. Failing that, the learner's picks go over to it if they play there, and
 * otherwise it brings its basic sounds.
 * @param {Selection} selection
 * @param {import('./options').OptionName} name
 * @param {string | number} value
 * @param {Selection[]} [earlier] What the form has held, the latest first.
 * @returns {Selection}
 */
export function withOption(selection, name, value, earlier = []) {
  const { track, itemIds, modes, rounds } = selection;
  const options = optionsOf({ ...selection, [name]: value });
  const next = { track, ...options, itemIds, modes, rounds };
  const held = [selection, ...earlier].find(
    each =>
      each.track === track &&
      each.key === next.key &&
      each.style === next.style,
  );
  if (held) {
    return { ...next, itemIds: held.itemIds };
  }
  const twins =
    next.key === selection.key ? itemIds : twinsIn(next.key, itemIds);
  const carried = {
    ...next,
    itemIds: offeredSounds(next).filter(id => twins.includes(id)),
  };
  const carriesOver =
    String(itemIds) !== String(basicSounds(selection)) &&
    !problemsOf(carried).itemIds;
  return carriesOver ? carried : { ...next, itemIds: basicSounds(next) };
}
