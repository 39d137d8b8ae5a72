import { isCompletedBeforeStarted, parseField } from '../catalog/fields';

// The rules that span several cells. They apply to a row, and again once it is merged into a puzzle.

/** Returns `notes` followed by those of `noteLines` that it does not contain yet. */
export function appendNoteLines(notes, noteLines) {
  if (noteLines.length === 0) return notes;
  const newLines = noteLines.filter((line) => !`\n${notes ?? ''}\n`.includes(`\n${line}\n`));
  return [notes, ...newLines].filter(Boolean).join('\n') || null;
}

/** Returns the error of `notes` that are too long after appendNoteLines, or null. */
export function findNotesOverflow(notes) {
  const { error } = parseField('notes', notes ?? '');
  return error ? { code: 'notesOverflow', values: error.values } : null;
}

export function findDateSequenceError({ startedAt, completedAt }) {
  const values = { startedAt, completedAt };
  return isCompletedBeforeStarted(values) ? { code: 'completedBeforeStarted', values } : null;
}
