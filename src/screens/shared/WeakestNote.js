import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/look/Text';
import { percent, plural } from '../../components/look/format';
import { isSung } from '../../redux/catalogue/areas';
import {
  selectPractised,
  selectUnsung,
} from '../../redux/progress/progressSelectors';
import { RECENT_RESULTS } from '../../redux/progress/tally';
import {
  MIN_ATTEMPTS,
  MIN_RANKED,
  STRONG_ACCURACY,
  isWeak,
} from '../../redux/progress/weakSpots';
import { useShownSelector } from './useShownSelector';

/**
 * What a list of the weakest sounds is counted from and leaves out, or why it is empty.
 * @param {{weakest: {accuracy: number}[]}} props
 */
export function WeakestNote({ weakest }) {
  const untold = useShownSelector(selectUnsung).filter(
    ({ recent }) => recent.length < MIN_ATTEMPTS,
  ).length;
  const aboutSinging =
    useShownSelector(selectPractised).some(isSung) &&
    ' Sung answers do not count here.';
  if (weakest.length === 0) {
    return (
      <View style={styles.words}>
        <Text>Practice more to see weak spots</Text>
        <Text variant="caption" tone="muted">
          It takes {MIN_RANKED} sounds with {MIN_ATTEMPTS} answers each.
          {aboutSinging}
        </Text>
      </View>
    );
  }
  return (
    <Text variant="caption" tone="muted">
      {weakest.some(isWeak)
        ? `Over each sound’s last ${RECENT_RESULTS} answers.`
        : `None of these is weak: all are at ${percent(STRONG_ACCURACY)} or better over their last ${RECENT_RESULTS} answers.`}
      {untold > 0 &&
        ` Left out, with fewer than ${MIN_ATTEMPTS} answers so far: ${plural(untold, 'sound')}.`}
      {aboutSinging}
    </Text>
  );
}

const styles = StyleSheet.create({ words: { gap: 2, paddingVertical: 8 } });
