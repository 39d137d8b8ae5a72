import { forEachInSeries } from './progress';

/** Returns a Map from file name to size for the images of `puzzles`, without missing or empty files. */
export async function readImageSizes(puzzles, { files, imageStore }, options) {
  const imageFiles = puzzles.map((puzzle) => puzzle.imageFile).filter(Boolean);
  const sizesByFile = new Map();
  await forEachInSeries(imageFiles, options, async (imageFile) => {
    const size = await files.getFileSize(imageStore.getImageUri(imageFile));
    if (size) sizesByFile.set(imageFile, size);
  });
  return sizesByFile;
}
