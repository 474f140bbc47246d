import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { contentsOf, recordCuts } from '../../../testing/cuts';
import { network } from '../../../testing/fakeNetwork';
import {
  createFakeStorage,
  delayedBy,
  failing,
} from '../../../testing/fakeStorage';
import {
  finishLesson,
  kill,
  openApp,
  practise,
  resetProgress,
  shopWith,
  tap,
  type,
  wait,
} from '../../../testing/learner';
import { seededRandom } from '../../redux/base/random';

/** Buys, passes a lesson, saves a preset, resets and practises on. Gives the state before each write. */
async function liveALittle(seed, failureRate) {
  const random = seededRandom(seed + Platform.OS.length);
  const storage = await openApp();
  const { moments, remember } = recordCuts(storage);
  storage.before = async method => {
    remember();
    await delayedBy(random() * 60)();
    // A reset whose own write fails is refused, which its screen's tests cover.
    failing(
      () =>
        method !== 'getAllKeys' &&
        !screen.queryByText('Resetting…') &&
        random() < failureRate,
    )();
  };
  await tap('Chords, Premium');
  await tap(random() < 0.5 ? /^Lifetime/ : /^Yearly/);
  await finishLesson(16 + Math.floor(random() * 5));
  await tap('Home');
  await tap('Custom');
  await tap('Save preset');
  type('Preset name', 'All');
  await tap('Save');
  await tap(/back$/);
  await practise(2);
  await wait(failureRate * 60_000);
  expect(contentsOf(storage.values).answers.length).toBeGreaterThanOrEqual(
    failureRate ? 22 : 20,
  );
  await tap('Settings');
  await resetProgress();
  await wait(500);
  await tap(/back$/);
  await practise(3);
  await wait(60_000);
  remember();
  expect(contentsOf(storage.values)).toMatchObject({
    generation: 1,
    isPremium: true,
    presets: 0,
  });
  expect(contentsOf(storage.values).archivedAnswers).toHaveLength(3);
  return moments;
}

const RELAUNCHES = {
  'as usual': openApp,
  'with a full disk at first': async (storage, shop) => {
    storage.before = failing(method => method === 'setItem');
    await openApp(storage, shop);
    expect(screen.queryByText('Not saved yet') !== null).toBe(
      storage.calls.some(([method]) => method === 'setItem'),
    );
    storage.before = () => {};
    await wait(2100);
  },
  'with a read that fails at first': async (storage, shop) => {
    const before = { ...storage.values };
    storage.before = failing(method => method === 'getMany');
    await openApp(storage, shop);
    expect(storage.values).toEqual(before);
    storage.before = () => {};
    await tap('Retry');
  },
};

test.each([
  [1, 'as usual', 0],
  [2, 'with a full disk at first', 0.3],
  [3, 'with a read that fails at first', 0],
])(
  'seed %i: cut at every write, and opened %s',
  async (seed, way, failureRate) => {
    const moments = await liveALittle(seed, failureRate);
    expect(moments.length).toBeGreaterThan(15);

    for (const { values, rows } of moments) {
      const saved = contentsOf(values);
      const storage = createFakeStorage(values);
      // Once the store has been told that a purchase is delivered, the app must stand alone.
      const standsAlone = saved.isPremium || rows.some(row => row.isFinished);
      network.set(standsAlone ? 'none' : 'wifi');
      kill();
      await RELAUNCHES[way](storage, shopWith(standsAlone ? [] : rows));

      expect(contentsOf(storage.values)).toEqual({
        ...saved,
        archivedAnswers: saved.answers,
        isPremium: rows.length > 0,
      });
      expect(
        screen.getByLabelText(`Today: ${saved.answers.length} of 20`),
      ).toBeVisible();
      expect(
        screen.getByLabelText(
          new RegExp(`^Continue path, Lesson ${saved.hasPassed ? 2 : 1} `),
        ),
      ).toBeVisible();
      expect(storage.keys('archive')).toEqual(
        storage.keys(`archive/${saved.generation}/`),
      );
      const { presets = '{"list":[]}' } = storage.values;
      expect(JSON.parse(presets).list).toHaveLength(saved.presets);
      expect(screen.queryByText(/damaged|Not saved/)).toBeNull();
    }
  },
);
