import { framesOf } from '../../../testing/takes.mjs';
import { hum, noise, silence, sung } from '../../../testing/voices.mjs';
import { FRAME_SECONDS } from './tracker';

const EXACT = { scoop: 0, vibrato: 0, scatter: 0 };
const note = (midi, options) =>
  sung([{ midi, seconds: 0.5 }], { ...EXACT, ...options });

test.each([40, 45.3, 52, 60, 66.6, 72, 79])(
  'every frame of a voice at %d is within 15 cents',
  midi => {
    const errors = framesOf(note(midi))
      .slice(2, -2)
      .map(pitch => Math.abs(pitch - midi));
    expect(Math.max(...errors)).toBeLessThan(0.15);
  },
);

test('a frame comes every 16 ms, once two have sounded', () => {
  expect(framesOf(silence(100 * FRAME_SECONDS))).toHaveLength(99);
});

test.each([1, 7, 128, 4801, 100_000])(
  'blocks of %i samples give the same frames',
  size => {
    expect(framesOf(note(60), size)).toEqual(framesOf(note(60)));
  },
);

test.each([
  ['silence', silence(1)],
  ['noise', noise(1)],
  ['a very faint hum', hum(1, { level: 0.002 })],
  [
    "a microphone's offset",
    noise(1, { level: 0.001 }).map(sample => sample + 0.05),
  ],
])('%s has no pitch', (_, samples) => {
  expect(framesOf(samples).filter(Boolean)).toEqual([]);
});

test("a quiet voice is heard through a microphone's offset", () => {
  const samples = note(57, { level: 0.01 }).map(sample => sample + 0.05);
  expect(framesOf(samples)[15]).toBeCloseTo(57, 0);
});
