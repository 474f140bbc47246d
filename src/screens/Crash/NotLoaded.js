import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';

/** For a browser that lost its network between Home and the other screens. It will not fetch them twice. */
export const NotLoaded = () => (
  <EmptyState
    icon="cloud-offline-outline"
    title="The app did not finish loading"
    detail="Check your connection, then reload. Your practice is safe."
  >
    <Button title="Reload" filled onPress={() => window.location.reload()} />
  </EmptyState>
);
