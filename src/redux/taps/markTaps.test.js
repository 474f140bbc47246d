import { evenTaps, goodTaps, randomTaps } from '../../../testing/tappers.mjs';
import { drawOne, seededRandom } from '../base/random';
import { markTaps, silenceAfter } from './markTaps';

const QUARTER = [0];
const EIGHTHS = [0, 0.5];
const DOTTED = [0, 0.75];
const SIXTEENTHS = [0, 0.25, 0.5, 0.75];
const REST = [];
const RIVALS = [QUARTER, EIGHTHS, DOTTED, SIXTEENTHS, REST];

const rhythmOf = (patterns, beatMs = 1000) => ({
  onsets: [...patterns, QUARTER].flatMap((pattern, beat) =>
    pattern.map(onset => beat + onset),
  ),
  beats: patterns.length,
  beatMs,
  rivals: RIVALS,
});
const exactly = ({ onsets }, beatMs) => onsets.map(onset => onset * beatMs);
const wrongBeats = (rhythm, taps) =>
  markTaps(rhythm, taps).beats.flatMap((isRight, beat) =>
    isRight ? [] : [beat],
  );

const QUARTERS = rhythmOf([QUARTER, QUARTER, QUARTER, QUARTER]);
const MIXED = rhythmOf([QUARTER, EIGHTHS, QUARTER, EIGHTHS]);

describe('marking', () => {
  test.each([[[]], [[40]]])('%j is too little to mark', taps => {
    expect(markTaps(MIXED, taps)).toEqual({ kind: 'oneTap' });
  });

  test('an exact answer is right, whenever it starts', () => {
    const taps = exactly(MIXED, 1000).map(ms => ms + 1.7e12);
    expect(markTaps(MIXED, taps)).toEqual({
      kind: 'marked',
      beats: [true, true, true, true],
      taps: MIXED.onsets.map(at => ({ at, isExtra: false })),
      missed: [],
    });
  });

  test.each([
    [0, 0],
    [1.5, 1],
    [2, 2],
    [4, 3],
  ])('no tap for the note at %d costs beat %d', (onset, beat) => {
    const taps = exactly(MIXED, 1000).filter(ms => ms !== onset * 1000);
    expect(wrongBeats(MIXED, taps)).toEqual([beat]);
    expect(markTaps(MIXED, taps).missed).toEqual([onset]);
  });

  test.each([
    [-400, 0],
    [1500, 1],
    [1850, 1],
    [1900, 2],
    [4600, 3],
  ])('an extra tap at %d ms costs beat %d', (ms, beat) => {
    const taps = [...exactly(QUARTERS, 1000), ms].sort((a, b) => a - b);
    expect(wrongBeats(QUARTERS, taps)).toEqual([beat]);
    expect(markTaps(QUARTERS, taps).taps.filter(tap => tap.isExtra)).toEqual([
      { at: expect.closeTo(ms / 1000), isExtra: true },
    ]);
  });

  test.each([
    [1000, 145, []],
    [1000, 155, [1]],
    [500, 115, []],
    [500, 125, [1]],
  ])(
    'at a beat of %d ms, a gap %d ms too long costs %j',
    (beatMs, overMs, wrong) => {
      const rhythm = rhythmOf(Array(8).fill(QUARTER), beatMs);
      const taps = exactly(rhythm, beatMs).map((ms, place) =>
        place > 1 ? ms + overMs : ms,
      );
      expect(wrongBeats(rhythm, taps)).toEqual(wrong);
    },
  );

  test('a rest cut short costs each beat of its gap, and shows on one tap', () => {
    const rhythm = rhythmOf([DOTTED, QUARTER, REST, QUARTER, DOTTED]);
    const taps = [0, 750, 1000, 2600, 3600, 4350, 4600];
    expect(wrongBeats(rhythm, taps)).toEqual([1, 2]);
    expect(markTaps(rhythm, taps).taps.map(({ at }) => at)).toEqual([
      0, 0.75, 1, 2.6, 4, 4.75, 5,
    ]);
  });

  test('rests after the last tap are not right', () => {
    const rhythm = rhythmOf([EIGHTHS, QUARTER, REST, QUARTER]);
    expect(wrongBeats(rhythm, [0, 500, 1000])).toEqual([2, 3]);
  });

  test('nor are rests before the first', () => {
    const rhythm = rhythmOf([QUARTER, REST, EIGHTHS, QUARTER]);
    expect(wrongBeats(rhythm, [0, 500, 1000, 2000])).toEqual([0, 1]);
  });

  test('a beat within the slack is wrong if another pattern fits it clearly better', () => {
    const rhythm = rhythmOf([QUARTER, EIGHTHS, QUARTER, QUARTER], 460);
    const dotted = exactly(rhythmOf([QUARTER, DOTTED, QUARTER, QUARTER]), 460);
    expect(wrongBeats(rhythm, dotted)).toEqual([1]);
    expect(wrongBeats({ ...rhythm, rivals: [] }, dotted)).toEqual([]);
    expect(wrongBeats(rhythm, [0, 460, 760, 920, 1380, 1840])).toEqual([]);
  });
});

