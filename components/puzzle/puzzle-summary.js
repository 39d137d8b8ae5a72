import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../global/language';
import Icon from '../ui/icon';
import Text from '../ui/text';
import { formatCatalogNumber, formatPieceCount, joinParts } from './labels';
import StatusChip from './status-chip';
import Thumbnail from './thumbnail';

/** The style of the view around a ListSummary or a GridSummary. */
export const summaryFrameStyles = StyleSheet.create({
  list: { flexDirection: 'row', gap: 12, paddingHorizontal: 10, paddingVertical: 10 },
  grid: { paddingHorizontal: 8, paddingVertical: 8 },
});

export function ListSummary({ puzzle }) {
  const { formatNumber } = useTranslator();
  return (
    <>
      <Thumbnail puzzle={puzzle} style={styles.listThumbnail} />
      <View style={styles.listTexts}>
        <Text size={12} color="muted" numberOfLines={1}>
          {joinParts(formatCatalogNumber(puzzle), puzzle.series)}
        </Text>
        <Text size={16} weight="semibold" numberOfLines={2}>
          {puzzle.title}
        </Text>
        <View style={styles.listFooter}>
          {puzzle.pieceCount !== null && (
            <>
              <Icon name="puzzle-outline" size={15} />
              <Text weight="medium" color="heading" style={styles.pieceCount}>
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

export function GridSummary({ puzzle }) {
  const { t } = useTranslator();
  return (
    <>
      <Thumbnail puzzle={puzzle} style={styles.gridThumbnail} />
      <Text weight="semibold" numberOfLines={2}>
        {puzzle.title}
      </Text>
      <Text size={12} color="muted">
        {joinParts(formatCatalogNumber(puzzle), formatPieceCount(t, puzzle))}
      </Text>
      <View style={styles.gridFooter}>
        <StatusChip status={puzzle.status} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // As high as a card with a two-line title. Equal rows spare the list a second layout pass.
  listThumbnail: { width: '30%', maxWidth: 112, minHeight: 88 },
  listTexts: { flex: 1, justifyContent: 'center' },
  listFooter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 3,
    marginTop: 4,
  },
  pieceCount: { flexGrow: 1 },
  gridThumbnail: { width: '100%', aspectRatio: 1.25, marginBottom: 6 },
  gridFooter: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-end', marginTop: 4 },
});
