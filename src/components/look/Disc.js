import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { useColors } from './theme';

/** @typedef {import('./theme').Tone} Tone */

/**
 * An icon on a filled circle.
 * @param {{icon: import('./Icon').IconName, fill: Tone, tone?: Tone, size?: number}} props
 */
export function Disc({ icon, fill, tone = 'onFill', size = 40 }) {
  const backgroundColor = useColors()[fill];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.46)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
