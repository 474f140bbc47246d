import { ErrorBoundary } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { leaveDrill } from '../../redux/drill/drillThunks';
import { useAppDispatch } from '../../redux/hooks';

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
 * Ends any drill when a screen throws, and offers a new stack, which starts at Home.
 * @param {{children: import('react').ReactNode}} props
 */
export function CrashGuard({ children }) {
  const dispatch = useAppDispatch();
  return (
    <ErrorBoundary
      FallbackComponent={Crashed}
      onError={() => dispatch(leaveDrill())}
    >
      {children}
    </ErrorBoundary>
  );
}
