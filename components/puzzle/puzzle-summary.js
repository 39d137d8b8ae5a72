import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../global/language';
import Icon from '../ui/icon';
import Text from '../ui/text';
import { formatCatalogNumber, joinParts } from './labels';
import StatusChip from './status-chip';
import Thumbnail from './thumbnail';

/** The style of the view around a PuzzleSummary, for each layout. */
export const summaryFrameStyles = StyleSheet.create({
  list: { flexDirection: 'row', gap: 12, paddingHorizontal: 10, paddingVertical: 10 },
  grid: { gap: 6, paddingHorizontal: 8, paddingVertical: 8 },
});

/** The content of a puzzle card. The thumbnail is beside the text in a "list", above it in a "grid". */
export default function PuzzleSummary({ puzzle, layout }) {
  const { formatNumber } = useTranslator();
  const isGrid = layout === 'grid';
  return (
    <>
      <Thumbnail puzzle={puzzle} style={isGrid ? styles.gridThumbnail : styles.listThumbnail} />
      <View style={isGrid ? styles.gridTexts : styles.listTexts}>
        <Text size={12} color="muted" numberOfLines={1}>
          {joinParts(formatCatalogNumber(puzzle), puzzle.series)}
        </Text>
        <Text
          size={isGrid ? 14 : 16}
          weight="semibold"
          numberOfLines={2}
          style={isGrid && styles.gridTitle}
        >
          {puzzle.title}
        </Text>
        <View style={styles.footer}>
          {puzzle.pieceCount !== null && (
            <>
              <Icon name="puzzle-outline" size={15} />
              <Text
                size={isGrid ? 12 : 14}
                weight="medium"
                color="heading"
                style={styles.pieceCount}
              >
                {formatNumber(puzzle.pieceCount)}
              </Text>
            </>
          )}
          <StatusChip status={puzzle.status} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  listThumbnail: { width: '30%', maxWidth: 112, minHeight: 84 },
  gridThumbnail: { width: '100%', aspectRatio: 1.25 },
  listTexts: { flex: 1, justifyContent: 'center' },
  gridTexts: { flexGrow: 1 },
  gridTitle: { flexGrow: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 3, marginTop: 6 },
  pieceCount: { flexGrow: 1 },
});
