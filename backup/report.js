// locales/import-messages.js turns these entries into sentences.

/** Returns the report entry of a `row` that is not imported. `title` is null if it is invalid. */
export function createRejection(row, errors) {
  const { id = null, title = null } = row.fields;
  return { row: row.number, id, title, errors, misalignedCells: row.misalignedCells };
}

/** Returns the report entry of a `row` that is imported with a change. */
export function createNote(row, code, values = {}) {
  return { row: row.number, title: row.fields.title, code, values };
}

export function sortByRow(entries) {
  return entries.sort((a, b) => a.row - b.row);
}
