import fc from 'fast-check';
import { ITEMS, MODES, TRACK_MODES, idsOfTrack } from '../catalogue/catalogue';
import { guessPrompt, pitchesOf } from './notes';

test('a guess starts on the first note of the prompt, spans its own interval, and stays in range', () => {
  const item = fc.constantFrom(...ITEMS.slice(0, 12));
  fc.assert(
    fc.property(
      item,
      item,
      fc.constantFrom(...MODES),
      fc.integer({ min: 43, max: 69 }),
      (asked, guessed, mode, rootMidi) => {
        const prompt = { itemId: asked.id, mode, rootMidi };
        const [first, second] = pitchesOf(guessPrompt(prompt, guessed.id));
        expect(first).toBe(pitchesOf(prompt)[0]);
        expect(second - first).toBe(
          (mode === 'descending' ? -1 : 1) * guessed.semitones[1],
        );
        expect(second).toBeGreaterThanOrEqual(32);
        expect(second).toBeLessThanOrEqual(84);
      },
    ),
  );
});

test.each(['chord', 'scale', 'progression'])(
  'a guessed %s keeps the root and the mode',
  track => {
    const [itemId, guessId] = idsOfTrack(track).slice(-2);
    for (const mode of TRACK_MODES[track]) {
      const guess = guessPrompt({ itemId, mode, rootMidi: 69 }, guessId);
      expect(guess).toEqual({ itemId: guessId, mode, rootMidi: 69 });
      expect(Math.max(...pitchesOf(guess))).toBeLessThanOrEqual(84);
    }
  },
);
