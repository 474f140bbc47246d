import { screen } from '@testing-library/react-native';
import { delayedBy, failing } from '../../../testing/fakeStorage';
import {
  answerRight,
  button,
  killAndReopen,
  openApp,
  playRounds,
  practise,
  resetProgress,
  tap,
  wait,
} from '../../../testing/learner';

const archivedAnswers = storage =>
  storage.keys('archive').flatMap(key => storage.read(key).session.attempts)
    .length;

test('a kill mid-drill keeps the answers, in an abandoned session', async () => {
  const killed = await openApp();
  await tap(/^Continue path/);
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

test('a kill at any write after the last answer leaves the pass whole or not begun', async () => {
  const storage = await openApp();
  await tap(/^Continue path/);
  await playRounds({ right: 19 });
  const moments = [];
  storage.before = () => moments.push({ ...storage.values });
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
  storage.before = failing((_, key) => key.startsWith('archive'));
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
    await tap(/back/);
    await practise(2);

    const reopened = await killAndReopen(storage);
    expect(screen.getByLabelText('Today: 2 of 20')).toBeVisible();
    expect(reopened.keys('archive')).toEqual(['archive/1/1']);
  });
});
