import {
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { GAP } from '../../components/look/theme';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { useIsShort } from '../../components/layout/useIsShort';
import { useScrollReset } from '../../components/layout/useScrollReset';

/** More answers may have to scroll anyway, so the stage keeps room for a result. */
export const MOST_IN_VIEW = 12;

/**
 * The space above the answers. Its size does not follow its content, so that
 * the answers stay put.
 * @param {{answers: number, scrollKey?: unknown, children: import('react').ReactNode}} props A new `scrollKey` scrolls back to the top.
 */
export function Stage({ answers, scrollKey, children }) {
  const { ref } = useScrollReset(scrollKey);
  const isLargeText = useIsLargeText();
  const flexBasis =
    (useIsShort() ? 260 : 350) * useWindowDimensions().fontScale;
  return (
    <View
      style={[
        styles.stage,
        { flexBasis },
        (isLargeText || answers > MOST_IN_VIEW) && styles.half,
      ]}
    >
      <ScrollView
        ref={ref}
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
  half: { minHeight: '50%' },
  content: { flexGrow: 1, gap: GAP },
});
