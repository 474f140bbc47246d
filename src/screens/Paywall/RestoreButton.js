import { useState } from 'react';
import { useStore } from 'react-redux';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { restorePurchases } from '../../redux/entitlement/shopThunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { PURCHASES_BLOCKED, SlowShopNotice } from './ShopNotices';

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

/**
 * What a finding speaks of. Once this changes, the finding is out of date.
 * @param {import('../../redux/store').RootState} state
 */
const selectStanding = ({
  entitlement: { active, plan, subscription, pending },
}) => [active, plan, subscription, pending.length].join();

export function RestoreButton() {
  const dispatch = useAppDispatch();
  const { getState } = /** @type {import('../../redux/store').Store} */ (
    useStore()
  );
  const standing = useAppSelector(selectStanding);
  const [isWorking, setIsWorking] = useState(false);
  const [result, setResult] = useState(
    /** @type {{finding: keyof typeof FINDINGS, standing: string} | null} */ (
      null
    ),
  );
  if (result && result.standing !== standing) {
    setResult(null);
  }

  async function restore() {
    setResult(null);
    setIsWorking(true);
    const finding = await dispatch(restorePurchases());
    setResult({ finding, standing: selectStanding(getState()) });
    setIsWorking(false);
  }

  return (
    <>
      {result && <Notice {...FINDINGS[result.finding]} />}
      {isWorking && <SlowShopNotice />}
      <Button
        title={isWorking ? 'Restoring…' : 'Restore purchases'}
        disabled={isWorking}
        onPress={restore}
      />
    </>
  );
}
