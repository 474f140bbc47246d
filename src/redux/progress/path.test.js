import fc from 'fast-check';
import { isSung } from '../catalogue/areas';
import { getItem } from '../catalogue/catalogue';
import { LESSONS, findLesson, leadingUpTo } from '../catalogue/lessons';
import { lessonOutcome } from './outcome';
import { lessonPath, nextLesson, starsFor } from './path';
import { tallyLesson } from './tally';

const isPremium = ({ itemIds }) => itemIds.some(id => getItem(id).premium);

/** Its rounds are of several parts. */
const sessionOf = ({ lesson, right, parts = 20 }, minute) => ({
  state: 'completed',
  lessonId: lesson.id,
  roundsPlanned: 5,
  endedAt: new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString(),
  attempts: Array.from({ length: parts }, (_, i) => ({ correct: i < right })),
});

function resultsOf(history) {
  const progress = { lessons: {} };
  history.forEach((go, i) => tallyLesson(progress, sessionOf(go, i)));
  return progress.lessons;
}

const lessons = fc.constantFrom(...LESSONS);
const goes = fc.record({
  lesson: lessons,
  right: fc.integer({ min: 12, max: 20 }),
});
const histories = fc.oneof(
  fc.array(goes, { maxLength: 6 }),
  fc.array(goes, { maxLength: 6 * LESSONS.length, size: 'max' }),
);

/** The rules, said the slow way. */
function rulesAfter(history) {
  const passed = history.filter(go => go.right >= 16).map(go => go.lesson);
  const cleared = new Set(passed.flatMap(one => [one, ...leadingUpTo(one)]));
  const isOpen = lesson =>
    !lesson.follows ||
    cleared.has(lesson) ||
    cleared.has(findLesson(lesson.follows));
  const stateOf = lesson =>
    passed.includes(lesson)
      ? 'passed'
      : isOpen(lesson)
        ? 'available'
        : 'locked';
  const isDone = lesson =>
    lesson.leadsTo ? cleared.has(lesson) : passed.includes(lesson);
  return { cleared, stateOf, isDone };
}

const check = (...args) => fc.assert(fc.property(...args), { numRuns: 300 });

test('what is cleared and available follows from the passes alone', () => {
  check(histories, history => {
    const { cleared, stateOf } = rulesAfter(history);
    expect(
      lessonPath(resultsOf(history)).map(step => [step.state, step.isCleared]),
    ).toEqual(LESSONS.map(lesson => [stateOf(lesson), cleared.has(lesson)]));
  });
});

test('Continue offers new before skipped, free before Premium, the last unit before path order, and singing only to a singer', () => {
  check(histories, fc.boolean(), fc.boolean(), (history, isFree, sings) => {
    const mayCome = lesson => sings || !isSung(lesson);
    const needsPremium = lesson => isFree && isPremium(lesson);
    const { cleared, stateOf, isDone } = rulesAfter(history);
    const lastUnit = history.findLast(
      go => stateOf(go.lesson) !== 'locked' && mayCome(go.lesson),
    )?.lesson.unit;
    const offered = [
      lesson => !cleared.has(lesson),
      lesson => !needsPremium(lesson),
      lesson => lesson.unit === lastUnit,
    ].reduce(
      (left, isBetter) => (left.some(isBetter) ? left.filter(isBetter) : left),
      LESSONS.filter(
        lesson =>
          stateOf(lesson) === 'available' && !isDone(lesson) && mayCome(lesson),
      ),
    );
    expect(
      nextLesson(lessonPath(resultsOf(history)), needsPremium, { sings }),
    ).toBe(offered[0]);
  });
});

test('following Continue from anywhere passes every lesson that is not done or sung, each once', () => {
  fc.assert(
    fc.property(fc.array(goes, { maxLength: 4 }), start => {
      const history = [...start];
      const left = lessonPath(resultsOf(start)).filter(
        step => !step.isDone && !isSung(step.lesson),
      );
      const next = () =>
        nextLesson(lessonPath(resultsOf(history)), () => false);
      left.forEach(() => history.push({ lesson: next(), right: 16 }));
      expect(next()).toBeUndefined();
      expect(new Set(history.slice(start.length).map(go => go.lesson))).toEqual(
        new Set(left.map(step => step.lesson)),
      );
    }),
    { numRuns: 20 },
  );
});

test('a failed Skip ahead changes nothing on the path', () => {
  check(fc.array(goes, { maxLength: 6 }), lessons, (history, lesson) => {
    fc.pre(rulesAfter(history).stateOf(lesson) === 'locked');
    expect(lessonPath(resultsOf([...history, { lesson, right: 15 }]))).toEqual(
      lessonPath(resultsOf(history)),
    );
  });
});

test('an outcome names the lessons ahead that a pass opened, and the best that it beat', () => {
  check(histories, goes, (history, go) => {
    const [was, is] = [rulesAfter(history), rulesAfter([...history, go])];
    const isComplete = ({ isDone }) => LESSONS.every(isDone);
    const scores = history
      .filter(one => one.lesson === go.lesson)
      .map(one => one.right);
    const best = Math.max(...scores);
    expect(lessonOutcome(resultsOf(history), sessionOf(go, 999))).toMatchObject(
      {
        isPassed: go.right >= 16,
        beaten: scores.length > 0 && go.right > best ? best / 20 : null,
        unlocked: LESSONS.filter(
          one =>
            was.stateOf(one) === 'locked' &&
            is.stateOf(one) === 'available' &&
            !is.cleared.has(one),
        ),
        completedPath: isComplete(is) && !isComplete(was),
      },
    );
  });
});

test('the path is completed by whichever lesson is passed last, with no primer played and nothing sung', () => {
  const all = LESSONS.filter(lesson => !lesson.leadsTo && !isSung(lesson)).map(
    lesson => ({
      lesson,
      right: 16,
    }),
  );
  for (const go of all) {
    const before = resultsOf(all.filter(other => other !== go));
    const { completedPath, unlocked } = lessonOutcome(
      before,
      sessionOf(go, 999),
    );
    expect(completedPath).toBe(true);
    expect(unlocked.filter(lesson => !isSung(lesson))).toEqual([]);
  }
});

test('the pass mark is the fewest right parts that pass, for any number of parts', () => {
  for (let parts = 1; parts <= 120; parts++) {
    const outcomeOf = right =>
      lessonOutcome({}, sessionOf({ lesson: LESSONS[0], right, parts }, 0));
    const mark = Math.ceil((4 * parts) / 5);
    expect(outcomeOf(mark - 1)).toMatchObject({
      isPassed: false,
      stars: 0,
      correctToPass: mark,
    });
    expect(outcomeOf(mark).isPassed).toBe(true);
  }
});

test('the stars are 80, 90 and 100%', () => {
  expect([15, 16, 17, 18, 19, 20].map(right => starsFor(right / 20))).toEqual([
    0, 1, 1, 2, 2, 3,
  ]);
});

test('a lesson dated in the future does not hold Continue path to its unit', () => {
  const results = resultsOf(
    ['lesson-03', 'lesson-14', 'lesson-04'].map(id => ({
      lesson: findLesson(id),
      right: 20,
    })),
  );
  results['lesson-14'].updatedAt = '2030-01-01T12:00:00.000Z';
  expect(nextLesson(lessonPath(results, '2027-01-05'), () => false).id).toBe(
    'lesson-05',
  );
});
