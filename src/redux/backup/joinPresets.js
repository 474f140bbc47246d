import { playable } from '../presets/presetsSlice';
import { MAX_NAME_LENGTH, MAX_PRESETS } from '../presets/savePreset';
import { caseless, tidy } from '../typedText';

/** @typedef {import('../presets/presetsSlice').Presets['list']} List */

/**
 * @param {string} name
 * @param {string} ending
 */
const fitted = (name, ending = '') =>
  [...name]
    .slice(0, MAX_NAME_LENGTH - ending.length)
    .join('')
    .trimEnd() + ending;

/**
 * `freeName('Thirds', [{name: 'thirds'}])` → `'Thirds 2'`
 * @param {string} wanted
 * @param {List} list
 */
function freeName(wanted, list) {
  const taken = new Set(list.map(({ name }) => caseless(name)));
  const stem = caseless(fitted(tidy(wanted))) === '' ? 'Preset' : tidy(wanted);
  let name = fitted(stem);
  for (let number = 2; taken.has(caseless(name)); number++) {
    name = fitted(stem, ` ${number}`);
  }
  return name;
}

/**
 * Adds a backup's presets to the device's, by id, while there is room.
 * @param {List} own
 * @param {List} saved
 */
export function joinPresets(own, saved) {
  const list = [...own];
  let shown = playable(own).length;
  /** @type {string[]} */
  const leftOut = [];
  for (const preset of saved) {
    if (list.some(({ id }) => id === preset.id)) {
      continue;
    }
    // One that this release cannot play takes no place among those shown.
    const places = playable([preset]).length;
    if (places > 0 && shown >= MAX_PRESETS) {
      leftOut.push(freeName(preset.name, []));
    } else {
      list.push({ ...preset, name: freeName(preset.name, list) });
      shown += places;
    }
  }
  return { list, leftOut };
}
