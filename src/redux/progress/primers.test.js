import fc from 'fast-check';
import OLD_UNITS from '../../../testing/units-0.3.1.json';
import { LESSONS, findLesson } from '../catalogue/lessons';
import { clearedLessons, latestCleared } from './cleared';
import { lessonPath, nextLesson } from './path';

const idOf = number => `lesson-${String(number).padStart(2, '0')}`;
const numberOf = lesson => lesson && Number(lesson.id.slice(-2));

/** Passed in this order, a minute apart. */
const passing = ids =>
  Object.fromEntries(
    ids.map((id, minute) => {
      const at = new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString();
      return [id, { bestAccuracy: 0.9, passedAt: at, updatedAt: at }];
    }),
  );

const nextAfter = ids => nextLesson(lessonPath(passing(ids)), () => false);

describe('against the path of 0.3.1', () => {
  const follows = Object.fromEntries(
    OLD_UNITS.flatMap(({ lessonIds, after }) =>
      lessonIds.map((id, place) => [id, lessonIds[place - 1] ?? after]),
    ),
  );
  const oldIds = Object.keys(follows);
  const chainOf = id => (id ? [id, ...chainOf(follows[id])] : []);

  function expectAsBefore(passed) {
    const cleared = passed.flatMap(chainOf);
    const stateOf = id =>
      passed.includes(id)
        ? 'passed'
        : !follows[id] || cleared.includes(follows[id])
          ? 'available'
          : 'locked';
    expect(
      lessonPath(passing(passed))
        .filter(({ lesson }) => lesson.id in follows)
        .map(({ lesson, state }) => [lesson.id, state]),
    ).toEqual(oldIds.map(id => [id, stateOf(id)]));
    // Daily practice and weak spots draw on these.
    expect(clearedLessons(passing(passed)).map(({ id }) => id)).toEqual(
      oldIds.filter(id => cleared.includes(id)),
    );
  }

  test('each pass opens what it did, in turn or by Skip ahead', () => {
    expect(oldIds).toHaveLength(80);
    oldIds.forEach((id, place) => {
      expectAsBefore([id]);
      expectAsBefore(oldIds.slice(0, place));
    });
  });

  test('so does any set of passes', () => {
    expect.hasAssertions();
    fc.assert(fc.property(fc.shuffledSubarray(oldIds), expectAsBefore));
  });

  test('whoever had passed it all goes on with the first new unit', () => {
    expect(nextAfter(oldIds).title).toBe('Beats, halves of beats and rests');
  });
});

test('a primer has two sounds of the lesson that it leads to, in its directions, and opens with it', () => {
  const primers = LESSONS.filter(lesson => lesson.leadsTo);
  expect(primers.map(numberOf)).toEqual([81, 82, 83, 84]);
  for (const { itemIds, modes, follows, unit, leadsTo } of primers) {
    expect(itemIds).toHaveLength(2);
    expect(findLesson(leadsTo)).toMatchObject({
      itemIds: expect.arrayContaining(itemIds),
      ...{ modes, follows, unit },
    });
  }
});

test.each([
  [[1], 81],
  [[1, 81], 82],
  [[1, 82], 81],
  [[1, 81, 82], 2],
  [[1, 2], 3],
  [[3, 30], 83],
  [[3, 83], 14],
  [[3, 14], 15],
  [[3, 84], 18],
])('after lessons %j comes lesson %i', (passed, next) => {
  expect(numberOf(nextAfter(passed.map(idOf)))).toBe(next);
});

test('a primer’s sounds are open from its pass, and later as part of its lesson', () => {
  const openAfter = (...numbers) =>
    clearedLessons(passing(numbers.map(idOf))).map(numberOf);
  expect(openAfter(1, 81)).toEqual([1, 81]);
  expect(openAfter(1, 81, 2)).toEqual([1, 2]);
});

test('a skipped lesson was cleared when it was skipped, and not when later passed', () => {
  expect(latestCleared(passing([2, 31, 4, 1].map(idOf))).map(numberOf)).toEqual(
    [4, 31, 3, 2, 82, 81, 1],
  );
});
