import * as v from 'valibot';
import { PLANS, PRODUCTS } from './products';

/** The objects that react-native-iap returns on each platform, for the test store. */

/** @typedef {'ios' | 'android'} Platform */
/** @typedef {import('./products').Plan} Plan */

/** A purchase as the test store remembers it. */
export const RowSchema = v.object({
  plan: v.picklist(PLANS),
  state: v.picklist(['purchased', 'pending', 'grace']),
  boughtAt: v.pipe(v.number(), v.minValue(0), v.maxValue(Date.UTC(9000))),
  isFinished: v.boolean(),
});

/** @typedef {v.InferOutput<typeof RowSchema>} Row */

const DAY_MS = 86_400_000;
const GRACE_MS = 16 * DAY_MS;

const TERMS = {
  weekly: { price: 1.99, days: 7 },
  yearly: { price: 19.99, days: 365 },
  lifetime: { price: 39.99, days: null },
};

/** @param {Row} row */
function expiryOf({ plan, boughtAt }) {
  const { days } = TERMS[plan];
  return days && boughtAt + days * DAY_MS;
}

/** @param {Row} row */
export const isPastExpiry = row =>
  row.state === 'grace' || (expiryOf(row) ?? Infinity) <= Date.now();

/** @param {Plan} plan */
export const priceOf = plan => `$${TERMS[plan].price}`;

/** @param {Plan} plan */
export const baseTokenOf = plan => `${plan}-base-token`;

/**
 * Android puts a trial's price first, and lists a product that it lacks with none.
 * @param {Platform} platform
 * @param {Plan} plan
 * @param {boolean} isListed
 */
export function productOf(platform, plan, isListed) {
  /** @type {(id: string, displayPrice: string, offerTokenAndroid: string) => object} */
  const offer = (id, displayPrice, offerTokenAndroid) => ({
    id,
    basePlanIdAndroid: plan,
    displayPrice,
    offerTokenAndroid,
  });
  const offers = [
    offer('trial', 'Free', `${plan}-trial-token`),
    offer(plan, priceOf(plan), baseTokenOf(plan)),
  ];
  const hasOffers = platform === 'android' && PRODUCTS[plan].type === 'subs';
  const displayPrice = hasOffers ? 'Free' : priceOf(plan);
  return /** @type {import('react-native-iap').ProductOrSubscription} */ ({
    ...PRODUCTS[plan],
    platform,
    title: plan,
    currency: 'USD',
    displayPrice: isListed ? displayPrice : '',
    ...(hasOffers && { subscriptionOffers: isListed ? offers : [] }),
  });
}

/**
 * @param {Platform} platform
 * @param {Row} row
 * @returns {import('react-native-iap').Purchase}
 */
export function purchaseOf(platform, row) {
  const id = `${row.plan}-${row.boughtAt}`;
  const common = {
    id,
    transactionId: id,
    purchaseToken: `token-${id}`,
    productId: PRODUCTS[row.plan].id,
    purchaseState: /** @type {'pending' | 'purchased'} */ (
      row.state === 'pending' ? 'pending' : 'purchased'
    ),
    transactionDate: row.boughtAt,
    quantity: 1,
    isAutoRenewing: row.plan !== 'lifetime',
  };
  return platform === 'ios'
    ? { ...common, store: 'apple', expirationDateIOS: expiryOf(row) }
    : {
        ...common,
        store: 'google',
        isAcknowledgedAndroid: row.isFinished,
        packageNameAndroid: 'test.store',
      };
}

/**
 * @param {Platform} platform
 * @param {Row} row
 * @returns {import('react-native-iap').ActiveSubscription}
 */
export function subscriptionOf(platform, row) {
  const { productId, id, transactionDate } = purchaseOf(platform, row);
  const common = { productId, transactionId: id, transactionDate };
  if (platform === 'android') {
    return { ...common, isActive: true };
  }
  const expiry = expiryOf(row) ?? 0;
  const inGrace = row.state === 'grace';
  return {
    ...common,
    isActive: !isPastExpiry(row),
    expirationDateIOS: expiry,
    renewalInfoIOS: {
      willAutoRenew: true,
      gracePeriodExpirationDate: inGrace ? expiry + GRACE_MS : null,
    },
  };
}
