import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

/**
 * Content that a screen reader speaks as it appears. Phones need the call, and
 * browsers the role.
 * @param {import('react-native').ViewProps & {message: string}} props
 */
export function Announced({ message, ...rest }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <View role="alert" {...rest} />;
}
