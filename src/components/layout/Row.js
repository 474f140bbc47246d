import { StyleSheet, View } from 'react-native';

/**
 * @param {import('react-native').ViewProps & {gap?: number, spread?: boolean}} props
 * `spread` pushes the children to the two ends, and lets them wrap.
 */
export function Row({ gap = 12, spread, style, ...rest }) {
  return (
    <View
      {...rest}
      style={[styles.row, spread && styles.spread, { columnGap: gap }, style]}
    />
  );
}

/**
 * The part of a row that takes the remaining width.
 * @param {import('react-native').ViewProps} props
 */
export function Fill({ style, ...rest }) {
  return <View {...rest} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap' },
  fill: { flex: 1, gap: 2 },
});
