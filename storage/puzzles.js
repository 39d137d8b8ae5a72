import { PUZZLE_FIELDS } from '../catalog/puzzle';
import { toColumnName } from './columns';

// Rows cross the native boundary as one JSON string per batch. Converting or binding each value
// separately costs several times as much.
const READ_BATCH_SIZE = 10_000;
const WRITE_BATCH_SIZE = 1000;

const SELECT_BATCH_SQL = `
  SELECT
    json_group_array(json_object(${PUZZLE_FIELDS.map((field) => `'${field}', ${toColumnName(field)}`)})) AS json,
    max(catalog_number) AS lastNumber
  FROM (SELECT * FROM puzzles WHERE catalog_number > ? ORDER BY catalog_number LIMIT ${READ_BATCH_SIZE})`;

const INSERT_BATCH_SQL = `
  INSERT INTO puzzles (${PUZZLE_FIELDS.map(toColumnName)})
  SELECT ${PUZZLE_FIELDS.map((_, index) => `value ->> ${index}`)} FROM json_each(?)`;

const DELETE_SQL = 'DELETE FROM puzzles WHERE id IN (SELECT value FROM json_each(?))';

/** Reads every puzzle, in catalog number order. */
export async function readPuzzles(connection) {
  let puzzles = [];
  let lastNumber = 0;
  let batch;
  do {
    const result = await connection.getFirstAsync(SELECT_BATCH_SQL, [lastNumber]);
    batch = JSON.parse(result.json);
    puzzles = puzzles.concat(batch);
    lastNumber = result.lastNumber;
  } while (batch.length === READ_BATCH_SIZE);
  return puzzles;
}

/** Inserts `puzzles` in batches and calls `onBatch(insertedCount)` after each batch. */
export async function insertPuzzles(connection, puzzles, onBatch) {
  for (let offset = 0; offset < puzzles.length; offset += WRITE_BATCH_SIZE) {
    const rows = puzzles
      .slice(offset, offset + WRITE_BATCH_SIZE)
      .map((puzzle) => PUZZLE_FIELDS.map((field) => puzzle[field]));
    await connection.runAsync(INSERT_BATCH_SQL, [JSON.stringify(rows)]);
    onBatch(offset + rows.length);
  }
}

export async function deletePuzzleRows(connection, ids) {
  await connection.runAsync(DELETE_SQL, [JSON.stringify(ids)]);
}
