import { CodedError } from 'expo-modules-core';
import { Platform } from 'react-native';
import { sharing } from '../../../device/sharing';
import { CACHE_DIRECTORY, disk } from '../../support/native/disk';
import { expoModules } from '../../support/native/expo-modules';

const SOURCE_URI = `${CACHE_DIRECTORY}puzzles.csv`;
const OUTPUT_DIRECTORY = Platform.select({
  ios: 'file:///iCloud%20Drive/Backups/',
  android: 'content://com.android.externalstorage.documents/tree/primary%3ADocuments%2FBackups/',
});
const OUTPUT_URI = `${OUTPUT_DIRECTORY}puzzles.csv`;
const BYTES = Uint8Array.of(1, 2, 3);
const { pickDirectoryAsync } = expoModules.FileSystem;

test('shareFile passes the MIME type and the title to the share sheet', async () => {
  await sharing.shareFile(SOURCE_URI, { mimeType: 'text/csv', title: 'Export' });
  expect(expoModules.ExpoSharing.shareAsync).toHaveBeenCalledWith(SOURCE_URI, {
    mimeType: 'text/csv',
    dialogTitle: 'Export',
  });
});

test('pickDirectory resolves to null if the user cancels', async () => {
  const code = Platform.select({
    ios: 'ERR_FILE_PICKING_CANCELLED',
    android: 'ERR_PICKER_CANCELLED',
  });
  pickDirectoryAsync.mockRejectedValueOnce(new CodedError(code, 'Canceled by the user'));
  expect(await sharing.pickDirectory()).toBeNull();
});

test('pickDirectory rejects for any other failure', async () => {
  const error = new CodedError('ERR_PICKING_IN_PROGRESS', 'Another picker is open');
  pickDirectoryAsync.mockRejectedValueOnce(error);
  await expect(sharing.pickDirectory()).rejects.toBe(error);
});

describe('a picked directory', () => {
  let directory;

  beforeEach(async () => {
    disk.writeFile(SOURCE_URI, BYTES);
    disk.directories.add(OUTPUT_DIRECTORY);
    pickDirectoryAsync.mockResolvedValueOnce({ uri: OUTPUT_DIRECTORY });
    directory = await sharing.pickDirectory();
  });

  test('addFile copies the file under its own name', async () => {
    expect(await directory.addFile(SOURCE_URI)).toBe(true);
    expect(Object.fromEntries(disk.files)).toEqual({ [SOURCE_URI]: BYTES, [OUTPUT_URI]: BYTES });
  });

  test('addFile does not overwrite a file of the same name', async () => {
    disk.writeFile(OUTPUT_URI, [9]);
    expect(await directory.addFile(SOURCE_URI)).toBe(false);
    expect(disk.readFile(OUTPUT_URI)).toEqual(Uint8Array.of(9));
  });

  test('addFile rejects when the disk is full', async () => {
    disk.isFull = true;
    await expect(directory.addFile(SOURCE_URI)).rejects.toThrow('ENOSPC');
  });
});
