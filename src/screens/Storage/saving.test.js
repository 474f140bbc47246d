import { fireEvent, screen } from '@testing-library/react-native';
import {
  createFakeStorage,
  delayedBy,
  failing,
} from '../../../testing/fakeStorage';
import {
  answerRight,
  button,
  killAndReopen,
  openApp,
  playRounds,
  practise,
  resetProgress,
  shopOwning,
  startLesson,
  tap,
  wait,
} from '../../../testing/learner';
import version2 from '../../redux/persistence/fixtures/version-2.json';

const archivedAnswers = storage =>
  storage.keys('archive').flatMap(key => storage.read(key).session.attempts)
    .length;

test('a kill mid-drill keeps the answers, in an abandoned session', async () => {
  const killed = await openApp();
  await startLesson();
  await playRounds({ right: 17 });
  const storage = await killAndReopen(killed);
  expect(screen.getByLabelText('Today: 17 of 20')).toBeVisible();
  expect(button(/^Continue path, Lesson 1 of/)).toBeVisible();
  expect(storage.read('archive/0/1').session.state).toBe('abandoned');
  expect(archivedAnswers(storage)).toBe(17);
  expect(storage.read('practice').sessions).toEqual({
    active: null,
    unarchived: [],
    nextSequence: 2,
  });
});

test('a write starts within the tap, so no timer has to run again', async () => {
  const storage = await openApp();
  await startLesson();
  storage.calls.length = 0;
  fireEvent.press(button('Skip'));
  expect(storage.calls).toEqual([['setItem', 'practice']]);

  await Promise.resolve();
  await killAndReopen(storage);
  expect(screen.getByLabelText('Today: 1 of 20')).toBeVisible();
});

test('a kill at any write after the last answer leaves the pass whole or not begun', async () => {
  const storage = await openApp();
  await startLesson();
  await playRounds({ right: 19 });
  const moments = [];
  storage.before = method =>
    method === 'setItem' && moments.push({ ...storage.values });
  await answerRight();
  moments.push(storage.values);

  const outcomes = [];
  for (const values of moments) {
    const reopened = await killAndReopen({ values });
    const { lessons } = reopened.read('practice').progress;
    outcomes.push([
      reopened.days()['2027-01-05'].answered,
      archivedAnswers(reopened),
      'lesson-01' in lessons,
    ]);
  }
  expect(outcomes).toEqual([
    [19, 19, false],
    [20, 20, true],
    [20, 20, true],
    [20, 20, true],
  ]);
});

test('a failed write is shown and retried, and practice goes on meanwhile', async () => {
  const storage = await openApp();
  storage.before = failing(() => true);
  await practise(3);
  await practise(2);
  await wait(10_000);
  expect(screen.getByText('Not saved yet')).toBeVisible();

  storage.before = () => {};
  await wait(2100);
  expect(screen.queryByText('Not saved yet')).toBeNull();
  expect(archivedAnswers(storage)).toBe(5);
  await killAndReopen(storage);
  expect(screen.getByLabelText('Today: 5 of 20')).toBeVisible();
});

test('a write that hangs is shown too, until it lands', async () => {
  const storage = await openApp();
  storage.before = delayedBy(8000);
  await practise(1);
  await wait(5000);
  expect(screen.getByText('Not saved yet')).toBeVisible();
  storage.before = () => {};
  await wait(4000);
  expect(screen.queryByText('Not saved yet')).toBeNull();
});

test('a session stays in the practice value until its archive is written', async () => {
  const storage = await openApp();
  storage.before = failing(
    (method, key) => method === 'setItem' && key.startsWith('archive'),
  );
  await practise(3);
  expect(storage.read('practice').sessions.unarchived).toHaveLength(1);
  expect(archivedAnswers(await killAndReopen(storage))).toBe(3);
});

test('slow writes go one at a time, and an old archive cannot outlive a reset', async () => {
  const storage = await openApp();
  storage.before = delayedBy(3000);
  await practise(4);
  await tap('Settings');
  await resetProgress();
  expect(button('Resetting…')).toBeDisabled();
  await wait(60_000);
  expect(storage.mostChangesAtOnce).toBe(1);
  expect(storage.keys('archive')).toEqual([]);
  expect(storage.days()).toEqual({});
});

