import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { isScreenReaderOn } from '../../../components/feedback/screenReader';

const WAYS_THROUGH = {
  ios: 'Touch it, and then tap the rhythm directly. If VoiceOver takes the taps, turn on Direct Touch in the rotor.',
  android:
    'TalkBack takes the taps. Turn it off with its shortcut, tap the rhythm, and turn it on again.',
};

/**
 * The props that make a view report each touch as it lands, at the touch's own time.
 * A `Pressable` would wait for the release, and drop a quick second tap.
 * @param {(ms: number) => void} onTap
 * @returns {import('react-native').ViewProps}
 */
export function useTapEvents(onTap) {
  const [isSpoken, setIsSpoken] = useState(false);
  useEffect(() => {
    isScreenReaderOn().then(setIsSpoken);
  }, []);
  const isIos = Platform.OS === 'ios';
  return {
    onTouchStart: event => onTap(event.nativeEvent.timestamp),
    accessibilityHint: WAYS_THROUGH[isIos ? 'ios' : 'android'],
    // React Native knows this trait of iOS's, though its types leave it out.
    ...(isIos && isSpoken
      ? { accessibilityRole: /** @type {any} */ ('allowsDirectInteraction') }
      : { role: 'button' }),
  };
}
