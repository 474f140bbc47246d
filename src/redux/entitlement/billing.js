import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { timestamp } from '../base/dates';
import { PurchasesBlockedError } from './outage';
import { PLANS, PRODUCTS, planOf } from './products';
import { shopPlatform } from './shopPlatform';

/** @typedef {import('react-native-iap').Purchase} Purchase */
/** @typedef {import('./products').Plan} Plan */
/** @typedef {{plan: Plan, price: string, offerToken?: string | null}} Offer */
/** @typedef {{plan: Plan, expiresAt: string | null}} Holding */
/** @typedef {{plan: Plan, since: string}} Pending A purchase that awaits approval. */
/** @typedef {{held: Holding[], pending: Pending[], unfinished: Purchase[]}} Receipts */
/** @typedef {'cancelled' | 'pending' | 'owned' | 'failed'} Setback */
/** @typedef {ReturnType<typeof createBilling>} Billing */

export const TIMEOUT_MS = 10_000;

/** @type {Record<string, Setback | null>} null is a failure that is no purchase. */
const SETBACKS = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'already-owned': 'owned',
  'duplicate-purchase': 'owned',
  'iap-not-available': null,
  'init-connection': null,
  'query-product': null,
};

/**
 * @template Result
 * @param {Promise<Result>} work
 * @returns {Promise<Result>}
 */
const inTime = work =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(reject, TIMEOUT_MS, new Error('Store too slow'));
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });

/**
 * Android lists a placeholder with no price for a product that it lacks, and
 * sells a subscription through the token of its base plan.
 * @param {import('react-native-iap').ProductOrSubscription} product
 * @returns {Offer[]}
 */
function offersFor(product) {
  const plan = planOf(product.id);
  if (product.platform === 'android' && product.type === 'subs') {
    const base = product.subscriptionOffers.find(
      offer => offer.id === offer.basePlanIdAndroid,
    );
    return plan && base?.displayPrice
      ? [{ plan, price: base.displayPrice, offerToken: base.offerTokenAndroid }]
      : [];
  }
  return plan && product.displayPrice
    ? [{ plan, price: product.displayPrice }]
    : [];
}

/**
 * @param {string} productId
 * @param {number | null | undefined} expiresMs
 * @returns {Holding[]}
 */
function holdingsOf(productId, expiresMs) {
  const plan = planOf(productId);
  const expiresAt = expiresMs ? timestamp(expiresMs) : null;
  return plan ? [{ plan, expiresAt }] : [];
}

/**
 * @param {Purchase[]} rows
 * @param {(row: Purchase & Partial<import('react-native-iap').PurchaseAndroid>) => boolean} needsFinishing
 * @returns {Receipts}
 */
function receiptsOf(rows, needsFinishing) {
  const paid = rows.filter(
    row => planOf(row.productId) && row.purchaseState === 'purchased',
  );
  return {
    held: paid
      .filter(row => !('revocationDateIOS' in row && row.revocationDateIOS))
      .filter(row => !('isSuspendedAndroid' in row && row.isSuspendedAndroid))
      .flatMap(row =>
        holdingsOf(
          row.productId,
          'expirationDateIOS' in row ? row.expirationDateIOS : null,
        ),
      ),
    pending: rows.flatMap(({ productId, purchaseState, transactionDate }) => {
      const plan = planOf(productId);
      return plan && purchaseState === 'pending'
        ? [{ plan, since: timestamp(transactionDate) }]
        : [];
    }),
    unfinished: paid.filter(needsFinishing),
  };
}

/**
 * The app store in the app's own terms: the one file that calls
 * react-native-iap and NetInfo.
 * @param {import('./iap').Iap} iap
 */
