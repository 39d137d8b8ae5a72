import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync, getFreeDiskStorageAsync, readDirectoryAsync } from 'expo-file-system/legacy';

/** File access by URI. A directory URI ends with a slash. */
export const files = {
  documentDirectory: Paths.document.uri,
  cacheDirectory: Paths.cache.uri,

  /** Resolves to bytes. Paths.availableDiskSpace omits the space that iOS frees on demand. */
  getFreeSpace() {
    return getFreeDiskStorageAsync();
  },

  async createDirectory(uri) {
    new Directory(uri).create({ idempotent: true, intermediates: true });
  },

  async deleteDirectory(uri) {
    const directory = new Directory(uri);
    if (directory.exists) directory.delete();
  },

  /** Resolves to file names. Directory#list would block while it creates a native object per file. */
  listDirectory(uri) {
    return readDirectoryAsync(uri);
  },

  /** Resolves to the size in bytes, or to null if the file does not exist. */
  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  async readBytes(uri) {
    return new File(uri).bytes();
  },

  /** Creates `uri`. On Android, File#write ignores a partial write to a full disk; a handle throws. */
  async writeBytes(uri, bytes) {
    const writer = await files.openWriter(uri);
    try {
      await writer.writeBytes(bytes);
    } finally {
      await writer.close();
    }
  },

  /**
   * `sourceUri` may be an Android content URI, and `destinationUri` must not exist.
   * File#copy would write an empty file, without an error, if the provider serves a pipe.
   */
  copyFile(sourceUri, destinationUri) {
    return copyAsync({ from: sourceUri, to: destinationUri });
  },

  async moveFile(sourceUri, destinationUri) {
    await new File(sourceUri).move(new File(destinationUri));
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  /** Opens `uri` for random access. A read past the end returns fewer bytes. */
  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      async readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  /** Creates `uri` and opens it for sequential writes. iOS cannot open a file that does not exist. */
  async openWriter(uri) {
    const file = new File(uri);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    return {
      writeBytes: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },
};
