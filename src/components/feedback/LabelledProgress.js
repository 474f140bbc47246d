import { View } from 'react-native';
import { ProgressBar } from './ProgressBar';

/**
 * A bar for work under way, whose figure a screen reader can ask for.
 * @param {{label: string, fraction: number}} props
 */
export function LabelledProgress({ label, fraction }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * fraction)}
    >
      <ProgressBar fraction={fraction} />
    </View>
  );
}
