import { create } from 'zustand';
import { toAppError } from '../catalog/errors';
import { openImageStore } from '../pictures/image-store';
import { openDatabase } from '../storage/database';
import { readDraft } from '../storage/drafts';
import { readPuzzles } from '../storage/puzzles';
import { readSettings } from '../storage/settings';
import { clearTemporaryFiles } from '../storage/temporary-files';
import { setPuzzles } from './collection';
import { getServices, setServices } from './services';
import { useSettingsStore } from './settings';

/**
 * `phase` is "opening" until the settings are known, "loading" until the puzzles are, then "ready" or
 * "failed" with `error`. `draft` is the editor form that was open when the system killed the app.
 */
export const useStartupStore = create(() => ({ phase: 'opening', error: null, draft: null }));

/** A draft whose image is gone has outlived its form. Saving it would delete the newer image. */
async function readCurrentDraft(connection) {
  const { device, imageStore } = getServices();
  const draft = await readDraft(connection);
  const imageFile = draft?.values.imageFile;
  const isStale = imageFile && !(await device.files.getFileSize(imageStore.getImageUri(imageFile)));
  return isStale ? null : draft;
}

/** Fills the stores and returns the image files that the stored data references. */
async function loadStores(connection) {
  useSettingsStore.setState(await readSettings(connection));
  useStartupStore.setState({ phase: 'loading', error: null });
  const draft = await readCurrentDraft(connection);
  const puzzles = await readPuzzles(connection);
  setPuzzles(puzzles);
  useStartupStore.setState({ phase: 'ready', draft });
  return puzzles.map((puzzle) => puzzle.imageFile).concat(draft?.values.imageFile);
}

async function openServices(device) {
  const imageStore = await openImageStore(device);
  const database = await openDatabase(device.openConnection);
  try {
    setServices({ device, database, imageStore });
    await clearTemporaryFiles(device.files);
    return await database.runExclusive(loadStores);
  } catch (error) {
    await database.close().catch(() => {});
    throw error;
  }
}

/** Opens the stored data on `device`. Never rejects and never resets the data; it can be retried. */
export async function startApp(device) {
  let referencedFiles;
  try {
    referencedFiles = await openServices(device);
  } catch (error) {
    useStartupStore.setState({ phase: 'failed', error: toAppError(error, 'databaseUnreadable') });
    return;
  }
  const { database, imageStore } = getServices();
  // Images beside a new database mean that the database was lost, so they may be the only copies.
  const cleanup = database.isNew
    ? imageStore.quarantineImages()
    : imageStore.deleteOrphans(new Set(referencedFiles));
  // A failed cleanup only leaves the files where they are.
  await cleanup.catch(() => {});
}

/** Resets the phase. The stores outlive the interface when Android recreates the activity. */
export function resetStartup() {
  useStartupStore.setState(useStartupStore.getInitialState());
}
