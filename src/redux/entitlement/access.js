import { getItem } from '../catalogue/catalogue';

/**
 * Something a learner may try to open: Insights, or a set of sounds to drill.
 * @typedef {'insights' | {itemIds: string[], kind?: string}} Feature
 */

/**
 * The one rule for what needs Premium. Only the store's word ends Premium, so
 * the clock plays no part.
 * @param {{active: boolean}} entitlement
 * @param {Feature} feature
 */
export const isLocked = ({ active }, feature) =>
  !active &&
  (feature === 'insights' ||
    feature.kind === 'weak' ||
    feature.itemIds.some(id => getItem(id).premium));
