import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Fill, Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectPath } from '../../redux/progress/progressSelectors';
import { warmUpSound } from '../../redux/settings/sample';
import { useStartLesson } from '../useStartLesson';
import { ContinueCard } from './ContinueCard';
import { PathOverview } from './PathOverview';
import { TodayCard } from './TodayCard';

/** Opening the audio output takes about 50 ms, so it waits for the first paint. */
function useWarmSound() {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      setTimeout(() => dispatch(warmUpSound()), 0),
    );
    return () => cancelAnimationFrame(frame);
  }, [dispatch]);
}

/** @param {import('../../navigation/routes').ScreenProps<'Home'>} props */
export function HomeScreen({ navigation }) {
  const path = useAppSelector(selectPath);
  const startLesson = useStartLesson();
  useWarmSound();
  return (
    <Screen
      header={
        <Row style={styles.header}>
          <Fill>
            <Text variant="display" role="heading">
              Ear Training
            </Text>
          </Fill>
          <IconButton
            label="Settings"
            icon="settings-outline"
            onPress={() => navigation.navigate('Settings')}
          />
        </Row>
      }
    >
      <TodayCard />
      <ContinueCard path={path} onStart={startLesson} />
      <PathOverview
        path={path}
        onPress={() => navigation.navigate('LessonPath')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -8, marginVertical: 4 },
});
