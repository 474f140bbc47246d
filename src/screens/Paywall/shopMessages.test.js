import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { network } from '../../../testing/fakeNetwork';
import {
  appShop,
  button,
  leaveAndReturn,
  openApp,
  shopOwning,
  tap,
  wait,
} from '../../../testing/learner';

const SLOW = 'Still waiting for the store';
const BLOCKED = 'Purchases are turned off on this device';

async function openSettings(...plans) {
  await openApp(undefined, shopOwning(...plans));
  await tap('Settings');
}

describe('a Restore result goes when the plan changes', () => {
  test('by a purchase', async () => {
    await openSettings();
    await tap('Restore purchases');
    expect(screen.getByText('No purchases found')).toBeVisible();
    await tap('See plans');
    await tap(/^Yearly/);
    expect(screen.getByText('Premium, yearly')).toBeVisible();
    expect(screen.queryByText('No purchases found')).toBeNull();
  });

  test('by a lapse, and does not come back with the plan', async () => {
    await openSettings('yearly');
    await tap('Restore purchases');
    expect(screen.getByText('Purchases restored')).toBeVisible();
    appShop.lapse();
    await leaveAndReturn();
    await wait(10_000);
    expect(screen.queryByText('Purchases restored')).toBeNull();
    await tap('See plans');
    await tap(/^Yearly/);
    expect(screen.queryByText('Purchases restored')).toBeNull();
  });
});

describe('an old message goes', () => {
  const UNAVAILABLE = 'Store unavailable, try later';
  const FAILED = 'The purchase did not go through';
  const UNOPENED = /The store did not open/;

  async function failToBuy() {
    appShop.script.choose = () => 'fail';
    await tap(/^Lifetime/);
    expect(screen.getByText(FAILED)).toBeVisible();
  }

  test.each([
    ['Try again', () => tap('Try again')],
    ['a return to the app', leaveAndReturn],
  ])('from under the prices, when %s finds them', async (_how, askAgain) => {
    await openSettings();
    network.set('none');
    await tap('See plans');
    await tap('Restore purchases');
    expect(screen.getAllByText(UNAVAILABLE)).toHaveLength(2);
    network.set('wifi');
    await askAgain();
    expect(button(/^Yearly/)).toBeVisible();
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  });

  describe.each([
    ['Restore purchases', UNAVAILABLE],
    ['Manage subscription', UNOPENED],
  ])('from %s in Settings', (errand, message) => {
    test.each([
      ['a return to the app', leaveAndReturn],
      ['the Paywall', () => tap('See plans').then(() => tap(/back$/))],
    ])('once %s has reached the store, and not before', async (_how, ask) => {
      await openSettings('weekly');
      appShop.script.failing = ['getAvailablePurchases'];
      await tap(errand);
      await leaveAndReturn();
      expect(screen.getByText(message)).toBeVisible();
      appShop.script.failing = [];
      await ask();
      expect(screen.queryByText(message)).toBeNull();
    });
  });

  test('when the next errand has its own: a failed purchase, then Restore, then a purchase', async () => {
    await openSettings();
    await tap('See plans');
    await failToBuy();
    await tap('Restore purchases');
    expect(screen.getByText('No purchases found')).toBeVisible();
    expect(screen.queryByText(FAILED)).toBeNull();
    await failToBuy();
    expect(screen.queryByText('No purchases found')).toBeNull();
  });

  test('from a failed purchase on Try again, but not on the return from the store’s sheet', async () => {
    await openSettings();
    await tap('See plans');
    await failToBuy();
    network.set('none');
    await leaveAndReturn();
    expect(screen.getByText(FAILED)).toBeVisible();
    network.set('wifi');
    await tap('Try again');
    expect(screen.queryByText(FAILED)).toBeNull();
  });

  if (Platform.OS === 'android') {
    test.each([[[]], [['getAvailablePurchases']]])(
      'from a purchase that sent no word and is found pending, with %j failing at first',
      async failing => {
        await openSettings();
        await tap('See plans');
        const choose = () => 'pending';
        Object.assign(appShop.script, {
          choose,
          failing,
          sendsPurchases: false,
        });
        await tap(/^Yearly/);
        expect(screen.queryAllByText(FAILED)).toHaveLength(failing.length);
        appShop.script.failing = [];
        await leaveAndReturn();
        expect(screen.getByText('Awaiting approval')).toBeVisible();
        expect(screen.queryByText(FAILED)).toBeNull();
      },
    );
  }
});

