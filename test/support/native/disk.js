export const DOCUMENT_DIRECTORY = 'file:///app/documents/';
export const CACHE_DIRECTORY = 'file:///app/cache/';

/** The in-memory storage behind the fake native modules. A directory URI ends with a slash. */
export const disk = {
  files: new Map(),
  directories: new Set(),
  /** Content URIs whose provider serves a pipe, which has no size, instead of a regular file. */
  pipeUris: new Set(),
  isFull: false,

  reset() {
    disk.files.clear();
    disk.directories = new Set([DOCUMENT_DIRECTORY, CACHE_DIRECTORY]);
    disk.pipeUris.clear();
    disk.isFull = false;
  },

  readFile(uri) {
    if (!disk.files.has(uri)) throw new Error(`ENOENT: no file at ${uri}`);
    return disk.files.get(uri);
  },

  writeFile(uri, bytes) {
    disk.assertDirectoryExists(getParentUri(uri));
    if (disk.isFull && bytes.length > 0) throw new Error(`ENOSPC: cannot write ${uri}`);
    disk.files.set(uri, Uint8Array.from(bytes));
  },

  assertDirectoryExists(uri) {
    if (!disk.directories.has(uri)) throw new Error(`ENOENT: no directory at ${uri}`);
  },
};

export function getParentUri(uri) {
  return uri.replace(/[^/]+\/?$/, '');
}

export function getFileName(uri) {
  return uri.split('/').at(-1);
}
