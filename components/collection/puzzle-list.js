import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { toggleGroup, useBrowsingStore } from '../../global/browsing';
import { useSettingsStore } from '../../global/settings';
import CardRow from './card-row';
import { getColumnCount } from './columns';
import GroupHeader from './group-header';
import PuzzleCard from './puzzle-card';
import { useListRows } from './use-list-rows';

const NO_SCROLL_ANCHORING = { disabled: true };

function getRowType(row) {
  return row.type;
}

export default function PuzzleList({ groups }) {
  const { layout, sortKey, groupKey } = useSettingsStore();
  const { query, filters } = useBrowsingStore();
  const columnCount = getColumnCount(layout, useWindowDimensions().width);
  const { rows, headerIndices } = useListRows(groups, { layout, columnCount });

  const listRef = useRef(null);
  useScrollToTop(listRef);
  // New results start at the top. An edit to a puzzle keeps the scroll position.
  useLayoutEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters, sortKey, groupKey]);

  const renderRow = useCallback(
    ({ item: { type, group, offset }, index, target }) => {
      if (type !== 'header') {
        const cards = group.entries
          .slice(offset, offset + columnCount)
          .map(({ puzzle }, columnIndex) => (
            <PuzzleCard key={columnIndex} puzzle={puzzle} layout={layout} />
          ));
        return <CardRow cards={cards} columnCount={columnCount} />;
      }
      const isStickyCopy = target === 'StickyHeader';
      function handleToggle() {
        // Collapsing the group under the pinned header would leave the view far inside a later group.
        if (isStickyCopy) {
          listRef.current.scrollToOffset({
            offset: listRef.current.getLayout(index).y,
            animated: false,
          });
        }
        toggleGroup(group.key);
      }
      return <GroupHeader group={group} isStickyCopy={isStickyCopy} onToggle={handleToggle} />;
    },
    [layout, columnCount],
  );

  return (
    <FlashList
      // Row heights that were measured in one layout are wrong in the other.
      key={layout}
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      stickyHeaderIndices={headerIndices}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The last card can scroll clear of the floating button.
  content: { paddingBottom: 84 },
});
