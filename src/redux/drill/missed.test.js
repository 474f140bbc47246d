import { idsOfTrack } from '../catalogue/catalogue';
import { missedItems, retrySetup } from './missed';

/** Small letters are intervals, and capitals are chords. */
const IDS = Object.fromEntries([
  ...[...'abcdef'].map((letter, i) => [letter, idsOfTrack('interval')[i]]),
  ...[...'ABC'].map((letter, i) => [letter, idsOfTrack('chord')[i]]),
]);
const ids = letters => [...letters].map(letter => IDS[letter]);

const session = (letters, answers) => ({
  itemIds: ids(letters),
  modes: ['descending'],
  attempts: answers.map(ids).map(([itemId, answerId = null]) => ({
    itemId,
    answerId,
    correct: itemId === answerId,
  })),
});

test('misses are listed most first, and a skip is no confusion', () => {
  expect(missedItems(session('abc', ['aa', 'ab', 'bb', 'c', 'ca']))).toEqual([
    { itemId: IDS.c, asked: 2, missed: 2, takenFor: [IDS.a] },
    { itemId: IDS.a, asked: 2, missed: 1, takenFor: [IDS.b] },
  ]);
});

test.each([
  [
    'the missed sounds and the answers given',
    'abcdef',
    ['fb', 'de', 'aa'],
    'bdef',
  ],
  ['topped up to three', 'abcdef', ['e', 'bb'], 'abe'],
  ['or to all there are', 'ab', ['b'], 'ab'],
])('a retry holds %s', (_, itemIds, answers, expected) => {
  expect(retrySetup(session(itemIds, answers))).toEqual({
    kind: 'custom',
    lessonId: null,
    track: 'interval',
    itemIds: ids(expected),
    modes: ['descending'],
    roundsPlanned: 10,
  });
});

test('a retry of a mixed session leaves no sound alone in its track', () => {
  expect(retrySetup(session('abcABC', ['ab', 'ca', 'C']))).toMatchObject({
    track: 'mixed',
    itemIds: ids('abcAC'),
  });
});
