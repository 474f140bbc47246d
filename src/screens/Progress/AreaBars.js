import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Card } from '../../components/layout/Card';
import { Heading } from '../../components/look/Heading';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { percent } from '../../components/look/format';
import { themedStyles, useColors } from '../../components/look/theme';
import { useWidth } from '../../components/layout/useWidth';
import { SECURE_DAYS } from '../../redux/progress/memory';
import {
  selectSecure,
  selectAreaAccuracy,
} from '../../redux/progress/progressSelectors';
import { AREA_LOOKS } from '../words/areas';
import { useShownSelector } from '../shared/useShownSelector';
import { BarRow } from './BarRow';

const THICKNESS = 8;

/**
 * One upright bar, laid on its side. A chart for each row lets the names wrap
 * and grow as ordinary text, which a chart's own labels cannot.
 * @param {{accuracy: number}} props
 */
function Bar({ accuracy }) {
  const styles = useStyles();
  const { accent } = useColors();
  const [length, onLayout] = useWidth();
  const centred = {
    height: length,
    left: (length - THICKNESS) / 2,
    top: (THICKNESS - length) / 2,
  };
  return (
    <View testID="chart" onLayout={onLayout} style={styles.track}>
      {length > 0 && (
        <View style={[styles.turned, centred]}>
          <BarChart
            data={[{ value: accuracy * 100 }]}
            maxValue={100}
            height={length}
            width={THICKNESS}
            barWidth={THICKNESS}
            barBorderRadius={THICKNESS / 2}
            frontColor={accent}
            initialSpacing={0}
            endSpacing={0}
            spacing={0}
            yAxisExtraHeight={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            animationDuration={0}
            hideAxesAndRules
            hideYAxisText
            disablePress
            disableScroll
          />
        </View>
      )}
    </View>
  );
}

export function AreaBars() {
  const areas = useShownSelector(selectAreaAccuracy);
  const secureByArea = useShownSelector(selectSecure);
  const isAnySecure = Object.values(secureByArea).some(
    ({ secure }) => secure > 0,
  );
  return (
    <Card>
      <Row spread>
        <Heading>By track</Heading>
        <Text variant="caption" tone="muted">
          Over all answers
        </Text>
      </Row>
      {areas.map(({ area, accuracy }) => {
        const { title } = AREA_LOOKS[area];
        const { open, secure } = secureByArea[area];
        const note = secure > 0 ? `${secure} of ${open} secure` : undefined;
        return (
          accuracy !== undefined && (
            <View
              key={area}
              accessible
              role="img"
              aria-label={`${title}: ${percent(accuracy)} right${note ? `, ${note}` : ''}`}
            >
              <BarRow name={title} note={note} accuracy={accuracy}>
                <Bar accuracy={accuracy} />
              </BarRow>
            </View>
          )
        );
      })}
      {isAnySecure && (
        <Text variant="caption" tone="muted">
          A sound from your lessons is secure after a long run of right answers
          in each direction, over {SECURE_DAYS} days or more.
        </Text>
      )}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    height: THICKNESS,
    borderRadius: THICKNESS / 2,
    backgroundColor: colors.line,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  turned: {
    position: 'absolute',
    width: THICKNESS,
    transform: [{ rotate: '90deg' }],
  },
}));
