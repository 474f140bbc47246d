import fc from 'fast-check';
import {
  barsIn,
  basicFaults,
  melodyFaults,
  movesOf,
} from '../../../../testing/melodyTeacher';
import { seededRandom } from '../../base/random';
import { drawMelody, reachableDegrees } from './melody';

const TWELVE = '1 ♭2 2 ♭3 3 4 ♯4 5 ♭6 6 ♭7 7'.split(' ');
const RANGE = [-5, 12];
const keyOf = (quality, degrees, range = RANGE) => ({
  quality,
  degrees: degrees.split(' '),
  range,
});
const MAJOR = keyOf('major', '1 2 3 4 5 6 7');
const MINOR = keyOf('minor', '1 2 ♭3 4 5 ♭6 ♭7');
const HARMONIC_MINOR = keyOf('minor', '1 2 ♭3 4 5 ♭6 7');
const WHOLE_KEYS = [MAJOR, MINOR, HARMONIC_MINOR];
const LENGTHS = [3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

const materialOf = brief => ({
  ...brief,
  tones: brief.degrees.map(degree => TWELVE.indexOf(degree)),
});

function draw(brief, random) {
  const { metre, notes } = drawMelody(brief, random);
  return {
    metre,
    degrees: notes.map(note => note.degree),
    heights: notes.map(note => note.height),
    ticks: notes.map(note => note.ticks),
  };
}

/** With each degree as the target in turn. */
function drawMany(brief, count) {
  const random = seededRandom(2);
  return Array.from({ length: count }, (_, i) =>
    draw({ ...brief, target: brief.degrees[i % brief.degrees.length] }, random),
  );
}

const faultsIn = (melodies, brief) => [
  ...new Set(melodies.flatMap(each => melodyFaults(each, materialOf(brief)))),
];
const percentOf = (values, isSo) =>
  (100 * values.filter(isSo).length) / values.length;
const distinct = values => [...new Set(values.map(String))].sort();

describe('the checker', () => {
  const faultsOf = (heights, ticks = [12, 12, 12, 12, 12, 12, 24]) =>
    melodyFaults({ heights, ticks, metre: '4/4' }, materialOf(MAJOR));

  test('passes a plain phrase', () => {
    expect(faultsOf([0, 2, 4, 5, 4, 2, 0])).toEqual([]);
  });

  test.each([
    ['follows chords', [0, 2, 4, 5, 9, 2, 0]],
    ['starts on the tonic triad', [2, 2, 4, 5, 7, 2, 0]],
    ['one high point', [7, 5, 4, 5, 7, 2, 0]],
    ['leaps turn back', [0, 7, 9, 7, 4, 2, 0]],
    ['ti leads', [0, -1, 2, 4, 5, 2, 0]],
    ['a closing move', [0, 2, 4, 5, 7, 5, 0]],
    ['no A–B–A–B', [0, 2, 0, 2, 4, 5, 4]],
    ['bars of known cells', [0, 2, 4, 5, 4, 0], [12, 24, 12, 12, 12, 24]],
    [
      'a long last note on a strong beat',
      [0, 2, 4, 2, 0],
      [24, 24, 24, 12, 12],
    ],
  ])('misses no breach of “%s”', (rule, heights, ticks = undefined) => {
    expect(faultsOf(heights, ticks)).toContain(rule);
  });
});

test.each(LENGTHS.slice(1))(
  'in a whole key, %i notes keep every rule',
  length => {
    for (const key of WHOLE_KEYS) {
      const melodies = drawMany({ ...key, length }, 140);
      expect(faultsIn(melodies, key)).toEqual([]);
      expect(distinct(melodies.map(each => each.ticks.length))).toEqual([
        `${length}`,
      ]);
    }
  },
);

test.each(['major', 'minor'])(
  'all twelve degrees keep every rule in %s',
  quality => {
    const brief = { quality, degrees: TWELVE, range: RANGE, length: 8 };
    expect(faultsIn(drawMany(brief, 240), brief)).toEqual([]);
  },
);

test.each([2, 4])('%i bars can be asked for in place of a length', bars => {
  for (const key of [MINOR, keyOf('major', '1 2 3 4 5', [0, 7])]) {
    const melodies = drawMany({ ...key, bars }, 200);
    const counts = melodies.map(each => each.ticks.length);
    expect(faultsIn(melodies, key)).toEqual([]);
    expect(distinct(melodies.map(each => barsIn(each).length))).toEqual([
      `${bars}`,
    ]);
    expect(Math.min(...counts)).toBeGreaterThanOrEqual(4);
    expect(Math.max(...counts)).toBeLessThanOrEqual(12);
  }
});

test.each(LENGTHS)('%i notes have the metres of their length', length => {
  const melodies = drawMany({ ...MAJOR, length }, 100);
  expect(distinct(melodies.map(each => each.metre))).toEqual(
    length <= 4 ? ['4/4'] : ['3/4', '4/4', '6/8'],
  );
  expect(Math.min(...melodies.flatMap(each => each.ticks))).toBe(
    length <= 4 ? 12 : 6,
  );
});

test('six notes or more move and end as folk songs do', () => {
  const melodies = LENGTHS.filter(length => length >= 6).flatMap(length =>
    [MAJOR, MINOR].flatMap(key => drawMany({ ...key, length }, 350)),
  );
  const moves = melodies.flatMap(({ heights, degrees }) =>
    movesOf(heights).map((by, i) => ({ by, from: degrees[i] })),
  );
  const sizes = moves.map(({ by }) => Math.abs(by)).filter(Boolean);
  const from = degree => moves.filter(move => move.from === degree);
  const figures = [
    ['steps', 60, 70, percentOf(sizes, size => size <= 2)],
    ['thirds', 16, 26, percentOf(sizes, size => size === 3 || size === 4)],
    ['leaps', 9, 19, percentOf(sizes, size => size >= 5)],
    ['repeats', 8, 15, percentOf(moves, ({ by }) => by === 0)],
    [
      'ends on do',
      45,
      55,
      percentOf(melodies, each => each.degrees.at(-1) === '1'),
    ],
    ['ti to do', 55, 100, percentOf(from('7'), ({ by }) => by === 1)],
    [
      'fa down a step',
      45,
      100,
      percentOf(from('4'), ({ by }) => by === -1 || by === -2),
    ],
  ];
  expect(
    figures.filter(([, least, most, ours]) => !(ours >= least && ours <= most)),
  ).toEqual([]);
});

test('a bar that copies the first one’s rhythm tends to copy its moves', () => {
  const melodies = drawMany({ ...MAJOR, bars: 4 }, 700);
  const likeness = melodies.flatMap(melody => {
    const bars = barsIn(melody);
    const copy = `${bars[2]}` === `${bars[0]}` ? 2 : 1;
    const lag = bars.slice(0, copy).flat().length;
    const ways = movesOf(melody.heights).map(Math.sign);
    return bars[0].slice(1).map((_, i) => ways[i] === ways[i + lag]);
  });
  expect(percentOf(likeness, Boolean)).toBeGreaterThan(50);
});

test.each([
  ['1 2 3', 6, 500],
  ['1 2 3 5', 6, 500],
  ['1 2 3 4 5 6 7', 6, 500],
  ['1 2 3 5', 3, 20],
])('%s, in %i notes, make %i melodies or more', (degrees, length, least) => {
  const brief = { ...keyOf('major', degrees), length };
  const melodies = drawMany(brief, 3 * least).map(
    ({ heights, ticks }) => `${heights} ${length > 3 && ticks}`,
  );
  expect(distinct(melodies).length).toBeGreaterThanOrEqual(least);
});

describe('degrees that cannot keep every rule', () => {
  const briefs = fc
    .tuple(
      fc.record({
        quality: fc.constantFrom('major', 'minor'),
        degrees: fc.oneof(
          fc.subarray(TWELVE, { minLength: 2, maxLength: 4 }),
          fc.subarray(TWELVE, { minLength: 2 }),
        ),
        range: fc.constantFrom(RANGE, [0, 7], [-3, 9]),
      }),
      fc.constantFrom(
        ...LENGTHS.map(length => ({ length })),
        { bars: 2 },
        { bars: 4 },
      ),
    )
    .map(([material, size]) => ({ ...material, ...size }));

  /** Gives the same few numbers over and over. */
  const stuckStreams = fc
    .array(fc.constantFrom(0, 0.25, 0.5, 0.75, 1 - 2 ** -53), {
      minLength: 1,
      maxLength: 3,
    })
    .map(numbers => {
      let draws = 0;
      return () => numbers[draws++ % numbers.length];
    });

  test.each([
    ['a fair stream', fc.nat().map(seededRandom)],
    ['a stuck one', stuckStreams],
  ])('give a melody for every reachable target, from %s', (_, streams) => {
    fc.assert(
      fc.property(briefs, streams, (brief, random) => {
        for (const target of reachableDegrees(brief)) {
          const melody = draw({ ...brief, target }, random);
          expect(basicFaults(melody, materialOf(brief))).toEqual([]);
          expect(melody.degrees).toContain(target);
          expect(brief.bars ? barsIn(melody) : melody.ticks).toHaveLength(
            brief.bars ?? brief.length,
          );
        }
      }),
      { numRuns: 120 },
    );
  });

  test.each([
    [
      'its shape',
      '1 2 3',
      10,
      '1',
      ['enough pitches', 'one high point', 'two leaps at most'],
    ],
    [
      'where a chromatic note leads',
      '1 2 3 5 ♭7',
      8,
      '♭7',
      [
        'chromatic notes resolve',
        'enough pitches',
        'one high point',
        'two leaps at most',
      ],
    ],
  ])(
    'seldom give up more than %s, if that is enough',
    (_, degrees, length, target, mayBreak) => {
      const brief = { ...keyOf('major', degrees), length, target };
      const random = seededRandom(5);
      const faults = Array.from({ length: 100 }, () =>
        melodyFaults(draw(brief, random), materialOf(brief)),
      );
      const isEnough = names =>
        names.includes(mayBreak[0]) &&
        names.every(name => mayBreak.includes(name));
      expect(percentOf(faults, isEnough)).toBeGreaterThan(90);
    },
  );

  test.each([
    ['1 2', 3],
    ['1 5', 3],
    ['1 ♭2', 6],
    ['1 2 4', 4],
    ['1 ♭7 7', 6],
    ['1 3 6 ♭7', 4],
  ])(
    '%s, in %i notes, do not keep making the same melody',
    (degrees, length) => {
      const melodies = drawMany(
        { ...keyOf('major', degrees), length },
        120,
      ).map(each => `${each.degrees}`);
      const shares = distinct(melodies).map(melody =>
        percentOf(melodies, each => each === melody),
      );
      expect(Math.max(...shares)).toBeLessThan(40);
    },
  );
});
