import { getItem } from '../catalogue/catalogue';
import { pitchClassOf } from '../catalogue/degrees';
import { HIGHEST_MIDI, stepOf } from '../playback/steps';

/** From the tonic. Each degree is there twice, so that its height tells little. */
export const DEGREE_RANGE = [-5, 18];

/**
 * The places of a degree within a range. `placesOf('deg-5', [-5, 12])` → `[-5, 7]`
 * @param {string} itemId
 * @param {number[]} range
 */
export function placesOf(itemId, [low, high]) {
  const first = low + pitchClassOf(getItem(itemId).semitones[0] - low);
  return [first, first + 12].filter(place => place <= high);
}

/**
 * @param {string} itemId
 * @param {number} midi
 * @param {number} seconds
 * @returns {import('../playback/steps').Step}
 */
export const degreeStep = (itemId, midi, seconds) => ({
  ...stepOf([midi], seconds),
  label: getItem(itemId).formula,
});

/**
 * Another degree in place of a step, as near to it as can be played.
 * @param {string} itemId
 * @param {import('../playback/steps').Step} step
 * @param {number} tonicMidi
 */
export function degreeNear(itemId, { pitches: [midi], seconds }, tonicMidi) {
  const lowest = Math.min(midi - 5, HIGHEST_MIDI - 11) - tonicMidi;
  const [place] = placesOf(itemId, [lowest, lowest + 11]);
  return degreeStep(itemId, tonicMidi + place, seconds);
}
