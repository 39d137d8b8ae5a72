import { throwIfAborted, toAppError } from '../catalog/errors';
import { checkFreeSpace } from '../storage/free-space';
import { createTemporaryDirectory, deleteTemporaryDirectory } from '../storage/temporary-files';
import { readArchive } from './archive/read-archive';
import { checkCsvSize } from './csv-format';
import { getBinaryFileType, SIGNATURE_LENGTH } from './file-types';
import { readTable } from './read-table';

async function createLocalCopy(files, document, uri) {
  if (document.isCacheCopy) {
    await files.moveFile(document.uri, uri);
    return;
  }
  // A content URI cannot be read reliably before it is copied, so here the name decides the type.
  if (!/\.zip\b/i.test(document.name)) checkCsvSize(document.size);
  await checkFreeSpace(files, document.size ?? 0);
  await files.copyFile(document.uri, uri);
}

/**
 * Reads `document` (see device.pickDocument) as a CSV file or as a full backup, by its content.
 * Returns `{ table, archive, close() }`. `archive` (see readArchive) is null for a CSV file.
 * `close` releases the temporary copy and never rejects. A failure leaves no file behind.
 */
export async function openDocument(document, device, options = {}) {
  const { files } = device;
  let directory = null;
  let fileReader = null;

  async function close() {
    const openReader = fileReader;
    fileReader = null;
    await openReader?.close().catch(() => {});
    if (directory) await deleteTemporaryDirectory(files, directory);
  }

  try {
    directory = await createTemporaryDirectory(device);
    const uri = `${directory}import`;
    await createLocalCopy(files, document, uri);
    throwIfAborted(options.signal);
    const size = await files.getFileSize(uri);
    fileReader = await files.openReader(uri);

    if (getBinaryFileType(await fileReader.readBytes(0, SIGNATURE_LENGTH)) === 'zip') {
      const { table, ...archive } = await readArchive({ fileReader, size }, options);
      return { table, archive, close };
    }
    checkCsvSize(size);
    const bytes = await files.readBytes(uri);
    await close();
    return { table: await readTable(bytes, options), archive: null, close };
  } catch (error) {
    await close();
    if (document.isCacheCopy) await files.deleteFile(document.uri).catch(() => {});
    throw toAppError(error, 'importUnreadable');
  }
}
