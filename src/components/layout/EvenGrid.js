import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Rows of cells that are all one width, in a short last row too.
 * @param {object} props
 * @param {number} props.columns The most in a row.
 * @param {number} props.gap
 * @param {boolean} [props.fills] Its rows share any spare height.
 * @param {import('react').ReactNode} props.children
 */
export function EvenGrid({ columns, gap, fills, children }) {
  const cells = Children.toArray(children);
  const across = Math.min(columns, cells.length);
  const rows = Math.ceil(cells.length / across);
  return (
    <View style={[{ gap }, fills && styles.growing]}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.row, styles.growing, { gap }]}>
          {Array.from({ length: across }, (__, column) => (
            <View key={column} style={styles.cell}>
              {cells[row * across + column]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  growing: { flexGrow: 1 },
  cell: { flex: 1 },
});
