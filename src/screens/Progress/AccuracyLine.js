import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Card } from '../../components/layout/Card';
import { Heading } from '../../components/look/Heading';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { percent } from '../../components/look/format';
import { useColors } from '../../components/look/theme';
import { useWidth } from '../../components/layout/useWidth';
import { CHART_DAYS } from '../../redux/progress/accuracy';
import { shortDate } from '../words/dates';
import { selectRecentDays } from '../../redux/progress/progressSelectors';
import { useShownSelector } from '../shared/useShownSelector';

const PLOT_HEIGHT = 120;
/** Half a tick's line, so that each tick centres on its rule. */
const CHART_TOP = 8;
/** Room for the first and last dots. */
const INSET = 6;

/** @param {{children: string}} props */
const Tick = ({ children }) => (
  <Text variant="caption" tone="muted">
    {children}
  </Text>
);

export function AccuracyLine() {
  const colors = useColors();
  const days = useShownSelector(selectRecentDays);
  const [width, onLayout] = useWidth();
  const inWords = days.flatMap(({ date, accuracy }) =>
    accuracy === undefined ? [] : `${shortDate(date)} ${percent(accuracy)}`,
  );

  return (
    <Card>
      <Heading>Accuracy, last {CHART_DAYS} days</Heading>
      {inWords.length === 0 ? (
        <Text tone="muted">
          No practice in these days. Your next drill starts the line again.
        </Text>
      ) : (
        <View
          accessible
          role="img"
          aria-label={`Daily accuracy: ${inWords.join(', ')}`}
          style={styles.chart}
        >
          <View style={styles.scale}>
            {['100%', '50%', '0%'].map(tick => (
              <Tick key={tick}>{tick}</Tick>
            ))}
          </View>
          <View style={styles.body}>
            <View testID="chart" onLayout={onLayout} style={styles.plot}>
              {width > 0 && (
                <LineChart
                  data={days.map(({ accuracy }) => ({
                    value: accuracy === undefined ? undefined : accuracy * 100,
                  }))}
                  // By default it invents values for the days without practice.
                  interpolateMissingValues={false}
                  width={width}
                  height={PLOT_HEIGHT}
                  maxValue={100}
                  noOfSections={2}
                  initialSpacing={INSET}
                  endSpacing={0}
                  spacing={(width - 2 * INSET) / (CHART_DAYS - 1)}
                  yAxisExtraHeight={CHART_TOP}
                  // Its timers run even with no animation to show.
                  animationDuration={0}
                  disableScroll
                  hideYAxisText
                  yAxisLabelWidth={0}
                  yAxisThickness={0}
                  xAxisColor={colors.line}
                  rulesColor={colors.line}
                  rulesType="solid"
                  thickness={2}
                  color={colors.accent}
                  dataPointsColor={colors.accent}
                  dataPointsRadius={3}
                />
              )}
            </View>
            <Row spread>
              <Tick>{shortDate(days[0].date)}</Tick>
              <Tick>Today</Tick>
            </Row>
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 6 },
  scale: {
    height: PLOT_HEIGHT + 2 * CHART_TOP,
    justifyContent: 'space-between',
  },
  body: { flex: 1 },
  plot: {
    height: PLOT_HEIGHT + 2 * CHART_TOP,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
