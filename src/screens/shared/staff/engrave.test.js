import fc from 'fast-check';
import { Note } from 'tonal';
import { misreadingsOf, readStaff } from '../../../../testing/readStaff';
import { seededRandom } from '../../../redux/base/random';
import { taskOf } from '../../../redux/catalogue/areas';
import { ITEMS, traitsOf } from '../../../redux/catalogue/catalogue';
import { LESSONS } from '../../../redux/catalogue/lessons';
import { SONGBOOK } from '../../../redux/catalogue/songbook';
import { TRACKS } from '../../../redux/catalogue/tracks';
import { ask, exampleOf } from '../../../redux/exercises/exercises';
import {
  phraseIn,
  songPassage,
} from '../../../redux/exercises/tune/songPassage';
import { TONICS, keyOn } from '../../../redux/music/keys';
import { HIGHEST_MIDI } from '../../../redux/music/notes';
import { METRES } from '../../../redux/music/passage';

const SETTINGS = { range: 'mid', tempoBpm: 100 };
/** Of the low, middle and high ranges. */
const ROOTS = Array.from({ length: 27 }, (_, i) => 43 + i);

const noteOf = name => ({
  midi: Note.midi(name),
  fifths: Note.get(name).coord[0],
});

/** `passageOf('C4+E4:12 :6')` is a quarter-note third and an eighth rest. */
const passageOf = (text, rest) => ({
  bpm: 100,
  events: text.split(' ').map(word => {
    const [names, ticks = 12] = word.split(':');
    return {
      notes: names.split('+').filter(Boolean).map(noteOf),
      ticks: Number(ticks),
    };
  }),
  ...rest,
});

const faultsOfAll = passages =>
  passages.flatMap(passage => misreadingsOf(passage)).slice(0, 5);

test.each(TRACKS)('every %s reads back from every root', track => {
  const passages = ITEMS.filter(item => item.track === track).flatMap(
    ({ id, semitones, numerals }) => {
      const { modes } = traitsOf(id);
      const roots =
        taskOf({ track }).exercise === 'name' && !numerals
          ? ROOTS.filter(root => root + semitones.at(-1) <= HIGHEST_MIDI)
          : TONICS;
      return modes.flatMap(mode =>
        roots.map(
          rootMidi =>
            exampleOf({ itemId: id, mode, rootMidi }, SETTINGS).passage,
        ),
      );
    },
  );
  expect(passages.length).toBeGreaterThanOrEqual(12);
  expect(faultsOfAll(passages)).toEqual([]);
});

test('what every lesson asks reads back', () => {
  const random = seededRandom(1);
  const passages = LESSONS.flatMap(pool =>
    pool.itemIds.map(
      itemId =>
        ask(
          { pool, itemId, mode: pool.modes.at(-1) },
          { settings: SETTINGS, random },
        ).passage,
    ),
  );
  expect(faultsOfAll(passages)).toEqual([]);
});

test.each(TONICS)(
  'every tune and phrase of the songbook reads back on %i',
  tonic => {
    const passages = SONGBOOK.flatMap(song => {
      const whole = songPassage(song, keyOn(tonic, song.key), 100);
      return [whole, phraseIn(whole, song, 0), phraseIn(whole, song, 1)];
    });
    expect(passages).toHaveLength(315);
    expect(faultsOfAll(passages)).toEqual([]);
  },
);

const anyNote = fc
  .tuple(
    fc.constantFrom(...'CDEFGAB'),
    fc.constantFrom('', '', '#', 'b', '##', 'bb'),
    fc.constantFrom(3, 4, 5),
  )
  .map(parts => noteOf(parts.join('')));

