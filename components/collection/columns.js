const MIN_COLUMN_WIDTHS = { list: 350, grid: 185 };
const MIN_COLUMN_COUNTS = { list: 1, grid: 2 };

export function getColumnCount(layout, width) {
  return Math.max(Math.floor(width / MIN_COLUMN_WIDTHS[layout]), MIN_COLUMN_COUNTS[layout]);
}