describe('a store that hangs', () => {
  test('on a purchase gets a word after 10 s, and a late answer still counts', async () => {
    await openSettings();
    appShop.script.choose = () =>
      new Promise(done => setTimeout(done, 60_000, 'approve'));
    await tap('See plans');
    await tap(/^Yearly/);
    await wait(9900);
    expect(screen.queryByText(SLOW)).toBeNull();
    await wait(100);
    expect(screen.getByText(SLOW)).toBeVisible();
    await wait(50_000);
    expect(screen.getByText('Premium, yearly')).toBeVisible();
  });

  test('on a purchase can be left and tried again', async () => {
    await openSettings();
    appShop.script.hanging = ['requestPurchase'];
    await tap('See plans');
    await tap(/^Yearly/);
    await wait(10_000);
    expect(screen.getByText(SLOW)).toBeVisible();
    appShop.script.hanging = [];
    await tap(/back$/);
    await tap('See plans');
    await tap(/^Yearly/);
    expect(screen.getByText('Premium, yearly')).toBeVisible();
  });

  test('on connecting fails the purchase, and frees the plans', async () => {
    await openSettings();
    await tap('See plans');
    appShop.script.hanging = ['initConnection'];
    await tap(/^Yearly/);
    await wait(10_000);
    expect(screen.getByText('The purchase did not go through')).toBeVisible();
    expect(button(/^Yearly/)).toBeEnabled();
  });

  test('on Restore gets a word after 10 s', async () => {
    await openSettings();
    appShop.script.hanging = ['restorePurchases'];
    await tap('Restore purchases');
    await wait(10_000);
    expect(screen.getByText(SLOW)).toBeVisible();
  });

  test('on Manage subscription says where else to go', async () => {
    await openSettings('weekly');
    appShop.script.hanging = ['getAvailablePurchases'];
    await tap('Manage subscription');
    await wait(10_000);
    expect(screen.getByText(/The store did not open/)).toBeVisible();
  });
});

test('a Lifetime owner reaches Terms and Privacy from Settings', async () => {
  await openSettings('lifetime');
  for (const [policy, heading] of [
    ['Terms', 'Renewal'],
    ['Privacy', 'What is collected'],
  ]) {
    await tap(policy);
    expect(screen.getByText(heading)).toBeVisible();
    await tap(/back$/);
  }
});

if (Platform.OS === 'ios') {
  describe('Screen Time', () => {
    test('is named by Restore and the Paywall, and takes nothing away', async () => {
      await openSettings('weekly');
      appShop.script.isBlocked = true;
      await tap('Restore purchases');
      expect(screen.getByText(BLOCKED)).toBeVisible();
      await tap('See plans');
      await wait(60_000);
      expect(screen.getByText(/under Screen Time/)).toBeVisible();
      expect(screen.queryByText(/Check your connection/)).toBeNull();
      appShop.script.isBlocked = false;
      await tap('Try again');
      expect(screen.getByText(/You have the weekly plan/)).toBeVisible();
    });

    test('is named when it stops a purchase', async () => {
      await openSettings();
      await tap('See plans');
      appShop.script.isBlocked = true;
      await tap(/^Yearly/);
      expect(screen.getByText(BLOCKED)).toBeVisible();
      expect(screen.queryByText(/did not go through/)).toBeNull();
    });
  });
}
