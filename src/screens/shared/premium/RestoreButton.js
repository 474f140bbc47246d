import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { restorePurchases } from '../../../redux/entitlement/shopThunks';
import { PURCHASES_BLOCKED, SlowShopNotice } from './ShopNotices';
import { useErrand } from './useErrand';

const FINDINGS = /** @type {const} */ ({
  restored: {
    title: 'Purchases restored',
    detail: 'Premium is open on this device.',
    icon: 'checkmark-circle',
    tone: 'right',
  },
  pending: {
    title: 'Nothing to restore yet',
    detail: 'Your purchase has not been approved so far.',
    icon: 'hourglass',
  },
  blocked: PURCHASES_BLOCKED,
  nothing: {
    title: 'No purchases found',
    detail: 'Check that you are signed in to the store account that paid.',
    icon: 'search',
  },
  unavailable: {
    title: 'Store unavailable, try later',
    detail: 'Nothing was restored, and nothing has changed.',
    icon: 'cloud-offline',
  },
});

export function RestoreButton() {
  const { start, isWorking, outcome } = useErrand(restorePurchases);
  return (
    <>
      {outcome && <Notice {...FINDINGS[outcome]} />}
      {isWorking && <SlowShopNotice />}
      <Button
        title={isWorking ? 'Restoring…' : 'Restore purchases'}
        disabled={isWorking}
        onPress={start}
      />
    </>
  );
}
