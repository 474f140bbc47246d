import { View } from 'react-native';
import { themedStyles, useColors } from '../look/theme';

/**
 * Decoration for a figure that is also given in words.
 * @param {{fraction: number, tone?: import('../look/theme').Tone}} props
 */
export function ProgressBar({ fraction, tone = 'accent' }) {
  const styles = useStyles();
  const backgroundColor = useColors()[tone];
  const width = /** @type {const} */ (`${Math.min(1, fraction) * 100}%`);
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width, backgroundColor }]} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: { borderRadius: 4, backgroundColor: colors.line },
  bar: { height: 8, borderRadius: 4 },
}));
