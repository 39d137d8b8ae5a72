import path from 'node:path';
import { getPuzzles } from '../../../global/collection';
import { getServices } from '../../../global/services';
import { useSettingsStore } from '../../../global/settings';
import { useStartupStore } from '../../../global/startup';
import { readSettings } from '../../../storage/settings';
import { listCacheFiles, listImageFiles, readImage, readStoredPuzzles } from '../../support/backup';

export async function readDatabase() {
  const settings = await getServices().database.runExclusive(readSettings);
  return { puzzles: await readStoredPuzzles(), settings };
}

export function readStores() {
  const puzzles = getPuzzles().sort((a, b) => a.catalogNumber - b.catalogNumber);
  return { puzzles, settings: useSettingsStore.getState() };
}

/** Converts the result of readDatabase. Throws if an image file is missing or truncated. */
export function toModelState({ puzzles, settings }) {
  return {
    puzzles: puzzles.map(({ imageSource, imageFile, ...fields }) => ({
      ...fields,
      imageLabel: imageFile && JSON.parse(readImage({ imageFile })).label,
    })),
    theme: settings.theme,
  };
}

/** Lists the app's temporary files, and the images that neither a puzzle nor the draft references. */
export function listOrphanFiles() {
  const referencedNames = getPuzzles()
    .map((puzzle) => puzzle.imageFile)
    .concat(useStartupStore.getState().draft?.values.imageFile);
  return [
    ...listImageFiles().filter((filePath) => !referencedNames.includes(path.basename(filePath))),
    // Files in the cache's root belong to the pickers and the image encoder.
    ...listCacheFiles().filter((filePath) => path.dirname(filePath) !== '.'),
  ];
}
