import { createSlice } from '@reduxjs/toolkit';
import { sessionStarted } from '../base/events';
import { pendingListed, purchaseDeferred } from './entitlementSlice';

/** @typedef {import('./products').Plan} Plan */

/**
 * What the Paywall shows. None of it is stored.
 * @typedef {object} Shop
 * @property {import('./billing').Offer[] | null} offers null while loading, and empty if the store is unavailable.
 * @property {import('./outage').Outage} outage Why there are no offers, when there are none.
 * @property {'idle' | 'buying' | 'failed' | 'unlisted'} purchase An unlisted plan is one that the store calls owned, and does not list.
 * @property {Plan | null} requested The plan that was tapped last, until it is granted.
 * @property {Plan[]} confirming The purchases that the learner is being told went through.
 * @property {boolean} isSecondSubscription Whether the last of them made Weekly and Yearly meet.
 * @property {number} errands How many things the learner has asked of the store. Each outdates what was said of the last.
 * @property {number} refreshes How many have started. Each overtakes those before it.
 * @property {number} lastAnswered The number of the last refresh that the store answered in full.
 * @property {number} deliveries How many purchases have arrived, paid or pending. These overtake a refresh too.
 * @property {string | null} agedAnswer The `lastCheckedAt` of an empty answer, once it is old enough for a second to count.
 */

/** @type {Shop} */
const initialState = {
  offers: null,
  outage: 'unavailable',
  purchase: 'idle',
  requested: null,
  confirming: [],
  isSecondSubscription: false,
  errands: 0,
  refreshes: 0,
  lastAnswered: 0,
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
  shop.confirming = [];
}

/** @param {Shop} shop */
function forgetFailure(shop) {
  if (shop.purchase !== 'buying') {
    shop.purchase = 'idle';
  }
}

const shopSlice = createSlice({
  name: 'shop',
  initialState,
  reducers: {
    errandStarted(shop) {
      shop.errands++;
      forgetFailure(shop);
    },
    refreshStarted(shop) {
      shop.refreshes++;
      shop.offers = shop.offers?.length ? shop.offers : null;
    },
    /** @param {Event<Pick<Shop, 'offers' | 'outage'>>} event */
    offersLoaded(shop, event) {
      Object.assign(shop, event.payload);
    },
    refreshAnswered(shop) {
      shop.lastAnswered = shop.refreshes;
    },
    /** @param {Event<Shop['agedAnswer']>} event */
    answerAged(shop, event) {
      shop.agedAnswer = event.payload;
    },
    /** @param {Event<Plan>} event */
    purchaseStarted(shop, event) {
      shop.errands++;
      shop.purchase = 'buying';
      shop.requested = event.payload;
    },
    purchaseDelivered: deliver,
    /** @param {Event<{bought: Plan[], subscriptionBefore: Plan | null}>} event */
    purchasesGranted(shop, event) {
      const { bought, subscriptionBefore } = event.payload;
      const plans = [...bought, subscriptionBefore];
      shop.confirming = [...new Set([...shop.confirming, ...bought])];
      shop.isSecondSubscription =
        plans.includes('weekly') && plans.includes('yearly');
      if (bought.some(plan => plan === shop.requested)) {
        shop.requested = null;
        forgetFailure(shop);
      }
    },
    /** @param {Event<Plan[]>} event */
    confirmedPlansEnded(shop, event) {
      shop.confirming = shop.confirming.filter(
        plan => !event.payload.includes(plan),
      );
    },
    confirmationDismissed: stopConfirming,
    /** @param {Event<'idle' | 'failed'>} event */
    purchaseStopped(shop, event) {
      // The store reports failures that are no purchase in the same way.
      if (shop.purchase === 'buying') {
        shop.purchase = event.payload;
      }
    },
    /** @param {Event<Plan | null>} event */
    ownedPlanMissed(shop, event) {
      if (shop.purchase === 'idle' && shop.requested === event.payload) {
        shop.purchase = 'unlisted';
      }
    },
    paywallClosed(shop) {
      shop.purchase = 'idle';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(purchaseDeferred, deliver)
      .addCase(pendingListed, (shop, event) => {
        if (event.payload.pending.some(({ plan }) => plan === shop.requested)) {
          forgetFailure(shop);
        }
      })
      .addCase(sessionStarted, stopConfirming),
});

export const {
  errandStarted,
  refreshStarted,
  refreshAnswered,
  offersLoaded,
  answerAged,
  purchaseStarted,
  purchaseDelivered,
  purchasesGranted,
  confirmedPlansEnded,
  confirmationDismissed,
  purchaseStopped,
  ownedPlanMissed,
  paywallClosed,
} = shopSlice.actions;
export const shopReducer = shopSlice.reducer;
