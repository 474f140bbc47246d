import { held, listenTo } from '../../../testing/takes.mjs';
import { createListener } from './listener';

const PAUSE = held(0, 0.5);
const sing = (pitches, seconds = 0.5) => [
  ...PAUSE,
  ...pitches.flatMap(pitch => held(pitch, seconds)),
];
const FIFTH = { notes: [67], start: 60 };
const TUNE = { notes: [60, 64, 67, 72] };

test.each([
  ['a note, 1 s after its end', FIFTH, sing([67], 1), 'marked', 2.5],
  ['a wrong note, as soon', FIFTH, sing([65], 1), 'marked', 2.5],
  ['a note that is held for 2 s', FIFTH, sing([67], 5), 'marked', 2.5],
  ['the starting note, after 2.5 s', FIFTH, sing([60], 1), 'startOnly', 4],
  [
    'the starting note, never while it is held',
    FIFTH,
    sing([60], 3),
    'startOnly',
    6,
  ],
  [
    'a note to match, 1 s after its end',
    { notes: [60], start: 60 },
    sing([60], 1),
    'marked',
    2.5,
  ],
  [
    'a note after a think on the starting note',
    FIFTH,
    sing([60, 0, 0, 67], 1),
    'marked',
    5.5,
  ],
  [
    'a note after a cough',
    FIFTH,
    [...sing([50], 0.2), ...sing([0, 67], 1)],
    'marked',
    4.2,
  ],
  [
    'a search for a note, at 8 s',
    FIFTH,
    sing([62, 64, 65, 64, 62, 64, 65, 67, 69], 1),
    'marked',
    8,
  ],
  ['silence for a note, at 6 s', FIFTH, [], 'silence', 6],
  ['silence for a melody, at 6 s', TUNE, [], 'silence', 6],
  [
    'a melody begun late',
    TUNE,
    [...held(0, 5), ...sing(TUNE.notes)],
    'marked',
    8.5,
  ],
  ['a melody, 1 s after its end', TUNE, sing(TUNE.notes), 'marked', 3.5],
  [
    'a melody with a slip inside, as soon',
    TUNE,
    sing([60, 62, 67, 72]),
    'marked',
    3.5,
  ],
  [
    'a melody from another note, as soon',
    TUNE,
    sing([62, 66, 69, 74]),
    'otherStart',
    3.5,
  ],
  [
    'a melody with a long breath',
    TUNE,
    sing([60, 64, 0, 0, 0, 0, 67, 72]),
    'marked',
    5.5,
  ],
  ['part of a melody, after 2.5 s', TUNE, sing([60, 64]), 'marked', 4],
  [
    'a melody that ends wrong, after 2.5 s',
    TUNE,
    sing([60, 64, 67, 70]),
    'marked',
    5,
  ],
  [
    'endless singing, at 6 s and 2 s a note',
    TUNE,
    sing(Array(9).fill(TUNE.notes).flat()),
    'tooMany',
    14,
  ],
])('it finishes on %s', (_, aim, frames, kind, seconds) => {
  const heard = listenTo(aim, frames);
  expect(heard.kind).toBe(kind);
  expect(Math.abs(heard.seconds - seconds)).toBeLessThan(0.1);
});

test('stray frames do not delay the result', () => {
  const strays = held(0, 3).map((_, i) => (i % 10 === 9 ? 80 : 0));
  expect(listenTo(FIFTH, [...sing([67], 1), ...strays]).seconds).toBeLessThan(
    2.6,
  );
});

test('the take is plain data, which later frames leave alone', () => {
  const listen = createListener(FIFTH);
  const takes = sing([67, 0, 0, 62], 1)
    .map(pitch => listen(pitch))
    .filter(Boolean);
  expect(new Set(takes).size).toBe(1);
  expect(takes[0]).toEqual({ frames: sing([67, 0], 1) });
});
