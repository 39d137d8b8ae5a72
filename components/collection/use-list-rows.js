import { useDeferredValue, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useBrowsingStore } from '../../global/browsing';
import { useSettingsStore } from '../../global/settings';

const MIN_ROW_HEIGHTS = { header: 44, list: 120, grid: 190 };
// A lower bound for the header, the controls and the tab bar together.
const MIN_HEIGHT_AROUND_LIST = 160;

/**
 * Flattens `groups` into rows whose `type` is "header" or the `layout` of their cards, until they fill
 * `maxHeight`. A card row holds only an offset into its group, which keeps thousands of rows cheap.
 */
function buildRows({ groups, layout, columnCount, hasHeaders, collapsedGroups }, maxHeight) {
  const rows = [];
  let height = 0;
  function addRow(type, group, offset) {
    rows.push({ type, group, offset });
    height += MIN_ROW_HEIGHTS[type];
  }

  for (const group of groups) {
    if (hasHeaders && height < maxHeight) addRow('header', group, 0);
    const cardCount = collapsedGroups[group.key] ? 0 : group.entries.length;
    for (let offset = 0; offset < cardCount && height < maxHeight; offset += columnCount) {
      addRow(layout, group, offset);
    }
  }
  return { rows, isTruncated: height >= maxHeight };
}

/** Returns the first screen of `content`, followed by `staleRows`, which need not render again. */
function replaceFirstScreen(staleRows, content, screenHeight) {
  const { rows, isTruncated } = buildRows(content, screenHeight);
  return isTruncated ? rows.concat(staleRows.slice(rows.length)) : rows;
}

function findHeaderIndices(rows) {
  const indices = [];
  rows.forEach((row, index) => {
    if (row.type === 'header') indices.push(index);
  });
  return indices;
}

/**
 * Returns the `rows` and `headerIndices` of the list. After a change, only the first screen renders
 * at once. The rest follows in a deferred render, which the next key press can interrupt.
 */
export function useListRows(groups, { layout, columnCount }) {
  const hasHeaders = useSettingsStore((settings) => settings.groupKey !== 'none');
  const collapsedGroups = useBrowsingStore((state) => state.collapsedGroups);
  const screenHeight = useWindowDimensions().height - MIN_HEIGHT_AROUND_LIST;
  const content = useMemo(
    () => ({ groups, layout, columnCount, hasHeaders, collapsedGroups }),
    [groups, layout, columnCount, hasHeaders, collapsedGroups],
  );
  const deferredContent = useDeferredValue(content, null);
  const deferredRows = useMemo(
    () => (deferredContent ? buildRows(deferredContent, Infinity).rows : []),
    [deferredContent],
  );

  const rows =
    content === deferredContent
      ? deferredRows
      : replaceFirstScreen(deferredRows, content, screenHeight);
  return { rows, headerIndices: hasHeaders ? findHeaderIndices(rows) : undefined };
}
