import { createSlice } from '@reduxjs/toolkit';

/**
 * What the Paywall shows. None of it is stored.
 * @typedef {object} Shop
 * @property {import('./billing').Offer[] | null} offers null while loading, and empty if the store is unavailable.
 * @property {'idle' | 'buying' | 'pending' | 'failed'} purchase
 * @property {number} refreshes How many have started. Each overtakes those before it.
 * @property {number} deliveries How many purchases have arrived. These overtake a refresh too.
 */

/** @type {Shop} */
const initialState = {
  offers: null,
  purchase: 'idle',
  refreshes: 0,
  deliveries: 0,
};

/**
 * @template Payload
 * @typedef {import('@reduxjs/toolkit').PayloadAction<Payload>} Event
 */

const shopSlice = createSlice({
  name: 'shop',
  initialState,
  reducers: {
    refreshStarted(shop) {
      shop.refreshes++;
      shop.offers = shop.offers?.length ? shop.offers : null;
    },
    /** @param {Event<import('./billing').Offer[]>} event */
    offersLoaded(shop, event) {
      shop.offers = event.payload;
    },
    purchaseStarted(shop) {
      shop.purchase = 'buying';
    },
    purchaseDelivered(shop) {
      shop.deliveries++;
      shop.purchase = 'idle';
    },
    approvalAwaited(shop) {
      shop.purchase = 'pending';
    },
    approvalSettled(shop) {
      shop.purchase = shop.purchase === 'pending' ? 'idle' : shop.purchase;
    },
    /** @param {Event<'idle' | 'failed'>} event */
    purchaseStopped(shop, event) {
      // The store reports failures that are no purchase in the same way.
      if (shop.purchase === 'buying') {
        shop.purchase = event.payload;
      }
    },
    paywallClosed(shop) {
      shop.purchase = shop.purchase === 'pending' ? 'pending' : 'idle';
    },
  },
});

export const {
  refreshStarted,
  offersLoaded,
  purchaseStarted,
  purchaseDelivered,
  approvalAwaited,
  approvalSettled,
  purchaseStopped,
  paywallClosed,
} = shopSlice.actions;
export const shopReducer = shopSlice.reducer;
