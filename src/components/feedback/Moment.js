import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

/** Lets the screen finish sliding in. */
const LEAD_MS = 350;
const BEAT_MS = 180;
const SWELL_MS = 480;

/**
 * Swells once, to mark something earned. It starts and ends at rest, so reduced
 * motion loses nothing.
 * @param {object} props
 * @param {boolean} [props.isEarned]
 * @param {number} [props.beat] Its turn among a screen's moments, from 0.
 * @param {number} [props.swell] Its largest scale.
 * @param {import('react').ReactNode} props.children
 */
export function Moment({ isEarned = true, beat = 0, swell = 1.35, children }) {
  const isStill = useReducedMotion() || !isEarned;
  const [time] = useState(() => new Animated.Value(0));

  useEffect(() => {
    time.setValue(0);
    if (isStill) {
      return;
    }
    const motion = Animated.timing(time, {
      toValue: 1,
      delay: LEAD_MS + beat * BEAT_MS,
      duration: SWELL_MS,
      easing: Easing.inOut(Easing.quad),
      useNativeDriver: Platform.OS !== 'web',
    });
    motion.start();
    return motion.stop;
  }, [time, isStill, beat]);

  const scale = time.interpolate({
    inputRange: [0, 0.4, 1],
    outputRange: [1, swell, 1],
  });
  return (
    <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>
  );
}
