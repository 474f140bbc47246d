import { missedSounds, pairIn } from './missed';

const modes = ['ascending', 'descending', 'harmonic'];
const [UP, DOWN, TOGETHER] = modes;
const named = { exercise: 'name', itemIds: ['a', 'b', 'c'], modes };
const lined = { ...named, exercise: 'dictation', length: 2 };

/** Each part is its sound and then its answer, with none for a skip. */
const runOf = (...rounds) => ({
  asked: rounds.map(([pool, mode, [itemId]]) => ({ pool, mode, itemId })),
  session: {
    attempts: rounds.flatMap(([{ exercise }, , ...parts], round) =>
      parts.map(([itemId, answerId = null]) => ({
        round,
        exercise,
        itemId,
        answerId,
        correct: itemId === answerId,
      })),
    ),
  },
});

const run = runOf(
  [lined, UP, 'aa', 'cb'],
  [named, UP, 'cb'],
  [named, DOWN, 'cb'],
  [named, DOWN, 'cb'],
  [named, TOGETHER, 'c'],
  [named, UP, 'ab'],
  [named, TOGETHER, 'ba'],
  [named, UP, 'ab'],
  [named, UP, 'ba'],
  [named, UP, 'aa'],
);

test('a confusion keeps its own exercise, and the direction where it happened most', () => {
  const missed = missedSounds(run);
  expect(missed.map(one => [one.key, one.missed, one.asked])).toEqual([
    ['name c', 4, 4],
    ['name a', 2, 3],
    ['name b', 2, 2],
    ['dictation c', 1, 1],
  ]);
  expect([missed[0].confusions, missed[3].confusions]).toEqual([
    [
      {
        target: { pool: named, itemId: 'c', mode: DOWN },
        answerId: 'b',
        times: 3,
      },
    ],
    [
      {
        target: { pool: lined, itemId: 'c', mode: UP },
        answerId: 'b',
        times: 1,
      },
    ],
  ]);
});

test('a pair counts both ways round, and keeps the directions where it was confused', () => {
  expect(pairIn(run)).toEqual({
    cost: 4,
    isWhole: false,
    mode: UP,
    pool: { exercise: 'name', itemIds: ['a', 'b'], modes: [UP, TOGETHER] },
  });
});

test.each([
  ['skips', named, ['a', 'a', 'a']],
  ['two mistakes', named, ['ab', 'ba', 'ac']],
  ['a line', lined, ['ab', 'ab', 'ab']],
])('no pair comes of %s', (_, pool, parts) => {
  expect(pairIn(runOf(...parts.map(part => [pool, UP, part])))).toBeNull();
});
