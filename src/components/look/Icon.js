import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useColors } from './theme';

/** @typedef {import('@react-native-vector-icons/ionicons/static').IoniconsIconName} IconName */

/**
 * Decoration only: whatever holds an icon carries the words.
 * @param {{name: IconName, size?: number, tone?: import('./theme').Tone}} props
 */
export function Icon({ name, size = 20, tone = 'ink' }) {
  return (
    <Ionicons name={name} size={size} color={useColors()[tone]} aria-hidden />
  );
}
