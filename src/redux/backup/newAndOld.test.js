import { edited, openPhone, sessionOf } from '../../../testing/barePhone';
import { FROZEN } from '../../../testing/frozenBackup';
import { seededRandom } from '../base/random';
import { TASKS, taskOfPool } from '../catalogue/areas';
import { LESSONS } from '../catalogue/lessons';
import version1 from '../persistence/fixtures/version-1.json';
import version2 from '../persistence/fixtures/version-2.json';
import version3 from '../persistence/fixtures/version-3.json';
import { presetSaved, selectPresets } from '../presets/presetsSlice';
import { selectionOf } from '../presets/selection';
import { DEFAULT_SETTINGS, settingsChanged } from '../settings/settingsSlice';

const HOUR_MS = 3_600_000;

const SETTINGS = {
  timbre: 'guitar',
  tempoBpm: 80,
  volume: 0.5,
  dailyGoal: 50,
  range: 'low',
  movesOn: true,
  playsCorrection: false,
  noteNames: 'german',
  minorStart: 'la',
  inversions: 'letters',
  noteView: 'staff',
  voice: 'low',
};

const LAST_OF_EACH_TASK = TASKS.map(task =>
  LESSONS.findLast(lesson => taskOfPool(lesson) === task),
);
const PRESETS = LAST_OF_EACH_TASK.map(lesson => ({
  id: lesson.id,
  name: lesson.id,
  selection: selectionOf(lesson),
}));

const presetsOn = phone => selectPresets(phone.getState());

/** With no setting at its default, and a preset and a pass in every task. */
async function phoneWithEverything() {
  const phone = await openPhone();
  const random = seededRandom(1);
  phone.dispatch(settingsChanged(SETTINGS));
  PRESETS.forEach(preset => phone.dispatch(presetSaved(preset)));
  for (const [i, lesson] of LAST_OF_EACH_TASK.entries()) {
    const played = sessionOf(
      LESSONS.indexOf(lesson),
      Date.now() - (20 - i) * HOUR_MS,
      random,
      2,
    );
    played.session.attempts.forEach(each =>
      Object.assign(each, { answerId: each.itemId, correct: true }),
    );
    phone.answer(played);
    await phone.settle();
  }
  return phone;
}

test('every setting, and a preset and a pass of every task, move to a new install', async () => {
  expect(
    Object.keys(DEFAULT_SETTINGS).filter(name =>
      [undefined, DEFAULT_SETTINGS[name]].includes(SETTINGS[name]),
    ),
  ).toEqual([]);
  const old = await phoneWithEverything();
  const file = await old.save();
  const fresh = await openPhone();
  await fresh.restore(file);
  expect(await fresh.restore(file)).toMatchObject({ sessions: 0, presets: 0 });

  const reopened = await openPhone(fresh.storage.values);
  expect(reopened.getState().settings).toMatchObject(SETTINGS);
  expect(presetsOn(reopened)).toEqual(PRESETS);
  expect(PRESETS.map(({ selection }) => selection.level)).toContain(5);
  expect(reopened.progress()).toEqual(old.progress());
  const { lessons, tallies, memory } = reopened.progress();
  expect(LAST_OF_EACH_TASK.filter(({ id }) => !lessons[id].passedAt)).toEqual(
    [],
  );
  const counted = new Set(TASKS.map(task => task.countsAs ?? task.exercise));
  for (const byExercise of [tallies, memory]) {
    expect(new Set(Object.keys(byExercise))).toEqual(counted);
  }
});

test('they merge into what 0.2.0 stored, and cost it nothing', async () => {
  const [other, own] = [await phoneWithEverything(), await openPhone(version2)];
  const [before, presets] = [own.progress(), presetsOn(own)];
  await own.restore(await other.save());
  expect(presetsOn(own)).toEqual([...presets, ...PRESETS]);
  const { lessons, tallies, memory } = other.progress();
  const { name: _tallies, ...newTallies } = tallies;
  const { name: _memory, ...newMemory } = memory;
  expect(own.progress()).toMatchObject({
    lessons: { ...before.lessons, ...lessons },
    tallies: newTallies,
    memory: newMemory,
  });
});

test.each([
  ['0.1.0', version1, 0],
  ['0.2.0', version2, 1],
  ['0.3.1', version3, 3],
])(
  'what %s stored keeps its presets’ forms, and moves to a new install',
  async (_, values, count) => {
    const { list } = JSON.parse(values.presets ?? '{"list":[]}');
    expect(list).toHaveLength(count);
    const [old, fresh] = [await openPhone(values), await openPhone()];
    await fresh.restore(await old.save());
    for (const phone of [old, fresh]) {
      expect(presetsOn(phone)).toMatchObject(
        list.map(({ id, name, ...selection }) => ({ id, name, selection })),
      );
    }
    expect(fresh.progress()).toEqual(old.progress());
    expect(fresh.getState().settings).toEqual(old.getState().settings);
  },
);

/** A preset of each track, with just the options that 0.3.1 stored. */
test.each([
  ['interval', 'int-min3 int-p5', 'harmonic', {}],
  ['chord', 'chord-maj chord-min', 'harmonic', { voicing: 'open' }],
  ['scale', 'scale-major scale-dorian', 'descending', {}],
  ['degree', 'deg-1 deg-5', 'ascending', { exercise: 'inKey', key: 'both' }],
  [
    'degree',
    'deg-1 deg-2 deg-b3',
    'ascending',
    { exercise: 'dictation', key: 'minor', length: 8 },
  ],
  [
    'numeral',
    'num-1 num-4 num-5',
    'harmonic',
    { key: 'major', style: 'classical', length: 5 },
  ],
])(
  'an old %s preset of %s loads the same form, and no restore doubles it',
  async (track, ids, mode, options) => {
    const stored = {
      track,
      itemIds: ids.split(' '),
      modes: [mode],
      rounds: 15,
      ...options,
    };
    const file = edited(
      FROZEN,
      line =>
        line.presets && {
          ...line,
          presets: [{ id: 'old', name: 'Mine', ...stored }],
        },
    );
    const fresh = await openPhone();
    await fresh.restore(file);
    await fresh.restore(file);
    const selection = {
      ...(track === 'interval' && { exercise: 'name' }),
      ...stored,
    };
    expect(presetsOn(fresh)).toEqual([{ id: 'old', name: 'Mine', selection }]);

    // The same, made again in this release, has another id and perhaps more fields.
    const remade = await openPhone();
    remade.dispatch(presetSaved({ id: 'new', name: 'Mine', selection }));
    expect(await remade.restore(file)).toMatchObject({ presets: 0 });
    expect(await fresh.restore(await remade.save())).toMatchObject({
      presets: 0,
    });
  },
);
