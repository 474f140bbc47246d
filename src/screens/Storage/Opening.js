import { useEffect, useState } from 'react';
import {
  ActivityIndicator,
  Platform,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { Button } from '../../components/controls/Button';
import { LabelledProgress } from '../../components/feedback/LabelledProgress';
import { Notice } from '../../components/feedback/Notice';
import { Text } from '../../components/look/Text';
import { GUTTER, useColors } from '../../components/look/theme';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { openStorage } from '../../redux/persistence/openStorage';

const SLOW_MS = 500;

const REMEDY =
  Platform.OS === 'web'
    ? 'If this browser blocks site data, allow it for this site. Then try again, or reload the page.'
    : 'Try again, and if that fails, free some space and restart the device.';

const REFUSALS = {
  unreadable: {
    title: 'Your practice could not be read',
    detail: `Nothing has been changed or deleted. ${REMEDY}`,
  },
  newer: {
    title: 'Your practice was saved by a newer version',
    detail: 'Update Ear Training to open it. Nothing has been changed.',
  },
};

const ELSEWHERE = {
  title: 'Ear Training is open in another tab',
  detail: 'Close that tab, and your practice opens here.',
};

/** @param {{fraction: number}} props */
function Rebuilding({ fraction }) {
  const title = 'Working out your progress';
  return (
    <>
      <Text tone="muted" centered>
        {title} from your past sessions…
      </Text>
      <LabelledProgress label={title} fraction={fraction} />
    </>
  );
}

/** Whether launch has taken long enough to need a word. An ordinary one stays blank. */
function useIsSlow() {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow;
}

/** What shows in place of the app while storage is not open. */
export function Opening() {
  const dispatch = useAppDispatch();
  const { accent } = useColors();
  const { status, rebuilt } = useAppSelector(state => state.storage);
  const isSlow = useIsSlow();

  let content;
  if (status === 'unreadable' || status === 'newer') {
    content = (
      <>
        <Notice {...REFUSALS[status]} />
        <Button title="Retry" filled onPress={() => dispatch(openStorage())} />
      </>
    );
  } else if (rebuilt !== null) {
    content = <Rebuilding fraction={rebuilt} />;
  } else if (!isSlow) {
    return null;
  } else if (status === 'claiming') {
    content = <Notice {...ELSEWHERE} icon="browsers" />;
  } else {
    content = (
      <>
        <ActivityIndicator color={accent} size="large" aria-label="Opening" />
        <Text tone="muted" centered>
          Opening your practice…
        </Text>
      </>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.centre}>
      <Text variant="title" role="heading" centered>
        Ear Training
      </Text>
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center', gap: 12, padding: GUTTER },
});
