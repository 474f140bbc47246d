import { StyleSheet, View } from 'react-native';
import { Text } from '../components/Text';
import { percent } from '../components/format';
import { RECENT_RESULTS } from '../redux/progress/tally';
import {
  MIN_ATTEMPTS,
  MIN_RANKED,
  STRONG_ACCURACY,
  isWeak,
} from '../redux/progress/weakSpots';

/**
 * What a list of the weakest sounds is counted from, or why it is empty.
 * @param {{weakest: {accuracy: number}[]}} props
 */
export function WeakestNote({ weakest }) {
  if (weakest.length === 0) {
    return (
      <View style={styles.words}>
        <Text>Practice more to see weak spots</Text>
        <Text variant="caption" tone="muted">
          It takes {MIN_RANKED} sounds with {MIN_ATTEMPTS} answers each.
        </Text>
      </View>
    );
  }
  return (
    <Text variant="caption" tone="muted">
      {weakest.some(isWeak)
        ? `Over each sound’s last ${RECENT_RESULTS} answers`
        : `None is weak: all are at ${percent(STRONG_ACCURACY)} or better over their last ${RECENT_RESULTS} answers.`}
    </Text>
  );
}

const styles = StyleSheet.create({ words: { gap: 2, paddingVertical: 8 } });
