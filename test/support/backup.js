import './zip-entry';
import fs from 'node:fs';
import { discardExport } from '../../global/backup-export';
import {
  closeImportFile,
  confirmImport,
  openImportFile,
  previewImport,
} from '../../global/backup-import';
import { commitChange } from '../../global/collection';
import { getServices } from '../../global/services';
import { formatImportNote, formatRejection } from '../../locales/import-messages';
import { createTranslator } from '../../locales/translator';
import { readPuzzles } from '../../storage/puzzles';
import { listFilesRecursively } from './node-files';
import { buildPuzzles } from './puzzles';

const translator = createTranslator({ language: 'en', locale: 'en-US' });

/** Writes `content` (text or bytes) to the cache, as the iOS picker does, and returns the document. */
export function createDocument(content, name = 'list.csv') {
  const { files, createId } = getServices().device;
  const uri = files.cacheDirectory + createId();
  fs.writeFileSync(uri, content);
  return { uri, name, size: fs.statSync(uri).size, isCacheCopy: true };
}

/** Opens `content`, returns the result of `callback(source)` and closes the source. */
export async function withSource(content, callback, options) {
  const source = await openImportFile(createDocument(content), options);
  try {
    return await callback(source);
  } finally {
    await closeImportFile(source);
  }
}

/** `choices` override the source's default choices. */
export function previewSource(source, choices, options) {
  return previewImport(source, { ...source.defaultChoices, ...choices }, options);
}

export function previewFile(content, choices) {
  return withSource(content, (source) => previewSource(source, choices));
}

/** Previews and confirms `content`. Returns the plan plus the stored `puzzles` afterwards. */
export function importFile(content, choices, options) {
  async function runImport(source) {
    const plan = await previewSource(source, choices, options);
    await confirmImport(source, plan, options);
    return { ...plan, puzzles: await readStoredPuzzles() };
  }
  return withSource(content, runImport, options);
}

/** Calls `exportFile` (exportCsv or exportArchive) and returns the file's bytes. */
export async function exportBytes(exportFile) {
  const file = await exportFile();
  const bytes = fs.readFileSync(file.uri);
  await discardExport(file);
  return bytes;
}

/** Reads the database itself, in catalog number order. */
export function readStoredPuzzles() {
  return getServices().database.runExclusive(readPuzzles);
}

export function listCacheFiles() {
  return listFilesRecursively(getServices().device.files.cacheDirectory);
}

export function listImageFiles() {
  return listFilesRecursively(getServices().device.files.documentDirectory);
}

export function listRejections(plan) {
  return plan.rejected.map((entry) => `${entry.row}: ${formatRejection(translator, entry)}`);
}

export function listNotes(plan) {
  return plan.notes.map((note) => `${note.row}: ${formatImportNote(translator, note)}`);
}

/** Stores `content` (text or bytes) as an image and returns the image fields of a gallery photo. */
export async function storePhoto(content) {
  const imageFile = await getServices().imageStore.restoreImage(Buffer.from(content));
  return { imageSource: 'gallery', imageUrl: null, imageFile };
}

export async function storeDownload(content, imageUrl) {
  return { ...(await storePhoto(content)), imageSource: 'url', imageUrl };
}

export function readImage({ imageFile }) {
  return fs.readFileSync(getServices().imageStore.getImageUri(imageFile));
}

export function storePuzzles(fieldsList) {
  return commitChange(() => ({ puzzles: buildPuzzles(fieldsList) }));
}
