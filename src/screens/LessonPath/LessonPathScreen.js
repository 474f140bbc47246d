import { StyleSheet, View } from 'react-native';
import { Heading } from '../../components/Heading';
import { BackHeader, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { percent } from '../../components/format';
import { TRACKS, trackOf } from '../../redux/catalogue/catalogue';
import { lessonSetup } from '../../redux/drill/session';
import { useAppSelector } from '../../redux/hooks';
import { countPassed } from '../../redux/progress/path';
import { selectPath } from '../../redux/progress/progressSelectors';
import { PASS_ACCURACY } from '../../redux/progress/tally';
import { TRACK_LOOKS } from '../tracks';
import { useIsLocked, useStartSession } from '../usePremium';
import { LessonRow } from './LessonRow';

/** @param {import('../../navigation/routes').ScreenProps<'LessonPath'>} props */
export function LessonPathScreen({ navigation }) {
  const path = useAppSelector(selectPath);
  const isLocked = useIsLocked();
  const start = useStartSession();
  return (
    <Screen
      header={<BackHeader title="Lesson path" onBack={navigation.goBack} />}
    >
      <Text variant="caption" tone="muted">
        {percent(PASS_ACCURACY)} passes a lesson and opens the next.
      </Text>
      {TRACKS.map(track => {
        const steps = path.filter(
          ({ lesson }) => trackOf(lesson.itemIds) === track,
        );
        return (
          <View key={track} style={styles.track}>
            <Heading tone="muted">
              {TRACK_LOOKS[track].title} · {countPassed(steps)} of{' '}
              {steps.length} passed
            </Heading>
            {steps.map(step => (
              <LessonRow
                key={step.lesson.id}
                {...step}
                needsPremium={isLocked(step.lesson)}
                onPress={() => start(lessonSetup(step.lesson))}
              />
            ))}
          </View>
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({ track: { gap: 6 } });
