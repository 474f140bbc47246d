import { Note, Range } from 'tonal';
import { decibels, partialAt } from '../../../../testing/acoustics.mjs';
import { TIMBRES, renderNote } from './renderNote';

const ROOTS = Range.numeric([43, 72]);
const HIGHEST_PLAYED = 84;

function dot(a, b) {
  let sum = 0;
  for (let i = 0; i < a.length; i++) {
    sum += a[i] * b[i];
  }
  return sum;
}

describe.each(TIMBRES)('%s', timbre => {
  const notes = Object.fromEntries(
    Range.numeric([43, HIGHEST_PLAYED]).map(midi => [
      midi,
      renderNote(timbre, midi, 1.5),
    ]),
  );
  const atWorstRoot = (semitones, measure) =>
    Math.min(
      ...ROOTS.filter(root => root + semitones <= HIGHEST_PLAYED).map(root =>
        measure(notes[root], notes[root + semitones], root + semitones),
      ),
    );

  // In these the upper note lies on a partial of the lower. The wide two then beat.
  test.each([
    [12, 0.1],
    [12, 1.2],
    [19, 0],
    [24, 0.1],
  ])('%i semitones reinforce the upper note at %d s', (semitones, from) => {
    const gainDb = atWorstRoot(semitones, (lower, upper, midi) => {
      const pair = upper.map((sample, i) => sample + lower[i]);
      const level = samples =>
        partialAt(samples, Note.freq(Note.fromMidi(midi)), from).level;
      return decibels(level(pair) / level(upper));
    });
    expect(gainDb).toBeGreaterThanOrEqual(0);
  });

  test('no two notes up to two octaves apart cancel 0.5 dB of their power', () => {
    const gainDb = (lower, upper) =>
      10 *
      Math.log10(
        1 + (2 * dot(lower, upper)) / (dot(lower, lower) + dot(upper, upper)),
      );
    const cancelling = Range.numeric([1, 24]).filter(
      semitones => atWorstRoot(semitones, gainDb) < -0.5,
    );
    expect(cancelling).toEqual([]);
  });
});