test('any line reads back in any key, metre and width, with its ties, rests and pickup', () => {
  const anyLine = fc.record({
    key: fc
      .tuple(fc.constantFrom(...TONICS), fc.constantFrom('major', 'minor'))
      .map(([tonic, quality]) => keyOn(tonic, quality)),
    metre: fc.constantFrom(...Object.keys(METRES)),
    pickup: fc.constantFrom(0, 3, 6, 12, 18),
    events: fc.array(
      fc.record({
        notes: fc.oneof(
          { weight: 5, arbitrary: fc.tuple(anyNote) },
          fc.constant([]),
        ),
        ticks: fc.constantFrom(3, 6, 6, 9, 12, 12, 18, 24, 30, 36, 48),
      }),
      { minLength: 1, maxLength: 16, size: 'max' },
    ),
  });
  // Under large text the smallest phone has the room of 180 dp.
  fc.assert(
    fc.property(anyLine, fc.integer({ min: 180, max: 454 }), (line, width) => {
      expect(misreadingsOf(line, width)).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

test.each([
  ['4/4', '12|6 6|-12|24|3 3 3 3|6 3 3|18 6|6 12 6|-6 6|9 3|3 9|4 4 4|8 4'],
  ['6/8', '18|6 6 6|12 6|-18|6 12|9 3 6|6 3 3 6'],
])('any rhythm in %s reads back from one line', (metre, patterns) => {
  const anyPatterns = fc.array(fc.constantFrom(...patterns.split('|')), {
    minLength: 1,
  });
  fc.assert(
    fc.property(anyPatterns, chosen => {
      const text = chosen
        .join(' ')
        .replace(
          /(-?)(\d+)/g,
          (_, rest, ticks) => `${rest ? '' : 'F#5'}:${ticks}`,
        );
      const rhythm = passageOf(text, { metre, isUnpitched: true });
      expect(misreadingsOf(rhythm)).toEqual([]);
    }),
  );
});

test.each([
  ['C4 G4', ['B4']],
  ['A3 C4', ['D3']],
  ['G2 G3 G4', ['D3']],
  ['B3 D4', ['B4']],
  ['C4+E4+G4+Bb4', ['B4']],
])('%s takes the clef with the fewest ledger lines', (text, clefs) => {
  expect(readStaff(passageOf(text))).toMatchObject({
    clefs,
    signature: 0,
    bars: [expect.any(Number)],
  });
});

test.each([
  [62, 'major', 2],
  [62, 'minor', -1],
  [63, 'major', -3],
  [66, 'minor', 3],
])(
  'four parts on %i in %s take a grand staff and the signature, with or without bars',
  (tonic, quality, signature) => {
    const key = keyOn(tonic, quality);
    const chords = passageOf(
      'D3+A3+F#4+D5:24 G2+G4+G4+Bb4:36 :12 C3+Bb3+C4+E4:6 F3+A3+C4+F4:6',
      { key },
    );
    expect(readStaff(chords)).toMatchObject({ clefs: ['B4', 'D3'], signature });
    expect(faultsOfAll([chords, { ...chords, metre: '4/4' }])).toEqual([]);
  },
);

test('a sign is written again after a bar line, even when a tie crossed it', () => {
  const tied = passageOf('C4:12 F#4:24 F#4:12 F4:12 F4:12', { metre: '2/4' });
  expect(readStaff(tied)).toMatchObject({
    bars: [24, 24, 24],
    events: [
      { notes: ['C4'], ticks: 12 },
      { notes: ['F#4'], ticks: 24 },
      { notes: ['F#4'], ticks: 12 },
      { notes: ['F4'], ticks: 12 },
      { notes: ['F4'], ticks: 12 },
    ],
  });
});

test('a staff shrinks before it takes another line, and a bar too wide for one is broken', () => {
  const sizeOf = (count, ticks) =>
    readStaff(
      passageOf(Array(count).fill(`A4:${ticks}`).join(' '), {
        metre: '4/4',
        key: keyOn(66, 'major'),
      }),
    );
  expect(sizeOf(4, 12)).toMatchObject({ lines: 1, staffSpace: 8 });
  expect(sizeOf(10, 12)).toMatchObject({ lines: 1, staffSpace: 6 });
  expect(sizeOf(16, 3)).toMatchObject({ lines: 2, bars: [48] });
});