describe('speed', () => {
  test('even taps at another speed are right only for even notes', () => {
    const triplets = rhythmOf(Array(4).fill([0, 1 / 3, 2 / 3]));
    const nearlyEven = rhythmOf([EIGHTHS, SIXTEENTHS, EIGHTHS, SIXTEENTHS]);
    const taps = exactly(triplets, 310);
    expect(markTaps(triplets, taps).kind).toBe('tooFast');
    expect(markTaps(nearlyEven, taps).kind).toBe('marked');
  });

  test.each([750, 1340])('a beat of %d ms for 1000 is right', beatMs => {
    expect(wrongBeats(MIXED, exactly(MIXED, beatMs))).toEqual([]);
  });

  test.each([
    [250, 'tooFast'],
    [500, 'tooFast'],
    [1700, 'tooSlow'],
    [3000, 'tooSlow'],
  ])('a beat of %d ms for 1000 is %s', (beatMs, kind) => {
    expect(markTaps(MIXED, exactly(MIXED, beatMs))).toEqual({ kind });
  });

  test.each([400, 2000])(
    'another rhythm at a beat of %d ms is marked',
    beatMs => {
      const other = rhythmOf([EIGHTHS, QUARTER, EIGHTHS, QUARTER]);
      expect(markTaps(MIXED, exactly(other, beatMs)).beats).toContain(false);
    },
  );
});

describe('the silence that ends an answer', () => {
  const rhythm = rhythmOf([EIGHTHS, QUARTER, REST, QUARTER], 800);
  const right = exactly(rhythm, 800);

  test('is short once the whole rhythm is right', () => {
    expect(silenceAfter(rhythm, right)).toBe(600);
  });

  test.each([
    ['begun', right.slice(0, 1)],
    ['a tap short', right.slice(0, -1)],
    ['a tap over', [...right, 3600]],
    ['wrong', [0, 400, 800, 1200, 1600]],
  ])('is the longest gap and a beat and a half when it is %s', (_, taps) => {
    expect(silenceAfter(rhythm, taps)).toBe(2800);
  });
});

describe('over seeded rhythms', () => {
  /** Each is uneven, and starts on a note. */
  function answers(tap) {
    const random = seededRandom(7);
    return Array.from({ length: 200 }, () => {
      const rest = Array.from({ length: drawOne([2, 6], random) }, () =>
        drawOne(RIVALS, random),
      );
      const rhythm = rhythmOf([QUARTER, EIGHTHS, ...rest], 900);
      const taps = tap(rhythm, random);
      return { rhythm, taps, verdict: markTaps(rhythm, taps) };
    });
  }
  const shareOf = (list, isSo) => list.filter(isSo).length / list.length;
  const goodAt = beatMs =>
    answers(({ onsets }, random) => goodTaps(onsets, beatMs, random));

  test('a good tapper gets 97% of beats', () => {
    const beats = goodAt(900).flatMap(({ verdict }) => verdict.beats);
    expect(shareOf(beats, Boolean)).toBeGreaterThan(0.97);
  });

  test.each([
    [450, 'tooFast', 0.85],
    [1800, 'tooSlow', 0.97],
  ])(
    'a good tapper at a beat of %d ms for 900 is told %s',
    (beatMs, kind, least) => {
      expect(
        shareOf(goodAt(beatMs), ({ verdict }) => verdict.kind === kind),
      ).toBeGreaterThan(least);
    },
  );

  test.each([
    [
      'even',
      ({ onsets }, random) =>
        evenTaps(onsets.length, 80 + 1500 * random(), random),
    ],
    [
      'random',
      ({ onsets }, random) =>
        randomTaps(onsets.length, 300 + 12000 * random(), random),
    ],
  ])('%s taps, one for each note, are marked, and wrong', (_, tap) => {
    expect(
      shareOf(answers(tap), ({ verdict }) => verdict.beats?.includes(false)),
    ).toBeGreaterThan(0.98);
  });

  test('any taps give a mark for each beat, and account for each tap and note', () => {
    const marked = answers((_, random) =>
      randomTaps(
        2 + Math.floor(63 * random()),
        drawOne([0, 50, 5000, 20000, 1e7], random),
        random,
      ),
    );
    for (const { rhythm, taps, verdict } of marked) {
      expect(verdict.beats).toEqual(
        Array(rhythm.beats).fill(expect.any(Boolean)),
      );
      expect(verdict.taps.filter(({ at }) => Number.isFinite(at))).toHaveLength(
        taps.length,
      );
      expect(verdict.taps.filter(tap => !tap.isExtra)).toHaveLength(
        rhythm.onsets.length - verdict.missed.length,
      );
    }
  });
});
