import { toIsoDate } from '../catalog/dates';
import { applyPatch, EMPTY_PUZZLE, isDownloadPending } from '../catalog/puzzle';
import { assignNumbers } from './assign-numbers';
import { CONTENT_FIELDS, CSV_FIELDS } from './csv-format';
import { matchRows } from './match-rows';
import { mergeRow } from './merge-row';
import { attachArchiveImage, shouldRestoreImage } from './plan-images';
import { forEachInSlices, scaleProgress } from './progress';
import { findReformattedFields } from './reformatted-text';
import { createRejectionMatcher } from './rejected-puzzles';
import { createNote, createRejection, sortByRow } from './report';
import { findDateSequenceError, findNotesOverflow } from './row-rules';

const SAMPLE_PUZZLE_COUNT = 5;

// A draft is `{ row, storedPuzzle, puzzle }`: an accepted row, its match if it has one, and the
// record after the import. `puzzle` is `storedPuzzle` itself if the row is not applied.

function hasDifference(puzzle, otherPuzzle, fields) {
  return fields.some((field) => puzzle[field] !== otherPuzzle[field]);
}

/** Returns a plan that changes nothing. */
export function createEmptyPlan() {
  return {
    totalRows: 0,
    newCount: 0,
    updateCount: 0,
    unchangedCount: 0,
    rejected: [],
    notes: [],
    samplePuzzles: [],
    // The rows that keepInvalidRows and applyOlderEdits affect, whether they are on or off.
    recoverableRowCount: 0,
    olderEditCount: 0,
    removedCount: 0,
    // Gallery photos that go with a removed puzzle, and that a photo in the archive replaces.
    removedPhotoCount: 0,
    replacedPhotoCount: 0,
    downloadCount: 0,
    restoredImageCount: 0,
    // The input of applyPlan.
    change: { puzzles: [], deletedIds: [] },
    restoredImages: [],
  };
}

function buildNewPuzzle({ row, id }, timestamp, createId) {
  const puzzle = mergeRow(EMPTY_PUZZLE, row);
  puzzle.id = id ?? createId();
  puzzle.updatedAt ??= timestamp;
  puzzle.createdAt ??= puzzle.updatedAt < timestamp ? puzzle.updatedAt : timestamp;
  return puzzle;
}

/** A valid row can still break a rule in combination with the stored values that it leaves alone. */
function findMergeError(row, puzzle) {
  const overflowError = row.noteLines.length > 0 ? findNotesOverflow(puzzle.notes) : null;
  return overflowError ?? findDateSequenceError(puzzle);
}

/** Resets each text of `puzzle` that a spreadsheet reformatted to its stored value, in place. */
function revertReformattedText(plan, { row, storedPuzzle, puzzle }, today) {
  const fields = findReformattedFields(puzzle, storedPuzzle, today);
  for (const field of fields) puzzle[field] = storedPuzzle[field];
  if (fields.length > 0) plan.notes.push(createNote(row, 'textKept'));
}

function mergeMatch(plan, { row, storedPuzzle }, { choices, archiveImages }, today) {
  const { mode, applyOlderEdits } = choices;
  const puzzle = mergeRow(storedPuzzle, row);
  if (puzzle.updatedAt > storedPuzzle.updatedAt) return puzzle;
  const isCsvFile = archiveImages === undefined;
  if (isCsvFile) revertReformattedText(plan, { row, storedPuzzle, puzzle }, today);
  if (mode === 'replace') return puzzle;
  if (!hasDifference(puzzle, storedPuzzle, CONTENT_FIELDS)) return storedPuzzle;
  plan.olderEditCount += 1;
  return applyOlderEdits ? puzzle : storedPuzzle;
}

function addRowNotes(plan, { row, storedPuzzle, hasRepeatedId }) {
  if (hasRepeatedId) plan.notes.push(createNote(row, 'repeatedId'));
  for (const error of row.errors) plan.notes.push(createNote(row, 'movedToNotes', { error }));
  if (row.fields.imageUrl && storedPuzzle?.imageSource === 'gallery') {
    plan.notes.push(createNote(row, 'photoKept'));
  }
}

async function createDrafts(plan, matches, context, options) {
  const { now, createId } = context;
  const today = toIsoDate(now);
  const timestamp = now.toISOString();
  const drafts = [];
  await forEachInSlices(matches, options, (match) => {
    const { row, storedPuzzle } = match;
    const puzzle = storedPuzzle
      ? mergeMatch(plan, match, context, today)
      : buildNewPuzzle(match, timestamp, createId);
    const error = storedPuzzle && findMergeError(row, puzzle);
    if (error) {
      plan.rejected.push(createRejection(row, [error]));
      return;
    }
    if (puzzle !== storedPuzzle) addRowNotes(plan, match);
    drafts.push({ row, storedPuzzle, puzzle });
  });
  return drafts;
}

