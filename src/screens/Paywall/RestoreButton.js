import { useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { restorePurchases } from '../../redux/entitlement/shopThunks';
import { useAppDispatch } from '../../redux/hooks';

const FINDINGS = /** @type {const} */ ({
  restored: {
    title: 'Purchases restored',
    detail: 'Premium is open on this device.',
    icon: 'checkmark-circle',
    tone: 'right',
  },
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
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState(
    /** @type {'ready' | 'working' | keyof typeof FINDINGS} */ ('ready'),
  );
  const isWorking = status === 'working';

  async function restore() {
    setStatus('working');
    setStatus(await dispatch(restorePurchases()));
  }

  return (
    <>
      {status !== 'ready' && !isWorking && <Notice {...FINDINGS[status]} />}
      <Button
        title={isWorking ? 'Restoring…' : 'Restore purchases'}
        disabled={isWorking}
        onPress={restore}
      />
    </>
  );
}
