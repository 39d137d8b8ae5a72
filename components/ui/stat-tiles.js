import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Card from './card';
import Text from './text';

// A longer value, such as a 30-character box number, is set in a smaller size.
const MAX_LARGE_VALUE_LENGTH = 7;
const LABEL_SIZE = 12;
// Average glyph widths of Poppins, as a fraction of the font size.
const VALUE_GLYPH_WIDTH = 0.6;
const LABEL_GLYPH_WIDTH = 0.55;
const HORIZONTAL_PADDING = 2;
const NARROWEST_ROW_WIDTH = 280;
const MIN_WINDOW_WIDTH_PER_TILE = 90;

/** Tiles are equally wide. One whose text needs more grows, and the row wraps rather than a word. */
function StatTile({ label, value, flexBasis }) {
  const { fontScale } = useWindowDimensions();
  const valueSize = value.length > MAX_LARGE_VALUE_LENGTH ? 16 : 20;
  const textWidth = Math.max(
    value.length * valueSize * VALUE_GLYPH_WIDTH,
    (label.length + 1) * LABEL_SIZE * LABEL_GLYPH_WIDTH,
  );
  const minWidth = Math.min(textWidth * fontScale + 2 * HORIZONTAL_PADDING, NARROWEST_ROW_WIDTH);
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, { flexBasis, minWidth }]}
    >
      <Text size={valueSize} weight="semibold" color="accent" style={styles.value}>
        {value}
      </Text>
      <Text size={LABEL_SIZE} color="muted" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

/** A row of figures. `stats` is `[{ label, value }]`, with each value already formatted. */
export default function StatTiles({ stats }) {
  const { width, fontScale } = useWindowDimensions();
  const fitsOneRow = width / stats.length >= MIN_WINDOW_WIDTH_PER_TILE * fontScale;
  // Leaves room for the gaps. The tiles then grow to fill the row.
  const flexBasis = `${85 / (fitsOneRow ? stats.length : 2)}%`;
  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <StatTile key={stat.label} {...stat} flexBasis={flexBasis} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingVertical: 12,
  },
  value: { lineHeight: 28, textAlign: 'center' },
  label: { textAlign: 'center' },
});
