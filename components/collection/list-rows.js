const MIN_COLUMN_WIDTHS = { list: 350, grid: 185 };
const MIN_COLUMN_COUNTS = { list: 1, grid: 2 };

export function getColumnCount(layout, width) {
  return Math.max(Math.floor(width / MIN_COLUMN_WIDTHS[layout]), MIN_COLUMN_COUNTS[layout]);
}

/**
 * Flattens `groups` into list rows of type "header" or "cards". A card row holds only an offset into
 * its group, which keeps rebuilding thousands of rows on every key press cheap.
 */
export function buildListRows(groups, { columnCount, hasHeaders, collapsedGroups }) {
  const rows = [];
  const headerIndices = [];
  for (const group of groups) {
    if (hasHeaders) {
      headerIndices.push(rows.length);
      rows.push({ type: 'header', group, offset: 0 });
    }
    if (collapsedGroups[group.key]) continue;
    for (let offset = 0; offset < group.entries.length; offset += columnCount) {
      rows.push({ type: 'cards', group, offset });
    }
  }
  return { rows, headerIndices };
}
