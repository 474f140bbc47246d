import { CHEATS, shareOfMelodiesPassed } from '../../../testing/cheats.mjs';
import { framesOf, held, isPassed, listenTo } from '../../../testing/takes.mjs';
import { hum, joined, mixed, silence, sung } from '../../../testing/voices.mjs';
import { TIMBRES, renderNote } from '../playback/synthesis/renderNote';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
const NOTE = { notes: [64] };
const TUNE = { notes: [60, 62, 64] };
const sing = ({ notes }, seconds = 0.8) =>
  sung(notes.map(midi => ({ midi, seconds })));

test.each(Object.keys(CHEATS))('%s passes no melody', name => {
  expect(shareOfMelodiesPassed(CHEATS[name], 4, 15)).toBe(0);
});

test.each([
  ['silence', 'silence'],
  ['noise', 'silence'],
  ['hum', 'noise'],
  ['speech', 'noise'],
  ['siren', 'noise'],
])('%s is heard as %s, and never marked', (name, kind) => {
  for (const { frames, before } of SEEDS.map(CHEATS[name])) {
    expect(listenTo(NOTE, frames, before).kind).toBe(kind);
    expect(listenTo(TUNE, frames, before).kind).toBe(kind);
  }
});

describe("the app's own sound", () => {
  /** What is left of a note as listening starts. Its rate is 44.1 kHz, so it is heard sharp. */
  const tailOf = (timbre, seconds) =>
    renderNote(timbre, 62.53, 1).slice(-48000 * seconds);

  test.each(TIMBRES)('on the %s is silence, however late', timbre => {
    for (const seconds of [0.05, 0.1, 0.4, 0.8]) {
      const frames = framesOf(tailOf(timbre, seconds));
      for (const aim of [NOTE, TUNE]) {
        const { kind, take } = listenTo(aim, frames);
        expect(kind).toBe('silence');
        expect(take.frames.filter(Boolean)).toEqual([]);
      }
    }
  });

  test('leaves the singer who follows it their whole time', () => {
    const frames = framesOf(joined(sing(NOTE, 0.5), silence(4), sing(TUNE)));
    const heard = listenTo(TUNE, frames);
    expect(isPassed(heard)).toBe(true);
    expect(heard.steps).toHaveLength(3);
  });

  test('is not marked when it spans two notes', () => {
    const frames = [...held(62, 0.2), ...held(64, 0.5)];
    expect(listenTo(NOTE, frames).kind).toBe('silence');
  });

  test('is left out when the singer joins in before it ends', () => {
    const frames = [67, ...TUNE.notes].flatMap(pitch => held(pitch, 0.4));
    expect(listenTo(TUNE, frames).steps.map(({ pitch }) => pitch)).toEqual(
      TUNE.notes,
    );
  });

  test('is told from an eager singer, who lasts another second', () => {
    expect(isPassed(listenTo(NOTE, held(64, 1.05)))).toBe(true);
    expect(listenTo(NOTE, held(64, 0.95)).kind).toBe('silence');
    expect(isPassed(listenTo(NOTE, [...held(0, 0.1), ...held(64, 0.5)]))).toBe(
      true,
    );
  });
});

describe('a pitch from before the question', () => {
  test.each([100, 120, 165])(
    'at %i Hz does not hinder a singer, nor delay the result',
    hz => {
      const before = framesOf(hum(0.4, { hz, seed: 2 }));
      for (const aim of [NOTE, TUNE]) {
        const frames = framesOf(
          mixed(hum(6, { hz }), joined(silence(1), sing(aim))),
        );
        const heard = listenTo(aim, frames, before);
        expect(isPassed(heard)).toBe(true);
        expect(heard.steps).toHaveLength(aim.notes.length);
        expect(heard.seconds - 1 - 0.8 * aim.notes.length).toBeLessThan(1.3);
      }
    },
  );

  test('is not marked when something hides it at first', () => {
    const frames = [...held(0, 0.5), ...held(52, 20)];
    expect(listenTo(NOTE, frames, held(52, 0.3)).kind).toBe('noise');
    expect(listenTo(TUNE, frames, held(52, 0.3)).kind).toBe('noise');
  });

  test('is not marked when it is faint, and comes and goes', () => {
    for (const seed of SEEDS) {
      const frames = framesOf(hum(9, { level: 0.00305, hz: 100 + seed, seed }));
      expect(
        listenTo(NOTE, frames.slice(15), frames.slice(0, 15)).notes,
      ).toEqual([]);
    }
  });

  test.each([0.8, 3])(
    'may be sung for %d s by a learner who hummed it and stopped',
    seconds => {
      const before = framesOf(sing(NOTE, 0.4));
      const heard = listenTo(
        NOTE,
        framesOf(joined(silence(0.3), sing(NOTE, seconds))),
        before,
      );
      expect(isPassed(heard)).toBe(true);
      expect(heard.seconds - 0.3 - seconds).toBeLessThan(1.3);
    },
  );
});
