import { StyleSheet, View } from 'react-native';
import { CARD_GAP, GUTTER } from '../../global/theme';

/** Lays `cards` out in `columnCount` equal columns. */
export default function CardRow({ cards, columnCount }) {
  const width = `${100 / columnCount}%`;
  return (
    <View style={styles.row}>
      {cards.map((card, columnIndex) => (
        // Keyed by column, so that a recycled row updates its cards instead of remounting them.
        <View key={columnIndex} style={[styles.cell, { width }]}>
          {card}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: GUTTER - CARD_GAP / 2 },
  cell: { padding: CARD_GAP / 2 },
});
