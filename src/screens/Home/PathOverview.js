import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Fill, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { themedStyles } from '../../components/theme';
import { countPassed } from '../../redux/progress/path';
import { stagesOf } from '../pathStages';

/**
 * The link to the lesson path, with a glance at how far along it the learner is.
 * @param {{path: import('../../redux/progress/path').PathStep[], onPress: () => void}} props
 */
export function PathOverview({ path, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label="Lesson path" onPress={onPress}>
      <Card style={styles.card}>
        <Row spread>
          <Text variant="label" tone="accent">
            Lesson path
          </Text>
          <Icon name="chevron-forward" tone="accent" />
        </Row>
        {stagesOf(path).map(({ title, icon, steps }) => (
          <Row key={title}>
            <Icon name={icon} size={22} tone="accent" />
            <Fill style={styles.stage}>
              <Row spread>
                <Text variant="label">{title}</Text>
                <Text variant="caption" tone="muted">
                  {countPassed(steps)} of {steps.length} passed
                </Text>
              </Row>
              <Row gap={4}>
                {steps.map(({ lesson, state }) => (
                  <View key={lesson.id} style={[styles.step, styles[state]]} />
                ))}
              </Row>
            </Fill>
          </Row>
        ))}
      </Card>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  card: { gap: 20, paddingBottom: 22 },
  stage: { gap: 6 },
  step: { flex: 1, height: 8, borderRadius: 4 },
  passed: { backgroundColor: colors.right },
  available: { borderWidth: 2, borderColor: colors.accent },
  locked: { backgroundColor: colors.line },
}));
