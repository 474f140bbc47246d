import { StyleSheet, View } from 'react-native';
import { Text } from '../components/Text';
import { MIN_ATTEMPTS, MIN_RANKED } from '../redux/progress/weakSpots';

export function TooFewRanked() {
  return (
    <View style={styles.words}>
      <Text>Practice more to see weak spots</Text>
      <Text variant="caption" tone="muted">
        It takes {MIN_RANKED} sounds with {MIN_ATTEMPTS} answers each.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ words: { gap: 2, paddingVertical: 8 } });
