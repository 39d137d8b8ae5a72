import { throwIfAborted } from '../catalog/errors';
import { deletePuzzleRows, insertPuzzles } from './puzzles';
import { writeSettings } from './settings';
import { runTransaction } from './transaction';

/**
 * Writes a change in one transaction: `puzzles` (whole records, new or updated), `deletedIds` and a
 * `settings` patch. Aborting `signal` before the commit rolls back and throws `canceled`.
 * `onProgress(writtenCount, totalCount)` is called after each batch of rows.
 */
export function writeChange(connection, change, { signal, onProgress } = {}) {
  const { puzzles = [], deletedIds = [], settings = {} } = change;
  return runTransaction(connection, async () => {
    // An update is a delete plus an insert. SQLite checks UNIQUE row by row, so an UPDATE could not
    // swap two catalog numbers, and REPLACE would silently delete the row that holds the number.
    await deletePuzzleRows(connection, deletedIds.concat(puzzles.map((puzzle) => puzzle.id)));
    await insertPuzzles(connection, puzzles, (writtenCount) => {
      onProgress?.(writtenCount, puzzles.length);
      throwIfAborted(signal);
    });
    await writeSettings(connection, settings);
    throwIfAborted(signal);
  });
}
