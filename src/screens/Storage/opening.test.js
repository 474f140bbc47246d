import { screen } from '@testing-library/react-native';
import { network } from '../../../testing/fakeNetwork';
import {
  createFakeStorage,
  delayedBy,
  failing,
} from '../../../testing/fakeStorage';
import {
  button,
  killAndReopen,
  openApp,
  practise,
  resetProgress,
  shopOwning,
  tap,
  wait,
} from '../../../testing/learner';
import { asOf031 } from '../../../testing/practised';
import version1 from '../../redux/persistence/fixtures/version-1.json';
import version2 from '../../redux/persistence/fixtures/version-2.json';
import version3 from '../../redux/persistence/fixtures/version-3.json';
import { DEFAULT_SETTINGS } from '../../redux/settings/settingsSlice';

const KEYS = ['practice', 'settings', 'presets', 'entitlement', 'generation'];
const saved = changes => createFakeStorage({ ...version1, ...changes });
const changesTo = storage =>
  storage.calls.filter(([method]) => !method.startsWith('get'));
const truncated = key => version1[key].slice(0, -20);

const inFormat3 = attempts =>
  attempts.map((attempt, round) => ({ ...attempt, exercise: 'name', round }));

/** The fixture's learner passed one lesson, and practised on 3 and 4 January. */
function expectFixtureLearner() {
  expect(screen.getByLabelText('Streak: 2 days')).toBeVisible();
  expect(button(/^Continue path, Lesson 2 of/)).toBeVisible();
}

test('what 0.1.0 stored opens whole', async () => {
  jest.setSystemTime(new Date('2027-01-04T22:00'));
  const storage = await openApp(saved());
  expectFixtureLearner();
  expect(screen.getByLabelText('Today: 27 of 30')).toBeVisible();
  expect(screen.queryByText(/damaged/)).toBeNull();

  await tap('Lesson path');
  expect(button('From a step to an octave, passed, best 85%')).toBeVisible();
  expect(button('Seconds and thirds, available, best 75%')).toBeVisible();
  await tap(/back$/);
  await tap('Settings');
  for (const name of ['Organ', 'High']) {
    expect(screen.getByRole('radio', { name })).toBeChecked();
  }
  expect(screen.getByText('120 BPM')).toBeVisible();
  expect(screen.getByText('75%')).toBeVisible();

  await tap(/back$/);
  await tap('Progress');
  expect(
    screen.getByLabelText('Daily accuracy: 3 Jan 87%, 4 Jan 74%'),
  ).toBeVisible();
  expect(screen.getByLabelText('Intervals: 81% right')).toBeVisible();

  const { practice, settings, ...untouched } = version1;
  const { days, items, lessons } = JSON.parse(practice).progress;
  expect(storage.values).toMatchObject(untouched);
  expect(storage.read('settings')).toEqual({
    ...DEFAULT_SETTINGS,
    ...JSON.parse(settings),
    version: 3,
  });
  expect(storage.read('practice').progress).toMatchObject({
    lessons,
    tallies: { name: items },
  });
  expect(storage.days()).toEqual(days);
  expect(storage.read('archive/1/5').session.attempts).toEqual(
    inFormat3(JSON.parse(practice).sessions.active.attempts),
  );
});

test('what 0.2.0 stored opens whole, with no connection', async () => {
  network.set('none');
  const storage = await openApp(createFakeStorage(version2));
  expect(screen.queryByText(/damaged/)).toBeNull();
  expect(screen.getByLabelText('Streak: 2 days')).toBeVisible();
  expect(button(/^Chords, \d+% right/)).toBeVisible();
  await tap('Custom');
  expect(button('Load Café 🎷')).toHaveTextContent(
    /10 chords · harmonic · 15 rounds/,
  );
  await tap(/back$/);
  await tap('Settings');
  expect(screen.getByText('Premium, yearly')).toBeVisible();

  const { practice, ...others } = version2;
  const { progress, sessions } = JSON.parse(practice);
  const { items, ...totals } = progress;
  for (const [key, text] of Object.entries(others)) {
    expect(storage.read(key)).toEqual({
      ...(key === 'entitlement' && { subscriptionMisses: 0, pending: [] }),
      ...(key === 'settings' && DEFAULT_SETTINGS),
      ...(key === 'presets' && { lastUsed: {} }),
      ...JSON.parse(text),
      // Only what launch holds in memory is written again.
      ...(/^(settings|presets|entitlement)$/.test(key) && { version: 3 }),
    });
  }
  expect(storage.read('practice').progress).toEqual({
    ...totals,
    lessons: {
      'lesson-01': { ...totals.lessons['lesson-01'], failsInARow: 0 },
      'lesson-02': { ...totals.lessons['lesson-02'], failsInARow: 1 },
    },
    tallies: { name: items },
    memory: { name: expect.any(Object) },
  });
  expect(
    storage.read(`archive/1/${sessions.nextSequence}`).session,
  ).toMatchObject({
    kind: 'weak',
    track: 'mixed',
    attempts: inFormat3(sessions.active.attempts),
  });
});