export function createBilling(iap) {
  // Left alone, NetInfo polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let hasConnectionFailed = false;

  /**
   * Comes before each use, since Android drops the connection without a word.
   * A failure rejects on Android. iOS resolves false, both when Screen Time
   * forbids purchases and for a failure, which it reports to the listener first.
   */
  async function connect() {
    if (!(await iap.initConnection())) {
      throw hasConnectionFailed
        ? new Error('No store')
        : new PurchasesBlockedError();
    }
    hasConnectionFailed = false;
  }

  async function requireNetwork() {
    const { isConnected, type } = await NetInfo.refresh();
    // A phone says "not connected" until it has looked, with an unknown type.
    const hasLooked = type !== 'unknown' || Platform.OS === 'web';
    if (hasLooked && isConnected === false) {
      throw new Error('Offline');
    }
  }

  async function fetchOffers() {
    await requireNetwork();
    await connect();
    const lists = await Promise.all(
      /** @type {const} */ (['subs', 'in-app']).map(type =>
        iap.fetchProducts({
          type,
          skus: Object.values(PRODUCTS)
            .filter(product => product.type === type)
            .map(product => product.id),
        }),
      ),
    );
    return lists
      .flatMap(list => list ?? [])
      .flatMap(offersFor)
      .sort((a, b) => PLANS.indexOf(a.plan) - PLANS.indexOf(b.plan));
  }

  async function fetchReceipts() {
    await connect();
    const receipts = receiptsOf(
      await iap.getAvailablePurchases(),
      row => row.isAcknowledgedAndroid === false,
    );
    // iOS drops a row once the phone's clock passes its expiry, as in a grace
    // period, but lists it here for as long as the learner is entitled.
    const entitled = (await iap.getActiveSubscriptions()).flatMap(row => {
      const until =
        row.renewalInfoIOS?.gracePeriodExpirationDate ?? row.expirationDateIOS;
      return until ? holdingsOf(row.productId, until) : [];
    });
    return { ...receipts, held: [...entitled, ...receipts.held] };
  }

  return {
    /** Whether a purchase that awaits approval shows among the receipts. */
    listsPending: shopPlatform === 'android',

    /**
     * Only these tell how a purchase went. Call it once, before anything else.
     * @param {(receipts: Receipts) => void} onPurchase
     * @param {(setback: Setback) => void} onSetback
     */
    listen(onPurchase, onSetback) {
      iap.purchaseUpdatedListener(row =>
        onPurchase(receiptsOf([row], () => true)),
      );
      iap.purchaseErrorListener(({ code = '' }) => {
        hasConnectionFailed ||= code === 'init-connection';
        const setback = code in SETBACKS ? SETBACKS[code] : 'failed';
        if (setback) {
          onSetback(setback);
        }
      });
    },

    /** The priced plans. It rejects, or gives none, if the store cannot be reached. */
    offers: () => inTime(fetchOffers()),

    /** What the learner owns, maybe from the store's cache, or null on an error. */
    receipts: () => inTime(fetchReceipts()).catch(() => null),

    /** @param {Offer} offer */
    async buy({ plan, offerToken }) {
      const { id: sku, type } = PRODUCTS[plan];
      const google = {
        skus: [sku],
        ...(offerToken && { subscriptionOffers: [{ sku, offerToken }] }),
      };
      await inTime(connect());
      await iap.requestPurchase({ type, request: { apple: { sku }, google } });
    },

    /** @param {Purchase} purchase */
    finish: purchase =>
      iap.finishTransaction({ purchase, isConsumable: false }),

    /** Brings the store's cache up to date. It may ask for a password, so it has no time limit. */
    async sync() {
      await inTime(requireNetwork().then(connect));
      await iap.restorePurchases();
    },

    /** Opens the store's own page for changing or cancelling a subscription. */
    async manageSubscription() {
      const rows = await inTime(
        connect().then(() => iap.getAvailablePurchases()),
      );
      /** @type {Partial<import('react-native-iap').PurchaseAndroid> | undefined} */
      const row = rows.find(
        ({ productId, purchaseState }) =>
          productId !== PRODUCTS.lifetime.id && purchaseState === 'purchased',
      );
      await iap.deepLinkToSubscriptions({
        skuAndroid: row?.productId,
        packageNameAndroid: row?.packageNameAndroid,
      });
    },
  };
}
