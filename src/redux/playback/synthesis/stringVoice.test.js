import { Note } from 'tonal';
import { RATE, median } from '../../../../testing/acoustics.mjs';
import sampled from '../../../../testing/sampledInstruments.json';
import {
  beatDb,
  decayDb,
  inharmonicity,
} from '../../../../testing/stringMeters.mjs';
import { distanceDb } from '../../../../testing/yardstick.mjs';
import { renderNote } from './renderNote';

const MEASURED_NOTES = Object.keys(sampled.piano.notes).map(Number);

const hzOf = midi => Note.freq(Note.fromMidi(midi));
const playerOf = timbre => midi => renderNote(timbre, midi, 1.5);
const piano = playerOf('piano');

test('the meters read a made-up string rightly', () => {
  const made = swellDb =>
    Float32Array.from({ length: 1.5 * RATE }, (_, i) => {
      const turns = (2 * Math.PI * i) / RATE;
      let sum = 0;
      for (let n = 1; n <= 10; n++) {
        sum += Math.sin(turns * 220 * n * Math.sqrt(1 + 0.0005 * n * n));
      }
      return (
        sum *
        10 ** ((swellDb * Math.cos(1.6 * turns - 1) - (12 * i) / RATE) / 20)
      );
    });
  const plain = made(0);
  expect(inharmonicity(plain, 220)).toBeCloseTo(0.0005, 5);
  expect(decayDb(plain, 0.05, 0.5)).toBeCloseTo(12, 0);
  expect(beatDb(plain, 220)).toBeLessThan(0.1);
  expect(Math.abs(beatDb(made(3), 220) - 6)).toBeLessThan(1);
});

test.each([
  ['piano', 6, 'guitar'],
  ['guitar', 6.5, 'piano'],
])(
  'the %s is within %d dB of a sampled one, and the %s is not',
  (timbre, bound, other) => {
    expect(distanceDb(playerOf(timbre), sampled[timbre])).toBeLessThanOrEqual(
      bound,
    );
    expect(distanceDb(playerOf(other), sampled[timbre])).toBeGreaterThan(bound);
  },
);

describe('the piano', () => {
  const typical = measure =>
    median(MEASURED_NOTES.map(midi => measure(piano(midi), hzOf(midi))));

  test.each([
    [48, 1.1e-4],
    [60, 2.9e-4],
    [72, 8.4e-4],
  ])('is as stiff as a grand at MIDI %i', (midi, grand) => {
    const ratio = inharmonicity(piano(midi), hzOf(midi)) / grand;
    expect(Math.abs(ratio - 1)).toBeLessThanOrEqual(0.25);
  });

  test('falls quickly, and then lingers', () => {
    expect(typical(note => decayDb(note, 0.05, 0.5))).toBeGreaterThanOrEqual(
      16,
    );
    expect(typical(note => decayDb(note, 0.8, 1.35))).toBeLessThanOrEqual(10);
  });

  test('beats', () => {
    expect(typical(beatDb)).toBeGreaterThanOrEqual(6);
  });
});

test.each(['piano', 'guitar'])(
  'on the %s, high notes die away first',
  timbre => {
    const [c3, c5] = [48, 72].map(midi =>
      decayDb(playerOf(timbre)(midi), 0.2, 1.2),
    );
    expect(c3).toBeGreaterThan(4);
    expect(c5).toBeGreaterThan(c3 + 4);
  },
);
