import { getItem } from '../catalogue/catalogue';

/**
 * Something a learner may try to open: Insights, a session, or some sounds.
 * @typedef {'insights' | {itemIds: string[]} | {kind: string, pools: {itemIds: string[]}[]}} Feature
 */

/**
 * @param {Feature} feature
 * @returns {boolean}
 */
function isPremium(feature) {
  if (feature === 'insights') {
    return true;
  }
  return 'pools' in feature
    ? feature.kind === 'weak' || feature.pools.some(isPremium)
    : feature.itemIds.some(id => getItem(id).premium);
}

/**
 * The one rule for what needs Premium. Only the store's word ends Premium, so
 * the clock plays no part.
 * @param {{active: boolean}} entitlement
 * @param {Feature} feature
 */
export const needsPremium = ({ active }, feature) =>
  !active && isPremium(feature);
