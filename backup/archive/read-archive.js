import { AppError } from '../../catalog/errors';
import { groupBy } from '../../catalog/group-by';
import { MAX_CATALOG_NUMBER } from '../../catalog/numbering';
import { scaleProgress } from '../progress';
import { readTable } from '../read-table';
import { checkEntrySizes, CSV_ENTRY_NAME, MANIFEST_ENTRY_NAME } from './format';
import { decodeManifest } from './manifest';
import { forEachZipEntry } from './zip';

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

async function listEntries(zipFile, options) {
  const entriesByName = new Map();
  await forEachZipEntry(zipFile, options, (entry) => {
    const { name, size } = entry;
    if (entriesByName.has(name)) throw new AppError('archiveDamaged');
    const isReadNow = name.endsWith(MANIFEST_ENTRY_NAME) || name.endsWith(CSV_ENTRY_NAME);
    entriesByName.set(name, isReadNow ? entry : { size });
  });
  return entriesByName;
}

function readImages(zipFile, images, options, callback) {
  const imagesByEntryName = groupBy(images, (image) => image.entryName);
  return forEachZipEntry(zipFile, options, async (entry) => {
    for (const image of imagesByEntryName.get(entry.name) ?? []) {
      await callback(image, await entry.readBytes());
    }
  });
}

/**
 * Reads the full backup `zipFile` (see forEachZipEntry). Entry names are only lookup keys. Returns:
 * - `table` (see readTable) and `settings`.
 * - `images`: a Map from puzzle id to `{ puzzleId, source, entryName, size }`.
 * - `readImages(images, options, callback)`, which awaits `callback(image, bytes)` for one image at
 *   a time. `zipFile` must still be open.
 */
export async function readArchive(zipFile, options) {
  const entriesByName = await listEntries(zipFile, scaleProgress(options, 0, 0.3));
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
      { puzzleId, source, entryName: rootPrefix + entryName, size: getEntry(entryName).size },
    ]),
  );
  const csvBytes = await getEntry(CSV_ENTRY_NAME).readBytes(scaleProgress(options, 0.3, 0.5));
  const table = await readTable(csvBytes, {
    ...scaleProgress(options, 0.5, 1),
    maxRows: MAX_CATALOG_NUMBER,
  });
  return { table, settings: manifest.settings, images, readImages: readImages.bind(null, zipFile) };
}
