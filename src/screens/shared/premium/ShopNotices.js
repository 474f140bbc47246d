import { useEffect, useState } from 'react';
import { Notice } from '../../../components/feedback/Notice';
import { TIMEOUT_MS } from '../../../redux/entitlement/billing';
import {
  hasLifetime,
  plansOf,
} from '../../../redux/entitlement/entitlementSlice';
import { useAppSelector } from '../../../redux/app/hooks';
import { planNames } from './overlapWords';

export const PURCHASES_BLOCKED = /** @type {const} */ ({
  title: 'Purchases are turned off on this device',
  detail:
    'Allow in-app purchases in the device’s Settings, under Screen Time, then try again.',
  icon: 'lock-closed',
});

export function PendingNotice() {
  const entitlement = useAppSelector(state => state.entitlement);
  const plans = plansOf(entitlement.pending);
  if (plans.length === 0) {
    return null;
  }
  const opening =
    plans.length === 1
      ? 'opens by itself once the payment is approved'
      : 'open by themselves once their payments are approved';
  return (
    <Notice
      title="Awaiting approval"
      detail={
        hasLifetime(entitlement)
          ? `You no longer need the ${planNames(plans)} that you ordered. If a payment is approved, cancel the subscription here.`
          : `Your ${planNames(plans)} ${opening}.`
      }
      icon="hourglass"
    />
  );
}

/**
 * Shows once it has been mounted for long. Buying and restoring have no time
 * limit, since the store may be waiting for a password.
 */
export function SlowShopNotice() {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isSlow && (
      <Notice
        title="Still waiting for the store"
        detail="If it is asking you something, answer it. If not, go back and try again later."
        icon="time"
      />
    )
  );
}
