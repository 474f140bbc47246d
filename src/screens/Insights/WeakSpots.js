import { View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Heading } from '../../components/look/Heading';
import { Text } from '../../components/look/Text';
import { percent } from '../../components/look/format';
import { themedStyles } from '../../components/look/theme';
import { WEAK_SOUNDS } from '../../redux/drill/pickers/weak';
import { isWeak } from '../../redux/progress/weakSpots';
import { WeakestNote } from '../shared/WeakestNote';
import { listKeyOf, namesOf } from '../words/soundNames';

/**
 * The sounds that "Drill weak spots" is built from.
 * @param {{ranked: (import('../../redux/progress/practised').Practised & {accuracy: number})[]}} props
 */
export function WeakSpots({ ranked }) {
  const styles = useStyles();
  const weakest = ranked.slice(0, WEAK_SOUNDS);
  return (
    <Card style={styles.card}>
      <Heading>Weak spots</Heading>
      <WeakestNote weakest={weakest} />
      <View style={styles.chips}>
        {weakest.map(sound => (
          <View
            key={listKeyOf(sound)}
            accessible
            role="group"
            aria-label={`${namesOf(sound).spoken} ${percent(sound.accuracy)}`}
            style={styles.chip}
          >
            <Text variant="caption">
              {namesOf(sound).shown}{' '}
              <Text
                variant="captionBold"
                tone={isWeak(sound) ? 'warm' : 'right'}
              >
                {percent(sound.accuracy)}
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
