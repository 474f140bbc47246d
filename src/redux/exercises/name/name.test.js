import fc from 'fast-check';
import { chordsOf, pitchesOf, secondsOf } from '../../../../testing/passages';
import { identify } from '../../../../testing/identify.mjs';
import { taskOf } from '../../catalogue/areas';
import { ITEMS, getItem, idsOfTrack } from '../../catalogue/catalogue';
import { MODES, TRAITS } from '../../catalogue/tracks';
import { exampleOf, soundOf } from '../exercises';

const at = tempoBpm => ({ tempoBpm, range: 'mid' });
const heard = ({ passage }) =>
  chordsOf(passage).map((pitches, i) => [pitches, secondsOf(passage)[i]]);

test.each([
  [
    'ascending',
    [
      [[60], 0.5],
      [[67], 0.5],
    ],
  ],
  [
    'descending',
    [
      [[67], 0.5],
      [[60], 0.5],
    ],
  ],
  ['harmonic', [[[60, 67], 1.5]]],
])('a fifth, %s, at 120 BPM', (mode, steps) => {
  expect(heard(exampleOf({ itemId: 'int-p5', mode }, at(120)))).toEqual(steps);
});

test('a progression plays its chords, two beats each', () => {
  const example = { itemId: 'prog-2-5-1', mode: 'harmonic' };
  expect(heard(exampleOf(example, at(80)))).toEqual(
    Array(4).fill([expect.objectContaining({ length: 4 }), 1.5]),
  );
});

test('every sound is heard as itself, in each of its directions', () => {
  for (const item of ITEMS.filter(
    ({ track }) => taskOf({ track }).exercise === 'name',
  )) {
    for (const mode of TRAITS[item.track].modes) {
      const { passage } = exampleOf({ itemId: item.id, mode }, at(100));
      expect(identify(chordsOf(passage), ITEMS)).toBe(item);
    }
  }
});

test('a guessed interval starts on the question’s first note, and spans its own size', () => {
  const interval = fc.constantFrom(...idsOfTrack('interval').slice(0, 12));
  fc.assert(
    fc.property(
      interval,
      interval,
      fc.constantFrom(...MODES),
      fc.integer({ min: 43, max: 69 }),
      (itemId, guessId, mode, rootMidi) => {
        const question = exampleOf({ itemId, mode, rootMidi }, at(100));
        const [first, second] = pitchesOf(soundOf(question, [guessId]));
        expect(first).toBe(pitchesOf(question.passage)[0]);
        expect(second - first).toBe(
          (mode === 'descending' ? -1 : 1) * getItem(guessId).semitones[1],
        );
      },
    ),
  );
});

test('a falling guess that would pass MIDI 32 moves up an octave', () => {
  const question = exampleOf(
    { itemId: 'int-min2', mode: 'descending', rootMidi: 40 },
    at(100),
  );
  expect(pitchesOf(soundOf(question, ['int-octave']))).toEqual([53, 41]);
});

test.each(['chord', 'scale'])(
  'a guessed %s keeps the root and the direction',
  track => {
    const [itemId, guessId] = idsOfTrack(track).slice(-2);
    for (const mode of TRAITS[track].modes) {
      expect(
        chordsOf(soundOf(exampleOf({ itemId, mode }, at(100)), [guessId])),
      ).toEqual(
        chordsOf(exampleOf({ itemId: guessId, mode }, at(100)).passage),
      );
    }
  },
);