test('after the first, a launch makes one read, and it is of no archive', async () => {
  const readsOf = storage =>
    storage.calls.filter(([method]) => method.startsWith('get'));
  const storage = await openApp(saved());
  // The drill that was left open is then filed, under a key seen to be free.
  expect(version1['archive/1/5']).toBeUndefined();
  const archives = [1, 2, 3, 4].map(sequence => `archive/1/${sequence}`);
  expect(readsOf(storage)).toEqual([
    ['getMany', KEYS],
    ['getAllKeys', undefined],
    // To order them, and to count them.
    ['getMany', archives],
    ['getMany', archives],
    ['getMany', ['archive/1/5']],
  ]);
  expect(readsOf(await killAndReopen(storage))).toEqual([['getMany', KEYS]]);
});

test.each([
  ['the first read', {}, () => true],
  [
    'a read during a rebuild',
    { practice: '{' },
    (_, keys) => keys?.[0].startsWith('archive'),
  ],
])(
  'if %s fails, nothing is written and Retry opens it all',
  async (_, changes, matches) => {
    const storage = saved(changes);
    storage.before = failing(matches);
    await openApp(storage);
    await tap('Retry');
    await wait(60_000);
    expect(screen.getByText('Your practice could not be read')).toBeVisible();
    expect(changesTo(storage)).toEqual([]);

    storage.before = () => {};
    await tap('Retry');
    expectFixtureLearner();
  },
);

test('a slow read is waited for, and nothing is written meanwhile', async () => {
  const storage = saved();
  storage.before = (_, keys) => keys?.[0] === KEYS[0] && delayedBy(30_000)();
  await openApp(storage);
  await wait(29_000);
  expect(screen.getByText('Opening your practice…')).toBeVisible();
  expect(changesTo(storage)).toEqual([]);
  await wait(1000);
  expectFixtureLearner();
});

test.each(KEYS)('a newer format of %s is never written over', async key => {
  const storage = await openApp(saved({ [key]: '{"version":4,"unknown":[]}' }));
  await tap('Retry');
  expect(screen.getByText(/saved by a newer version/)).toBeVisible();
  expect(changesTo(storage)).toEqual([]);
});

test('a launch that finds nothing to put right writes nothing', async () => {
  network.set('none');
  const storage = await killAndReopen(await openApp(saved()));
  await wait(1000);
  expectFixtureLearner();
  expect(changesTo(storage)).toEqual([]);
});

test('what format 3 stored opens whole and unchanged', async () => {
  network.set('none');
  const storage = await openApp(createFakeStorage(version3));
  expect(screen.queryByText(/damaged/)).toBeNull();
  expect(screen.getByLabelText(/^Streak: [1-9]/)).toBeVisible();
  const { practice, ...others } = version3;
  for (const [key, text] of Object.entries(others)) {
    expect(storage.read(key)).toMatchObject(JSON.parse(text));
  }
  expect(storage.read('practice').progress).toEqual(
    JSON.parse(practice).progress,
  );
});

test('a sound, direction or exercise that this release lacks is kept, and not shown', async () => {
  const unknown = Object.entries(version2).map(([key, text]) => [
    key,
    text
      .replaceAll('"chord-maj"', '"kazoo"')
      .replaceAll('"descending"', '"sideways"'),
  ]);
  const storage = await openApp(
    createFakeStorage(Object.fromEntries(unknown)),
    shopOwning('yearly'),
  );
  await tap('Custom');
  expect(button('Load Café 🎷')).toHaveTextContent(/9 chords/);
  await tap(/back$/);
  await tap('Progress');
  await tap('Insights');
  expect(screen.queryByText(/damaged|kazoo|sideways/i)).toBeNull();
  expect(storage.values.presets).toContain('kazoo');
  expect(storage.read('practice').progress.tallies.name).toHaveProperty(
    'kazoo',
  );
});

test('a learner with no archives sees no progress bar while getting a memory', async () => {
  const storage = createFakeStorage({
    practice: version1.practice,
    generation: version1.generation,
  });
  storage.before = delayedBy(40);
  await openApp(storage);
  expect(screen.queryByRole('progressbar')).toBeNull();
  await wait(400);
  expectFixtureLearner();
  expect(storage.read('practice').progress.memory.name).toBeDefined();
});

