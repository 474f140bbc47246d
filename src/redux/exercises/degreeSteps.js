import { getItem } from '../catalogue/catalogue';
import { pitchClassOf } from '../music/degrees';
import { stepOf } from '../playback/steps';
import { cheapestLine } from '../music/lines/search';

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
 * Other degrees in place of a question's, within its range. A right one stays,
 * and a wrong one takes the octave that is nearest its neighbours and the true note.
 * @param {string[]} itemIds
 * @param {import('./exercises').Question} question
 */
export function degreesLike(itemIds, question) {
  const { steps, parts, rootMidi, range = DEGREE_RANGE } = question;
  const asked = steps.map(step => step.pitches[0] - rootMidi);
  const places = cheapestLine({
    length: steps.length,
    /** @param {number | undefined} _last */
    optionsAfter: (_last, i) =>
      itemIds[i] === parts[i].itemId ? [asked[i]] : placesOf(itemIds[i], range),
    costOf: (place, last = place, i) =>
      (place - last) ** 2 + Math.abs(place - asked[i]),
  });
  return (places ?? []).map((place, i) =>
    degreeStep(itemIds[i], rootMidi + place, steps[i].seconds),
  );
}
