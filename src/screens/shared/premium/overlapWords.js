/** Buying one plan need not cancel another, so the learner is told wherever two can meet. */
import { listed } from '../../../components/look/format';
import { plansOf } from '../../../redux/entitlement/entitlementSlice';

/** @typedef {import('../../../redux/entitlement/entitlementSlice').Entitlement} Entitlement */
/** @typedef {import('../../../redux/entitlement/products').Plan} Plan */

const WHERE = 'under Manage subscription, in Settings';

/**
 * `planNames(['yearly', 'lifetime'])` → `'yearly and lifetime plans'`
 * @param {Plan[]} plans
 * @param {string} [noun]
 */
export const planNames = (plans, noun = 'plan') =>
  `${listed(plans)} ${noun}${plans.length > 1 ? 's' : ''}`;

/**
 * What to know before buying.
 * @param {Entitlement} entitlement
 */
export function warningsBeforeBuying({ subscription, pending }) {
  const awaited = plansOf(pending);
  return [
    subscription &&
      `You have the ${subscription} plan. Buying Lifetime does not cancel it: do that ${WHERE}.`,
    awaited.length > 0 &&
      `Buying another plan does not withdraw your order for the ${planNames(awaited)}. You may be charged for each one that is approved.`,
  ].filter(warning => typeof warning === 'string');
}

/**
 * What to do about a purchase that runs beside another, if it does.
 * @param {import('../../../redux/entitlement/shopSlice').Shop} shop
 * @param {Entitlement} entitlement
 */
export function adviceAfterBuying(shop, { plan, subscription }) {
  if (plan === 'lifetime' && subscription) {
    return `Lifetime covers everything, so cancel the ${subscription} subscription ${WHERE}.`;
  }
  return shop.isSecondSubscription
    ? `Make sure that you do not pay for both Weekly and Yearly, ${WHERE}.`
    : null;
}
