import { useEffect, useState } from 'react';
import { Notice } from '../../components/Notice';
import { TIMEOUT_MS } from '../../redux/entitlement/billing';
import { PLANS } from '../../redux/entitlement/products';
import { useAppSelector } from '../../redux/hooks';

export const PURCHASES_BLOCKED = /** @type {const} */ ({
  title: 'Purchases are turned off on this device',
  detail:
    'Allow in-app purchases in the device’s Settings, under Screen Time, then try again.',
  icon: 'lock-closed',
});

export function PendingNotice() {
  const pending = useAppSelector(state => state.entitlement.pending);
  const plans = PLANS.filter(plan => pending.some(each => each.plan === plan));
  if (plans.length === 0) {
    return null;
  }
  const last = plans.pop();
  return (
    <Notice
      title="Awaiting approval"
      detail={
        plans.length === 0
          ? `Your ${last} plan opens by itself once the payment is approved.`
          : `Your ${plans.join(', ')} and ${last} plans open by themselves once their payments are approved.`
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
