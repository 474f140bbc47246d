import { TRACKS } from '../catalogue/tracks';
import { optionsOf } from '../presets/options';
import { playable } from '../presets/presetsSlice';
import { MAX_NAME_LENGTH, MAX_PRESETS } from '../presets/savePreset';
import { caseless, tidy } from '../base/typedText';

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
 * A text that two presets share if they play the same.
 * @param {List[number]} preset
 */
function signatureOf({ id: _id, name: _name, itemIds, modes, ...choices }) {
  const track = TRACKS.find(each => each === choices.track);
  // An older release stored no options, which then have their defaults.
  const all = { ...(track && optionsOf({ track })), ...choices };
  return JSON.stringify(
    [itemIds, modes, Object.entries(all)].map(list => [...list].sort()),
  );
}

/**
 * Whether a list has this preset: by its id, or as one that plays the same
 * under the name that it would get.
 * @param {List} list
 * @param {List[number]} preset
 */
function has(list, preset) {
  const signature = signatureOf(preset);
  const others = list.filter(each => signatureOf(each) !== signature);
  const name = caseless(freeName(preset.name, others));
  return list.some(
    each => each.id === preset.id || caseless(each.name) === name,
  );
}

/**
 * Adds the backup's presets that the device lacks, while there is room.
 * @param {List} own
 * @param {List} saved
 */
export function joinPresets(own, saved) {
  let list = own;
  let shown = playable(own).length;
  /** @type {string[]} */
  const leftOut = [];
  for (const preset of saved) {
    if (has(list, preset)) {
      continue;
    }
    // One that this release cannot play takes no place among those shown.
    const places = playable([preset]).length;
    if (places > 0 && shown >= MAX_PRESETS) {
      leftOut.push(freeName(preset.name, []));
    } else {
      list = [...list, { ...preset, name: freeName(preset.name, list) }];
      shown += places;
    }
  }
  return { list, leftOut };
}
