import fc from 'fast-check';
import {
  openPhone,
  sessionOf,
  withoutArchives,
  withoutPractice,
} from '../../../testing/barePhone';
import { knowing, playOut } from '../../../testing/playOut';
import { LESSONS } from '../catalogue/lessons';
import { lessonPlan } from '../drill/pickers/even';
import { seededRandom } from '../base/random';

const DAY_MS = 86_400_000;
const [LESSON] = LESSONS;
const IN_2030 = 1100;

let random;
beforeEach(() => {
  random = seededRandom(1);
});

/** Plays the first lesson with the clock some days from today. */
async function play(phone, days, answer) {
  const now = Date.now() + days * DAY_MS;
  phone.answer(
    playOut(lessonPlan(LESSON), random, { answer, now, rootMidi: 60 }),
  );
  await phone.settle();
}

const fail = (phone, days) => play(phone, days, () => [null]);

async function practiseWell(phone) {
  for (const days of [-4, -3, -2, -1]) {
    await play(phone, days, knowing(1, random));
  }
}

const rebuilt = phone => openPhone(withoutPractice(phone.storage.values));

const standingOf = phone => {
  const { memory, lessons } = phone.progress();
  return {
    secure: Object.values(memory.name).filter(sound => sound.ascending.isSecure)
      .length,
    failsInARow: lessons[LESSON.id].failsInARow,
  };
};
const ALL_SECURE = { secure: 4, failsInARow: 0 };

describe('a fail dated in the future never outweighs later practice', () => {
  test('in its own backup, old or new, on a new phone, or in a rebuild of either', async () => {
    const [phone, fresh] = [await openPhone(), await openPhone()];
    await fail(phone, IN_2030);
    const early = await phone.save();
    await practiseWell(phone);
    expect(standingOf(phone)).toEqual(ALL_SECURE);

    const late = await phone.save();
    for (const each of [phone, fresh]) {
      for (const file of [late, early]) {
        await each.restore(file);
        expect(standingOf(each)).toEqual(ALL_SECURE);
        expect(standingOf(await rebuilt(each))).toEqual(ALL_SECURE);
      }
    }
  });

  test('on another phone, whichever is merged into which', async () => {
    const phones = [await openPhone(), await openPhone()];
    await fail(phones[0], -9);
    await fail(phones[0], IN_2030);
    await practiseWell(phones[1]);
    const files = [await phones[1].save(), await phones[0].save()];
    for (const [side, phone] of phones.entries()) {
      await phone.restore(files[side]);
      expect(standingOf(phone)).toEqual(ALL_SECURE);
      expect(standingOf(await rebuilt(phone))).toEqual(ALL_SECURE);
    }
  });

  test('when only its totals are left', async () => {
    const [other, phone] = [await openPhone(), await openPhone()];
    await fail(other, IN_2030);
    await practiseWell(phone);
    const emptied = await openPhone(withoutArchives(other.storage.values));
    await phone.restore(await emptied.save());
    expect(standingOf(phone)).toEqual(ALL_SECURE);
  });

  test('nor once its date has come, on the phone where it was played', async () => {
    const [phone, other] = [await openPhone(), await openPhone()];
    await fail(other, -30);
    await fail(phone, 7);
    const early = await phone.save();
    await practiseWell(phone);
    jest.setSystemTime(Date.now() + 10 * DAY_MS);
    for (const file of [early, await other.save()]) {
      await phone.restore(file);
      expect(standingOf(phone)).toEqual(ALL_SECURE);
      expect(standingOf(await rebuilt(phone))).toEqual(ALL_SECURE);
    }
  });
});

test('one session with the clock set back does not put newer practice behind an old phone’s', async () => {
  const [old, phone] = [await openPhone(), await openPhone()];
  await fail(old, -30);
  await play(phone, -5, knowing(1, random));
  await practiseWell(phone);
  phone.answer(sessionOf(1, 0, random), 0, 1);
  await phone.quit();
  await phone.restore(await old.save());
  expect(standingOf(phone).failsInARow).toBe(0);
  expect(standingOf(phone).secure).toBeGreaterThanOrEqual(3);
});

const sittings = fc.array(
  fc.record({
    lesson: fc.nat(1),
    days: fc.oneof(
      fc.integer({ min: -9, max: 9 }),
      fc.constantFrom(-9000, IN_2030),
    ),
    rounds: fc.constantFrom(2, 4, 4),
    side: fc.nat(1),
  }),
  { minLength: 1, maxLength: 8, size: 'max' },
);

test('a merge that adds nothing changes nothing, whatever the clocks did and do', () =>
  fc.assert(
    fc.asyncProperty(
      sittings,
      fc.integer({ min: -20, max: 20 }),
      fc.boolean(),
      async (plans, daysLater, hasTwoPhones) => {
        const phone = await openPhone();
        const other = hasTwoPhones ? await openPhone() : phone;
        const phones = [phone, other];
        const files = [];
        for (const { lesson, days, rounds, side } of plans) {
          const now = Date.now() + days * DAY_MS + files.length;
          phones[side].answer(sessionOf(lesson, now, random), 0, rounds);
          await phones[side].quit();
          files.push(await phones[side].save());
        }
        if (hasTwoPhones) {
          await phone.restore(await other.save());
        }
        files.push(await phone.save());
        const before = { ...phone.storage.values };

        jest.setSystemTime(Date.now() + daysLater * DAY_MS);
        for (const file of files) {
          expect(await phone.restore(file)).toMatchObject({
            sessions: 0,
            tookSettings: false,
          });
          expect(phone.storage.values).toEqual(before);
        }
      },
    ),
    { numRuns: 25 },
  ));
