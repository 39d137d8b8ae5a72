import { isCellFilled } from './csv-format';

const TOTAL_LABEL = /^(?:(?:grand |sub)?totals?|sum|summe|gesamt|gesamtsumme|somme|suma) ?:?$/i;
const DIVIDER = /^[-=_*~`]{3,}$/;

/** Whether `cells` hold more than blanks and dividers such as "-----". */
export function hasContent(cells) {
  return cells.some((cell) => isCellFilled(cell) && !DIVIDER.test(cell.trim()));
}

/** A puzzle named "Total" differs from a row of sums by having an id or one more text or status. */
function isTotalRow({ id, title, series, manufacturer, boxNumber, status, notes }) {
  return !(id || series || manufacturer || boxNumber || status || notes) && TOTAL_LABEL.test(title);
}

/** An unquoted "1,000" in a short row fills the piece count with 1 and the next cell with "000". */
function hasSplitPieceCount({ id, pieceCount }, cells, columns) {
  // A row with an id was written by a program, which quotes its values.
  if (id || !pieceCount || pieceCount > 9) return false;
  const { index } = columns.find((column) => column.field === 'pieceCount');
  return /^\d{3}$/.test(cells[index + 1]);
}

/** Returns the error of a row that is not one puzzle with one value per column, or null. */
export function findStructureError(fields, cells, columns, headerCells) {
  if (isTotalRow(fields)) return { code: 'totalRow' };
  // Delimiters at the end of the header line do not count as columns for a row that is longer.
  if (
    cells.length > headerCells.length &&
    cells.findLastIndex(isCellFilled) > headerCells.findLastIndex(isCellFilled)
  ) {
    return { code: 'extraCells' };
  }
  if (hasSplitPieceCount(fields, cells, columns)) return { code: 'splitNumber' };
  const isHeader =
    headerCells.length > 1 && headerCells.every((cell, index) => cell === (cells[index] ?? ''));
  return isHeader ? { code: 'repeatedHeader' } : null;
}
