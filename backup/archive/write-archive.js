import { checkFreeSpace } from '../../storage/free-space';
import { readImageSizes } from '../image-sizes';
import { forEachInSeries, scaleProgress } from '../progress';
import { writeCsv } from '../write-csv';
import {
  checkEntryCount,
  checkEntrySizes,
  CSV_ENTRY_NAME,
  MANIFEST_ENTRY_NAME,
  sumSizes,
} from './format';
import { encodeManifest } from './manifest';
import { createZipWriter } from './zip';

// An upper bound for an entry's zip headers plus its part of the manifest.
const OVERHEAD_BYTES_PER_ENTRY = 512;

async function encodeCsv(puzzles, options) {
  const chunks = [];
  await writeCsv(puzzles, (chunk) => chunks.push(chunk), options);
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function listImages(puzzles, services, options) {
  const sizesByFile = await readImageSizes(puzzles, services, options);
  return puzzles
    .filter((puzzle) => sizesByFile.has(puzzle.imageFile))
    .map((puzzle) => ({
      puzzleId: puzzle.id,
      source: puzzle.imageSource,
      entryName: `images/${puzzle.catalogNumber}.jpg`,
      uri: services.imageStore.getImageUri(puzzle.imageFile),
      size: sizesByFile.get(puzzle.imageFile),
    }));
}

/**
 * Writes a full backup of `puzzles` and `settings` through `writeBytes(bytes)`, one image at a time.
 * `services` is `{ files, imageStore }`. Returns `imageCount`, and `missingImageCount` for the images
 * that were left out because their file is gone. It never writes what readArchive would refuse.
 */
export async function writeArchive({ puzzles, settings }, writeBytes, services, options) {
  const csvBytes = await encodeCsv(puzzles, scaleProgress(options, 0, 0.04));
  const images = await listImages(puzzles, services, scaleProgress(options, 0.04, 0.07));
  const manifestEstimate = { size: images.length * OVERHEAD_BYTES_PER_ENTRY };
  const entries = images.concat({ size: csvBytes.length }, manifestEstimate);
  checkEntryCount(entries.length);
  checkEntrySizes(entries);
  await checkFreeSpace(services.files, sumSizes(entries));

  const zipWriter = createZipWriter(writeBytes);
  await zipWriter.addEntry(MANIFEST_ENTRY_NAME, encodeManifest({ images, settings }));
  await zipWriter.addEntry(CSV_ENTRY_NAME, csvBytes, scaleProgress(options, 0.07, 0.1));
  await forEachInSeries(images, scaleProgress(options, 0.1, 1), async ({ entryName, uri }) => {
    await zipWriter.addEntry(entryName, await services.files.readBytes(uri));
  });
  await zipWriter.close();

  const referencedCount = puzzles.filter((puzzle) => puzzle.imageFile !== null).length;
  return { imageCount: images.length, missingImageCount: referencedCount - images.length };
}
