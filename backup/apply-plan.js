import { AppError } from '../catalog/errors';
import { checkFreeSpace } from '../storage/free-space';
import { sumSizes } from './archive/format';
import { scaleProgress } from './progress';

// Restoring one image takes about as long as writing this many rows.
const ROWS_PER_IMAGE = 200;

/**
 * Applies `plan`: stores its `archive` images, then awaits `commit(change, options)`, which has the
 * contract of writeChange. After a rejection, the collection and the image files are as before.
 * Throws the plan's blocker, diskFull (before any write), archiveDamaged, canceled or importFailed.
 */
export async function applyPlan(plan, { commit, archive, files, imageStore }, options) {
  const { blocker, change, restoredImages } = plan;
  if (blocker) throw new AppError(blocker.code, blocker.values);
  const imageCost = restoredImages.length * ROWS_PER_IMAGE;
  const imageFraction = imageCost / Math.max(imageCost + change.puzzles.length, 1);
  const imageFilesById = new Map();

  try {
    if (restoredImages.length > 0) {
      await checkFreeSpace(files, sumSizes(restoredImages));
      const imageOptions = scaleProgress(options, 0, imageFraction);
      await archive.readImages(restoredImages, imageOptions, async ({ puzzleId }, bytes) => {
        imageFilesById.set(puzzleId, await imageStore.restoreImage(bytes));
      });
    }
    const puzzles = change.puzzles.map((puzzle) =>
      imageFilesById.has(puzzle.id)
        ? { ...puzzle, imageFile: imageFilesById.get(puzzle.id) }
        : puzzle,
    );
    const { signal, onProgress } = scaleProgress(options, imageFraction, 1);
    await commit(
      { ...change, puzzles },
      { signal, onProgress: (writtenCount, totalCount) => onProgress(writtenCount / totalCount) },
    );
  } catch (error) {
    if (imageFilesById.size > 0) await imageStore.deleteImages([...imageFilesById.values()]);
    throw error instanceof AppError ? error : new AppError('importFailed', {}, { cause: error });
  }
}
