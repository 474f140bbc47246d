import { timestamp } from '../base/dates';
import { outageOf } from './outage';
import {
  isInDoubt,
  pendingListed,
  plansOf,
  purchaseDeferred,
  purchasesReported,
  stillRuns,
  timeObserved,
} from './entitlementSlice';
import {
  answerAged,
  confirmedPlansEnded,
  errandStarted,
  offersLoaded,
  ownedPlanMissed,
  purchaseDelivered,
  purchaseStarted,
  purchaseStopped,
  purchasesGranted,
  refreshAnswered,
  refreshStarted,
} from './shopSlice';

/**
 * @template [Result=void]
 * @typedef {import('../app/store').Thunk<Result>} Thunk
 */

/** @typedef {'restored' | 'pending' | 'nothing' | import('./outage').Outage} Finding */

const ASK_AGAIN_MS = 10_000;

/**
 * Grants, saves, and only then tells the store that the purchase is delivered.
 * @param {import('./billing').Receipts} receipts
 * @param {string} [checkedAt]
 * @returns {Thunk}
 */
const accept =
  ({ held, unfinished }, checkedAt) =>
  async (dispatch, getState, { billing, persistence }) => {
    // Renewals and restored plans arrive the same way, and are no news.
    const { shop, entitlement } = getState();
    const awaited = [shop.requested, ...plansOf(entitlement.pending)];
    const bought = held
      .map(({ plan }) => plan)
      .filter(plan => awaited.includes(plan));
    dispatch(purchasesReported({ held, checkedAt }));
    if (bought.length > 0) {
      const subscriptionBefore = entitlement.subscription;
      dispatch(purchasesGranted({ bought, subscriptionBefore }));
    }
    const ended = shop.confirming.filter(
      plan => !stillRuns(getState().entitlement, plan),
    );
    if (ended.length > 0) {
      dispatch(confirmedPlansEnded(ended));
    }
    if (unfinished.length > 0) {
      await persistence.flush();
      // The store offers whatever stays unfinished again.
      await Promise.allSettled(unfinished.map(billing.finish));
    }
  };

/**
 * Gets the second answer that a real lapse or refund needs, unless one has come since.
 * A timer keeps the two apart, since the clock may be changed between them.
 * @returns {Thunk}
 */
const askAgainIfInDoubt = () => (dispatch, getState) => {
  const first = getState().entitlement;
  if (!isInDoubt(first)) {
    return;
  }
  setTimeout(() => {
    const { entitlement, shop } = getState();
    if (
      isInDoubt(entitlement) &&
      entitlement.lastCheckedAt === first.lastCheckedAt
    ) {
      dispatch(answerAged(first.lastCheckedAt));
      // On iOS the question would queue behind a purchase.
      dispatch(
        shop.purchase === 'buying' ? askAgainIfInDoubt() : refreshShop(),
      );
    }
  }, ASK_AGAIN_MS);
};

/**
 * Whether an empty answer now would only repeat the last, and prove nothing.
 * @param {import('../app/store').RootState} state
 */
const isTooSoon = ({ entitlement, shop }) =>
  isInDoubt(entitlement) && shop.agedAnswer !== entitlement.lastCheckedAt;

/**
 * Asks the store for its prices and for what the learner owns.
 * @returns {Thunk<Promise<Finding>>}
 */
