import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { GAP } from '../look/theme';

/**
 * @typedef {object} Layout
 * @property {number} [minWidth]
 * @property {number} [columns] The most in one line.
 * @property {number} [rowGap]
 */

/**
 * A `ButtonRow`'s styles, for a long list whose buttons can be their own cells.
 * @param {Layout} layout
 */
export function useButtonRow({ minWidth = 112, columns, rowGap = GAP }) {
  const flexBasis = minWidth * useWindowDimensions().fontScale ** 0.7;
  const share = /** @type {const} */ (
    `${columns ? 100 / (columns + 0.5) : 0}%`
  );
  return {
    row: [styles.row, { rowGap }],
    cell: [styles.cell, { flexBasis, minWidth: share }],
  };
}

/**
 * Buttons of equal width, which wrap when large text needs the room.
 * @param {Layout & {isUneven?: boolean, children: import('react').ReactNode}} props Uneven ones start from the width of their words.
 */
export function ButtonRow({ children, isUneven, ...layout }) {
  const { row, cell } = useButtonRow(layout);
  return (
    <View style={row}>
      {Children.map(
        children,
        button =>
          button && <View style={isUneven ? styles.cell : cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP },
  cell: { flexGrow: 1, flexShrink: 1 },
});
