import { commitChange } from '../../../global/collection';
import { getServices } from '../../../global/services';
import { readPuzzles } from '../../../storage/puzzles';

async function attachPhoto({ photoBytes, ...puzzle }) {
  if (!photoBytes) return puzzle;
  const imageFile = await getServices().imageStore.restoreImage(Uint8Array.from(photoBytes));
  return { ...puzzle, imageSource: 'gallery', imageFile };
}

function readImageBytes(name) {
  const { device, imageStore } = getServices();
  return device.files.readBytes(imageStore.getImageUri(name));
}

/** Lets a test arrange and inspect the stored data. Arguments and results are plain JSON values. */
export const storageAccess = {
  /** Stores `puzzles`. One with `photoBytes` gets them as its gallery photo. */
  async insertPuzzles(puzzles) {
    const records = await Promise.all(puzzles.map(attachPhoto));
    await commitChange(() => ({ puzzles: records }));
  },

  readPuzzles: () => getServices().database.runExclusive(readPuzzles),

  executeSql: (sql) =>
    getServices().database.runExclusive((connection) => connection.execAsync(sql)),

  listImages: () =>
    getServices().device.files.listDirectory(getServices().imageStore.getImageUri('')),

  readImageBytes: async (name) => Array.from(await readImageBytes(name)),

  async readImageSize(name) {
    const blob = new Blob([await readImageBytes(name)]);
    const { width, height } = await createImageBitmap(blob);
    return { width, height };
  },
};
