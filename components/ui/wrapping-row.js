import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/**
 * Stretches its children across a row and wraps those that do not fit. With `minChildWidth`, which
 * grows with the system font size, the children are equally wide; without it, their content decides.
 */
export default function WrappingRow({ minChildWidth, gap = 8, children }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = minChildWidth ? minChildWidth * fontScale : 'auto';
  return (
    <View style={[styles.row, { gap }]}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexShrink: 1 },
});
