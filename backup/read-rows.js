import { normalizeText } from '../catalog/text';
import { getCellText } from './csv-format';
import { ADD_TO_NOTES } from './match-columns';
import { parseCell } from './parse-cells';
import { forEachInSlices } from './progress';
import { appendNoteLines, findDateSequenceError, findNotesOverflow } from './row-rules';
import { findStructureError, hasContent } from './row-structure';

// Most columns repeat a few values. In a column that has more, a lookup costs more than it saves.
const MAX_CACHED_CELLS = 5000;

function createColumnParser(field, context) {
  if (field === ADD_TO_NOTES) return (text) => ({ isAddedToNotes: text !== '' });
  const resultsByText = new Map();
  return function parseColumnCell(text) {
    if (resultsByText.size >= MAX_CACHED_CELLS) return parseCell(field, text, context);
    if (!resultsByText.has(text)) resultsByText.set(text, parseCell(field, text, context));
    return resultsByText.get(text);
  };
}

function formatNoteLine({ header, index }, cells) {
  const text = getCellText(cells[index]);
  const label = header.replace(/ ?:$/, '');
  return normalizeText(label === '' ? text : `${label}: ${text}`, { isMultiline: true });
}

function readRow(number, cells, columns, headerCells) {
  const fields = {};
  const noteLines = [];
  const errors = [];
  for (const column of columns) {
    const text = getCellText(cells[column.index]);
    const { value, error, isAddedToNotes } = column.parseText(text);
    if (error) errors.push({ ...error, field: column.field, value: text });
    if (error || isAddedToNotes) noteLines.push(formatNoteLine(column, cells));
    if (value !== undefined) fields[column.field] = value;
  }
  const dateError = findDateSequenceError(fields);
  if (dateError) {
    errors.push(dateError);
    const completedColumn = columns.find((column) => column.field === 'completedAt');
    noteLines.push(formatNoteLine(completedColumn, cells));
    delete fields.completedAt;
  }

  const row = { number, fields, noteLines, errors, isImportable: false };
  const structureError = findStructureError(fields, cells, columns, headerCells);
  if (structureError) return { ...row, errors: [structureError], misalignedCells: cells };
  if (errors.some(({ field }) => field === 'title' || field === 'notes')) return row;
  const overflowError =
    noteLines.length > 0 && findNotesOverflow(appendNoteLines(fields.notes, noteLines));
  if (overflowError) errors.push(overflowError);
  else row.isImportable = true;
  return row;
}

/**
 * Parses and validates each filled row of `table`. `context` is `{ dateOrder, today }`. A row has:
 * - `number`: 1 for the first row below the header.
 * - `fields`: the valid values. An empty cell is null; a missing column or a bad value is absent.
 * - `noteLines`: the text to append to the notes, which includes every bad value.
 * - `errors`: one `{ code, values, field, value }` per broken rule.
 * - `isImportable`: whether the row is valid once its bad values are in the notes.
 * - `misalignedCells`: the raw cells, only if they may not line up with the columns.
 */
export async function readRows(table, columnTargets, context, options) {
  const columns = table.columns.flatMap(({ index, header }, targetIndex) => {
    const field = columnTargets[targetIndex];
    if (field === null) return [];
    return { index, header, field, parseText: createColumnParser(field, { ...context, header }) };
  });
  const rows = [];
  await forEachInSlices(table.rows, options, (cells, index) => {
    if (hasContent(cells)) rows.push(readRow(index + 1, cells, columns, table.headerCells));
  });
  return rows;
}
