import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { RADIUS, themedStyles } from '../../components/theme';
import { useIsShort } from '../../components/useIsShort';
import { idsOfTrack } from '../../redux/catalogue/catalogue';
import { LESSONS } from '../../redux/catalogue/lessons';

/** @param {import('../../redux/catalogue/tracks').Track} track */
const all = track => `${idsOfTrack(track).length} ${track}s`;

export function Benefits() {
  const styles = useStyles();
  const isShort = useIsShort();
  const benefits = /** @type {const} */ ([
    ['layers', `${all('chord')}, ${all('scale')} and ${all('progression')}`],
    ['trail-sign', `All ${LESSONS.length} lessons, up to jazz turnarounds`],
    ['analytics', 'Insights, and drills of your weak spots'],
  ]);
  return (
    <View style={[styles.card, isShort && styles.short]}>
      {!isShort && (
        <Text variant="title" tone="onFill">
          Hear beyond intervals
        </Text>
      )}
      {benefits.map(([icon, words]) => (
        <Row key={icon} gap={10}>
          <Icon name={icon} tone="onFill" />
          <Text variant={isShort ? 'caption' : 'body'} tone="onFill">
            {words}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    gap: 12,
    padding: 20,
    borderRadius: RADIUS,
    backgroundColor: colors.accent,
  },
  short: { gap: 6, padding: 12 },
}));
