import { AppError } from '../catalog/errors';
import { fetchImage } from '../pictures/fetch-image';
import { readDraft } from '../storage/drafts';
import { getPuzzles } from './collection';
import { runWithDraft } from './drafts';
import { getServices } from './services';

async function isImageReferenced(connection, name) {
  if (getPuzzles().some((puzzle) => puzzle.imageFile === name)) return true;
  const draft = await readDraft(connection);
  return draft?.values.imageFile === name;
}

/** Deletes the image file `name` unless it is null, or a puzzle or the draft references it. */
export async function discardImage(name) {
  if (name === null) return;
  const { database, imageStore } = getServices();
  // If the check fails, the file stays until the next start.
  const isReferenced = await database
    .runExclusive((connection) => isImageReferenced(connection, name))
    .catch(() => true);
  if (!isReferenced) await imageStore.deleteImages([name]);
}

/** Downloads `url` (see fetchImage) and returns the stored file name. */
export function downloadImage(url, options) {
  return fetchImage(url, getServices(), options);
}

/**
 * Lets the user pick an image from `source` ("gallery" or "camera") and returns its stored file name,
 * or null if they cancel. The editor's `draft` is stored while the picker is open.
 */
export async function pickImage(source, draft) {
  const { device, imageStore } = getServices();
  const isGranted = await device.imagePicker.requestPermission(source);
  if (!isGranted) throw new AppError('permissionDenied', { source });
  return runWithDraft(draft, async () => {
    const uri = await device.imagePicker.pickImage(source);
    return uri && imageStore.importImage(uri);
  });
}

/** Returns the stored file name of an image that was picked after the app was killed, or null. */
export async function recoverPickedImage() {
  const { device, imageStore } = getServices();
  const uri = await device.imagePicker.getPendingImage();
  return uri && imageStore.importImage(uri);
}

/** Opens the app's system settings. iOS kills the app when a permission changes, hence the `draft`. */
export function openPermissionSettings(draft) {
  return runWithDraft(draft, getServices().device.system.openSettings);
}
