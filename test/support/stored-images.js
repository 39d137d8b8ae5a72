import { getServices } from '../../global/services';
import { writeFakeImage } from './fake-images';
import { listFilesRecursively } from './node-files';

/** Stores a fake photo in the running test app and returns the image fields of a puzzle that has it. */
export async function storePhoto(image) {
  const { device, imageStore } = getServices();
  const imageFile = await imageStore.importImage(await writeFakeImage(device, image));
  return { imageSource: 'gallery', imageUrl: null, imageFile };
}

/** Lists every file of the running test app other than its database. */
export function listAppFiles() {
  return listFilesRecursively(getServices().device.files.rootDirectory).filter(
    (path) => path !== 'jigshelf.db',
  );
}

/** Returns what listAppFiles gives when exactly the images `names` and their thumbnails exist. */
export function getImagePaths(names) {
  return names
    .flatMap((name) => [`documents/images/${name}`, `documents/thumbnails/${name}`])
    .sort();
}
