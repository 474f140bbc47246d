import {
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { GAP } from '../../components/theme';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsShort } from '../../components/useIsShort';

/**
 * The space above the answers. Its size does not follow its content, so that
 * the answers stay put.
 * @param {{children: import('react').ReactNode}} props
 */
export function Stage({ children }) {
  const isLargeText = useIsLargeText();
  const flexBasis =
    (useIsShort() ? 260 : 350) * useWindowDimensions().fontScale;
  return (
    <View style={[styles.stage, { flexBasis }, isLargeText && styles.large]}>
      <ScrollView
        // So that a keyboard can scroll it.
        tabIndex={0}
        style={StyleSheet.absoluteFill}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // It gives way long before the answers do.
  stage: { flexGrow: 1, flexShrink: 1000, minHeight: 132 },
  large: { minHeight: '50%' },
  content: { flexGrow: 1, gap: GAP },
});
