import { screen } from '@testing-library/react-native';
import { createFakeStorage } from '../../../testing/fakeStorage';
import {
  button,
  killAndReopen,
  openApp,
  practise,
  resetProgress,
  shopOwning,
  tap,
} from '../../../testing/learner';
import version1 from '../../redux/persistence/fixtures/version-1.json';
import version2 from '../../redux/persistence/fixtures/version-2.json';
import version3 from '../../redux/persistence/fixtures/version-3.json';

/** A stored text with the field at a dotted path replaced. */
function edited(text, path, value) {
  const stored = JSON.parse(text);
  const names = path.split('.');
  const last = names.pop();
  names.reduce((parent, name) => parent[name], stored)[last] = value;
  return JSON.stringify(stored);
}

const open = changes =>
  openApp(createFakeStorage({ ...version2, ...changes }), shopOwning('yearly'));
const setAside = storage =>
  storage.keys('damaged').map(key => storage.values[key]);
const archivesOf = values =>
  Object.fromEntries(
    Object.entries(values).filter(([key]) => key.startsWith('archive')),
  );
const monthWith = day => {
  const counts = Array.from({ length: 31 }, (_, i) => Number(i + 1 === day));
  return { answered: counts, correct: counts };
};

describe('numbers and dates', () => {
  test.each([
    ['generation', -1],
    ['generation', 1.5],
    ['sessions.nextSequence', -3],
    ['sessions.nextSequence', 1e21],
    ['sessions.active.roundsPlanned', 2.5],
    ['sessions.active.startedAt', 'yesterday'],
    ['sessions.active.attempts', []],
    ['sessions.active.attempts.0.responseMs', -1],
    ['sessions.active.attempts.0.at', '2027-01-04T25:00:00.000Z'],
    ['sessions.active.attempts.0.date', '2027-02-29'],
    ['progress.calendar.2027-01.answered.4', -5],
    ['progress.calendar.2027-01.correct.4', -5],
    ['progress.calendar.2027-01.correct.4', 1],
    ['progress.calendar.2026-13', monthWith(1)],
    ['progress.calendar.2026-11', monthWith(31)],
    ['progress.lessons.lesson-01.bestAccuracy', 1.01],
    ['progress.lessons.lesson-01.bestAccuracy', -0.1],
    ['progress.lessons.lesson-01.passedAt', '2026-04-31T10:00:00.000Z'],
    ['progress.items.int-min2.recent', '012'],
    ['progress.items.int-min2.recent', '1'.repeat(51)],
    ['progress.items.int-min2.modes.ascending.answered', 900.5],
    ['progress.items.int-min2.modes.ascending.correct', 900],
    ['progress.items.int-min2.confusions.int-maj2', -2],
  ])('practice with an impossible %s is rebuilt (%#)', async (path, value) => {
    const practice = edited(version2.practice, path, value);
    const storage = await open({ practice });
    expect(screen.getByText(/rebuilt from your past sessions/)).toBeVisible();
    expect(screen.getByLabelText('Today: 0 of 30')).toBeVisible();
    expect(screen.getByLabelText('Streak: 2 days')).toBeVisible();
    expect(setAside(storage)).toEqual([practice]);
  });

  test.each([
    ['memory.name.int-min2.ascending.day', '2027-02-30'],
    ['memory.name.int-min2.ascending.day', 'yesterday'],
    ['memory.name.int-min2.ascending.skill', 1.5],
    ['memory.name.int-min2.ascending.good', -1],
    ['memory.name.int-min2.ascending.isSecure', 1],
    ['lessons.lesson-01.failsInARow', 0.5],
    ['lessons', []],
    ['calendar', []],
  ])('so is progress whose %s is %j', async (path, value) => {
    const practice = edited(version3.practice, `progress.${path}`, value);
    const storage = await openApp(createFakeStorage({ ...version3, practice }));
    expect(screen.getByText(/rebuilt from your past sessions/)).toBeVisible();
    expect(setAside(storage)).toEqual([practice]);
  });

  test('so is an impossible day that 0.1.0 stored', async () => {
    const count = { answered: 1, correct: 1 };
    const practice = edited(
      version1.practice,
      'progress.days.2027-01-00',
      count,
    );
    expect(setAside(await open({ practice }))).toEqual([practice]);
  });

  test.each([
    ['progress.calendar.2028-02', monthWith(29)],
    ['sessions.active.attempts.0.date', '2028-02-29'],
    ['progress.lessons.lesson-01.passedAt', '2099-12-31T23:59:59.999Z'],
  ])('a real date after today, in %s, is no damage', async (path, value) => {
    const practice = edited(version2.practice, path, value);
    expect(setAside(await open({ practice }))).toEqual([]);
    expect(screen.queryByText(/damaged/)).toBeNull();
  });

  test.each([
    ['session.attempts.0.date', '2027-01-32'],
    ['session.attempts', []],
  ])(
    'a rebuild steps over an archive with an impossible %s',
    async (path, value) => {
      const key = 'archive/1/3';
      const storage = await open({
        practice: '{',
        [key]: edited(version2[key], path, value),
      });
      expect(screen.getByText(/1 session could not be read/)).toBeVisible();
      await killAndReopen(storage);
      expect(screen.queryByText(/damaged/)).toBeNull();
    },
  );
});