describe('a reset whose write hangs', () => {
  const hang = () => new Promise(() => {});

  test.each([
    ['its own', () => {}],
    ['an earlier one', () => practise(1)],
  ])(
    'lets the learner go, and says it is not saved: %s',
    async (_, meanwhile) => {
      const storage = await openApp();
      await practise(3);
      storage.before = hang;
      await meanwhile();
      await tap('Settings');
      await resetProgress();
      await wait(5000);
      expect(screen.queryByText('Resetting…')).toBeNull();
      expect(screen.getByText('Not saved yet')).toBeVisible();
      await tap(/back$/);
      await practise(2);
      expect(screen.getByLabelText('Today: 2 of 20')).toBeVisible();

      await killAndReopen(storage);
      expect(screen.getByLabelText('Today: 3 of 20')).toBeVisible();
    },
  );

  test.each([
    ['lands', () => {}],
    ['fails', failing(() => true)],
  ])('spares what is practised before it %s', async (_, outcome) => {
    const storage = await openApp();
    await practise(3);
    await tap('Settings');
    storage.before = () => delayedBy(20_000)().then(outcome);
    await resetProgress();
    storage.before = () => {};
    await wait(5000);
    await tap(/back$/);
    await practise(2);
    await wait(20_000);
    expect(screen.queryByText('Not saved yet')).toBeNull();
    expect(storage.keys('archive')).toEqual(['archive/1/1']);

    await killAndReopen(storage);
    expect(screen.getByLabelText('Today: 2 of 20')).toBeVisible();
  });
});

test('storage cleared under the app stays empty until a change, which saves all that it shows', async () => {
  const storage = await openApp(
    createFakeStorage(version2),
    shopOwning('yearly'),
  );
  const presets = storage.read('presets');
  storage.clear();
  await wait(60_000);
  expect(storage.values).toEqual({});
  await practise(2);

  const reopened = await killAndReopen(storage);
  expect(screen.queryByText(/damaged/)).toBeNull();
  expect(screen.getByLabelText('Today: 2 of 30')).toBeVisible();
  expect(button(/^Continue path, Lesson 2 of/)).toBeVisible();
  expect(reopened.read('presets')).toEqual(presets);
  expect(reopened.keys('damaged')).toEqual([]);
  expect(archivedAnswers(reopened)).toBe(2);
});

describe('a reset killed halfway', () => {
  test('finishes at the next launch, whichever write it died at', async () => {
    const storage = await openApp();
    await practise(4);
    await tap('Settings');
    const moments = [];
    storage.before = () => moments.push({ ...storage.values });
    await resetProgress();
    expect(moments.length).toBeGreaterThan(3);

    for (const values of moments.slice(1)) {
      const reopened = await killAndReopen({ values });
      expect(screen.getByLabelText('Today: 0 of 20')).toBeVisible();
      expect(screen.queryByText(/damaged/)).toBeNull();
      expect(reopened.keys('archive')).toEqual([]);
    }
  });

  test('spares what was practised since, among more archives than one call takes', async () => {
    const old = Array.from({ length: 1200 }, (_, i) => [
      `archive/0/${i + 1}`,
      '{}',
    ]);
    const storage = await openApp();
    Object.assign(storage.values, Object.fromEntries(old));
    storage.before = failing(method => method === 'removeMany');
    await tap('Settings');
    await resetProgress();
    await tap(/back$/);
    await practise(2);

    const reopened = await killAndReopen(storage);
    expect(screen.getByLabelText('Today: 2 of 20')).toBeVisible();
    expect(reopened.keys('archive')).toEqual(['archive/1/1']);
  });
});

test('a reset that cannot delete the old sessions says so, and the next launch does it', async () => {
  const storage = await openApp();
  await practise(1);
  storage.before = failing(method => method === 'removeMany');
  await tap('Settings');
  await resetProgress();
  expect(screen.getByText('Old history not deleted yet')).toBeVisible();
  const reopened = await killAndReopen(storage);
  expect(reopened.keys('archive')).toEqual([]);
  expect(screen.queryByText('Old history not deleted yet')).toBeNull();
});
