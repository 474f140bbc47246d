import { View } from 'react-native';
import { Icon } from '../../components/look/Icon';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { RADIUS, themedStyles } from '../../components/look/theme';
import { useIsShort } from '../../components/layout/useIsShort';
import { LESSONS } from '../../redux/catalogue/lessons';
import { SONGBOOK } from '../../redux/catalogue/songbook';
import { allOf } from '../shared/premium/premiumCounts';

export function Benefits() {
  const styles = useStyles();
  const isShort = useIsShort();
  const benefits = /** @type {const} */ ([
    [
      'layers',
      `${allOf('chord')}, ${allOf('scale')} and ${allOf('progression')}`,
    ],
    ['musical-note', 'Notes, chords and cadences in a key'],
    ['musical-notes', `Melodies, ${SONGBOOK.length} real tunes and bass lines`],
    ['mic', 'Singing in a key, singing back and sight-singing'],
    ['pulse', 'Rhythms to tap back, read and take down'],
    ['trail-sign', `All ${LESSONS.length} lessons, and ready-made sets`],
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
