import { StyleSheet, View } from 'react-native';
import { Heading } from '../../components/Heading';
import { BackHeader, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { percent } from '../../components/format';
import { trackOf } from '../../redux/catalogue/catalogue';
import { TRACKS } from '../../redux/catalogue/tracks';
import { lessonPlan } from '../../redux/drill/pickers/even';
import { countPassed } from '../../redux/progress/path';
import { selectPath } from '../../redux/progress/progressSelectors';
import { PASS_ACCURACY } from '../../redux/progress/tally';
import { TRACK_LOOKS } from '../tracks';
import { useNeedsPremium } from '../useNeedsPremium';
import { useStartSession } from '../useStartSession';
import { useShownSelector } from '../useShownSelector';
import { LessonRow } from './LessonRow';

/** @param {import('../../navigation/routes').ScreenProps<'LessonPath'>} props */
export function LessonPathScreen({ navigation }) {
  const path = useShownSelector(selectPath);
  const needsPremium = useNeedsPremium();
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
                needsPremium={needsPremium(step.lesson)}
                onPress={() => start(lessonPlan(step.lesson))}
              />
            ))}
          </View>
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({ track: { gap: 6 } });
