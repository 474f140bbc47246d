import { View } from 'react-native';
import { Text } from '../../components/Text';
import { percent } from '../../components/format';
import { themedStyles } from '../../components/theme';
import { getItem } from '../../redux/catalogue/catalogue';
import { selectWeakest } from '../../redux/progress/progressSelectors';
import { DRILL_ITEMS } from '../../redux/progress/weakSpots';
import { useShownSelector } from '../useShownSelector';

/** The sounds that "Drill weak spots" is built from. */
export function WeakSpots() {
  const styles = useStyles();
  const weakest = useShownSelector(selectWeakest).slice(0, DRILL_ITEMS);
  return (
    <View style={styles.chips}>
      {weakest.map(({ itemId, accuracy }) => (
        <View key={itemId} style={styles.chip}>
          <Text variant="caption">
            {getItem(itemId).name}{' '}
            <Text variant="captionBold" tone="warm">
              {percent(accuracy)}
            </Text>
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colors.background,
  },
}));
