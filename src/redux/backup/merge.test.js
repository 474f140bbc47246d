import fc from 'fast-check';
import {
  edited,
  openPhone,
  sessionOf,
  withoutArchives,
  withoutPractice,
} from '../../../testing/barePhone';
import { FROZEN } from '../../../testing/frozenBackup';
import { history } from '../../../testing/history';
import { asOf031 } from '../../../testing/practised';
import { getItem } from '../catalogue/catalogue';
import { LESSONS } from '../catalogue/lessons';
import version3 from '../persistence/fixtures/version-3.json';
import { presetSaved, selectPresets } from '../presets/presetsSlice';
import { firstSelection } from '../presets/form';
import { noProgress, tallySession } from '../progress/tally';
import { seededRandom } from '../base/random';
import { DEFAULT_SETTINGS, settingsChanged } from '../settings/settingsSlice';

const HOUR_MS = 3_600_000;
const random = seededRandom(1);

const lessonAsking = exercise =>
  LESSONS.findIndex(each => each.exercise === exercise);

/** On two phones, at hours that interleave. */
const sittings = fc
  .uniqueArray(
    fc.record({
      lesson: fc.constantFrom(
        0,
        1,
        lessonAsking('inKey'),
        lessonAsking('dictation'),
      ),
      hour: fc.nat(60),
      rounds: fc.constantFrom(1, 3, 4, 4),
      phones: fc.constantFrom([0], [1], [0, 1]),
    }),
    { maxLength: 8, size: 'max', selector: ({ hour }) => hour },
  )
  .map(plans => plans.sort((a, b) => b.hour - a.hour));

async function twoPhones(plans, seed) {
  const draw = seededRandom(seed);
  const phones = [await openPhone(), await openPhone()];
  for (const { lesson, hour, rounds, phones: on } of plans) {
    const played = sessionOf(lesson, Date.now() - hour * HOUR_MS, draw);
    for (const phone of on) {
      phones[phone].answer(played, 0, rounds);
      await phones[phone].quit();
    }
  }
  return phones;
}

/** An answer's own id is made anew, and nothing reads it. */
const sessionsOn = (...phones) =>
  Object.fromEntries(
    phones.flatMap(({ storage }) =>
      [...storage.keys('archive/'), ...storage.keys('restored/')].map(key => {
        const { session } = storage.read(key);
        session.attempts.forEach(attempt => delete attempt.id);
        return [session.id, session];
      }),
    ),
  );

function countedByStart(sessions) {
  const progress = noProgress();
  const key = ({ startedAt, id }) => startedAt + id;
  Object.values(sessions)
    .sort((a, b) => (key(a) < key(b) ? -1 : 1))
    .forEach(session => tallySession(progress, session));
  return progress;
}

/** Of two tallies with as many answers, each phone keeps its own. */
const amountsIn = ({ lessons, calendar, tallies }) => ({
  lessons,
  calendar,
  answers: Object.entries(tallies)
    .flatMap(([exercise, sounds]) =>
      Object.entries(sounds).map(
        ([id, { recent }]) => `${exercise} ${id} ${recent.length}`,
      ),
    )
    .sort(),
});

test('a round trip keeps every figure of every lesson, and so does a recount after it', async () => {
  const old = await openPhone(history(4000));
  expect(Object.keys(old.progress().lessons)).toHaveLength(LESSONS.length);
  const fresh = await openPhone();
  await fresh.restore(await old.save());
  expect(fresh.progress()).toEqual(old.progress());
  expect(sessionsOn(fresh)).toEqual(sessionsOn(old));
  const recounted = await openPhone(withoutPractice(fresh.storage.values));
  expect(recounted.progress()).toEqual(old.progress());
});

test('merging gives the same history in either order, and changes nothing the second time', () =>
  fc.assert(
    fc.asyncProperty(sittings, fc.nat(), async (plans, seed) => {
      const [a, b] = await twoPhones(plans, seed);
      const all = sessionsOn(a, b);
      const files = [await b.save(), await a.save()];
      for (const [side, phone] of [a, b].entries()) {
        await phone.restore(files[side]);
        expect(sessionsOn(phone)).toEqual(all);
        expect(phone.progress()).toEqual(countedByStart(all));

        const merged = { ...phone.storage.values };
        for (const file of [...files, await phone.save()]) {
          expect(await phone.restore(file)).toMatchObject({
            sessions: 0,
            presets: 0,
          });
        }
        expect(phone.storage.values).toEqual(merged);
      }
    }),
    { numRuns: 20 },
  ));

test('passes, days and tallies whose archives are gone outlast a merge, in either order', () =>
  fc.assert(
    fc.asyncProperty(sittings, fc.nat(), async (plans, seed) => {
      const [a, b] = await Promise.all(
        (await twoPhones(plans, seed)).map(({ storage }) =>
          openPhone(withoutArchives(storage.values)),
        ),
      );
      const before = [a.progress(), b.progress()];
      const files = [await a.save(), await b.save()];
      const fresh = await openPhone();
      await fresh.restore(files[0]);
      expect(fresh.progress()).toEqual(before[0]);

      await a.restore(files[1]);
      await b.restore(files[0]);
      const merged = a.progress();
      expect(amountsIn(merged)).toEqual(amountsIn(b.progress()));
      await a.restore(files[1]);
      expect(a.progress()).toEqual(merged);
      for (const [id, was] of before.flatMap(each =>
        Object.entries(each.lessons),
      )) {
        const is = a.progress().lessons[id];
        expect(is.bestAccuracy).toBeGreaterThanOrEqual(was.bestAccuracy);
        expect(was.passedAt === null || is.passedAt <= was.passedAt).toBe(true);
      }
    }),
    { numRuns: 15 },
  ));