test('a damaged archive costs an upgrade no total, and brings no notice', async () => {
  const storage = await openApp(saved({ 'archive/1/1': '{' }));
  expectFixtureLearner();
  expect(screen.queryByText(/damaged/)).toBeNull();
  expect(storage.days()).toEqual(JSON.parse(version1.practice).progress.days);
});

describe('damage', () => {
  test.each([
    ['cut short', truncated('practice')],
    ['empty', ''],
    ['null', 'null'],
    ['of the wrong shape', '{"version":1,"generation":1,"progress":[]}'],
    [
      'wrong deep inside',
      version1.practice.replace('"answered":30', '"answered":"x"'),
    ],
  ])('practice that is %s is set aside and rebuilt', async (_, practice) => {
    const storage = await openApp(saved({ practice }));
    expect(screen.getByText(/rebuilt from your past sessions/)).toBeVisible();
    expectFixtureLearner();
    expect(screen.getByLabelText('Today: 0 of 30')).toBeVisible();
    expect(storage.keys('damaged').map(key => storage.values[key])).toEqual([
      practice,
    ]);
    expect(changesTo(storage)[0][1]).toMatch(/^damaged/);

    await tap('Dismiss');
    expect(screen.queryByText(/damaged/)).toBeNull();
  });

  test('a rebuild gives the very totals that were lost, and later sessions overwrite no archive', async () => {
    const whole = await openApp(saved());
    const rebuilt = await killAndReopen({
      values: { ...whole.values, practice: '{' },
    });
    expect(asOf031(rebuilt.read('practice'))).toEqual(whole.read('practice'));
    await practise(1);
    expect(rebuilt.keys('archive')).toHaveLength(6);
  });

  test('a rebuild steps over a damaged archive, keeps it, and says so', async () => {
    const archive = { 'archive/1/4': truncated('archive/1/4') };
    const storage = await openApp(saved({ practice: '{', ...archive }));
    expect(screen.getByText(/1 session could not be read/)).toBeVisible();
    expectFixtureLearner();
    await practise(1);
    expect(storage.values).toMatchObject(archive);
  });

  test.each([
    truncated('settings'),
    version1.settings.replace('organ', 'kazoo'),
    version1.settings.replace('30', '30.5'),
  ])(
    'damaged settings go back to their defaults and cost no practice',
    async settings => {
      await openApp(saved({ settings }));
      expect(
        screen.getByText('Your settings are back at their defaults.'),
      ).toBeVisible();
      expect(screen.getByLabelText('Today: 0 of 20')).toBeVisible();
      expectFixtureLearner();
    },
  );

  test.each([{}, { practice: '{' }])(
    'a damaged generation deletes no current history',
    async changes => {
      const storage = await openApp(saved({ generation: '{', ...changes }));
      expectFixtureLearner();
      expect(storage.keys('archive/1/').length).toBeGreaterThanOrEqual(4);
      expect(storage.read('generation')).toMatchObject({
        generation: 1,
        swept: true,
      });
    },
  );

  test.each([
    [2, version2],
    [3, version3],
  ])('a rebuild counts the archives of formats 1 to %i', async (_, values) => {
    const whole = await openApp(createFakeStorage(values));
    const rebuilt = await killAndReopen({
      values: { ...whole.values, practice: '{' },
    });
    expect(asOf031(rebuilt.read('practice'))).toEqual(whole.read('practice'));
  });

  test.each([
    [version2.presets.slice(0, -9), 'Your presets'],
    [version2.presets.replace('"chord-maj"', '7'), '1 preset'],
  ])(
    'damaged presets are set aside, and cost nothing else',
    async (presets, lost) => {
      const storage = await openApp(saved({ presets }));
      expect(screen.getByText(`${lost} could not be read.`)).toBeVisible();
      expect(storage.values[storage.keys('damaged')[0]]).toBe(presets);
      expectFixtureLearner();
    },
  );

  test('a damaged entitlement comes back from the store', async () => {
    await openApp(saved({ entitlement: '{' }), shopOwning('lifetime'));
    expect(screen.getByText(/being checked with the store/)).toBeVisible();
    expect(button('Chords, 38 sounds')).toBeVisible();
  });

  test('reset deletes what was set aside too', async () => {
    const storage = await openApp(saved({ practice: truncated('practice') }));
    await tap('Settings');
    await resetProgress();
    expect(storage.keys('').sort()).toEqual([...KEYS].sort());
  });
});
