import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { Text } from '../../components/Text';
import { percent } from '../../components/format';
import { themedStyles } from '../../components/theme';
import { getItem } from '../../redux/catalogue/catalogue';
import { selectWeakest } from '../../redux/progress/progressSelectors';
import { DRILL_ITEMS, isWeak } from '../../redux/progress/weakSpots';
import { WeakestNote } from '../WeakestNote';
import { useShownSelector } from '../useShownSelector';

/** The sounds that "Drill weak spots" is built from. */
export function WeakSpots() {
  const styles = useStyles();
  const weakest = useShownSelector(selectWeakest).slice(0, DRILL_ITEMS);
  return (
    <Card style={styles.card}>
      <Heading>Weak spots</Heading>
      <WeakestNote weakest={weakest} />
      <View style={styles.chips}>
        {weakest.map(({ itemId, accuracy }) => (
          <View key={itemId} style={styles.chip}>
            <Text variant="caption">
              {getItem(itemId).name}{' '}
              <Text
                variant="captionBold"
                tone={isWeak({ accuracy }) ? 'warm' : 'right'}
              >
                {percent(accuracy)}
              </Text>
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  card: { gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colors.background,
  },
}));
