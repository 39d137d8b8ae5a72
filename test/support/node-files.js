import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** The `files` adapter (see device/files.js) on a real temporary directory. A URI is a path here. */
export function createNodeFiles() {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'jigshelf-test-'));
  const [documentDirectory, cacheDirectory] = ['documents', 'cache'].map((name) => {
    fs.mkdirSync(`${rootDirectory}/${name}`);
    return `${rootDirectory}/${name}/`;
  });
  // Like expo-file-system, a copy fails if the destination exists.
  const copyFile = (source, destination) =>
    fs.copyFileSync(source, destination, fs.constants.COPYFILE_EXCL);

  return {
    rootDirectory,
    documentDirectory,
    cacheDirectory,
    async getFreeSpace() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
    createDirectory: async (uri) => fs.mkdirSync(uri, { recursive: true }),
    deleteDirectory: async (uri) => fs.rmSync(uri, { recursive: true, force: true }),
    listDirectory: async (uri) => fs.readdirSync(uri),
    getFileSize: async (uri) => fs.statSync(uri, { throwIfNoEntry: false })?.size ?? null,
    readBytes: async (uri) => new Uint8Array(fs.readFileSync(uri)),
    writeBytes: async (uri, bytes) => fs.writeFileSync(uri, bytes, { flag: 'wx' }),
    copyFile: async (sourceUri, destinationUri) => copyFile(sourceUri, destinationUri),
    async moveFile(sourceUri, destinationUri) {
      copyFile(sourceUri, destinationUri);
      fs.rmSync(sourceUri);
    },
    deleteFile: async (uri) => fs.rmSync(uri, { force: true }),
    async openReader(uri) {
      const descriptor = fs.openSync(uri, 'r');
      return {
        async readBytes(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, offset));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },
    async openWriter(uri) {
      const descriptor = fs.openSync(uri, 'wx');
      return {
        writeBytes: async (bytes) => fs.writeFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },
  };
}

/** Returns the paths of all files below `directory`, relative to it and sorted. */
export function listFilesRecursively(directory) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((name) => fs.statSync(path.join(directory, name)).isFile())
    .sort();
}
