import fs from 'node:fs';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';
import * as fc from 'fast-check';
import '../../support/zip-entry';
import { exportArchive } from '../../../global/backup-export';
import { getServices } from '../../../global/services';
import { updateSettings, useSettingsStore } from '../../../global/settings';
import { startTestApp } from '../../support/app';
import {
  exportBytes,
  importFile,
  listCacheFiles,
  listImageFiles,
  readImage,
  readStoredPuzzles,
  storeDownload,
  storePhoto,
  storePuzzles,
} from '../../support/backup';

const IMAGE_URL = 'https://example.com/fox.jpg';
const REPLACE = { mode: 'replace' };
const NEWER = '2030-01-01T00:00:00.000Z';

let archiveBytes;
let originalPuzzles;

/** Reads the puzzles with each file name replaced by the file's content. */
async function readPuzzlesWithImages() {
  return (await readStoredPuzzles()).map((puzzle) => ({
    ...puzzle,
    imageFile: puzzle.imageFile && readImage(puzzle).toString('latin1'),
  }));
}

async function readAppState() {
  return {
    puzzles: await readPuzzlesWithImages(),
    settings: useSettingsStore.getState(),
    files: [...listImageFiles(), ...listCacheFiles()],
  };
}

async function createZip(contentsByName, options) {
  const zipWriter = new ZipWriter(new Uint8ArrayWriter(), options);
  for (const [name, content] of Object.entries(contentsByName)) {
    await zipWriter.add(name, new Uint8ArrayReader(Buffer.from(content)));
  }
  return Buffer.from(await zipWriter.close());
}

async function unzipArchive(prefix = '') {
  const contentsByName = {};
  for (const entry of await new ZipReader(new Uint8ArrayReader(archiveBytes)).getEntries()) {
    contentsByName[prefix + entry.filename] = Buffer.from(
      await entry.getData(new Uint8ArrayWriter()),
    );
  }
  return contentsByName;
}

async function editManifest(pattern, replacement, addedContents) {
  const contents = await unzipArchive();
  const manifest = String(contents['manifest.json']).replace(pattern, replacement);
  return createZip({ ...contents, ...addedContents, 'manifest.json': manifest });
}

async function removeEntry(name) {
  const contents = await unzipArchive();
  delete contents[name];
  return createZip(contents);
}

function flipBits(index, mask = 1) {
  const bytes = Buffer.from(archiveBytes);
  bytes[index] ^= mask;
  return bytes;
}

/** Returns the archive with each entry's declared unpacked size set to `size`. */
async function declareEntrySizes(size, addedEntryCount) {
  const addedContents = { ...Array(addedEntryCount).fill('x') };
  const bytes = await createZip({ ...(await unzipArchive()), ...addedContents }, { level: 0 });
  for (const { index } of bytes.toString('latin1').matchAll(/PK\x01\x02/g)) {
    bytes.writeUInt32LE(size, index + 24);
  }
  return bytes;
}

async function declareEntryCount(entryCount) {
  const bytes = await createZip(await unzipArchive(), { zip64: true });
  bytes.writeUInt32LE(entryCount, bytes.lastIndexOf('PK\x06\x06') + 32);
  return bytes;
}

// Each test starts on a new phone, with the backup of an old one.
beforeEach(async () => {
  await startTestApp();
  await updateSettings({ theme: 'dark', language: 'fr', backupSavedAt: NEWER });
  await storePuzzles([
    { title: 'Héron', notes: '=1\n-', ...(await storePhoto('heron photo')) },
    await storeDownload('fox download', IMAGE_URL),
    { imageSource: 'url', imageUrl: IMAGE_URL },
  ]);
  originalPuzzles = await readPuzzlesWithImages();
  archiveBytes = await exportBytes(exportArchive);
  await startTestApp();
});

