import { missedItems, retrySetup } from './missed';

const session = (itemIds, answers) => ({
  track: 'interval',
  itemIds: [...itemIds],
  modes: ['descending'],
  attempts: answers.map(([itemId, answerId = null]) => ({
    itemId,
    answerId,
    correct: itemId === answerId,
  })),
});

test('misses are listed most first, and a skip is no confusion', () => {
  expect(missedItems(session('abc', ['aa', 'ab', 'bb', 'c', 'ca']))).toEqual([
    { itemId: 'c', asked: 2, missed: 2, takenFor: ['a'] },
    { itemId: 'a', asked: 2, missed: 1, takenFor: ['b'] },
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
    itemIds: [...expected],
    modes: ['descending'],
    roundsPlanned: 10,
  });
});
