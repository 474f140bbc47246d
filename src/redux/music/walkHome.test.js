import { TONICS, degreeEvent, keyOn } from './keys';
import { semitonesOf } from './degrees';
import { walkHome } from './walkHome';

const walkOf = (degree, quality, tonic = 60, octave = 0) => {
  const key = keyOn(tonic, quality);
  const height = semitonesOf(degree) + 12 * octave;
  return walkHome(key, degreeEvent(key, { degree, height }, 24)).map(
    ({ notes }) => notes[0].midi - tonic - 12 * octave,
  );
};

test.each([
  ['1', 'major', [0]],
  ['♭2', 'major', [1, 0]],
  ['♭3', 'major', [3, 2, 0]],
  ['3', 'minor', [4, 2, 0]],
  ['4', 'major', [5, 4, 2, 0]],
  ['4', 'minor', [5, 3, 2, 0]],
  ['♯4', 'major', [6, 7, 9, 11, 12]],
  ['5', 'major', [7, 9, 11, 12]],
  ['5', 'minor', [7, 8, 10, 12]],
  ['♭6', 'minor', [8, 7, 0]],
  ['♭7', 'major', [10, 12]],
  ['7', 'minor', [11, 12]],
])(
  '%s in %s walks home by %j, from any tonic and octave',
  (degree, quality, way) => {
    for (const tonic of TONICS) {
      for (const octave of [-1, 0, 1]) {
        expect(walkOf(degree, quality, tonic, octave)).toEqual(way);
      }
    }
  },
);
