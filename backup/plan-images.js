/**
 * Decides whether the puzzle of `draft` gets `archiveImage` (`{ source, size }`) from a full backup.
 * `storedSize` is the size of the stored puzzle's image file, or undefined if there is no such file.
 */
export function shouldRestoreImage({ row, puzzle, storedPuzzle }, archiveImage, storedSize) {
  const hasImage = puzzle.imageFile !== null && storedSize !== undefined;
  const isRowApplied = puzzle !== storedPuzzle;
  if (archiveImage.source === 'url') {
    const { imageUrl } = row.fields;
    return !hasImage && Boolean(imageUrl) && [null, imageUrl].includes(puzzle.imageUrl);
  }
  if (!hasImage) return puzzle.imageUrl === null;
  // Changing a photo changes updatedAt, so this identifies a photo without reading either file.
  const isSamePhoto =
    storedSize === archiveImage.size && storedPuzzle.updatedAt === row.fields.updatedAt;
  return isRowApplied && !isSamePhoto;
}

/** Returns the puzzle of `draft` with the source of `archiveImage`. applyPlan sets its imageFile. */
export function attachArchiveImage({ row, puzzle }, { source }) {
  const imageUrl = source === 'url' ? row.fields.imageUrl : null;
  return { ...puzzle, imageSource: source, imageUrl, imageFile: null };
}
