import fc from 'fast-check';
import { MODES } from '../catalogue/tracks';
import { countOn } from './calendar';
import { lessonPath } from './path';
import { noProgress, tallyAttempt, tallyLesson } from './tally';

const attempts = fc.array(
  fc
    .record({
      exercise: fc.constantFrom('name', 'other'),
      itemId: fc.constantFrom('a', 'b'),
      answerId: fc.constantFrom('a', 'b', null),
      mode: fc.constantFrom(...MODES),
      date: fc.constantFrom('2027-01-04', '2027-01-05'),
    })
    .map(attempt => ({
      ...attempt,
      correct: attempt.answerId === attempt.itemId,
    })),
  { minLength: 60, maxLength: 250, size: 'max' },
);

function countBy(list, field) {
  const keys = [...new Set(list.map(attempt => attempt[field]))];
  return Object.fromEntries(
    keys.map(key => {
      const group = list.filter(attempt => attempt[field] === key);
      return [
        key,
        {
          answered: group.length,
          correct: group.filter(attempt => attempt.correct).length,
        },
      ];
    }),
  );
}

test('the tallies equal a plain recount', () => {
  fc.assert(
    fc.property(attempts, history => {
      const progress = noProgress();
      history.forEach(attempt => tallyAttempt(progress, attempt));
      const ofA = history.filter(
        attempt => attempt.exercise === 'name' && attempt.itemId === 'a',
      );
      const takenForB = ofA.filter(attempt => attempt.answerId === 'b').length;
      for (const [date, count] of Object.entries(countBy(history, 'date'))) {
        expect(countOn(progress.calendar, date)).toEqual(count);
      }
      expect(progress.tallies.name.a).toEqual({
        recent: ofA
          .slice(-50)
          .map(attempt => (attempt.correct ? 1 : 0))
          .join(''),
        modes: countBy(ofA, 'mode'),
        confusions: takenForB ? { b: takenForB } : {},
        confusedIn: takenForB
          ? { b: ofA.findLast(({ answerId }) => answerId === 'b').mode }
          : undefined,
      });
    }),
  );
});

test('only completed runs count, the best stands, and a pass is never taken back', () => {
  const runs = fc.array(
    fc.record({
      right: fc.integer({ min: 0, max: 20 }),
      state: fc.constantFrom('completed', 'abandoned', 'active'),
    }),
  );
  fc.assert(
    fc.property(runs, history => {
      const progress = noProgress();
      for (const { right, state } of history) {
        tallyLesson(progress, {
          state,
          lessonId: 'lesson-01',
          endedAt: '2027-01-05T12:00:00.000Z',
          attempts: Array.from({ length: 20 }, (_, i) => ({
            correct: i < right,
          })),
        });
      }
      const best = Math.max(
        -1,
        ...history
          .filter(run => run.state === 'completed')
          .map(run => run.right),
      );
      const completed = history.filter(run => run.state === 'completed');
      expect(progress.lessons['lesson-01']?.failsInARow ?? 0).toBe(
        completed.length - 1 - completed.findLastIndex(run => run.right >= 16),
      );
      const path = lessonPath(progress.lessons);
      expect(path[0].bestAccuracy).toBe(best < 0 ? undefined : best / 20);
      expect([0, 3, 4].map(place => path[place].state)).toEqual(
        best >= 16
          ? ['passed', 'available', 'locked']
          : ['available', 'locked', 'locked'],
      );
    }),
  );
});
