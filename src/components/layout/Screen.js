import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Row } from './Row';
import { Text } from '../look/Text';
import { GAP, GUTTER, MIN_TARGET } from '../look/theme';
import { useIsShort } from './useIsShort';
import { useScrollReset } from './useScrollReset';

/** @typedef {import('react').ReactNode} Node */

/**
 * A pinned header and footer, and content that scrolls when it does not fit.
 * @param {object} props
 * @param {Node} props.header
 * @param {Node} [props.footer]
 * @param {unknown} [props.scrollKey] A new one scrolls back to the top.
 * @param {import('react').RefObject<View | null>} [props.scrollTarget] To scroll to, in place of the top.
 * @param {boolean} [props.fitted] The content shares out the room, and scrolls its own parts.
 * @param {Node} props.children
 */
export function Screen({
  header,
  footer,
  scrollKey,
  scrollTarget,
  fitted,
  children,
}) {
  const scroller = useScrollReset(scrollKey, scrollTarget);
  const margin = useIsShort() ? GAP : GUTTER;
  const contentStyle = [
    styles.content,
    { gap: (margin + GAP) / 2 },
    !footer && styles.contentEnd,
  ];
  return (
    <View style={styles.screen}>
      <View style={[styles.header, { marginTop: margin - GAP }]}>{header}</View>
      {fitted ? (
        <View style={[contentStyle, styles.screen]}>{children}</View>
      ) : (
        <ScrollView
          {...scroller}
          // So that a keyboard can scroll a page that has no controls.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: margin }]}>{footer}</View>
      )}
    </View>
  );
}

/** @param {{title: string, onBack: () => void, wary?: boolean}} props See `Touchable` for `wary`. */
export function BackHeader({ title, onBack, wary }) {
  return (
    <Row gap={0} style={styles.backHeader}>
      <IconButton
        label="Go back"
        icon="chevron-back"
        wary={wary}
        onPress={onBack}
      />
      <Text variant="title" role="heading">
        {title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: MIN_TARGET,
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
  },
  backHeader: { marginLeft: -GUTTER + 2 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 4 },
  contentEnd: { paddingBottom: GUTTER },
  footer: { paddingHorizontal: GUTTER, paddingTop: GAP },
});
