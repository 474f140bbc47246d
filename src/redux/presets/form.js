import { abbreviate } from '../catalogue/catalogue';
import { unplayableIn } from '../exercises/dictation';
import { basicSounds, offeredSounds, optionsOf } from './options';
import { gapsIn, poolOf } from './selection';

/** The form's rules that search for a line, which is too slow for every preset. */

/** @typedef {import('./selection').Selection} Selection */

/** @param {Selection} selection */
export const lineNameOf = ({ style, length }) =>
  `${style ? 'line' : 'melody'} of ${length}`;

/** @param {Selection} selection */
function lineProblem(selection) {
  const stuck = selection.length ? unplayableIn(poolOf(selection)) : [];
  if (stuck.length === 0) {
    return null;
  }
  const line = lineNameOf(selection);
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
 * Changes one option. A new key or style brings its own basic sounds, unless
 * the learner picked others that still play.
 * @param {Selection} selection
 * @param {import('./options').OptionName} name
 * @param {string | number} value
 * @returns {Selection}
 */
export function withOption(selection, name, value) {
  const { track, itemIds, modes, rounds } = selection;
  const options = optionsOf({ ...selection, [name]: value });
  const next = { track, ...options, itemIds, modes, rounds };
  if (next.key === selection.key && next.style === selection.style) {
    return next;
  }
  const offered = offeredSounds(next);
  const keepsSounds =
    String(itemIds) !== String(basicSounds(selection)) &&
    itemIds.every(id => offered.includes(id)) &&
    !problemsOf(next).itemIds;
  return keepsSounds ? next : { ...next, itemIds: basicSounds(next) };
}
