import { AppError } from '../catalog/errors';
import { fetchImage } from '../pictures/fetch-image';
import { deleteDraft, writeDraft } from '../storage/drafts';
import { getPuzzles } from './collection';
import { getServices } from './services';

/** Deletes the image file `name` unless it is null or a puzzle references it once pending writes end. */
export async function discardImage(name) {
  if (name === null) return;
  const { database, imageStore } = getServices();
  const isReferenced = await database.runExclusive(() =>
    getPuzzles().some((puzzle) => puzzle.imageFile === name),
  );
  if (!isReferenced) await imageStore.deleteImages([name]);
}

/** Downloads `url` (see fetchImage) and returns the stored file name. */
export function downloadImage(url, options) {
  return fetchImage(url, getServices(), options);
}

/** Never rejects: a draft that remains only reopens the form at the next start. */
export function discardDraft() {
  return getServices()
    .database.runExclusive(deleteDraft)
    .catch(() => {});
}

/**
 * Lets the user pick an image from `source` ("gallery" or "camera") and returns its stored file name,
 * or null if they cancel. The editor's `draft` is stored while the picker is open.
 */
export async function pickImage(source, draft) {
  const { device, database, imageStore } = getServices();
  if (!(await device.imagePicker.requestPermission(source)))
    throw new AppError('permissionDenied', { source });
  await database.runExclusive((connection) => writeDraft(connection, draft));
  try {
    const uri = await device.imagePicker.pickImage(source);
    return uri && (await imageStore.importImage(uri));
  } finally {
    await discardDraft();
  }
}

/** Returns the stored file name of an image that was picked while the app was dead, or null. */
export async function recoverPickedImage() {
  const { device, imageStore } = getServices();
  const uri = await device.imagePicker.getPendingImage();
  return uri && imageStore.importImage(uri);
}