describe('an archive is never written over', () => {
  const lowered = edited(version2.practice, 'sessions.nextSequence', 2);
  const { sessions } = JSON.parse(version2.practice);
  const next = `archive/1/${sessions.nextSequence}`;
  const session = { ...sessions.active, id: 'other', state: 'abandoned' };

  test.each([
    ['the next number is too low', { practice: lowered }, 2],
    [
      'a waiting session has a used number',
      {
        practice: edited(version2.practice, 'sessions.unarchived', [
          { sequence: 3, session },
        ]),
      },
      3,
    ],
    ['a damaged one has the next number', { [next]: '{' }, 2],
    [
      'a newer one has the next number',
      {
        [next]: '{"version":99}',
        // With a memory, so that launch reads no archive.
        practice: edited(version2.practice, 'progress.memory', {}),
      },
      2,
    ],
  ])('when %s', async (_, changes, added) => {
    const before = archivesOf({ ...version2, ...changes });
    const storage = await open(changes);
    await practise(1);
    expect(storage.values).toMatchObject(before);
    expect(storage.keys('archive')).toHaveLength(
      Object.keys(before).length + added,
    );
    expect(storage.read('practice').sessions.unarchived).toEqual([]);
  });

  test('and a kill at any step of finding a free number files the session once', async () => {
    const storage = createFakeStorage({ ...version2, practice: lowered });
    const moments = [];
    storage.before = () => moments.push({ ...storage.values });
    await openApp(storage);
    for (const values of moments) {
      const reopened = await killAndReopen({ values });
      expect(archivesOf(reopened.values)).toEqual({
        ...archivesOf(version2),
        [next]: storage.values[next],
      });
    }
  });
});

describe('a wrong generation wipes nothing', () => {
  const renumbered = (keys, generation) =>
    Object.fromEntries(
      keys.map(key => [key, edited(version2[key], 'generation', generation)]),
    );

  test.each([
    ...[
      [['generation'], 9],
      [['generation'], 2],
      [['generation'], 0],
      [['practice'], 9],
      [['practice'], 0],
      [['presets'], 9],
      [['presets'], 0],
      [['generation', 'practice'], 9],
      [['practice', 'presets'], 9],
    ].map(([keys, to]) => [`${keys} at ${to}`, renumbered(keys, to)]),
    [
      'generation at 9, unswept',
      { generation: '{"version":2,"generation":9,"swept":false}' },
    ],
    [
      'practice at 9, beside a damaged generation',
      { ...renumbered(['practice'], 9), generation: '{' },
    ],
  ])('%s', async (_, changes) => {
    const whole = await open();
    const storage = await killAndReopen({
      values: { ...version2, ...changes },
    });
    expect(button(/^Continue path, Lesson 2 of/)).toBeVisible();
    expect(setAside(storage).sort()).toEqual(Object.values(changes).sort());
    expect(archivesOf(storage.values)).toEqual(archivesOf(whole.values));
    for (const key of ['practice', 'presets']) {
      expect(storage.read(key)).toEqual(whole.read(key));
    }
    expect(storage.read('generation')).toMatchObject({
      generation: 1,
      swept: true,
    });
  });

  test('beside damaged practice either, and a reset then deletes it all', async () => {
    const storage = await open({
      ...renumbered(['generation'], 9),
      practice: '{',
    });
    expect(button(/^Continue path, Lesson 2 of/)).toBeVisible();
    await tap('Settings');
    await resetProgress();
    expect([...storage.keys('archive'), ...setAside(storage)]).toEqual([]);
  });
});

test('a bad preset costs only itself', async () => {
  const [good] = JSON.parse(version2.presets).list;
  const last = { ...good, id: 'last', name: 'Last' };
  const presets = edited(version2.presets, 'list', [
    good,
    { ...good, modes: [] },
    { ...good, rounds: 7.5 },
    null,
    last,
  ]);
  const storage = await open({ presets });
  expect(screen.getByText('3 presets could not be read.')).toBeVisible();
  expect(setAside(storage)).toEqual([presets]);

  await killAndReopen(storage);
  expect(screen.queryByText(/damaged/)).toBeNull();
  await tap('Custom');
  expect(screen.getAllByRole('button', { name: /^Load / })).toHaveLength(2);
  expect(button('Load Café 🎷')).toBeVisible();
  expect(button('Load Last')).toBeVisible();
});
