import { screen } from '@testing-library/react-native';
import { createFakeStorage, delayedBy } from '../../../testing/fakeStorage';
import { history } from '../../../testing/history';
import {
  killAndReopen,
  openWithPremium,
  playRounds,
  quit,
  resetProgress,
  tap,
  wait,
} from '../../../testing/learner';

let tenYears;
beforeEach(() => {
  tenYears ??= history(365_000);
}, 120_000);

test('ten years open, take more practice and reset, with no value over 500 KB', async () => {
  const longest = Object.values(tenYears).reduce(
    (most, text) => Math.max(most, text.length),
    0,
  );
  const storage = await openWithPremium(createFakeStorage(tenYears));
  expect(screen.getByLabelText('Streak: 3650 days')).toBeVisible();
  await tap(/^Daily practice/);
  await playRounds({ right: 10 });
  await quit();
  expect(screen.getByLabelText('Streak: 3651 days')).toBeVisible();
  expect(Math.max(longest, storage.longestWritten)).toBeLessThan(500_000);

  await tap('Settings');
  await resetProgress();
  expect(screen.getByText('Progress reset')).toBeVisible();
  expect(storage.keys('archive')).toHaveLength(0);
});

test('ten years are rebuilt under a moving bar to the same totals, past a damaged archive', async () => {
  const storage = createFakeStorage({
    ...tenYears,
    practice: tenYears.practice.slice(0, 999),
    // One more than the totals hold, so that they are unchanged without it.
    'archive/0/9000.5': '{"version":2,"session":{',
  });
  storage.before = delayedBy(10);
  await openWithPremium(storage);
  // Archives are read twice, 25 at a time.
  const rebuildMs = (2 * 10 * storage.keys('archive').length) / 25;
  const shown = [];
  for (let look = 0; look < 4; look++) {
    shown.push(screen.getByRole('progressbar').props['aria-valuenow']);
    await wait(rebuildMs / 4);
  }
  expect(shown.map(percent => Math.floor(percent / 25))).toEqual([0, 1, 2, 3]);

  await wait(1000);
  expect(screen.getByText(/1 session could not be read/)).toBeVisible();
  expect(storage.read('practice')).toEqual(JSON.parse(tenYears.practice));
});

test('ten years get their memory under a moving bar, after a kill too, and only once', async () => {
  const lived = JSON.parse(tenYears.practice);
  const progress = { ...lived.progress, memory: undefined };
  const practice = JSON.stringify({ ...lived, progress });
  const slowly = values =>
    Object.assign(createFakeStorage(values), { before: delayedBy(10) });
  const percent = () => screen.getByRole('progressbar').props['aria-valuenow'];

  const killed = await openWithPremium(slowly({ ...tenYears, practice }));
  const first = percent();
  await wait(100);
  expect(percent()).toBeGreaterThan(first);
  expect(killed.longestWritten).toBe(0);

  const storage = await killAndReopen(killed);
  expect(screen.getByLabelText('Streak: 3650 days')).toBeVisible();
  expect(screen.queryByText(/damaged/)).toBeNull();
  expect(storage.read('practice')).toEqual(lived);

  const { calls } = await killAndReopen(storage);
  expect(calls.filter(([method]) => method.startsWith('get'))).toHaveLength(1);
});
