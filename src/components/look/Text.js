import { Text as NativeText, StyleSheet } from 'react-native';
import { themedStyles } from './theme';

const variants = StyleSheet.create({
  score: { fontSize: 44, lineHeight: 52, fontWeight: '700' },
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 21, lineHeight: 26, fontWeight: '700' },
  label: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 17 },
  captionBold: { fontSize: 13, lineHeight: 17, fontWeight: '700' },
});

/**
 * @param {import('react-native').TextProps & {
 *   variant?: keyof typeof variants,
 *   tone?: import('./theme').Tone,
 *   centered?: boolean,
 * }} props
 */
export function Text({
  variant = 'body',
  tone = 'ink',
  centered,
  style,
  ...rest
}) {
  const tones = useTones();
  return (
    <NativeText
      {...rest}
      style={[
        styles.text,
        variants[variant],
        centered && styles.centered,
        tones[tone],
        style,
      ]}
    />
  );
}

const useTones = themedStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([tone, color]) => [tone, { color }]),
  ),
);

const styles = StyleSheet.create({
  // In a row, text wraps instead of pushing past the edge.
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