/** Plans the deletion of `puzzles`, except those that a rejected row may refer to, and returns these. */
function planDeletions(plan, puzzles) {
  const matchesRejection = createRejectionMatcher(plan.rejected);
  const keptPuzzles = [];
  for (const puzzle of puzzles) {
    if (matchesRejection(puzzle)) {
      keptPuzzles.push(puzzle);
    } else {
      plan.change.deletedIds.push(puzzle.id);
      plan.removedCount += 1;
      if (puzzle.imageSource === 'gallery') plan.removedPhotoCount += 1;
    }
  }
  return keptPuzzles;
}

/** Returns the record to store for a matched draft, or `storedPuzzle` itself if nothing differs. */
function finishUpdate({ row, storedPuzzle, puzzle }, { choices, now }) {
  if (puzzle === storedPuzzle || !hasDifference(puzzle, storedPuzzle, CSV_FIELDS)) {
    return storedPuzzle;
  }
  const keepsRowTimestamp =
    choices.mode === 'replace' ? row.fields.updatedAt : puzzle.updatedAt > storedPuzzle.updatedAt;
  if (keepsRowTimestamp) return puzzle;
  // A spreadsheet edit counts as an edit made now, so that it wins the next merge on another phone.
  return applyPatch(storedPuzzle, { ...puzzle, updatedAt: storedPuzzle.updatedAt }, now);
}

function planWrite(plan, draft, context) {
  const { row, storedPuzzle } = draft;
  let puzzle = storedPuzzle ? finishUpdate(draft, context) : draft.puzzle;

  const archiveImage = context.archiveImages?.get(puzzle.id);
  const storedSize = context.storedImageSizes?.get(storedPuzzle?.imageFile);
  if (archiveImage && shouldRestoreImage(draft, archiveImage, storedSize)) {
    const hasOtherPhoto =
      puzzle.imageSource === 'gallery' && storedSize && storedSize !== archiveImage.size;
    if (hasOtherPhoto) plan.replacedPhotoCount += 1;
    puzzle = attachArchiveImage({ row, puzzle }, archiveImage);
    plan.restoredImages.push(archiveImage);
    plan.restoredImageCount += 1;
  } else if (puzzle !== storedPuzzle && isDownloadPending(puzzle)) {
    plan.downloadCount += 1;
  }

  if (!storedPuzzle) plan.newCount += 1;
  else if (puzzle === storedPuzzle) plan.unchangedCount += 1;
  else plan.updateCount += 1;
  if (puzzle !== storedPuzzle) plan.change.puzzles.push(puzzle);
  if (plan.samplePuzzles.length < SAMPLE_PUZZLE_COUNT) plan.samplePuzzles.push(puzzle);
}

/**
 * Plans the import of `rows` (see readRows) without writing anything. `context` holds
 * `{ storedPuzzles, choices, now, createId }` and, for a full backup, the Maps `archiveImages` by
 * puzzle id and `storedImageSizes` by file name. See createEmptyPlan for the result.
 */
export async function planImport(rows, context, options) {
  const { storedPuzzles, choices } = context;
  const { mode, columnTargets, keepInvalidRows } = choices;
  const isAccepted = (row) => row.isImportable && (keepInvalidRows || row.errors.length === 0);

  const plan = { ...createEmptyPlan(), totalRows: rows.length };
  await forEachInSlices(rows, scaleProgress(options, 0, 0.05), (row) => {
    if (row.isImportable && row.errors.length > 0) plan.recoverableRowCount += 1;
    if (!isAccepted(row)) plan.rejected.push(createRejection(row, row.errors));
  });

  const matches = await matchRows(
    { rows, isAccepted, storedPuzzles, columnTargets },
    scaleProgress(options, 0.05, 0.35),
  );
  const drafts = await createDrafts(plan, matches, context, scaleProgress(options, 0.35, 0.7));

  const appliedDrafts = drafts.filter((draft) => draft.puzzle !== draft.storedPuzzle);
  const overwrittenPuzzles = new Set(appliedDrafts.map((draft) => draft.storedPuzzle));
  const otherPuzzles = storedPuzzles.filter((puzzle) => !overwrittenPuzzles.has(puzzle));
  const fixedPuzzles = mode === 'replace' ? planDeletions(plan, otherPuzzles) : otherPuzzles;
  const numberNotes = await assignNumbers(
    appliedDrafts,
    fixedPuzzles,
    scaleProgress(options, 0.7, 0.8),
  );

  await forEachInSlices(drafts, scaleProgress(options, 0.8, 1), (draft) =>
    planWrite(plan, draft, context),
  );
  return {
    ...plan,
    rejected: sortByRow(plan.rejected),
    notes: sortByRow(plan.notes.concat(numberNotes)),
  };
}
