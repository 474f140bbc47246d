import { AppFrame } from '../components/layout/AppFrame';
import { useAppSelector } from '../redux/app/hooks';
import { CrashGuard } from '../screens/Crash/CrashGuard';
import { PurchaseConfirmation } from '../screens/Paywall/PurchaseConfirmation';
import { Opening } from '../screens/Storage/Opening';
import { StorageNotices } from '../screens/Storage/StorageNotices';
import { Stack } from './Stack';

/** No screen shows until the stored practice has been read. */
export function Root() {
  const isOpen = useAppSelector(state => state.storage.status === 'open');
  return (
    <AppFrame>
      <StorageNotices />
      <PurchaseConfirmation />
      {isOpen ? (
        <CrashGuard>
          <Stack />
        </CrashGuard>
      ) : (
        <Opening />
      )}
    </AppFrame>
  );
}
