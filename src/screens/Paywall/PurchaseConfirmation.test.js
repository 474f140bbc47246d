import { act, screen } from '@testing-library/react-native';
import {
  appShop,
  killAndReopen,
  leaveAndReturn,
  openApp,
  quit,
  shopOwning,
  shopWith,
  startLesson,
  tap,
  wait,
} from '../../../testing/learner';

const isConfirmed = () => screen.queryByText('Purchase complete') !== null;

async function buyYearly(script) {
  const storage = await openApp();
  Object.assign(appShop.script, script);
  await tap('Scales, Premium');
  await tap(/^Yearly/);
  return storage;
}

test.each([true, false])(
  'a purchase is confirmed once, when the store sends its event: %s',
  async sendsPurchases => {
    await buyYearly({ sendsPurchases });
    expect(screen.getByText(/You have the yearly Premium plan/)).toBeVisible();
    await tap('Dismiss');
    await leaveAndReturn();
    expect(isConfirmed()).toBe(false);
  },
);

test('starting a drill ends the confirmation', async () => {
  await buyYearly();
  expect(isConfirmed()).toBe(true);
  await startLesson();
  await quit();
  expect(isConfirmed()).toBe(false);
});

test('an approval during a drill is confirmed after it', async () => {
  await buyYearly({ choose: () => 'pending' });
  await tap(/back/);
  await startLesson();
  await act(async () => appShop.approvePending());
  await wait(20);
  expect(isConfirmed()).toBe(false);
  await quit();
  expect(isConfirmed()).toBe(true);
});

test('an approval with the app closed is confirmed at launch', async () => {
  const storage = await buyYearly({ choose: () => 'pending' });
  const shop = shopWith(appShop.rows());
  shop.approvePending();
  await killAndReopen(storage, shop);
  expect(isConfirmed()).toBe(true);
});

test('a refund ends the confirmation, though another plan remains', async () => {
  await openApp(undefined, shopOwning('weekly'));
  await tap('Settings');
  await tap('See plans');
  await tap(/^Lifetime/);
  expect(isConfirmed()).toBe(true);
  const { getAvailablePurchases } = appShop.iap;
  appShop.iap.getAvailablePurchases = async () =>
    (await getAvailablePurchases()).slice(0, 1);
  await leaveAndReturn();
  await wait(10_000);
  expect(screen.getByText('Premium, weekly')).toBeVisible();
  expect(isConfirmed()).toBe(false);
});

test('a plan that was bought long ago is not confirmed', async () => {
  await openApp(undefined, shopOwning('yearly'));
  expect(isConfirmed()).toBe(false);
});
