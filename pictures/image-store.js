import pLimit from 'p-limit';
import { AppError, throwIfAborted, toAppError } from '../catalog/errors';
import { checkFreeSpace } from '../storage/free-space';
import { getStoredSize, getThumbnailSize } from './scaling';

const JPEG_QUALITY = 0.85;
// An upper bound for a scaled image plus its thumbnail.
const MAX_ENCODED_BYTES = 4 * 1024 * 1024;

/**
 * Opens the directories of stored images and thumbnails. An image and its thumbnail share one file
 * name. Every image gets a new name, because expo-image caches by URI.
 */
export async function openImageStore({ files, decodeImage, createId }) {
  const imageDirectory = `${files.documentDirectory}images/`;
  const thumbnailDirectory = `${files.documentDirectory}thumbnails/`;
  await files.createDirectory(imageDirectory);
  await files.createDirectory(thumbnailDirectory);

  // A decoded 50-megapixel photo takes 200 MB, so only one image is decoded at a time.
  const enqueueDecoding = pLimit(1);
  // An open editor or a running restore may hold these names before any row does.
  const createdNames = new Set();

  const getImageUri = (name) => imageDirectory + name;
  const getThumbnailUri = (name) => thumbnailDirectory + name;

  /** Never rejects: a file that cannot be deleted now is an orphan at the next start. */
  async function deleteImages(names) {
    for (const name of names) {
      await Promise.allSettled([getImageUri(name), getThumbnailUri(name)].map(files.deleteFile));
    }
  }

  async function createImage(writeFiles) {
    const name = `${createId()}.jpg`;
    createdNames.add(name);
    try {
      await writeFiles(name);
      return name;
    } catch (error) {
      await deleteImages([name]);
      throw error;
    }
  }

  async function writeScaledCopies(sourceUri, outputs) {
    const bitmap = await decodeImage(sourceUri).catch((cause) => {
      throw new AppError('imageUndecodable', {}, { cause });
    });
    try {
      for (const { uri, getSize } of outputs) {
        await files.moveFile(await bitmap.saveJpeg(getSize(bitmap), JPEG_QUALITY), uri);
        // Android's encoder reports success even when the disk is full.
        if (!(await files.getFileSize(uri))) throw new AppError('diskFull', { uri });
      }
    } finally {
      bitmap.release();
    }
  }

  /** Stores a scaled JPEG and a thumbnail of `sourceUri`, deletes the source and returns the name. */
  async function importImage(sourceUri) {
    try {
      await checkFreeSpace(files, MAX_ENCODED_BYTES);
      return await createImage((name) =>
        enqueueDecoding(writeScaledCopies, sourceUri, [
          { uri: getImageUri(name), getSize: getStoredSize },
          { uri: getThumbnailUri(name), getSize: getThumbnailSize },
        ]),
      );
    } catch (error) {
      throw toAppError(error, 'saveFailed');
    } finally {
      await files.deleteFile(sourceUri).catch(() => {});
    }
  }

  /** Stores the bytes of a previously stored image unchanged and returns the new name. */
  function restoreImage(bytes) {
    return createImage((name) => files.writeBytes(getImageUri(name), bytes));
  }

  /** Creates the thumbnail of `name` if it is missing, unless `signal` is aborted while it is queued. */
  function ensureThumbnail(name, signal) {
    return enqueueDecoding(async () => {
      throwIfAborted(signal);
      const uri = getThumbnailUri(name);
      if (await files.getFileSize(uri)) return;
      await files.deleteFile(uri);
      await writeScaledCopies(getImageUri(name), [{ uri, getSize: getThumbnailSize }]);
    });
  }

  /** Deletes every file that is neither in the Set `referencedNames` nor created by this store. */
  async function deleteOrphans(referencedNames) {
    for (const directory of [imageDirectory, thumbnailDirectory]) {
      const names = await files.listDirectory(directory);
      await deleteImages(
        names.filter((name) => !referencedNames.has(name) && !createdNames.has(name)),
      );
    }
  }

  /** Moves every image that this store did not create to a directory that is never cleaned up. */
  async function quarantineImages() {
    const quarantineDirectory = `${files.documentDirectory}recovered-images/`;
    const names = await files.listDirectory(imageDirectory);
    for (const name of names.filter((candidate) => !createdNames.has(candidate))) {
      await files.createDirectory(quarantineDirectory);
      await files.moveFile(getImageUri(name), quarantineDirectory + name);
    }
  }

  return {
    getImageUri,
    getThumbnailUri,
    importImage,
    restoreImage,
    ensureThumbnail,
    deleteImages,
    deleteOrphans,
    quarantineImages,
  };
}
