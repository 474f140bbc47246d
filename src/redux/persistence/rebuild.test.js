import fc from 'fast-check';
import { createFakeStorage } from '../../../testing/fakeStorage';
import { knowing, playOut } from '../../../testing/playOut';
import { LESSONS } from '../catalogue/lessons';
import { dailyPlan } from '../drill/pickers/daily';
import { lessonPlan } from '../drill/pickers/even';
import { roundAnswered, sessionAbandoned } from '../base/events';
import { practiceReducer, sessionArchived } from '../progress/practiceSlice';
import { seededRandom } from '../base/random';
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

function played(history, random) {
  let now = Date.now();
  return history.map(({ plan, hoursLater, rounds, known }) => {
    now += hoursLater * HOUR_MS;
    const answer = knowing(known, random);
    const { opening, session } = playOut(plan, random, { answer, now });
    return { opening, attempts: session.attempts.slice(0, rounds) };
  });
}

/** Answers through the reducer. The last session stays active if it is unfinished. */
const practiceAfter = sessions =>
  sessions
    .flatMap(({ opening, attempts }) => [
      sessionAbandoned({ at: opening.startedAt }),
      ...attempts.map(each => roundAnswered({ opening, attempts: [each] })),
    ])
    .reduce(practiceReducer, undefined);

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

test('memory replayed from archives equals memory built answer by answer, whatever the clock did', () =>
  fc.assert(
    fc.asyncProperty(
      sittings,
      fc.nat(12),
      fc.boolean(),
      fc.nat(),
      async (history, count, isKilled, seed) => {
        const sessions = played(history, seededRandom(seed));
        const lived = practiceAfter(sessions);
        const { archives, practice } = filed(lived, count, isKilled);
        const { values, setAside } = await load(
          createFakeStorage({
            ...archives,
            practice: asOlderRelease(practice),
          }),
          () => {},
          Date.now(),
        );
        expect(lived.progress.memory.name).toBeDefined();
        expect(values.practice).toEqual(practice);
        expect(setAside).toEqual({});
      },
    ),
    { numRuns: 40 },
  ));

test('a lost practice is recounted as it was played, whatever the clock did', () =>
  fc.assert(
    fc.asyncProperty(sittings, fc.nat(), async (history, seed) => {
      const sessions = played(history, seededRandom(seed));
      const ended = practiceReducer(
        practiceAfter(sessions),
        sessionAbandoned({ at: sessions.at(-1).opening.startedAt }),
      );
      const { archives } = filed(ended, sessions.length);
      const shown = [];
      const { values } = await load(
        createFakeStorage(archives),
        fraction => shown.push(fraction),
        Date.now(),
      );
      expect(values.practice.progress).toEqual(ended.progress);
      expect(shown).toEqual([...shown].sort((a, b) => a - b));
    }),
    { numRuns: 15 },
  ));
