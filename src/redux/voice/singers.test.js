import { framesOf, listenTo } from '../../../testing/takes.mjs';
import { SINGERS, sung } from '../../../testing/voices.mjs';

const MELODY = [62, 64, 66, 66, 69, 67, 66, 62];
const REST = { midi: null, seconds: 0.4 };

const sing = (notes, seconds, options) =>
  framesOf(
    sung([REST, ...notes.map(midi => ({ midi, seconds })), REST], options),
  );
const marksOf = ({ notes }) => notes.map(({ mark }) => mark);

describe.each(Object.entries(SINGERS))('a %s singer', (_, singer) => {
  test.each([55, 63, 71])(
    'passes the note %i, within 1.3 s of its end',
    note => {
      const heard = listenTo(
        { notes: [note] },
        sing([note], 1, { ...singer, seed: note }),
      );
      expect(marksOf(heard)).toEqual(['right']);
      expect(heard.seconds - 1.4).toBeGreaterThan(0.9);
      expect(heard.seconds - 1.4).toBeLessThan(1.3);
    },
  );

  test('is told which note came in place of the target', () => {
    const frames = sing([64], 1, singer);
    for (const target of [59, 62, 65, 69]) {
      expect(listenTo({ notes: [target] }, frames).notes).toMatchObject([
        { mark: 'wrong', sung: 64 },
      ]);
    }
  });

  test('may step up to the target from the starting note', () => {
    const frames = sing([60, 62, 64, 65, 67], 0.6, singer);
    expect(marksOf(listenTo({ notes: [67], start: 60 }, frames))).toEqual([
      'right',
    ]);
    expect(marksOf(listenTo({ notes: [64], start: 60 }, frames))).toEqual([
      'wrong',
    ]);
  });

  describe('with a melody', () => {
    const frames = sing(MELODY, 0.5, singer);

    test('passes, within 1.3 s of its end', () => {
      const heard = listenTo({ notes: MELODY }, frames);
      expect(heard.kind).toBe('marked');
      expect(marksOf(heard)).toEqual(MELODY.map(() => 'right'));
      expect(heard.seconds - 4.4).toBeLessThan(1.3);
    });

    test('has a wrong note named, and the others left right', () => {
      const notes = MELODY.with(4, 71);
      const heard = listenTo({ notes }, frames);
      expect(marksOf(heard)).toEqual(
        MELODY.map(() => 'right').with(4, 'wrong'),
      );
      expect(heard.notes[4].sung).toBe(69);
    });

    test.each([-5, -1, 2, 6])(
      'is found to have begun %i semitones away',
      shift => {
        const heard = listenTo(
          { notes: MELODY.map(note => note - shift) },
          frames,
        );
        expect(heard).toMatchObject({ kind: 'otherStart', shift });
        expect(heard.notes.map(note => note.sung)).toEqual(MELODY);
      },
    );

    test('is not taken for noise when it is another', () => {
      const notes = [60, 63, 58, 61, 56, 63, 60, 58];
      expect(listenTo({ notes }, frames).kind).toBe('otherMelody');
    });
  });
});
