import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { GAP } from './theme';

/**
 * Buttons of equal width, which wrap when large text needs the room.
 * @param {object} props
 * @param {import('react').ReactNode} props.children
 * @param {number} [props.minWidth]
 * @param {number} [props.columns] The most in one line.
 * @param {number} [props.rowGap]
 */
export function ButtonRow({ children, minWidth = 112, columns, rowGap = GAP }) {
  const flexBasis = minWidth * useWindowDimensions().fontScale ** 0.7;
  const share = /** @type {const} */ (
    `${columns ? 100 / (columns + 0.5) : 0}%`
  );
  return (
    <View style={[styles.row, { rowGap }]}>
      {Children.map(
        children,
        button =>
          button && (
            <View style={[styles.cell, { flexBasis, minWidth: share }]}>
              {button}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP },
  cell: { flexGrow: 1, flexShrink: 1 },
});
