import { createNumberAllocator } from '../catalog/numbering';
import { forEachInSlices, scaleProgress } from './progress';
import { createNote } from './report';

/**
 * Gives the `puzzle` of each of `drafts` a unique catalog number, in place. The numbers of
 * `fixedPuzzles` are taken. Returns a note for each draft whose requested number was not free.
 */
export async function assignNumbers(drafts, fixedPuzzles, options) {
  const usedNumbers = new Set(fixedPuzzles.map((puzzle) => puzzle.catalogNumber));

  // A stored puzzle that keeps its number has priority over every other row that requests it.
  const requestingDrafts = [];
  await forEachInSlices(drafts, scaleProgress(options, 0, 0.3), (draft) => {
    const { catalogNumber } = draft.puzzle;
    if (catalogNumber === draft.storedPuzzle?.catalogNumber) usedNumbers.add(catalogNumber);
    else requestingDrafts.push(draft);
  });

  function claimNumber(catalogNumber) {
    if (catalogNumber === null || usedNumbers.has(catalogNumber)) return false;
    usedNumbers.add(catalogNumber);
    return true;
  }

  const unnumberedDrafts = [];
  await forEachInSlices(requestingDrafts, scaleProgress(options, 0.3, 0.6), (draft) => {
    if (!claimNumber(draft.puzzle.catalogNumber)) unnumberedDrafts.push(draft);
  });

  // Otherwise each import of the same file would renumber the same puzzles again.
  const revertedDrafts = new Set(
    unnumberedDrafts.filter(
      ({ puzzle, storedPuzzle }) =>
        storedPuzzle &&
        puzzle.updatedAt <= storedPuzzle.updatedAt &&
        claimNumber(storedPuzzle.catalogNumber),
    ),
  );

  const allocateNumber = createNumberAllocator(usedNumbers);
  const notes = [];
  await forEachInSlices(unnumberedDrafts, scaleProgress(options, 0.6, 1), (draft) => {
    const { row, puzzle, storedPuzzle } = draft;
    const requestedNumber = puzzle.catalogNumber;
    const assignedNumber = revertedDrafts.has(draft)
      ? storedPuzzle.catalogNumber
      : allocateNumber();
    puzzle.catalogNumber = assignedNumber;
    if (requestedNumber !== null) {
      notes.push(createNote(row, 'numberTaken', { requestedNumber, assignedNumber }));
    }
  });
  return notes;
}
