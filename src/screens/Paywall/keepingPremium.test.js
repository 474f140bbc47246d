import { screen } from '@testing-library/react-native';
import { Range } from 'tonal';
import { speaker } from '../../../testing/fakeAudioApi';
import { network } from '../../../testing/fakeNetwork';
import {
  appShop,
  button,
  choose,
  finishLesson,
  killAndReopen,
  leaveAndReturn,
  openApp,
  playRounds,
  resetProgress,
  storageReadyFor,
  storageWithPassed,
  shopOwning,
  shopWith,
  startLesson,
  tap,
  type,
  wait,
} from '../../../testing/learner';
import { onPath } from '../../../testing/path';

const PLANS = ['weekly', 'yearly', 'lifetime'];
const everyFreeLessonPassed = () =>
  storageWithPassed(
    30,
    ...Range.numeric([14, 24]).map(number => `lesson-${number}`),
  );
const hasPremium = () => !screen.queryByLabelText('Chords, Premium');
const openOwning = (plan, storage) => openApp(storage, shopOwning(plan));

async function expectPaywallFrom(name) {
  const soundsBefore = speaker.sounds.length;
  await tap(name);
  expect(button(/^Lifetime/)).toBeVisible();
  expect(speaker.sounds).toHaveLength(soundsBefore);
  await tap(/back$/);
}

describe('a paying learner keeps Premium', () => {
  test('offline across a renewal, however late the clock', async () => {
    const storage = await openOwning('weekly');
    const before = storage.read('entitlement');
    network.set('none');
    jest.setSystemTime(new Date(2028, 0, 1));
    const reopened = await killAndReopen(storage, shopWith([]));
    await leaveAndReturn();
    expect(hasPremium()).toBe(true);
    expect(reopened.read('entitlement')).toEqual(before);
  });

  test.each([
    { failing: ['initConnection'] },
    { failing: ['fetchProducts'] },
    { failing: ['getAvailablePurchases'] },
    { failing: ['getActiveSubscriptions'] },
    { hasProducts: false },
    { delayMs: 11_000 },
  ])('when an empty store also has %j', async script => {
    await openOwning('yearly');
    Object.assign(appShop.script, script, { listsPurchases: false });
    await leaveAndReturn();
    await wait(60_000);
    expect(hasPremium()).toBe(true);
  });

  test.each(PLANS)('on one empty reply for %s, each time', async plan => {
    await openOwning(plan);
    for (const listsPurchases of [false, true, false, true]) {
      appShop.script.listsPurchases = listsPurchases;
      await leaveAndReturn();
      expect(hasPremium()).toBe(true);
    }
  });

  test.each(PLANS)(
    'when the store lists %s again 10 s after an empty reply',
    async plan => {
      await openOwning(plan);
      appShop.script.listsPurchases = false;
      await leaveAndReturn();
      expect(hasPremium()).toBe(true);
      appShop.script.listsPurchases = true;
      await wait(10_000);
      appShop.script.listsPurchases = false;
      await leaveAndReturn();
      expect(hasPremium()).toBe(true);
    },
  );

  test('for the full 10 s after an empty reply, whatever came before it', async () => {
    await openOwning('weekly');
    for (const listsPurchases of [false, true, false]) {
      appShop.script.listsPurchases = listsPurchases;
      await leaveAndReturn();
      await wait(4000);
    }
    expect(hasPremium()).toBe(true);
  });

  describe.each([
    ['another return to the app', leaveAndReturn],
    ['a restart', storage => killAndReopen(storage)],
    ...[-1, 1].map(days => [
      `a return with the clock moved by ${days} day`,
      () => {
        jest.setSystemTime(Date.now() + days * 86_400_000);
        return leaveAndReturn();
      },
    ]),
    [
      'Restore and the Paywall',
      async () => {
        await tap('Settings');
        await tap('Restore purchases');
        if (screen.queryByText('See plans')) {
          await tap('See plans');
          await tap(/back$/);
        }
        await tap(/back$/);
      },
    ],
  ])('when %s gets a second empty reply at once', (_how, askAgain) => {
    test.each(['weekly', 'lifetime'])(
      'for %s, until a third comes 10 s on',
      async plan => {
        const storage = await openOwning(plan);
        appShop.refund();
        await leaveAndReturn();
        await askAgain(storage);
        await wait(9500);
        expect(hasPremium()).toBe(true);
        await wait(600);
        expect(hasPremium()).toBe(false);
      },
    );
  });

  test('on one empty reply for Lifetime just after the subscription lapsed', async () => {
    await openApp(undefined, shopOwning('weekly', 'lifetime'));
    appShop.lapse();
    await leaveAndReturn();
    appShop.script.listsPurchases = false;
    await wait(10_000);
    await tap('Settings');
    expect(screen.getByText('Everything is yours for good.')).toBeVisible();
  });

  test('when two refreshes overlap on that empty reply', async () => {
    await openOwning('lifetime');
    Object.assign(appShop.script, { listsPurchases: false, delayMs: 500 });
    await leaveAndReturn();
    await leaveAndReturn();
    await wait(5000);
    expect(hasPremium()).toBe(true);
  });

  test('online, with a clock that runs far ahead of the store', async () => {
    await openOwning('weekly');
    jest.setSystemTime(new Date(2030, 0, 1));
    await leaveAndReturn();
    expect(hasPremium()).toBe(true);
  });

  test('in a grace period', async () => {
    await openOwning('weekly');
    jest.setSystemTime(new Date(2027, 0, 14));
    appShop.enterGrace();
    await leaveAndReturn();
    expect(hasPremium()).toBe(true);
  });

  test('when a purchase overtakes a slow refresh', async () => {
    await openApp();
    appShop.script.delayMs = 2000;
    await tap('Chords, Premium');
    await wait(2500);
    await tap(/^Weekly/);
    await wait(10_000);
    expect(hasPremium()).toBe(true);
  });

  test('through a reset', async () => {
    const storage = await openOwning('lifetime');
    await tap('Settings');
    await resetProgress();
    network.set('none');
    await killAndReopen(storage, shopWith([]));
    expect(hasPremium()).toBe(true);
  });

  test('to the end of a drill, though not for Retry missed', async () => {
    await openOwning('weekly', everyFreeLessonPassed());
    await startLesson();
    await playRounds({ right: 2 });
    appShop.lapse();
    await leaveAndReturn();
    await wait(10_000);
    await tap('Resume');
    await playRounds({ right: 16, wrong: 2 });
    expect(screen.getByText('Lesson passed')).toBeVisible();
    await expectPaywallFrom('Retry missed');
  });
});

