import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { percent } from '../../components/look/format';

/**
 * A name, its bar and its figure. With large text the bar moves under the name.
 * @param {{name: string, note?: string, accuracy: number, children: import('react').ReactNode}} props
 */
export function BarRow({ name, note, accuracy, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row spread gap={8}>
      <View style={[styles.name, { flexBasis: 116 * fontScale }]}>
        <Text>{name}</Text>
        {note && (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        )}
      </View>
      <Row gap={8} style={[styles.measure, { flexBasis: 120 * fontScale }]}>
        <View style={styles.bar}>{children}</View>
        <Text
          variant="caption"
          tone="muted"
          style={[styles.figure, { width: 34 * fontScale }]}
        >
          {percent(accuracy)}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1 },
  measure: { flexGrow: 3, flexShrink: 1 },
  bar: { flex: 1 },
  figure: { textAlign: 'right' },
});
