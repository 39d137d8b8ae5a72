import { randomUUID } from 'expo-crypto';
import { openConnection } from '../../device/database';
import { pickDocument } from '../../device/document-picker';
import { playHaptic } from '../../device/haptics';
import { decodeImage } from '../../device/image-codec';
import { imagePicker } from '../../device/image-picker';
import { datePicker } from './date-picker';
import { createFetchDownloader } from './download';
import { files, registerFilesWorker } from './files';
import { sharing } from './sharing';
import { system } from './system';

/** Builds the preview's `device`: the phone adapters that work in a browser, and fakes for the rest. */
export async function createBrowserDevice() {
  await registerFilesWorker();
  return {
    createId: randomUUID,
    decodeImage,
    imagePicker,
    openConnection,
    pickDocument,
    playHaptic,

    datePicker,
    files,
    sharing,
    startDownload: createFetchDownloader(files),
    system,
  };
}
