import { AppError } from '../../catalog/errors';
import { MAX_CATALOG_NUMBER } from '../../catalog/numbering';
import { scaleProgress } from '../progress';
import { readTable } from '../read-table';
import { checkEntrySizes, CSV_ENTRY_NAME, MANIFEST_ENTRY_NAME } from './format';
import { decodeManifest } from './manifest';
import { readZipEntries } from './zip';

// Excel, OpenDocument and Numbers.
const WORKBOOK_ENTRY = /^(?:xl\/workbook\.(?:xml|bin)|content\.xml|Index\/Document\.iwa)$/;

/** Returns "", or the top-level directory that a computer added when it zipped the backup again. */
function findRootPrefix(entryNames) {
  if (entryNames.includes(MANIFEST_ENTRY_NAME)) return '';
  const manifestName = entryNames.find(
    (name) => name.slice(name.indexOf('/') + 1) === MANIFEST_ENTRY_NAME,
  );
  if (manifestName) return manifestName.slice(0, -MANIFEST_ENTRY_NAME.length);
  const isWorkbook = entryNames.some((name) => WORKBOOK_ENTRY.test(name));
  throw new AppError(isWorkbook ? 'importWorkbook' : 'archiveForeign');
}

/**
 * Reads a full backup of `size` bytes. Returns its `table` (see readTable), its `settings` and
 * `images`: a Map from puzzle id to `{ puzzleId, source, size, readBytes() }`.
 * `fileReader` must stay open until the images are read. Entry names are only ever lookup keys.
 */
export async function readArchive(fileReader, size, options) {
  const entriesByName = await readZipEntries(fileReader, size, scaleProgress(options, 0, 0.3));
  const rootPrefix = findRootPrefix([...entriesByName.keys()]);
  checkEntrySizes([...entriesByName.values()]);

  function getEntry(name) {
    const entry = entriesByName.get(rootPrefix + name);
    if (!entry?.size) throw new AppError('archiveIncomplete');
    return entry;
  }

  const manifest = decodeManifest(await getEntry(MANIFEST_ENTRY_NAME).readBytes());
  const images = new Map(
    manifest.images.map(({ puzzleId, source, entryName }) => [
      puzzleId,
      { puzzleId, source, ...getEntry(entryName) },
    ]),
  );
  const csvBytes = await getEntry(CSV_ENTRY_NAME).readBytes(scaleProgress(options, 0.3, 0.5));
  const table = await readTable(csvBytes, {
    ...scaleProgress(options, 0.5, 1),
    maxRows: MAX_CATALOG_NUMBER,
  });
  return { table, images, settings: manifest.settings };
}
