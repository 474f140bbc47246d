import fc from 'fast-check';
import { held } from '../../../testing/takes.mjs';
import { heldPitchIn, markTake } from './markTake';

const GAP = held(0, 0.08);
const detached = (pitches, seconds = 0.48) =>
  pitches.flatMap(pitch => [...held(pitch, seconds), ...GAP]);
const slide = (from, to, frames) =>
  Array.from({ length: frames }, (_, i) => from + ((to - from) * i) / frames);
const mark = (notes, frames, start) => markTake({ notes, start }, { frames });
const marksOf = (...args) =>
  mark(...args)
    .notes.map(note => note.mark)
    .join(' ');

describe.each([[[60]], [[60, 62, 64]]])('for %j', notes => {
  test.each([
    ['no frames', [], 'silence'],
    ['silence', held(0, 6), 'silence'],
    ['a stray frame', [0, 0, 71, 0], 'silence'],
    ['a beep', held(70, 0.12), 'noise'],
    ['a slide', slide(55, 70, 100), 'noise'],
  ])('%s is not marked', (_, frames, kind) => {
    expect(mark(notes, frames)).toMatchObject({ kind, notes: [] });
  });
});

describe('one note', () => {
  test.each([
    [60, 'right', 0, 60],
    [59.55, 'right', -45, 60],
    [60.6, 'close', 60, 61],
    [59.25, 'wrong', -75, 59],
    [48.2, 'right', 20, 60],
    [76, 'wrong', 400, 64],
    [67, 'wrong', -500, 55],
  ])('%d for 60 is %s', (pitch, expected, cents, sung) => {
    expect(mark([60], [...GAP, ...held(pitch, 0.8)])).toEqual({
      kind: 'marked',
      notes: [{ mark: expected, cents, sung, from: 5, to: 55 }],
      steps: [{ pitch, from: 5, to: 55 }],
    });
  });

  test('the starting note alone answers only if it is the target', () => {
    expect(mark([67], held(48.3, 1), 60)).toMatchObject({
      kind: 'startOnly',
      notes: [],
    });
    expect(mark([67], detached([67, 60]), 60).kind).toBe('startOnly');
    expect(marksOf([60], held(60, 1), 60)).toBe('right');
  });

  test('a narrow half step is a try at the target', () => {
    expect(marksOf([61], held(60.6, 1), 60)).toBe('right');
    expect(mark([61], held(60.4, 1), 60).kind).toBe('startOnly');
  });

  test('a slide up to it, and a fall from it, do no harm', () => {
    const frames = [
      ...slide(55, 67, 120),
      ...held(67, 1.1),
      ...slide(67, 62, 10),
    ];
    expect(marksOf([67], frames)).toBe('right');
  });

  test('a last note too short to mark does not leave the one before it as the answer', () => {
    const frames = [...detached([60, 62], 1), ...held(64, 0.3)];
    expect(mark([64], frames, 60).kind).toBe('noise');
  });

  test('slips of an octave do not break it', () => {
    const frames = held(60, 0.6).map((pitch, i) => (i % 9 > 5 ? 72 : pitch));
    expect(marksOf([60], frames)).toBe('right');
  });

  test('heldPitchIn gives the last note held, in its own octave', () => {
    expect(heldPitchIn(detached([55, 50.3]))).toBeCloseTo(50.3);
    expect(heldPitchIn(held(50, 0.3))).toBeNull();
    expect(heldPitchIn([])).toBeNull();
  });
});

describe('a melody', () => {
  const TUNE = [60, 64, 67, 65, 62, 60];
  const ALL_RIGHT = 'right right right right right right';

  test('legato repeats divide their step', () => {
    const { notes, steps } = mark(
      [60, 60, 60, 64],
      [...held(60, 0.96), ...held(64, 0.32)],
    );
    expect(notes.map(({ from, to }) => [from, to])).toEqual([
      [0, 20],
      [20, 40],
      [40, 60],
      [60, 80],
    ]);
    expect(steps).toHaveLength(2);
  });

  test('one pitch between two notes does not pass for both', () => {
    expect(marksOf([64, 65], held(64.45, 2))).toBe('right unheard');
  });

  test('a singer who is flat throughout is forgiven, up to a point', () => {
    const flatBy = semitones => detached(TUNE.map(note => note - semitones));
    expect(marksOf(TUNE, flatBy(0.6))).toBe(ALL_RIGHT);
    expect(mark(TUNE, flatBy(0.8))).toMatchObject({
      kind: 'otherStart',
      shift: -1,
    });
  });

  test('notes that are all close are still marked', () => {
    expect(marksOf([60, 64, 67, 72], detached([60.6, 63.4, 67.6, 71.4]))).toBe(
      'close close close close',
    );
  });

  test.each([
    [[60], 'right unheard unheard unheard unheard unheard'],
    [[60, 64, 67], 'right right right unheard unheard unheard'],
    [[60, 64, 65, 62, 60], 'right right unheard right right right'],
    [[65, 62, 60], 'unheard unheard unheard right right right'],
  ])('the part %j leaves the rest unheard', (part, marks) => {
    expect(marksOf(TUNE, detached(part))).toBe(marks);
  });

  test('a microphone that drops out adds no notes', () => {
    const frames = detached(TUNE, 0.8).map((pitch, i) =>
      i % 20 > 14 ? 0 : pitch,
    );
    expect(marksOf(TUNE, frames)).toBe(ALL_RIGHT);
  });

  test('a false start is forgiven, and three extra notes in six are too many', () => {
    expect(marksOf(TUNE, detached([60, 63, ...TUNE]))).toBe(ALL_RIGHT);
    expect(
      mark(TUNE, detached([60, 62, 64, 65, 67, 65, 64, 62, 60])),
    ).toMatchObject({ kind: 'tooMany', notes: [] });
  });

  test('under a third right is another melody', () => {
    expect(marksOf(TUNE, detached([60, 64, 70, 68, 66, 58]))).toBe(
      'right right wrong wrong wrong wrong',
    );
    expect(mark(TUNE, detached([60, 61, 70, 68, 66, 58]))).toMatchObject({
      kind: 'otherMelody',
      notes: [],
    });
  });
});

test('whatever is sung, the marks are in order, within the take, and true to their cents', () => {
  const pitch = fc.integer({ min: 550, max: 700 }).map(tenths => tenths / 10);
  const stretch = fc.tuple(
    fc.oneof(pitch, pitch, fc.constant(0)),
    fc.integer({ min: 1, max: 50 }),
  );
  const melody = fc.array(fc.integer({ min: 57, max: 69 }), {
    minLength: 1,
    maxLength: 6,
  });
  fc.assert(
    fc.property(melody, fc.array(stretch), (targets, stretches) => {
      const frames = stretches.flatMap(([value, count]) =>
        Array(count).fill(value),
      );
      const { kind, notes, shift = 0 } = mark(targets, frames);
      const hasMarks = kind === 'marked' || kind === 'otherStart';
      expect(notes).toHaveLength(hasMarks ? targets.length : 0);
      const heard = notes
        .map((note, i) => ({ ...note, by: note.sung - targets[i] - shift }))
        .filter(note => note.mark !== 'unheard');
      const edges = [
        0,
        ...heard.flatMap(({ from, to }) => [from, to]),
        frames.length,
      ];
      expect(edges).toEqual(edges.toSorted((a, b) => a - b));
      for (const note of heard) {
        expect(Math.abs(100 * note.by - note.cents)).toBeLessThanOrEqual(50);
        expect(note.by === 0).toBe(note.mark === 'right');
      }
    }),
    { seed: 1, numRuns: 400 },
  );
});
