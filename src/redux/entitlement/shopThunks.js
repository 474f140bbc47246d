import { timestamp } from '../progress/dates';
import { storeReported } from './entitlementSlice';
import {
  approvalAwaited,
  approvalSettled,
  offersLoaded,
  purchaseDelivered,
  purchaseStarted,
  purchaseStopped,
  refreshStarted,
} from './shopSlice';

/**
 * @template [Result=void]
 * @typedef {import('../store').Thunk<Result>} Thunk
 */

/** @typedef {'restored' | 'nothing' | 'unavailable'} Finding */

/**
 * Grants, saves, and only then tells the store that the purchase is delivered.
 * @param {import('./billing').Receipts} receipts
 * @param {string} [checkedAt]
 * @returns {Thunk}
 */
const accept =
  ({ held, unfinished }, checkedAt) =>
  async (dispatch, _getState, { billing, persistence }) => {
    dispatch(storeReported({ held, checkedAt }));
    if (unfinished.length > 0) {
      await persistence.flush();
      // The store offers whatever stays unfinished again.
      await Promise.allSettled(unfinished.map(billing.finish));
    }
  };

/**
 * Asks the store for its prices and for what the learner owns.
 * @returns {Thunk<Promise<Finding>>}
 */
export const refreshShop =
  () =>
  async (dispatch, getState, { billing, clock }) => {
    dispatch(refreshStarted());
    const { refreshes, deliveries } = getState().shop;
    const offers = await billing.offers();
    const isReachable = offers.length > 0;
    const isLatest = () => getState().shop.refreshes === refreshes;
    if (isReachable || isLatest()) {
      dispatch(offersLoaded(offers));
    }

    const receipts = await billing.receipts();
    if (!receipts) {
      return 'unavailable';
    }
    // An empty list is also what a subscriber gets offline, or just before a purchase.
    const canRevoke =
      isReachable && isLatest() && getState().shop.deliveries === deliveries;
    const before = getState().entitlement;
    dispatch(accept(receipts, canRevoke ? timestamp(clock.now()) : undefined));
    const { active, plan } = getState().entitlement;
    const hasGained = active && (!before.active || plan !== before.plan);
    if (receipts.isPending && getState().shop.purchase === 'idle') {
      dispatch(approvalAwaited());
    } else if (
      !receipts.isPending &&
      (hasGained || (canRevoke && billing.listsPending))
    ) {
      dispatch(approvalSettled());
    }
    if (receipts.held.length > 0) {
      return 'restored';
    }
    return isReachable ? 'nothing' : 'unavailable';
  };

/**
 * Starts hearing the store, which also delivers what was approved while the app was closed.
 * @returns {Thunk}
 */
export const openShop =
  () =>
  (dispatch, _getState, { billing }) => {
    billing.listen(
      receipts => {
        if (receipts.isPending) {
          dispatch(approvalAwaited());
        } else if (receipts.held.length > 0) {
          dispatch(purchaseDelivered());
        } else {
          dispatch(purchaseStopped('failed'));
        }
        dispatch(accept(receipts));
      },
      setback => {
        if (setback === 'pending') {
          dispatch(approvalAwaited());
          return;
        }
        dispatch(purchaseStopped(setback === 'failed' ? 'failed' : 'idle'));
        if (setback === 'owned') {
          dispatch(refreshShop());
        }
      },
    );
    dispatch(refreshShop());
  };

/**
 * @param {import('./billing').Offer} offer
 * @returns {Thunk}
 */
export const buy =
  offer =>
  async (dispatch, getState, { billing }) => {
    const isBuying = () => getState().shop.purchase === 'buying';
    if (isBuying()) {
      return;
    }
    dispatch(purchaseStarted());
    try {
      await billing.buy(offer);
    } catch {
      dispatch(purchaseStopped('failed'));
    }
    // The store's sheet has closed with no word, as for a purchase it has reported before.
    if (isBuying()) {
      await dispatch(refreshShop());
      const { active, plan } = getState().entitlement;
      dispatch(
        purchaseStopped(active && plan === offer.plan ? 'idle' : 'failed'),
      );
    }
  };

/** @returns {Thunk<Promise<Finding>>} */
export const restorePurchases =
  () =>
  (dispatch, _getState, { billing }) =>
    billing.sync().then(
      () => dispatch(refreshShop()),
      () => 'unavailable',
    );

/** @returns {Thunk<Promise<boolean>>} false if the store's page did not open. */
export const manageSubscription =
  () =>
  (dispatch, _getState, { billing }) =>
    billing.manageSubscription().then(
      () => {
        // On iOS the page is a sheet, so no return to the foreground follows.
        dispatch(refreshShop());
        return true;
      },
      () => false,
    );
