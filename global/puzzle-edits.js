import { applyPatch, createPuzzle } from '../catalog/puzzle';
import { commitChange } from './collection';
import { getServices } from './services';

/** Stores a new puzzle with `fields` and returns it. */
export async function addPuzzle(fields) {
  const puzzle = createPuzzle({ ...fields, id: getServices().device.createId() }, new Date());
  await commitChange(() => ({ puzzles: [puzzle] }));
  return puzzle;
}

/**
 * Applies the fields that `getPatch(puzzle)` returns to each puzzle in `ids`, in one transaction.
 * Returns `{ changedCount, undo }`. `undo()` restores only those fields, so later edits survive it.
 */
export async function editPuzzles(ids, getPatch) {
  const targetIds = new Set(ids);
  const undoPatches = new Map();

  await commitChange((puzzles) => {
    const now = new Date();
    const changedPuzzles = [];
    for (const puzzle of puzzles.filter(({ id }) => targetIds.has(id))) {
      const patch = getPatch(puzzle);
      const patchedPuzzle = applyPatch(puzzle, patch, now);
      if (patchedPuzzle === puzzle) continue;
      changedPuzzles.push(patchedPuzzle);
      undoPatches.set(
        puzzle.id,
        Object.fromEntries(Object.keys(patch).map((field) => [field, puzzle[field]])),
      );
    }
    return { puzzles: changedPuzzles };
  });

  return {
    changedCount: undoPatches.size,
    undo: () => editPuzzles([...undoPatches.keys()], (puzzle) => undoPatches.get(puzzle.id)),
  };
}

export function deletePuzzles(ids) {
  return commitChange(() => ({ deletedIds: ids }));
}
