import fc from 'fast-check';
import { createFakeStorage } from '../../../testing/fakeStorage';
import { knowing, playOut } from '../../../testing/playOut';
import { LESSONS } from '../catalogue/lessons';
import { timestamp } from '../dates';
import { dailyPlan } from '../drill/pickers/daily';
import { lessonPlan } from '../drill/pickers/even';
import { roundAnswered, sessionAbandoned } from '../events';
import { practiceReducer, sessionArchived } from '../progress/practiceSlice';
import { seededRandom } from '../random';
import { encode } from './format';
import { archiveKey } from './keys';
import { load } from './load';

const HOUR_MS = 3_600_000;
const FEW = LESSONS.slice(0, 2);

const sittings = fc.array(
  fc.record({
    plan: fc.constantFrom(...FEW.map(lessonPlan), dailyPlan(FEW)),
    // Clocks get set back.
    hoursLater: fc.integer({ min: -30, max: 90 }),
    rounds: fc.oneof(fc.constant(20), fc.integer({ min: 1, max: 19 })),
    known: fc.constantFrom(0.5, 0.9, 1),
  }),
  { minLength: 1, maxLength: 12, size: 'max' },
);

/** Answers through the reducer. The last session stays active if it is unfinished. */
function practiceAfter(history, random) {
  let practice;
  let now = Date.now();
  for (const { plan, hoursLater, rounds, known } of history) {
    now += hoursLater * HOUR_MS;
    const answer = knowing(known, random);
    const { opening, session } = playOut(plan, random, { answer, now });
    practice = [
      sessionAbandoned({ at: timestamp(now) }),
      ...session.attempts
        .slice(0, rounds)
        .map(attempt => roundAnswered({ opening, attempts: [attempt] })),
    ].reduce(practiceReducer, practice);
  }
  return practice;
}

/** Archives some sessions. A kill may leave the last of them in the practice too. */
function filed(practice, count, isKilled) {
  const written = practice.sessions.unarchived.slice(0, count);
  return {
    archives: Object.fromEntries(
      written.map(({ sequence, session }) => [
        archiveKey(0, sequence),
        encode({ session }),
      ]),
    ),
    practice: written
      .slice(0, isKilled ? -1 : undefined)
      .map(({ session }) => sessionArchived(session))
      .reduce(practiceReducer, practice),
  };
}

const UNCOUNTED = ['memory', 'failsInARow'];
const asOlderRelease = practice =>
  JSON.stringify(JSON.parse(encode(practice)), (name, value) =>
    UNCOUNTED.includes(name) ? undefined : value,
  );

test('memory replayed from archives equals memory built answer by answer', () =>
  fc.assert(
    fc.asyncProperty(
      sittings,
      fc.nat(12),
      fc.boolean(),
      fc.nat(),
      async (history, count, isKilled, seed) => {
        const lived = practiceAfter(history, seededRandom(seed));
        const { archives, practice } = filed(lived, count, isKilled);
        const { values, setAside } = await load(
          createFakeStorage({
            ...archives,
            practice: asOlderRelease(practice),
          }),
          () => {},
        );
        expect(lived.progress.memory.name).toBeDefined();
        expect(values.practice).toEqual(practice);
        expect(setAside).toEqual({});
      },
    ),
    { numRuns: 40 },
  ));