describe('restoring', () => {
  test.each(['merge', 'replace'])('%s brings back every field and picture', async (mode) => {
    const result = await importFile(archiveBytes, { mode });

    expect(result).toMatchObject({ newCount: 3, restoredImageCount: 2, downloadCount: 1 });
    expect(await readPuzzlesWithImages()).toEqual(originalPuzzles);
  });

  test.each(['merge', 'replace'])('a second %s changes nothing', async (mode) => {
    await importFile(archiveBytes, { mode });
    const stateBefore = await readAppState();

    expect((await importFile(archiveBytes, { mode })).unchangedCount).toBe(3);
    expect(await readAppState()).toEqual(stateBefore);
  });

  test('Replace all restores the preferences', async () => {
    await importFile(archiveBytes, REPLACE);

    expect(useSettingsStore.getState()).toMatchObject({
      theme: 'dark',
      language: 'fr',
      backupSavedAt: null,
    });
  });

  test('Merge leaves the preferences alone', async () => {
    await importFile(archiveBytes);

    expect(useSettingsStore.getState().theme).toBe('system');
  });

  test.each([
    ['has no picture', {}],
    ['has lost its picture file', { imageSource: 'gallery', imageFile: 'lost.jpg' }],
  ])('Merge gives the picture to a newer puzzle that %s', async (_, imageFields) => {
    await storePuzzles([{ title: 'Egret', updatedAt: NEWER, ...imageFields }]);

    await importFile(archiveBytes);

    expect((await readPuzzlesWithImages())[0]).toMatchObject({
      title: 'Egret',
      imageFile: 'heron photo',
    });
  });

  test.each([
    ['merge', 'a later photo', 0],
    ['replace', 'heron photo', 1],
  ])('after %s, a puzzle photographed again has the %s', async (mode, imageFile, expectedCount) => {
    await storePuzzles([{ updatedAt: NEWER, ...(await storePhoto('a later photo')) }]);

    expect((await importFile(archiveBytes, { mode })).replacedPhotoCount).toBe(expectedCount);
    expect((await readPuzzlesWithImages())[0].imageFile).toBe(imageFile);
    expect(listImageFiles()).toHaveLength(2);
  });

  test('a downloaded picture never replaces an own photo', async () => {
    await storePuzzles([{}, await storePhoto('fox photo')]);

    await importFile(archiveBytes, REPLACE);

    expect((await readPuzzlesWithImages())[1].imageFile).toBe('fox photo');
  });

  test.each(['', 'My backup/', 'My backup\\'])(
    'a backup zipped again under "%s" is restored',
    async (prefix) => {
      const contents = { '__MACOSX/._manifest.json': 'metadata', ...(await unzipArchive(prefix)) };

      await importFile(await createZip(contents, { level: 9 }));

      expect(await readPuzzlesWithImages()).toEqual(originalPuzzles);
    },
  );

  test('an entry name never becomes a path', async () => {
    await importFile(
      await editManifest('images/1.jpg', '../outside.jpg', { '../outside.jpg': 'x' }),
    );

    expect(listImageFiles()).toEqual(
      Array(2).fill(expect.stringMatching(/^images\/[\da-f-]{36}\.jpg$/)),
    );
  });
});

describe('backing up', () => {
  test('a large picture that holds zip signatures survives', async () => {
    const photo = Buffer.alloc(1_200_000, 'PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06\xff', 'latin1');
    await storePuzzles([await storePhoto(photo)]);
    const bytes = await exportBytes(exportArchive);
    await startTestApp();

    const { puzzles } = await importFile(bytes);

    expect(readImage(puzzles[0]).equals(photo)).toBe(true);
  });

  test('a puzzle whose picture file is missing is backed up without it', async () => {
    await storePuzzles([{ imageSource: 'gallery', imageFile: 'lost.jpg' }]);
    const file = await exportArchive();
    await startTestApp();

    const { puzzles } = await importFile(fs.readFileSync(file.uri));

    expect(file).toMatchObject({ imageCount: 0, missingImageCount: 1 });
    expect(puzzles).toMatchObject([{ imageSource: 'none' }]);
  });

  test('too little free space is reported before a picture is read', async () => {
    await storePuzzles([await storePhoto('photo')]);
    const { files } = getServices().device;
    jest.spyOn(files, 'getFreeSpace').mockResolvedValue(1000);
    jest.spyOn(files, 'readBytes');

    await expect(exportArchive()).rejects.toMatchObject({ code: 'diskFull' });

    expect(files.readBytes).not.toHaveBeenCalled();
  });
});

