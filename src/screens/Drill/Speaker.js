import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';
import { Disc } from '../../components/look/Disc';
import { Touchable } from '../../components/controls/Touchable';
import { themedStyles } from '../../components/look/theme';
import { useReducedMotion } from '../../components/feedback/useReducedMotion';
import { useAppSelector } from '../../redux/app/hooks';

/**
 * Its outer ring spreads each time a sound starts.
 * @param {{size: number, muted: boolean, onPress: () => void}} props
 */
export function Speaker({ size, muted, onPress }) {
  const styles = useStyles();
  const soundsStarted = useAppSelector(state => state.sound.soundsStarted);
  const isStill = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));

  useEffect(() => {
    scale.setValue(isStill ? 1 : 0.8);
    if (isStill) {
      return;
    }
    const spread = Animated.timing(scale, {
      toValue: 1,
      duration: 700,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    spread.start();
    return spread.stop;
  }, [scale, isStill, soundsStarted]);

  return (
    <Touchable
      label="Hear it again"
      onPress={onPress}
      style={[styles.speaker, { width: size, height: size }]}
    >
      <Animated.View
        style={[styles.ring, styles.outer, { transform: [{ scale }] }]}
      />
      <View style={[styles.ring, styles.inner]} />
      <Disc
        icon={muted ? 'volume-mute' : 'volume-high'}
        fill="accent"
        size={Math.round(size * 0.65)}
      />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  speaker: { alignItems: 'center', justifyContent: 'center', marginBottom: 10 },
  ring: {
    position: 'absolute',
    borderRadius: 999,
    backgroundColor: colors.accent,
  },
  outer: { width: '100%', height: '100%', opacity: 0.08 },
  inner: { width: '82%', height: '82%', opacity: 0.18 },
}));