test('the frozen backup restores all that its phone held', async () => {
  const [old, fresh] = [await openPhone(version3), await openPhone()];
  await fresh.restore(FROZEN);
  expect(fresh.progress()).toEqual(old.progress());
  expect(fresh.storage.read('settings')).toEqual({
    ...DEFAULT_SETTINGS,
    ...old.storage.read('settings'),
  });
  expect(fresh.storage.read('presets').list).toEqual(
    old.storage.read('presets').list,
  );
  const recounted = await openPhone(withoutPractice(fresh.storage.values));
  expect(asOf031(recounted.progress())).toEqual(old.progress());
});

test('a session saved mid-drill gives way to its finished self, whichever comes first', async () => {
  const old = await openPhone();
  const played = sessionOf(0, Date.now(), random);
  old.answer(played, 0, 2);
  const early = await old.save();
  expect(await old.restore(early)).toMatchObject({ sessions: 0 });
  old.answer(played, 2);
  await old.settle();
  const late = await old.save();

  for (const files of [
    [early, late],
    [late, early],
  ]) {
    const fresh = await openPhone();
    await fresh.restore(files[0]);
    await fresh.restore(files[1]);
    expect(fresh.progress()).toEqual(old.progress());
    const recounted = await openPhone(withoutPractice(fresh.storage.values));
    expect(recounted.progress()).toEqual(old.progress());
  }
});

test('a session that a file holds twice counts once', async () => {
  const [once, twice] = [await openPhone(), await openPhone()];
  await once.restore(FROZEN);
  await twice.restore(
    edited(FROZEN, line =>
      line.id ? [line, line] : line.end && { end: 2 * line.end },
    ),
  );
  expect(twice.progress()).toEqual(once.progress());
  expect(twice.storage.keys('restored/')).toHaveLength(13);
});

test('a backup mends a damaged archive', async () => {
  const old = await openPhone(version3);
  const [key] = old.storage.keys('archive/');
  const phone = await openPhone({ ...old.storage.values, [key]: '{' });
  expect(await phone.restore(FROZEN)).toMatchObject({ sessions: 1 });
  const recounted = await openPhone(withoutPractice(phone.storage.values));
  expect(asOf031(recounted.progress())).toEqual(old.progress());
});

test.each([
  ['untouched settings and some practice', {}, 1, 120],
  ['its own settings and no practice', { tempoBpm: 60 }, 0, 120],
  ['its own settings and some practice', { tempoBpm: 60 }, 1, 60],
])(
  'a phone with %s ends at the right tempo',
  async (_, changes, rounds, tempoBpm) => {
    const phone = await openPhone();
    phone.dispatch(settingsChanged(changes));
    phone.answer(sessionOf(0, Date.now(), random), 0, rounds);
    expect(await phone.restore(FROZEN)).toMatchObject({
      tookSettings: tempoBpm === 120,
    });
    expect(phone.storage.read('settings').tempoBpm).toBe(tempoBpm);
  },
);

const withPresets = presets =>
  edited(FROZEN, line => line.presets && { ...line, presets });
const namesOn = phone =>
  phone.storage.read('presets').list.map(({ name }) => name);

test('a preset that is already here under another id is not doubled', async () => {
  const phone = await openPhone();
  const selection = firstSelection('chord');
  const longer = { ...selection, rounds: 50 };
  phone.dispatch(presetSaved({ id: 'own', name: 'Chords', selection }));
  await phone.restore(
    withPresets(
      [
        { ...selection, name: 'Chords' },
        {
          ...selection,
          name: 'chords',
          itemIds: [...selection.itemIds].reverse(),
        },
        // As 0.2.0 stored it.
        { ...selection, name: 'Chords', voicing: undefined },
        { ...selection, name: 'Warm-up' },
        { ...selection, name: 'Chords', voicing: 'open' },
        { ...longer, name: 'Chords' },
        { ...longer, name: 'Chords' },
      ].map((preset, id) => ({ ...preset, id: String(id) })),
    ),
  );
  expect(namesOn(phone)).toEqual(['Chords', 'Warm-up', 'Chords 2', 'Chords 3']);
});

test('a preset that Custom would refuse is still stored, listed and carried', async () => {
  const [old, fresh] = [await openPhone(), await openPhone()];
  const basics = firstSelection('numeral');
  const itemIds = basics.itemIds.filter(id =>
    ['I', 'V'].includes(getItem(id).abbrev),
  );
  const preset = {
    id: 'two',
    name: 'I and V',
    selection: { ...basics, itemIds },
  };
  old.dispatch(presetSaved(preset));
  await fresh.restore(await old.save());
  const reopened = await openPhone(fresh.storage.values);
  expect(selectPresets(reopened.getState())).toMatchObject([preset]);
});

test('a clashing preset name gets a number, within the longest name', async () => {
  const long = 'x'.repeat(30);
  const phone = await openPhone();
  const selection = firstSelection('interval');
  for (const name of ['thirds', 'Thirds 2', long]) {
    phone.dispatch(presetSaved({ id: name, name, selection }));
  }
  const presets = ['Thirds', long, ' \u200b', 'y'.repeat(99)].map(
    (name, id) => ({
      ...selection,
      rounds: 50,
      id: String(id),
      name,
    }),
  );
  await phone.restore(withPresets(presets));
  expect(namesOn(phone).slice(3)).toEqual([
    'Thirds 3',
    `${'x'.repeat(28)} 2`,
    'Preset',
    'y'.repeat(30),
  ]);
});