describe('a restore that does not finish changes nothing', () => {
  let stateBefore;

  beforeEach(async () => {
    await storePuzzles([{ catalogNumber: 9, ...(await storePhoto('only copy')) }]);
    stateBefore = await readAppState();
  });

  async function expectRefusal(bytes, code, options) {
    await expect(importFile(bytes, REPLACE, options)).rejects.toMatchObject({ code });
    expect(await readAppState()).toEqual(stateBefore);
  }

  test.each([
    ['a truncated backup', 'archiveDamaged', () => archiveBytes.subarray(0, -30)],
    ['an altered picture', 'archiveDamaged', () => flipBits(archiveBytes.indexOf('fox download'))],
    ['an altered list', 'archiveDamaged', () => flipBits(archiveBytes.indexOf('Puzzle 2'))],
    ['a broken manifest', 'archiveDamaged', () => editManifest('"images": [', '"images": ')],
    ['a removed picture', 'archiveIncomplete', () => removeEntry('images/1.jpg')],
    ['a removed list', 'archiveIncomplete', () => removeEntry('puzzles.csv')],
    ['a newer format', 'archiveTooNew', () => editManifest('"version": 1', '"version": 2')],
    [
      'a password',
      'archiveEncrypted',
      async () => createZip(await unzipArchive(), { password: 'a' }),
    ],
    ["someone else's zip", 'archiveForeign', () => createZip({ 'letter.txt': 'Hello' })],
    ["someone else's manifest", 'archiveForeign', () => createZip({ 'manifest.json': '{}' })],
    ['an .xlsx workbook', 'importWorkbook', () => createZip({ 'xl/workbook.xml': 'x' })],
    ['an .ods workbook', 'importWorkbook', () => createZip({ 'content.xml': 'x' })],
    ['a .numbers workbook', 'importWorkbook', () => createZip({ 'Index/Document.iwa': 'x' })],
    ['100,001 entries', 'archiveTooLarge', () => declareEntryCount(100_001)],
    ['an entry over 128 MB', 'archiveTooLarge', () => declareEntrySizes(2 ** 27 + 1, 0)],
    ['over 64 GB in all', 'archiveTooLarge', () => declareEntrySizes(2 ** 27, 509)],
  ])('%s is refused as %s', async (_, code, buildBytes) => {
    await expectRefusal(await buildBytes(), code);
  });

  test('too little free space', async () => {
    jest.spyOn(getServices().device.files, 'getFreeSpace').mockResolvedValue(1000);

    await expectRefusal(archiveBytes, 'diskFull');
  });

  test('a failure to write the second picture', async () => {
    const { files } = getServices().device;
    files.writeBytes = jest
      .fn()
      .mockImplementationOnce(files.writeBytes)
      .mockRejectedValue(new Error('ENOSPC'));

    await expectRefusal(archiveBytes, 'importFailed');
  });

  test.each(['INSERT ON puzzles', 'UPDATE ON settings'])('a failure at %s', async (event) => {
    await getServices().database.runExclusive((connection) =>
      connection.execAsync(
        `CREATE TRIGGER failure BEFORE ${event} BEGIN SELECT RAISE(ABORT, 'I/O error'); END`,
      ),
    );

    await expectRefusal(archiveBytes, 'importFailed');
  });

  test('Cancel at any point before the commit', async () => {
    let cancelCount = 0;
    for (;;) {
      let checkCount = 0;
      const signal = {
        get aborted() {
          checkCount += 1;
          return checkCount > cancelCount;
        },
      };
      const result = await importFile(archiveBytes, REPLACE, { signal }).catch((error) => error);
      if (!(result instanceof Error)) break;
      expect(result.code).toBe('canceled');
      expect(await readAppState()).toEqual(stateBefore);
      cancelCount += 1;
    }

    expect(cancelCount).toBeGreaterThan(10);
  });
});

test('a backup with any one byte changed is refused or restored exactly', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(archiveBytes.length - 1),
      fc.integer({ min: 1, max: 255 }),
      async (index, mask) => {
        await startTestApp();

        const result = await importFile(flipBits(index, mask)).catch((error) => error);

        expect(['importUnreadable', 'importFailed']).not.toContain(result.code);
        expect(await readPuzzlesWithImages()).toEqual(result.code ? [] : originalPuzzles);
      },
    ),
  );
});
