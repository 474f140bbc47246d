import { createSlice } from '@reduxjs/toolkit';
import { sessionStarted } from '../events';
import { purchaseDeferred } from './entitlementSlice';

/**
 * What the Paywall shows. None of it is stored.
 * @typedef {object} Shop
 * @property {import('./billing').Offer[] | null} offers null while loading, and empty if the store is unavailable.
 * @property {import('./outage').Outage} outage Why there are no offers, when there are none.
 * @property {'idle' | 'buying' | 'failed'} purchase
 * @property {import('./products').Plan | null} requested The plan that was tapped last, until it is granted.
 * @property {boolean} isConfirming Whether the learner is being told that a purchase went through.
 * @property {number} refreshes How many have started. Each overtakes those before it.
 * @property {number} deliveries How many purchases have arrived, paid or pending. These overtake a refresh too.
 * @property {string | null} agedAnswer The `lastCheckedAt` of an empty answer, once it is old enough for a second to count.
 */

/** @type {Shop} */
const initialState = {
  offers: null,
  outage: 'unavailable',
  purchase: 'idle',
  requested: null,
  isConfirming: false,
  refreshes: 0,
  deliveries: 0,
  agedAnswer: null,
};

/**
 * @template Payload
 * @typedef {import('@reduxjs/toolkit').PayloadAction<Payload>} Event
 */

/** @param {Shop} shop */
function deliver(shop) {
  shop.deliveries++;
  shop.purchase = 'idle';
}

/** @param {Shop} shop */
function stopConfirming(shop) {
  shop.isConfirming = false;
}

const shopSlice = createSlice({
  name: 'shop',
  initialState,
  reducers: {
    refreshStarted(shop) {
      shop.refreshes++;
      shop.offers = shop.offers?.length ? shop.offers : null;
    },
    /** @param {Event<Pick<Shop, 'offers' | 'outage'>>} event */
    offersLoaded(shop, event) {
      Object.assign(shop, event.payload);
    },
    /** @param {Event<Shop['agedAnswer']>} event */
    answerAged(shop, event) {
      shop.agedAnswer = event.payload;
    },
    /** @param {Event<import('./products').Plan>} event */
    purchaseStarted(shop, event) {
      shop.purchase = 'buying';
      shop.requested = event.payload;
    },
    purchaseDelivered: deliver,
    /** @param {Event<import('./products').Plan[]>} event */
    purchasesGranted(shop, event) {
      shop.isConfirming = true;
      if (event.payload.some(plan => plan === shop.requested)) {
        shop.requested = null;
      }
    },
    confirmationDismissed: stopConfirming,
    /** @param {Event<'idle' | 'failed'>} event */
    purchaseStopped(shop, event) {
      // The store reports failures that are no purchase in the same way.
      if (shop.purchase === 'buying') {
        shop.purchase = event.payload;
      }
    },
    paywallClosed(shop) {
      shop.purchase = 'idle';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(purchaseDeferred, deliver)
      .addCase(sessionStarted, stopConfirming),
});

export const {
  refreshStarted,
  offersLoaded,
  answerAged,
  purchaseStarted,
  purchaseDelivered,
  purchasesGranted,
  confirmationDismissed,
  purchaseStopped,
  paywallClosed,
} = shopSlice.actions;
export const shopReducer = shopSlice.reducer;
