import * as library from 'react-native-iap';

/**
 * The calls that the app makes. The library's others include some that reach a
 * third party's server.
 * @typedef {Pick<
 *   typeof library,
 *   | 'initConnection'
 *   | 'purchaseUpdatedListener'
 *   | 'purchaseErrorListener'
 *   | 'fetchProducts'
 *   | 'requestPurchase'
 *   | 'finishTransaction'
 *   | 'getAvailablePurchases'
 *   | 'getActiveSubscriptions'
 *   | 'restorePurchases'
 *   | 'deepLinkToSubscriptions'
 * >} Iap
 */

/** @type {Iap} */
export const iap = library;
