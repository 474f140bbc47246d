import { heightsOf } from '../degrees';
import { degreeEvent } from '../keys';
import { cheapestLine } from './search';

/**
 * Other degrees in place of a melody's, within a range. One that is the same
 * stays, and another takes the octave that is nearest its neighbours and the true note.
 * @param {import('../keys').Key} key
 * @param {string[]} degrees
 * @param {{model: import('../passage').Event[], range: number[]}} melody
 */
export function degreesLike(key, degrees, { model, range }) {
  const asked = model.map(({ notes }) => notes[0].midi - key.tonic.midi);
  const heights = cheapestLine({
    length: model.length,
    /** @param {number | undefined} _last */
    optionsAfter: (_last, i) =>
      degrees[i] === model[i].degree
        ? [asked[i]]
        : heightsOf(degrees[i], range),
    costOf: (height, last = height, i) =>
      (height - last) ** 2 + Math.abs(height - asked[i]),
  });
  return (heights ?? []).map((height, i) =>
    degreeEvent(key, { degree: degrees[i], height }, model[i].ticks),
  );
}
