// The native module behind expo-file-system's File and Directory, modeled on its Kotlin and Swift.
import { CodedError } from 'expo-modules-core';
import { Platform } from 'react-native';
import { CACHE_DIRECTORY, disk, DOCUMENT_DIRECTORY, getFileName, getParentUri } from './disk';

export const openHandles = new Set();

class FileHandle {
  offset = 0;

  constructor(uri, mode) {
    this.uri = uri;
    this.mode = mode;
    openHandles.add(this);
  }

  assertAccess(mode) {
    if (!openHandles.has(this)) throw new Error(`The handle of ${this.uri} is closed`);
    if (!this.mode.includes(mode)) throw new Error(`Mode "${this.mode}" does not allow "${mode}"`);
  }

  readBytes(length) {
    this.assertAccess('r');
    const bytes = disk.readFile(this.uri).slice(this.offset, this.offset + length);
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes) {
    this.assertAccess('w');
    if (!(bytes instanceof Uint8Array)) throw new TypeError('bytes must be a Uint8Array');
    const content = disk.readFile(this.uri);
    const endOffset = this.offset + bytes.length;
    disk.writeFile(this.uri, [
      ...content.slice(0, this.offset),
      ...bytes,
      ...content.slice(endOffset),
    ]);
    this.offset = endOffset;
  }

  close() {
    openHandles.delete(this);
  }
}

class FileSystemDirectory {
  constructor(uri) {
    this.uri = uri.endsWith('/') ? uri : `${uri}/`;
  }

  validatePath() {}

  get exists() {
    return disk.directories.has(this.uri);
  }

  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`EEXIST: ${this.uri}`);
    const parentUri = getParentUri(this.uri);
    if (intermediates) {
      new FileSystemDirectory(parentUri).create({ idempotent: true, intermediates });
    }
    disk.assertDirectoryExists(parentUri);
    disk.directories.add(this.uri);
  }

  delete() {
    disk.assertDirectoryExists(this.uri);
    for (const collection of [disk.files, disk.directories]) {
      for (const uri of collection.keys()) {
        if (uri.startsWith(this.uri)) collection.delete(uri);
      }
    }
  }
}

class FileSystemFile {
  constructor(uri) {
    this.uri = uri;
  }

  validatePath() {}

  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? null;
  }

  async bytes() {
    return disk.readFile(this.uri);
  }

  create() {
    if (this.exists) throw new Error(`EEXIST: ${this.uri}`);
    disk.writeFile(this.uri, []);
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error(`ENOENT: cannot delete ${this.uri}`);
  }

  open(mode = 'rw') {
    const createsMissingFile = Platform.OS === 'android' && mode !== 'r';
    if (!this.exists && createsMissingFile) this.create();
    if (!this.exists) throw new Error(`ENOENT: cannot open ${this.uri}`);
    return new FileHandle(this.uri, mode);
  }

  getTargetUri(destination) {
    const isDirectory = destination instanceof FileSystemDirectory;
    return isDirectory ? destination.uri + getFileName(this.uri) : destination.uri;
  }

  async copy(destination) {
    const bytes = await this.bytes();
    const targetUri = this.getTargetUri(destination);
    if (disk.files.has(targetUri)) {
      const code = Platform.OS === 'android' ? 'ERR_DESTINATION_ALREADY_EXISTS' : 'ERR_UNEXPECTED';
      throw new CodedError(code, `EEXIST: ${targetUri}`);
    }
    // Android transfers as many bytes as the descriptor's size, which is 0 for a pipe.
    disk.writeFile(targetUri, disk.pipeUris.has(this.uri) ? [] : bytes);
  }

  async move(destination) {
    await this.copy(destination);
    this.delete();
    this.uri = this.getTargetUri(destination);
  }
}

export const fileSystemModule = {
  documentDirectory: DOCUMENT_DIRECTORY,
  cacheDirectory: CACHE_DIRECTORY,
  FileSystemDirectory,
  FileSystemFile,
  pickDirectoryAsync: jest.fn(),
};
