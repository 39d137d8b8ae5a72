import { files } from '../../../device/files';
import { CACHE_DIRECTORY, disk, DOCUMENT_DIRECTORY } from '../../support/native/disk';
import { expoModules } from '../../support/native/expo-modules';
import { openHandles } from '../../support/native/file-system';
import { describePlatform } from '../../support/native/platforms';

const FILE_URI = `${CACHE_DIRECTORY}source.bin`;
const DESTINATION_URI = `${DOCUMENT_DIRECTORY}destination.bin`;
const DIRECTORY_URI = `${CACHE_DIRECTORY}parent/child/`;
const BYTES = Uint8Array.of(1, 2, 3, 4);

describe('directories', () => {
  test('the root URIs end with a slash', () => {
    expect(files).toMatchObject({
      documentDirectory: 'file:///app/documents/',
      cacheDirectory: 'file:///app/cache/',
    });
  });

  test('createDirectory creates missing parents', async () => {
    await files.createDirectory(DIRECTORY_URI);
    expect(disk.directories).toContain(DIRECTORY_URI);
  });

  test('createDirectory keeps the content of an existing directory', async () => {
    disk.writeFile(FILE_URI, BYTES);
    await files.createDirectory(CACHE_DIRECTORY);
    expect(disk.readFile(FILE_URI)).toEqual(BYTES);
  });

  test('deleteDirectory deletes the files inside', async () => {
    disk.writeFile(FILE_URI, BYTES);
    await files.deleteDirectory(CACHE_DIRECTORY);
    expect(disk.files.size).toBe(0);
  });

  test('deleteDirectory ignores a missing directory', async () => {
    await expect(files.deleteDirectory(DIRECTORY_URI)).resolves.toBeUndefined();
  });

  test('listDirectory resolves to file names', async () => {
    disk.writeFile(FILE_URI, BYTES);
    expect(await files.listDirectory(CACHE_DIRECTORY)).toEqual(['source.bin']);
  });
});

describe('an existing file', () => {
  beforeEach(() => disk.writeFile(FILE_URI, BYTES));

  test('getFileSize resolves to its byte count', async () => {
    expect(await files.getFileSize(FILE_URI)).toBe(4);
  });

  test('readBytes resolves to its content', async () => {
    expect(await files.readBytes(FILE_URI)).toEqual(BYTES);
  });

  test('writeBytes does not overwrite it', async () => {
    await expect(files.writeBytes(FILE_URI, Uint8Array.of(9))).rejects.toThrow('EEXIST');
    expect(disk.readFile(FILE_URI)).toEqual(BYTES);
  });

  test('copyFile keeps the source', async () => {
    await files.copyFile(FILE_URI, DESTINATION_URI);
    expect(Object.fromEntries(disk.files)).toEqual({ [FILE_URI]: BYTES, [DESTINATION_URI]: BYTES });
  });

  test('moveFile leaves only the destination', async () => {
    await files.moveFile(FILE_URI, DESTINATION_URI);
    expect(Object.fromEntries(disk.files)).toEqual({ [DESTINATION_URI]: BYTES });
  });

  test('moveFile rejects if the destination exists', async () => {
    disk.writeFile(DESTINATION_URI, [9]);
    await expect(files.moveFile(FILE_URI, DESTINATION_URI)).rejects.toThrow('EEXIST');
  });

  test('deleting the source URI after a move keeps the destination', async () => {
    await files.moveFile(FILE_URI, DESTINATION_URI);
    await files.deleteFile(FILE_URI);
    expect(disk.readFile(DESTINATION_URI)).toEqual(BYTES);
  });

  test('deleteFile deletes it', async () => {
    await files.deleteFile(FILE_URI);
    expect(disk.files.size).toBe(0);
  });

  test('a reader can seek backward', async () => {
    const reader = await files.openReader(FILE_URI);
    await reader.readBytes(2, 2);
    expect(await reader.readBytes(1, 2)).toEqual(Uint8Array.of(2, 3));
  });

  test('a read past the end returns fewer bytes', async () => {
    const reader = await files.openReader(FILE_URI);
    expect(await reader.readBytes(3, 10)).toEqual(Uint8Array.of(4));
  });

  test('closing a reader closes its handle', async () => {
    const reader = await files.openReader(FILE_URI);
    await reader.close();
    expect(openHandles.size).toBe(0);
  });
});

describe('a missing file', () => {
  test('getFileSize resolves to null', async () => {
    expect(await files.getFileSize(FILE_URI)).toBeNull();
  });

  test('deleteFile ignores it', async () => {
    await expect(files.deleteFile(FILE_URI)).resolves.toBeUndefined();
  });

  test.each(['readBytes', 'openReader', 'copyFile', 'moveFile'])('%s rejects', async (method) => {
    await expect(files[method](FILE_URI, DESTINATION_URI)).rejects.toThrow('ENOENT');
  });

  test('a writer creates it and appends each chunk', async () => {
    const writer = await files.openWriter(FILE_URI);
    await writer.writeBytes(Uint8Array.of(1, 2));
    await writer.writeBytes(Uint8Array.of(3, 4));
    expect(disk.readFile(FILE_URI)).toEqual(BYTES);
  });

  test('writeBytes writes only the range of a typed-array view', async () => {
    await files.writeBytes(FILE_URI, BYTES.subarray(1, 3));
    expect(disk.readFile(FILE_URI)).toEqual(Uint8Array.of(2, 3));
  });
});

describe('disk space', () => {
  test('getFreeSpace resolves to the capacity that includes purgeable space', async () => {
    expoModules.ExponentFileSystem.getFreeDiskStorageAsync.mockResolvedValueOnce(5000);
    expect(await files.getFreeSpace()).toBe(5000);
  });

  test('writeBytes closes its handle when the disk is full', async () => {
    disk.isFull = true;
    await expect(files.writeBytes(FILE_URI, BYTES)).rejects.toThrow('ENOSPC');
    expect(openHandles.size).toBe(0);
  });
});

describePlatform('android', () => {
  test('copyFile copies a content URI whose provider serves a pipe', async () => {
    const contentUri = 'content://com.example.cloud/document/root%3Apuzzles.csv';
    disk.files.set(contentUri, BYTES);
    disk.pipeUris.add(contentUri);
    await files.copyFile(contentUri, DESTINATION_URI);
    expect(disk.readFile(DESTINATION_URI)).toEqual(BYTES);
  });
});
