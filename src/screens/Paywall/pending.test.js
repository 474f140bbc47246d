import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { network } from '../../../testing/fakeNetwork';
import {
  appShop,
  button,
  killAndReopen,
  leaveAndReturn,
  openApp,
  shopWith,
  tap,
  wait,
} from '../../../testing/learner';

const HOUR_MS = 3_600_000;
const isAndroid = Platform.OS === 'android';
const isAwaited = () => screen.queryByText('Awaiting approval') !== null;
const isFinished = () => appShop.rows().map(row => row.isFinished);

/** Ends on the Paywall, over Settings. */
async function leavePending(...plans) {
  const storage = await openApp();
  appShop.script.choose = () => 'pending';
  await tap('Settings');
  await tap('See plans');
  for (const plan of plans) {
    await tap(new RegExp(`^${plan}`));
  }
  return storage;
}

async function approve(plan) {
  await act(async () => appShop.approvePending(plan));
  await wait(20);
}

describe('a pending purchase', () => {
  test.each(['wifi', 'none'])(
    'shows in Settings and on the Paywall after a restart, with network %s',
    async type => {
      const storage = await leavePending('Yearly');
      network.set(type);
      await killAndReopen(storage);
      await tap('Settings');
      expect(
        screen.getByText(/Your yearly plan opens by itself/),
      ).toBeVisible();
      await tap('See plans');
      expect(isAwaited()).toBe(true);
    },
  );

  test.each([
    ['Weekly', 'cancel'],
    ['Weekly', 'fail'],
    ['Yearly', 'cancel'],
  ])('outlives a try at %s that ends in %s', async (plan, outcome) => {
    await leavePending('Yearly');
    appShop.script.choose = () => outcome;
    await tap(new RegExp(`^${plan}`));
    expect(isAwaited()).toBe(true);
  });

  test('outlives a slow answer that was asked for before it', async () => {
    await leavePending();
    appShop.script.delayMs = 1000;
    await leaveAndReturn();
    await wait(1100);
    await tap(/^Yearly/);
    await wait(5000);
    expect(isAwaited()).toBe(true);
  });

  test('is what Restore tells of, until it is approved', async () => {
    await leavePending('Yearly');
    await tap(/back$/);
    await tap('Restore purchases');
    expect(screen.queryByText('No purchases found')).toBeNull();
    expect(screen.getByText('Nothing to restore yet')).toBeVisible();
    await approve();
    expect(screen.queryByText(/Nothing to restore|Awaiting/)).toBeNull();
  });

  test.each([
    ['stays open', () => wait(60_000)],
    [
      'is reopened',
      async storage => {
        await killAndReopen(storage);
        await tap('Settings');
      },
    ],
  ])(
    'is dropped at two days old, while the app %s',
    async (_how, lookAgain) => {
      const storage = await leavePending('Yearly');
      await tap(/back$/);
      jest.setSystemTime(Date.now() + 47.9 * HOUR_MS);
      await lookAgain(storage);
      expect(isAwaited()).toBe(true);
      jest.setSystemTime(Date.now() + 0.1 * HOUR_MS);
      await lookAgain(storage);
      expect(isAwaited()).toBe(false);
      await approve();
      expect(screen.getByText('Premium, yearly')).toBeVisible();
    },
  );

  test('that is declined unlocks nothing, is dropped where the store shows that, and can be bought again', async () => {
    const storage = await leavePending('Yearly');
    appShop.declinePending();
    await killAndReopen(storage);
    await tap('Settings');
    expect(screen.getByText('Free plan')).toBeVisible();
    expect(isAwaited()).toBe(!isAndroid);
    await tap('Restore purchases');
    expect(
      screen.getByText(
        isAndroid ? 'No purchases found' : 'Nothing to restore yet',
      ),
    ).toBeVisible();
    await tap('See plans');
    await tap(/^Yearly/);
    expect(screen.getByText('Premium, yearly')).toBeVisible();
    expect(isAwaited()).toBe(false);
  });
});

