import fc from 'fast-check';
import { createFakeStorage } from '../../../testing/fakeStorage';
import { knowing, playOut } from '../../../testing/playOut';
import { LESSONS } from '../catalogue/lessons';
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

function played(history, random) {
  let now = Date.now();
  return history.map(({ plan, hoursLater, rounds, known }) => {
    now += hoursLater * HOUR_MS;
    const answer = knowing(known, random);
    const { opening, session } = playOut(plan, random, { answer, now });
    return { opening, attempts: session.attempts.slice(0, rounds) };
  });
}

const byStart = sessions => {
  const key = ({ opening }) => opening.startedAt + opening.id;
  return [...sessions].sort((a, b) => (key(a) < key(b) ? -1 : 1));
};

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

test('memory replayed from archives equals memory built answer by answer, in the order that the sessions started', () =>
  fc.assert(
    fc.asyncProperty(
      sittings,
      fc.nat(12),
      fc.boolean(),
      fc.nat(),
      async (history, count, isKilled, seed) => {
        const sessions = played(history, seededRandom(seed));
        const lived = practiceAfter(sessions);
        const inOrder = practiceAfter(byStart(sessions)).progress;
        const { archives, practice } = filed(lived, count, isKilled);
        const { values, setAside } = await load(
          createFakeStorage({
            ...archives,
            practice: asOlderRelease(practice),
          }),
          () => {},
        );
        expect(lived.progress.memory.name).toBeDefined();
        const lessons = Object.entries(lived.progress.lessons).map(
          ([id, result]) => [
            id,
            { ...result, failsInARow: inOrder.lessons[id].failsInARow },
          ],
        );
        expect(values.practice).toEqual({
          ...practice,
          progress: {
            ...practice.progress,
            memory: inOrder.memory,
            lessons: Object.fromEntries(lessons),
          },
        });
        expect(setAside).toEqual({});
      },
    ),
    { numRuns: 40 },
  ));

test('a lost practice is recounted in the order that the sessions started', () =>
  fc.assert(
    fc.asyncProperty(sittings, fc.nat(), async (history, seed) => {
      const sessions = played(history, seededRandom(seed));
      const ended = practiceReducer(
        practiceAfter(sessions),
        sessionAbandoned({ at: sessions.at(-1).opening.startedAt }),
      );
      const { archives } = filed(ended, sessions.length);
      const shown = [];
      const { values } = await load(createFakeStorage(archives), fraction =>
        shown.push(fraction),
      );
      expect(values.practice.progress).toEqual(
        practiceAfter(byStart(sessions)).progress,
      );
      expect(shown).toEqual([...shown].sort((a, b) => a - b));
    }),
    { numRuns: 15 },
  ));

test.each([
  ['in order', 0, 1],
  ['a little late', 10, 1],
  ['far too late', 50, 2],
])(
  'a session filed %s is counted in its place',
  async (_, placesLate, readings) => {
    const sitting = { plan: lessonPlan(FEW[0]), hoursLater: 5, known: 0.5 };
    const sessions = played(
      Array(80).fill({ ...sitting, rounds: 2 }),
      seededRandom(1),
    );
    const inOrder = practiceAfter(sessions).progress;
    sessions.splice(15 + placesLate, 0, ...sessions.splice(15, 1));
    const ended = practiceReducer(
      practiceAfter(sessions),
      sessionAbandoned({ at: sessions.at(-1).opening.startedAt }),
    );
    const storage = createFakeStorage(filed(ended, 80).archives);
    const { values } = await load(storage, () => {});
    expect(values.practice.progress).toEqual(inOrder);
    expect(
      storage.calls.filter(([, keys]) => keys?.includes(archiveKey(0, 1))),
    ).toHaveLength(readings);
  },
);
