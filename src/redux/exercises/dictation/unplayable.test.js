import fc from 'fast-check';
import { chordsOf, numeralsIn } from '../../../../testing/passages';
import { fourPartFaults } from '../../../../testing/harmonyTeacher';
import { chordLinesOf, hasMelodyWith } from '../../../../testing/lineRules';
import { rightAnswers } from '../../../../testing/playOut';
import { unplayableIn } from '../../../../testing/unplayable';
import { getItem, idsOfTrack } from '../../catalogue/catalogue';
import { LESSONS } from '../../catalogue/lessons';
import { seededRandom } from '../../base/random';
import { ask } from '../exercises';
import { TONICS } from '../../music/keys';
import { isInStyle } from '../../music/lines/chordLine';
import { canVoice } from '../../music/voicing/voicer';

const SETTINGS = { range: 'mid', tempoBpm: 100 };
/** A generator draws once for each note or chord that it tries. */
const MOST_DRAWS = 5000;

const keys = fc.constantFrom(['major'], ['minor'], ['major', 'minor']);
const melodies = fc.record({
  itemIds: fc.oneof(
    fc.subarray(idsOfTrack('degree'), { minLength: 1, maxLength: 3 }),
    fc.subarray(idsOfTrack('degree'), { minLength: 2 }),
  ),
  keys,
  length: fc.integer({ min: 3, max: 12 }),
});
const length = fc.integer({ min: 4, max: 6 });
const chordLines = fc.oneof(
  fc.record({
    itemIds: fc.subarray(idsOfTrack('numeral'), { minLength: 2 }),
    keys,
    length,
    style: fc.constantFrom('pop', 'classical'),
  }),
  // Few of those are accepted, so these keep to the chords of one style and key.
  fc.constantFrom(...LESSONS.filter(each => each.style)).chain(lesson => {
    const {
      style,
      keys: [quality],
    } = lesson;
    const ids = idsOfTrack('numeral').filter(id =>
      isInStyle(getItem(id).abbrev, style, quality),
    );
    return fc.record({
      itemIds: fc.subarray(ids, { minLength: 2 }),
      keys: fc.constant(lesson.keys),
      length,
      style: fc.constant(lesson.style),
    });
  }),
);

const numeralsOf = line => line.map(id => getItem(id).abbrev);

/** By trying every line from every tonic. */
function chordsInNoLine(pool) {
  const byKey = pool.keys.map(key => chordLinesOf(pool, key));
  return pool.itemIds.filter(id =>
    byKey.some(lines => {
      const holding = lines.filter(line => line.includes(id, 1));
      return TONICS.some(
        tonic => !holding.some(line => canVoice(numeralsOf(line), tonic)),
      );
    }),
  );
}

function askWithinBudget(pool, itemId, rootMidi, next) {
  let draws = 0;
  const random = () => {
    if (++draws > MOST_DRAWS) {
      throw new Error('The search is too long');
    }
    return next();
  };
  return ask(
    { pool: { ...pool, exercise: 'dictation' }, itemId, mode: 'harmonic' },
    { settings: SETTINGS, random, rootMidi },
  );
}

/** Every choice of two degrees or more. */
const everySelection = () =>
  Array.from({ length: 2 ** 12 }, (_, bits) =>
    idsOfTrack('degree').filter((__, i) => Math.floor(bits / 2 ** i) % 2),
  ).filter(itemIds => itemIds.length > 1);

test('no degree is refused that release 0.3.2 could ask, in any selection', () => {
  const lost = everySelection().flatMap(itemIds =>
    [3, 4, 5, 6, 7, 8].flatMap(notes => {
      const pool = { itemIds, length: notes };
      return unplayableIn(pool)
        .filter(id => hasMelodyWith(pool, id))
        .map(id => `${id} in ${notes} of ${itemIds}`);
    }),
  );
  expect(lost).toEqual([]);
});

test('the degrees that are refused are just those that no other leads to', () => {
  fc.assert(
    fc.property(melodies, pool => {
      expect(unplayableIn(pool)).toEqual(
        pool.itemIds.filter(id => !hasMelodyWith({ ...pool, length: 3 }, id)),
      );
    }),
    { numRuns: 400 },
  );
});

test('the chords that are refused are just those that no line holds from some tonic', () => {
  fc.assert(
    fc.property(chordLines, pool => {
      expect(unplayableIn(pool)).toEqual(chordsInNoLine(pool));
    }),
    { numRuns: 300 },
  );
});

test.each([
  ['melodies', melodies],
  ['chord lines', chordLines],
])(
  'in %s, every sound that is not refused is asked after a short search, even if the random stream is stuck',
  (_, pools) => {
    const tonics = fc.constantFrom(...TONICS);
    const streams = fc.oneof(
      { arbitrary: fc.nat().map(seededRandom), weight: 3 },
      fc.constantFrom(0, 0.5, 1 - 2 ** -53).map(number => () => number),
    );
    fc.assert(
      fc.property(pools, tonics, streams, (pool, tonic, random) => {
        const refused = unplayableIn(pool);
        const isAsked = (id, key) => {
          const inKey = { ...pool, keys: [key] };
          const question = askWithinBudget(inKey, id, tonic, random);
          const labels = numeralsIn(question.passage);
          const chords = chordsOf(question.passage);
          return (
            rightAnswers(question).includes(id) &&
            labels.length === pool.length &&
            !(pool.style && fourPartFaults(labels, chords, tonic).length)
          );
        };
        const accepted = pool.itemIds.filter(id => !refused.includes(id));
        expect(
          accepted.filter(id => pool.keys.some(key => !isAsked(id, key))),
        ).toEqual([]);
      }),
      { numRuns: 200 },
    );
  },
);

test.each([
  ['a tritone', ['deg-1', 'deg-s4'], { length: 3 }, ['deg-1', 'deg-s4']],
  ['le and ti', ['deg-b6', 'deg-7'], { length: 3 }, ['deg-b6', 'deg-7']],
  [
    'a degree outside the range',
    idsOfTrack('degree').slice(0, 9),
    { length: 8, range: [0, 7] },
    ['deg-b6'],
  ],
  [
    'a chord of another style',
    ['num-1', 'num-4', 'num-5', 'num-5-7'],
    { length: 6, style: 'pop' },
    ['num-5-7'],
  ],
  [
    'a line that ends on no cadence',
    ['num-1', 'num-6m', 'num-1-inv1'],
    { length: 5, style: 'classical' },
    ['num-1', 'num-6m', 'num-1-inv1'],
  ],
])('%s is refused, and asking ends at once', (_, itemIds, options, refused) => {
  const pool = { itemIds, ...options };
  expect(unplayableIn(pool)).toEqual(refused);
  expect(() => askWithinBudget(pool, refused[0], 66, seededRandom(1))).toThrow(
    'No line',
  );
});

test('no lesson is refused', () => {
  expect(
    LESSONS.filter(each => each.exercise === 'dictation').flatMap(unplayableIn),
  ).toEqual([]);
});
