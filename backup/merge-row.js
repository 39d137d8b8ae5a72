import { NO_IMAGE } from '../catalog/puzzle';
import { STATUSES } from '../catalog/status';
import { NOT_COMPLETED } from './parse-cells';
import { appendNoteLines } from './row-rules';

function inferStatus({ startedAt, completedAt }) {
  if (completedAt) return 'completed';
  return startedAt ? 'in_progress' : 'not_started';
}

function resolveStatus(rowStatus, { startedAt, completedAt }, basePuzzle) {
  if (rowStatus === NOT_COMPLETED) return inferStatus({ startedAt });
  if (rowStatus) return rowStatus;
  const inferredStatus = inferStatus({ startedAt, completedAt });
  if (rowStatus === null) return inferredStatus;
  // Without a status column, only a changed date moves the status, and only forward.
  const hasChangedDate =
    startedAt !== basePuzzle.startedAt || completedAt !== basePuzzle.completedAt;
  const isForward = STATUSES.indexOf(inferredStatus) > STATUSES.indexOf(basePuzzle.status);
  return hasChangedDate && isForward ? inferredStatus : basePuzzle.status;
}

/**
 * Returns `basePuzzle` with the values of `row`. An empty cell clears its field, and an absent field
 * keeps its value. The id, a gallery photo and the fields that a record requires are never cleared.
 */
export function mergeRow(basePuzzle, { fields, noteLines }) {
  const puzzle = { ...basePuzzle, ...fields };
  puzzle.id = basePuzzle.id;
  puzzle.catalogNumber ??= basePuzzle.catalogNumber;
  puzzle.createdAt ??= basePuzzle.createdAt;
  puzzle.updatedAt ??= basePuzzle.updatedAt;
  puzzle.notes = appendNoteLines(puzzle.notes, noteLines);
  puzzle.status = resolveStatus(fields.status, puzzle, basePuzzle);

  if (basePuzzle.imageSource === 'gallery') {
    puzzle.imageUrl = null;
  } else if (puzzle.imageUrl !== basePuzzle.imageUrl) {
    Object.assign(puzzle, puzzle.imageUrl ? { imageSource: 'url', imageFile: null } : NO_IMAGE);
  }
  return puzzle;
}
