import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { findLikelyDuplicate } from '../../catalog/suggestions';
import { useCollectionStore } from '../../global/collection';
import { useTranslator } from '../../global/language';
import { formatCatalogNumber, formatPieceCount, joinParts } from '../puzzle/labels';
import Thumbnail from '../puzzle/thumbnail';
import Notice from '../ui/notice';

export default memo(function DuplicateHint({ title, editedId }) {
  const { t } = useTranslator();
  // A snapshot, so that the puzzle being saved does not appear as its own duplicate.
  const [entries] = useState(useCollectionStore.getState().entries);
  const puzzle = findLikelyDuplicate(entries, title, editedId);
  if (!puzzle) return null;
  return (
    <Notice
      tone="warning"
      leading={<Thumbnail puzzle={puzzle} style={styles.thumbnail} />}
      title={t('editor.duplicate')}
      message={joinParts(
        `${formatCatalogNumber(puzzle)} ${puzzle.title}`,
        formatPieceCount(t, puzzle),
      )}
    />
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 42 },
});
