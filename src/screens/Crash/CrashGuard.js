import { ErrorBoundary } from 'react-error-boundary';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/look/Text';

/** @param {import('react-error-boundary').FallbackProps} props */
function Crashed({ resetErrorBoundary }) {
  return (
    <Screen
      header={
        <Text variant="title" role="heading">
          Ear Training
        </Text>
      }
    >
      <EmptyState
        icon="construct"
        title="Something went wrong"
        detail="That screen could not be shown. Your answers so far are kept."
      >
        <Button title="Home" filled onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}

/**
 * When a screen throws, offers a new stack, which starts at Home.
 * @param {{children: import('react').ReactNode}} props
 */
export function CrashGuard({ children }) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
