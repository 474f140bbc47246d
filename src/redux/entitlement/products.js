/** What the owner sets up in App Store Connect and the Play Console. */

export const PRODUCTS = /** @type {const} */ ({
  weekly: { id: 'premium.weekly', type: 'subs' },
  yearly: { id: 'premium.yearly', type: 'subs' },
  lifetime: { id: 'premium.lifetime', type: 'in-app' },
});

/** @typedef {keyof typeof PRODUCTS} Plan */

export const PLANS = /** @type {Plan[]} */ (Object.keys(PRODUCTS));

/** @param {string} productId */
export const planOf = productId =>
  PLANS.find(plan => PRODUCTS[plan].id === productId);
