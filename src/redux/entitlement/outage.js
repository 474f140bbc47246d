/**
 * Why the store cannot be used. `blocked` is Screen Time, on iOS.
 * @typedef {'blocked' | 'unavailable'} Outage
 */

export class PurchasesBlockedError extends Error {}

/**
 * @param {unknown} error
 * @returns {Outage}
 */
export const outageOf = error =>
  error instanceof PurchasesBlockedError ? 'blocked' : 'unavailable';