export const refreshShop =
  () =>
  async (dispatch, getState, { billing, clock }) => {
    dispatch(timeObserved(clock.now()));
    dispatch(refreshStarted());
    const { refreshes, deliveries } = getState().shop;
    const wasTooSoon = isTooSoon(getState());
    const { offers, outage } = await billing.offers().then(
      list => ({ offers: list, outage: /** @type {const} */ ('unavailable') }),
      error => ({ offers: [], outage: outageOf(error) }),
    );
    const isReachable = offers.length > 0;
    const isLatest = () => getState().shop.refreshes === refreshes;
    if (isReachable || isLatest()) {
      dispatch(offersLoaded({ offers, outage }));
    }

    const receipts = await billing.receipts();
    if (!receipts) {
      return outage;
    }
    // An empty list is also what a subscriber gets offline, or just before a purchase.
    const isOvertaken = getState().shop.deliveries !== deliveries;
    const isFull = isReachable && isLatest() && !isOvertaken;
    const now = clock.now();
    const { held, pending } = receipts;
    const counts = isFull && !wasTooSoon;
    dispatch(accept(receipts, counts ? timestamp(now) : undefined));
    const isComplete = isFull && billing.listsPending;
    if (!isOvertaken) {
      dispatch(pendingListed({ pending, isComplete, now }));
    }
    if (isFull) {
      dispatch(refreshAnswered());
    }
    if (counts) {
      dispatch(askAgainIfInDoubt());
    }

    if (held.length > 0) {
      return 'restored';
    }
    if (!isReachable) {
      return outage;
    }
    return pending.length + getState().entitlement.pending.length > 0
      ? 'pending'
      : 'nothing';
  };

/**
 * A refresh that the learner asked for.
 * @returns {Thunk}
 */
export const askShop = () => dispatch => {
  dispatch(errandStarted());
  dispatch(refreshShop());
};

/**
 * Asks the store what became of the plan that was tapped last.
 * @returns {Thunk<Promise<boolean>>} Whether it is granted or awaits approval.
 */
const findRequested = () => async (dispatch, getState) => {
  const plan = getState().shop.requested;
  await dispatch(refreshShop());
  const { shop, entitlement } = getState();
  return (
    shop.requested === null ||
    entitlement.pending.some(each => each.plan === plan)
  );
};

/**
 * Starts hearing the store, which also delivers what was approved while the app was closed.
 * @returns {Thunk}
 */
export const openShop =
  () =>
  (dispatch, getState, { billing, clock }) => {
    /** @param {import('./products').Plan} plan */
    const defer = plan =>
      dispatch(purchaseDeferred({ plan, since: timestamp(clock.now()) }));

    billing.listen(
      receipts => {
        if (receipts.pending.length > 0) {
          defer(receipts.pending[0].plan);
        } else if (receipts.held.length > 0) {
          dispatch(purchaseDelivered());
        } else {
          dispatch(purchaseStopped('failed'));
        }
        dispatch(accept(receipts));
      },
      async setback => {
        const { requested } = getState().shop;
        if (setback === 'pending' && requested) {
          defer(requested);
          return;
        }
        dispatch(purchaseStopped(setback === 'failed' ? 'failed' : 'idle'));
        if (setback === 'owned' && !(await dispatch(findRequested()))) {
          dispatch(ownedPlanMissed(requested));
        }
      },
    );
    // The last launch may have ended a moment after its empty answer.
    dispatch(askAgainIfInDoubt());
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
    dispatch(purchaseStarted(offer.plan));
    try {
      await billing.buy(offer);
    } catch (error) {
      const outage = outageOf(error);
      dispatch(purchaseStopped(outage === 'blocked' ? 'idle' : 'failed'));
      if (outage === 'blocked') {
        dispatch(offersLoaded({ offers: [], outage }));
      }
    }
    // The store's sheet has closed with no word, as for a purchase it has reported before.
    if (isBuying()) {
      const isFound = await dispatch(findRequested());
      dispatch(purchaseStopped(isFound ? 'idle' : 'failed'));
    }
  };

/** @returns {Thunk<Promise<Finding>>} */
export const restorePurchases =
  () =>
  (dispatch, _getState, { billing }) => {
    dispatch(errandStarted());
    return billing.sync().then(() => dispatch(refreshShop()), outageOf);
  };

/** @returns {Thunk<Promise<'opened' | 'unavailable'>>} What became of the store's page. */
export const manageSubscription =
  () =>
  (dispatch, _getState, { billing }) => {
    dispatch(errandStarted());
    return billing.manageSubscription().then(
      () => {
        // On iOS the page is a sheet, so no return to the foreground follows.
        dispatch(refreshShop());
        return 'opened';
      },
      () => 'unavailable',
    );
  };