describe('buying beside a pending purchase', () => {
  const confirmation = () => screen.getByText(/^Thank you/);

  async function buyNow(plan) {
    appShop.script.choose = () => 'approve';
    await tap(new RegExp(`^${plan}`));
    await tap('Dismiss');
  }

  test.each(['Weekly', 'Yearly', 'Lifetime'])(
    'of %s comes with a warning, for as long as it is awaited',
    async plan => {
      const warning = new RegExp(
        `does not withdraw your order for the ${plan} plan. You may be charged`,
        'i',
      );
      await leavePending(plan);
      expect(screen.getByText(warning)).toBeVisible();
      jest.setSystemTime(Date.now() + 48 * HOUR_MS);
      await wait(60_000);
      expect(screen.queryByText(warning)).toBeNull();
    },
  );

  test('leaves a Lifetime owner told that it is not needed', async () => {
    await leavePending('Yearly');
    await buyNow('Lifetime');
    expect(
      screen.getByText(/You no longer need the yearly plan/),
    ).toBeVisible();
  });

  test.each([
    ['Yearly', 'Lifetime', /cancel the yearly subscription/],
    ['Lifetime', 'Weekly', /cancel the weekly subscription/],
    ['Weekly', 'Yearly', /do not pay for both/],
    ['Yearly', 'Weekly', /do not pay for both/],
  ])(
    'confirms the approval of %s by its own name after %s, and says what to cancel',
    async (awaited, bought, advice) => {
      await leavePending(awaited);
      await buyNow(bought);
      await approve();
      expect(confirmation()).toHaveTextContent(
        new RegExp(`You have the ${awaited} Premium plan\\.`, 'i'),
      );
      expect(confirmation()).toHaveTextContent(advice);
    },
  );

  test('names both when they are approved together', async () => {
    await leavePending('Yearly', 'Lifetime');
    await approve();
    expect(confirmation()).toHaveTextContent(
      /yearly and lifetime Premium plans/,
    );
  });
});

describe('two pending purchases', () => {
  test('are both named, and settle one at a time', async () => {
    await leavePending('Yearly', 'Lifetime');
    expect(screen.getByText(/Your yearly and lifetime plans/)).toBeVisible();
    await approve('yearly');
    expect(screen.getByText('Premium, yearly')).toBeVisible();
    expect(screen.getByText(/Your lifetime plan opens/)).toBeVisible();
    expect(isFinished()).toEqual([true, false]);
    await approve('lifetime');
    expect(screen.getByText('Premium, lifetime')).toBeVisible();
    expect(isAwaited()).toBe(false);
  });

  test('lose only the one that Android declines', async () => {
    await leavePending('Weekly', 'Yearly');
    appShop.declinePending('weekly');
    await leaveAndReturn();
    expect(
      screen.getByText(
        isAndroid ? /Your yearly plan opens/ : /Your weekly and yearly plans/,
      ),
    ).toBeVisible();
  });

  describe.each([
    ['open', () => approve()],
    [
      'closed',
      async storage => {
        const shop = shopWith(appShop.rows());
        shop.approvePending();
        await killAndReopen(storage, shop);
        await tap('Settings');
      },
    ],
  ])('approved together with the app %s', (_state, approveBoth) => {
    test.each([
      ['Yearly', 'Lifetime', 'lifetime'],
      ['Lifetime', 'Weekly', 'lifetime'],
      ['Yearly', 'Weekly', 'yearly'],
      ['Weekly', 'Yearly', 'yearly'],
    ])(
      '%s and %s are both finished, and give %s',
      async (first, second, best) => {
        await approveBoth(await leavePending(first, second));
        expect(screen.getByText(`Premium, ${best}`)).toBeVisible();
        expect(button('Manage subscription')).toBeVisible();
        expect(isAwaited()).toBe(false);
        expect(isFinished()).toEqual([true, true]);
      },
    );
  });
});
