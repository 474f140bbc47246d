/**
 * react-native-iap's native object, which Nitro hands out, in front of a store that approves each purchase.
 * Purchases are kept in `phone.purchases`.
 */
import assert from 'node:assert/strict';
import { expectInSpec } from '../specs.mjs';
import { unseen } from './reactNative.mjs';

const IAP_SPEC = 'react-native-iap/src/specs/RnIap.nitro.ts';
const DAY_MS = 86_400_000;

/** What the owner sets up in the two consoles. */
const PRODUCTS = {
  'premium.weekly': { type: 'subs', price: 1.99, days: 7 },
  'premium.yearly': { type: 'subs', price: 19.99, days: 365 },
  'premium.lifetime': { type: 'in-app', price: 39.99 },
};

const offerTokenOf = id => `${id}-base`;

function productOf(platform, id) {
  const { type, price } = PRODUCTS[id];
  const displayPrice = `$${price}`;
  const basePlan = {
    id: 'base',
    basePlanIdAndroid: 'base',
    displayPrice,
    offerTokenAndroid: offerTokenOf(id),
  };
  const hasOffers = platform === 'android' && type === 'subs';
  return {
    id,
    type,
    platform,
    price,
    displayPrice,
    title: id,
    description: id,
    currency: 'USD',
    introductoryPricePaymentModeIOS: 'empty',
    // Offers cross the bridge as JSON text.
    subscriptionOffers: hasOffers ? JSON.stringify([basePlan]) : null,
  };
}

function purchaseOf(platform, { productId, at, isFinished }) {
  const { days } = PRODUCTS[productId];
  const id = `${productId}-${at}`;
  return {
    id,
    productId,
    transactionId: id,
    transactionDate: at,
    purchaseToken: `token-${id}`,
    purchaseState: 'purchased',
    quantity: 1,
    isAutoRenewing: days !== undefined,
    ...(platform === 'ios'
      ? { store: 'apple', expirationDateIOS: days ? at + days * DAY_MS : null }
      : { store: 'google', isAcknowledgedAndroid: isFinished }),
  };
}

function requestedProduct({ apple, google }) {
  const id = apple?.sku ?? google.skus[0];
  if (google && PRODUCTS[id].type === 'subs') {
    assert.equal(google.subscriptionOffers[0]?.offerToken, offerTokenOf(id));
  }
  return id;
}

function createIap({
  phone: { platform, purchases, clock },
  timers,
  showSheet,
}) {
  const listeners = [];
  const { deferred } = timers;
  const owned = type =>
    purchases
      .filter(row => !type || PRODUCTS[row.productId].type === type)
      .map(row => purchaseOf(platform, row));

  return {
    ...unseen('addPurchaseErrorListener'),
    addPurchaseUpdatedListener: listener => listeners.push(listener),
    initConnection: deferred(() => true),
    syncIOS: deferred(() => true),
    fetchProducts: deferred((ids, type) =>
      ids
        .filter(id => PRODUCTS[id]?.type === type)
        .map(id => productOf(platform, id)),
    ),
    // The outcome goes to the listeners, and not to the caller.
    requestPurchase: request =>
      showSheet(() => {
        const productId = requestedProduct(request);
        const row = { productId, at: clock.now, isFinished: false };
        purchases.push(row);
        timers.schedule(() =>
          listeners.forEach(listener => listener(purchaseOf(platform, row))),
        );
        return null;
      }),
    finishTransaction: deferred(({ ios, android }) => {
      assert.ok(!android?.isConsumable, 'Premium was consumed');
      const index = owned().findIndex(
        ({ id, purchaseToken }) =>
          id === ios?.transactionId || purchaseToken === android?.purchaseToken,
      );
      purchases[index].isFinished = true;
      return true;
    }),
    getAvailablePurchases: deferred(options => owned(options?.android?.type)),
    getActiveSubscriptions: deferred(() =>
      owned('subs').map(purchase => ({ ...purchase, isActive: true })),
    ),
  };
}

export const shop = {
  name: 'NitroModules',
  spec: 'react-native-nitro-modules/src/turbomodule/NativeNitroModules.ts',
  create: app => ({
    install() {
      const iap = createIap(app);
      expectInSpec(IAP_SPEC, Object.keys(iap));
      app.realm.NitroModulesProxy = {
        createHybridObject(name) {
          assert.equal(name, 'RnIap');
          return iap;
        },
      };
    },
  }),
};
