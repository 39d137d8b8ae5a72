import { writeArchive } from '../backup/archive/write-archive';
import { MAX_CSV_BYTES, MAX_CSV_ROWS } from '../backup/csv-format';
import { writeCsv } from '../backup/write-csv';
import { throwIfAborted, toAppError } from '../catalog/errors';
import { createTemporaryDirectory, deleteTemporaryDirectory } from '../storage/temporary-files';
import { getToday } from './clock';
import { getPuzzles } from './collection';
import { getServices } from './services';
import { updateSettings, useSettingsStore } from './settings';

// `options` is `{ signal, onProgress(fraction) }`. An exported file is
// `{ kind, uri, fileName, mimeType, size, rowCount }` plus the counts of its kind.

const FILE_TYPES = {
  csv: { prefix: 'puzzles', extension: 'csv', mimeType: 'text/csv' },
  archive: { prefix: 'jigshelf', extension: 'zip', mimeType: 'application/zip' },
};

const sharedFiles = new WeakSet();

async function writeFile(files, uri, writeContent) {
  const writer = await files.openWriter(uri);
  try {
    return await writeContent(writer.writeBytes);
  } finally {
    await writer.close();
  }
}

async function createExportFile(kind, { signal, onProgress } = {}, writeContent) {
  const { device } = getServices();
  const { prefix, extension, mimeType } = FILE_TYPES[kind];
  const fileName = `${prefix}-${getToday()}.${extension}`;
  let directory;
  try {
    directory = await createTemporaryDirectory(device);
    const uri = directory + fileName;
    const counts = await writeFile(device.files, uri, writeContent);
    const size = await device.files.getFileSize(uri);
    throwIfAborted(signal);
    onProgress?.(1);
    return { kind, directory, uri, fileName, mimeType, size, ...counts };
  } catch (error) {
    if (directory) await deleteTemporaryDirectory(device.files, directory);
    throw toAppError(error, 'exportFailed');
  }
}

/**
 * Writes the collection to a temporary CSV file. The result also has `galleryPhotoCount` and
 * `exceedsImportLimit`. Throws diskFull, canceled or exportFailed.
 */
export async function exportCsv(options) {
  const puzzles = getPuzzles();
  const file = await createExportFile('csv', options, (writeBytes) =>
    writeCsv(puzzles, writeBytes, options),
  );
  return {
    ...file,
    rowCount: puzzles.length,
    galleryPhotoCount: puzzles.filter((puzzle) => puzzle.imageSource === 'gallery').length,
    exceedsImportLimit: file.size > MAX_CSV_BYTES || puzzles.length > MAX_CSV_ROWS,
  };
}

/**
 * Writes a full backup to a temporary file. The result also has `imageCount` and
 * `missingImageCount`. Throws diskFull, archiveTooLarge, canceled or exportFailed.
 */
export async function exportArchive(options) {
  const { device, imageStore } = getServices();
  const content = { puzzles: getPuzzles(), settings: useSettingsStore.getState() };
  const file = await createExportFile('archive', options, (writeBytes) =>
    writeArchive(content, writeBytes, { files: device.files, imageStore }, options),
  );
  return { ...file, rowCount: content.puzzles.length };
}

/** Never rejects: the file has left the app, whether or not the date can be stored. */
async function recordBackupTime(file, settingKey) {
  if (file.kind !== 'archive') return;
  await updateSettings({ [settingKey]: new Date().toISOString() }).catch(() => {});
}

/** Opens the share sheet, which does not report whether the user shared. Throws exportShareFailed. */
export async function shareExport(file, title) {
  try {
    sharedFiles.add(file);
    await getServices().device.sharing.shareFile(file.uri, { mimeType: file.mimeType, title });
  } catch (error) {
    throw toAppError(error, 'exportShareFailed');
  }
  await recordBackupTime(file, 'backupSharedAt');
}

async function copyWithUniqueName(files, file, outputDirectory) {
  if (await outputDirectory.addFile(file.uri)) return file.fileName;
  for (let copyNumber = 2; ; copyNumber += 1) {
    const fileName = file.fileName.replace('.', `_${copyNumber}.`);
    const uri = file.directory + fileName;
    // addFile uses the file's own name. Renaming, unlike copying, needs no free space.
    await files.moveFile(file.uri, uri);
    try {
      if (await outputDirectory.addFile(uri)) return fileName;
    } finally {
      await files.moveFile(uri, file.uri);
    }
  }
}

/**
 * Copies `file` to a directory that the user picks, without overwriting. Resolves to the saved name,
 * or to null if the user cancels. Throws diskFull or exportSaveFailed.
 */
export async function saveExport(file) {
  const { files, sharing } = getServices().device;
  try {
    const outputDirectory = await sharing.pickDirectory();
    if (!outputDirectory) return null;
    const savedName = await copyWithUniqueName(files, file, outputDirectory);
    await recordBackupTime(file, 'backupSavedAt');
    return savedName;
  } catch (error) {
    throw toAppError(error, 'exportSaveFailed');
  }
}

/** Deletes `file`. A shared file stays until the next start, because its receiver may still read it. */
export async function discardExport(file) {
  if (sharedFiles.has(file)) return;
  await deleteTemporaryDirectory(getServices().device.files, file.directory);
}
