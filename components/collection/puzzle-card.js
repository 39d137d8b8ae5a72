import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../global/language';
import { openOverlay } from '../../global/overlay';
import { selectPuzzles, toggleSelection, useSelectionStore } from '../../global/selection';
import { createThemedStyles } from '../../global/theme';
import { formatCatalogNumber, formatPieceCount } from '../puzzle/labels';
import { GridSummary, ListSummary, summaryFrameStyles } from '../puzzle/puzzle-summary';
import { getSurfaceStyle } from '../ui/card';
import Icon from '../ui/icon';
import Touchable from '../ui/touchable';
import QuickActionsSheet from './quick-actions-sheet';

function describePuzzle(t, puzzle) {
  const { title, series, status } = puzzle;
  return [
    title,
    formatCatalogNumber(puzzle),
    series,
    formatPieceCount(t, puzzle),
    t(`status.${status}`),
  ]
    .filter(Boolean)
    .join(', ');
}

/** A card that opens the puzzle, or that is a checkbox in selection mode. */
export default memo(function PuzzleCard({ puzzle, layout }) {
  const { t } = useTranslator();
  const styles = useStyles();
  const navigation = useNavigation();
  const isSelected = useSelectionStore((state) => state.selectedIds?.has(puzzle.id));
  const isSelecting = isSelected !== undefined;

  const openQuickActions = () => openOverlay(<QuickActionsSheet puzzle={puzzle} />);
  const actionHandlers = { longpress: openQuickActions, select: () => selectPuzzles([puzzle.id]) };
  const behaviorProps = isSelecting
    ? { role: 'checkbox', 'aria-checked': isSelected, onPress: () => toggleSelection(puzzle.id) }
    : {
        onPress: () => navigation.navigate('Detail', { id: puzzle.id }),
        onLongPress: openQuickActions,
        accessibilityActions: [
          { name: 'longpress', label: t('actions.changeStatus') },
          { name: 'select', label: t('collection.selection.start') },
        ],
        onAccessibilityAction: ({ nativeEvent }) => actionHandlers[nativeEvent.actionName](),
      };

  return (
    <Touchable
      aria-label={describePuzzle(t, puzzle)}
      style={[styles.card, summaryFrameStyles[layout], isSelected && styles.selected]}
      {...behaviorProps}
    >
      {layout === 'grid' ? <GridSummary puzzle={puzzle} /> : <ListSummary puzzle={puzzle} />}
      {isSelecting && (
        <View style={styles.checkbox}>
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={24}
            color={isSelected ? 'accent' : 'muted'}
          />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { ...getSurfaceStyle(colors), flexGrow: 1 },
  selected: { outlineColor: colors.accent, outlineStyle: 'solid', outlineWidth: 2 },
  checkbox: {
    position: 'absolute',
    top: 4,
    left: 4,
    padding: 2,
    borderRadius: 14,
    backgroundColor: colors.card,
  },
}));
