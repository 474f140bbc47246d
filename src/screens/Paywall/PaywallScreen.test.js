import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { network } from '../../../testing/fakeNetwork';
import { failing } from '../../../testing/fakeStorage';
import {
  appShop,
  button,
  killAndReopen,
  leaveAndReturn,
  openApp,
  shopOwning,
  shopWith,
  tap,
  wait,
} from '../../../testing/learner';

const UNAVAILABLE = 'Store unavailable, try later';
const isFinished = () => appShop.rows().map(row => row.isFinished);

async function openPaywall(script) {
  const storage = await openApp();
  Object.assign(appShop.script, script);
  await tap('Scales, Premium');
  return storage;
}

async function expectStillFree() {
  await tap(/back$/);
  await leaveAndReturn();
  expect(button('Scales, Premium')).toBeVisible();
}

test('check 8: the Scales tile opens the Paywall, and after buying Lifetime its drills start', async () => {
  await openPaywall();
  await tap(/^Lifetime/);
  await tap('Scales, 24 sounds');
  await tap('Start');
  expect(screen.getByText('Which scale?')).toBeVisible();
  expect(isFinished()).toEqual([true]);
});

test.each([
  [
    'Weekly, $1.99 a week. Renews every week',
    'Premium, weekly',
    '12 January 2027',
  ],
  [
    'Yearly, $19.99 a year. Renews every year',
    'Premium, yearly',
    '5 January 2028',
  ],
])(
  '%s is bought once on a double tap, and shows in Settings',
  async (offer, plan, ends) => {
    const choose = jest.fn(() => 'approve');
    await openPaywall({ choose });
    fireEvent.press(button(offer));
    await tap(offer);
    expect(choose).toHaveBeenCalledTimes(1);
    await tap('Settings');
    expect(screen.getByText(plan)).toBeVisible();
    expect(
      screen.getByText(
        Platform.OS === 'ios'
          ? `Renews or ends on ${ends}.`
          : 'Renews unless you cancel.',
      ),
    ).toBeVisible();
  },
);

describe('an unavailable store', () => {
  test('shows at once with no connection, with the policies still readable', async () => {
    await openApp();
    network.set('none');
    appShop.script.delayMs = 60_000;
    await tap('Scales, Premium');
    expect(screen.getByText(UNAVAILABLE)).toBeVisible();
    for (const [policy, heading] of [
      ['Terms', 'Renewal'],
      ['Privacy', 'What is collected'],
    ]) {
      await tap(policy);
      expect(screen.getByText(heading)).toBeVisible();
      await tap(/back$/);
    }
  });

  test('shows after 10 s of slowness', async () => {
    const shop = shopWith([]);
    shop.script.delayMs = 60_000;
    await openApp(undefined, shop);
    await wait(6000);
    await tap('Scales, Premium');
    await wait(9900);
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
    await wait(100);
    expect(screen.getByText(UNAVAILABLE)).toBeVisible();
  });

  test.each([
    { failing: ['initConnection'] },
    { failing: ['fetchProducts'] },
    { hasProducts: false },
  ])('shows for %j, until a later try works', async script => {
    await openPaywall(script);
    expect(screen.getByText(UNAVAILABLE)).toBeVisible();
    Object.assign(appShop.script, { failing: [], hasProducts: true });
    await tap('Try again');
    expect(button(/^Lifetime, \$39.99 once/)).toBeEnabled();
  });

  test('is not assumed while the network is still unknown', async () => {
    network.set('unknown');
    await openPaywall();
    expect(button(/^Weekly/)).toBeEnabled();
  });
});

test('a cancelled purchase changes nothing, and says nothing', async () => {
  const storage = await openPaywall({ choose: () => 'cancel' });
  const before = storage.values.entitlement;
  await tap(/^Yearly/);
  expect(screen.queryByText(/did not go through|Awaiting/)).toBeNull();
  expect(button(/^Yearly/)).toBeEnabled();
  expect(storage.values.entitlement).toBe(before);
  await expectStillFree();
});

test.each([{ choose: () => 'fail' }, { failing: ['requestPurchase'] }])(
  'failed purchase %# says so and unlocks nothing',
  async script => {
    await openPaywall(script);
    await tap(/^Weekly/);
    expect(screen.getByText('The purchase did not go through')).toBeVisible();
    expect(button(/^Weekly/)).toBeEnabled();
    await expectStillFree();
  },
);

test('leaving the app mid-purchase does not make the store unavailable', async () => {
  await openPaywall({
    choose: () => new Promise(done => setTimeout(done, 30_000, 'fail')),
  });
  await tap(/^Weekly/);
  // iOS answers nothing else until the purchase is over.
  appShop.script.delayMs = 30_000;
  await leaveAndReturn();
  await wait(31_000);
  expect(screen.getByText('The purchase did not go through')).toBeVisible();
  expect(screen.queryByText(UNAVAILABLE)).toBeNull();
});

test('a purchase that sends no word is looked up, and never leaves the plans disabled', async () => {
  await openPaywall({ sendsPurchases: false });
  jest.spyOn(appShop.iap, 'requestPurchase').mockResolvedValueOnce(null);
  await tap(/^Weekly/);
  expect(screen.getByText('The purchase did not go through')).toBeVisible();
  await tap(/^Weekly/);
  expect(button('Scales, 24 sounds')).toBeVisible();
});

