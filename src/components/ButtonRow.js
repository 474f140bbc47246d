import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { GAP } from './theme';

/**
 * Buttons of equal width, which wrap when large text needs the room.
 * @param {{children: import('react').ReactNode, minWidth?: number}} props
 */
export function ButtonRow({ children, minWidth = 112 }) {
  const flexBasis = minWidth * useWindowDimensions().fontScale ** 0.7;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        button =>
          button && <View style={[styles.cell, { flexBasis }]}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  cell: { flexGrow: 1 },
});
