import { useEffect, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { GUTTER, useColors } from '../../components/theme';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { openStorage } from '../../redux/persistence/openStorage';

const SLOW_MS = 500;

const REFUSALS = {
  unreadable: {
    title: 'Your practice could not be read',
    detail:
      'Nothing has been changed or deleted. Try again, and if that fails, free some space and restart the device.',
  },
  newer: {
    title: 'Your practice was saved by a newer version',
    detail: 'Update Ear Training to open it. Nothing has been changed.',
  },
};

/** Stays blank at first, so that an ordinary launch does not flash. */
function Waiting() {
  const { accent } = useColors();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isSlow && (
      <>
        <ActivityIndicator color={accent} size="large" aria-label="Opening" />
        <Text tone="muted" centered>
          Opening your practice…
        </Text>
      </>
    )
  );
}

/** What shows in place of the app while storage is not open. */
export function Opening() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.storage.status);
  return (
    <ScrollView contentContainerStyle={styles.centre}>
      {status === 'unreadable' || status === 'newer' ? (
        <>
          <Notice {...REFUSALS[status]} />
          <Button
            title="Retry"
            filled
            onPress={() => dispatch(openStorage())}
          />
        </>
      ) : (
        <Waiting />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center', gap: 12, padding: GUTTER },
});