describe('a pending purchase', () => {
  const leavePending = async () => {
    const storage = await openPaywall({ choose: () => 'pending' });
    await tap(/^Yearly/);
    return storage;
  };

  test('unlocks nothing, is not finished, and does not block the Paywall', async () => {
    await leavePending();
    expect(screen.getByText('Awaiting approval')).toBeVisible();
    expect(button(/^Lifetime/)).toBeEnabled();
    await expectStillFree();
    expect(isFinished()).toEqual([false]);
  });

  test('stops being awaited once a refresh finds it approved', async () => {
    await leavePending();
    appShop.script.sendsPurchases = false;
    appShop.approvePending();
    await leaveAndReturn();
    await tap('Settings');
    await tap('See plans');
    expect(screen.queryByText('Awaiting approval')).toBeNull();
  });

  test('stops being awaited when refused, where the store lets that be seen', async () => {
    await leavePending();
    appShop.refund();
    await leaveAndReturn();
    expect(screen.queryAllByText('Awaiting approval')).toHaveLength(
      Platform.OS === 'ios' ? 1 : 0,
    );
  });

  test('unlocks when it is approved', async () => {
    await leavePending();
    await act(async () => appShop.approvePending());
    await wait(20);
    expect(button('Scales, 24 sounds')).toBeVisible();
    expect(isFinished()).toEqual([true]);
  });

  test('unlocks and is finished when it was approved with the app closed', async () => {
    const storage = await leavePending();
    const whileClosed = shopWith(appShop.rows());
    whileClosed.approvePending();
    await killAndReopen(storage, whileClosed);
    expect(button('Scales, 24 sounds')).toBeVisible();
    expect(isFinished()).toEqual([true]);
  });
});

test('a purchase is finished only once it is saved, and again if finishing failed', async () => {
  const storage = await openPaywall({ failing: ['finishTransaction'] });
  const finish = jest.spyOn(appShop.iap, 'finishTransaction');
  storage.before = failing(() => true);
  await tap(/^Lifetime/);
  await wait(10_000);
  expect(button('Scales, 24 sounds')).toBeVisible();
  expect(finish).not.toHaveBeenCalled();
  storage.before = () => {};
  await wait(2100);
  expect(finish).toHaveBeenCalledTimes(1);
  await killAndReopen(storage);
  expect(isFinished()).toEqual([true]);
});

test('buying what is already owned unlocks it', async () => {
  const shop = shopOwning('lifetime');
  shop.script.listsPurchases = false;
  await openApp(undefined, shop);
  await tap('Scales, Premium');
  shop.script.listsPurchases = true;
  await tap(/^Lifetime/);
  expect(button('Scales, 24 sounds')).toBeVisible();
});

test('a plan that the store calls owned, and does not list, gets a word', async () => {
  const shop = shopOwning('yearly');
  shop.script.listsPurchases = false;
  await openApp(undefined, shop);
  await tap('Scales, Premium');
  await tap(/^Yearly/);
  expect(screen.getByText(/you already have this plan/)).toBeVisible();
  shop.script.listsPurchases = true;
  await tap('Restore purchases');
  expect(button('Scales, 24 sounds')).toBeVisible();
});

test.each(['Weekly', 'Yearly'])(
  'buying %s returns from a Paywall on which Yearly lapsed',
  async plan => {
    await openApp(undefined, shopOwning('yearly'));
    appShop.lapse();
    await tap('Settings');
    await tap('See plans');
    await wait(10_000);
    await tap(new RegExp(`^${plan}`));
    expect(screen.getByText(`Premium, ${plan.toLowerCase()}`)).toBeVisible();
  },
);

test('Restore answers with restored, nothing found or store unavailable', async () => {
  const shop = shopOwning('yearly');
  shop.script.listsPurchases = false;
  await openApp(undefined, shop);
  await tap('Settings');
  await tap('Restore purchases');
  expect(screen.getByText('No purchases found')).toBeVisible();
  network.set('none');
  await tap('Restore purchases');
  expect(screen.getByText(UNAVAILABLE)).toBeVisible();
  network.set('wifi');
  shop.script.listsPurchases = true;
  await tap('Restore purchases');
  expect(screen.getByText('Purchases restored')).toBeVisible();
  expect(screen.getByText('Premium, yearly')).toBeVisible();
});

test('a subscriber is offered Lifetime alone, and then a way to cancel the subscription', async () => {
  await openApp(undefined, shopOwning('weekly'));
  await tap('Settings');
  await tap('See plans');
  expect(screen.queryByLabelText(/^Yearly/)).toBeNull();
  await tap(/^Lifetime/);
  expect(screen.getByText('Premium, lifetime')).toBeVisible();
  expect(screen.getByText(/also have the weekly subscription/)).toBeVisible();

  appShop.script.manage = jest.fn(appShop.lapse);
  await tap('Manage subscription');
  expect(appShop.script.manage.mock.calls[0][0].skuAndroid).toBe(
    'premium.weekly',
  );
  await wait(10_000);
  expect(screen.getByText('Everything is yours for good.')).toBeVisible();
});
