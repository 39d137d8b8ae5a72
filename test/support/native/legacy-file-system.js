import { NativeModule } from 'expo-modules-core';
import { disk, getFileName, getParentUri } from './disk';

const FREE_BYTES = 1024 ** 3;

/** The native module behind expo-file-system/legacy. */
export const legacyFileSystemModule = Object.assign(new NativeModule(), {
  downloadResumableStartAsync: jest.fn(),
  networkTaskCancelAsync: jest.fn(),
  getFreeDiskStorageAsync: jest.fn(async () => FREE_BYTES),

  async copyAsync({ from, to }) {
    disk.writeFile(to, disk.readFile(from));
  },

  async readDirectoryAsync(directoryUri) {
    disk.assertDirectoryExists(directoryUri);
    return [...disk.files.keys()]
      .filter((uri) => getParentUri(uri) === directoryUri)
      .map(getFileName);
  },
});
