import { StyleSheet, View } from 'react-native';
import { Disc } from '../look/Disc';
import { Text } from '../look/Text';

/**
 * Fills a screen that has nothing to show, and says what to do next.
 * @param {object} props
 * @param {import('../look/Icon').IconName} props.icon
 * @param {string} props.title
 * @param {string} props.detail
 * @param {import('react').ReactNode} [props.children] The way on.
 */
export function EmptyState({ icon, title, detail, children }) {
  return (
    <View style={styles.centre}>
      <Disc icon={icon} fill="line" tone="accent" size={72} />
      <Text variant="title" centered>
        {title}
      </Text>
      <Text tone="muted" centered>
        {detail}
      </Text>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 12,
  },
  action: { minWidth: 180, marginTop: 8 },
});