test.each(PLANS)(
  '%s ends on the second empty reply, even across a restart',
  async plan => {
    const storage = await openOwning(plan);
    appShop.refund();
    await leaveAndReturn();
    expect(hasPremium()).toBe(true);
    await killAndReopen(storage);
    await wait(10_000);
    expect(hasPremium()).toBe(false);
  },
);

test.each([
  ['weekly', 'lapse'],
  ['yearly', 'refund'],
  ['lifetime', 'refund'],
])('%s locks by itself 10 s after a %s is first seen', async (plan, event) => {
  const storage = await openOwning(plan);
  appShop[event]();
  await leaveAndReturn();
  await wait(9900);
  expect(hasPremium()).toBe(true);
  await wait(120);
  expect(hasPremium()).toBe(false);
  network.set('none');
  await killAndReopen(storage);
  await tap('Settings');
  expect(
    screen.getByText(`Your ${plan} plan has ended. Your history stays.`),
  ).toBeVisible();
});

test('after a lapse every way in leads to the Paywall, and the history stays', async () => {
  await openOwning('yearly', everyFreeLessonPassed());
  await finishLesson(17);
  await tap('Home');
  await tap(/^Scales/);
  await tap('Save preset');
  type('Preset name', 'Modes');
  await tap('Save');
  await tap(/back$/);
  await tap('Progress');
  await tap('Insights');
  appShop.lapse();
  await leaveAndReturn();
  await wait(10_000);
  expect(screen.queryByText(/Confusions|Drill weak spots/)).toBeNull();
  await expectPaywallFrom('See plans');
  await tap(/back$/);
  expect(screen.getByLabelText('Chords: 85% right')).toBeVisible();
  await expectPaywallFrom('Insights, Premium');
  await tap(/back$/);

  await expectPaywallFrom(/^Continue path.*Premium$/);
  await expectPaywallFrom('Progressions, Premium');
  await tap('Lesson path');
  await expectPaywallFrom(
    await onPath('Major or minor, passed, best 85%, Premium'),
  );
  await tap(await onPath('Jazz turnarounds, locked, Premium'));
  await expectPaywallFrom('Skip ahead');
  await tap(/back$/);
  await tap('Custom');
  await tap('Load Modes');
  await expectPaywallFrom('Start');
  await choose('Chords, Premium');
  await expectPaywallFrom('Start');
});

test('the last free lesson leads to a Premium one, and buying does not skip the order', async () => {
  await openApp(storageReadyFor('lesson-30'));
  await finishLesson(20);
  await expectPaywallFrom('Next lesson');
  await tap('Home');
  await tap('Lesson path');
  await tap('The four triads, available, Premium');
  await tap(/^Yearly/);
  expect(button('Chords that want to resolve, locked')).toBeVisible();
  await startLesson('The four triads, available');
  expect(screen.getByText('Which chord?')).toBeVisible();
});
