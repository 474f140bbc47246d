import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True until the system has answered, so that nothing moves against the setting. */
export function useReducedMotion() {
  const [isReduced, setIsReduced] = useState(true);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
}
