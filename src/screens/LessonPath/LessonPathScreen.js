import { StyleSheet, View } from 'react-native';
import { BackHeader, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { percent } from '../../components/format';
import { useAppSelector } from '../../redux/hooks';
import { countPassed } from '../../redux/progress/path';
import { selectPath } from '../../redux/progress/progressSelectors';
import { PASS_ACCURACY } from '../../redux/progress/tally';
import { stagesOf } from '../pathStages';
import { useStartLesson } from '../useStartLesson';
import { LessonRow } from './LessonRow';

/** @param {import('../../navigation/routes').ScreenProps<'LessonPath'>} props */
export function LessonPathScreen({ navigation }) {
  const path = useAppSelector(selectPath);
  const startLesson = useStartLesson();
  return (
    <Screen
      header={<BackHeader title="Lesson path" onBack={navigation.goBack} />}
    >
      <Text variant="caption" tone="muted">
        Intervals · {countPassed(path)} of {path.length} passed ·{' '}
        {percent(PASS_ACCURACY)} opens the next
      </Text>
      {stagesOf(path).map(({ title, steps }) => (
        <View key={title} style={styles.stage}>
          <Text variant="label" tone="muted" role="heading" aria-level={2}>
            {title}
          </Text>
          {steps.map(step => (
            <LessonRow
              key={step.lesson.id}
              {...step}
              onPress={() => startLesson(step.lesson)}
            />
          ))}
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ stage: { gap: 6 } });
