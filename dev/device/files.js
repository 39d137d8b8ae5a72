import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

// A file is a Blob in IndexedDB, keyed by its URI. public/files-worker.js serves these URIs, so an
// image view can load one just as it loads a file:// URI on a phone.
const store = createStore('jigshelf-files', 'files');
const ROOT_URI = `${location.origin}/device-files/`;

function getKeyRange(directoryUri) {
  return IDBKeyRange.bound(directoryUri, `${directoryUri}\uffff`);
}

// The browser builds of the pickers and of the image manipulator return blob: URLs.
async function findBlob(uri) {
  return uri.startsWith('blob:') ? (await fetch(uri)).blob() : get(uri, store);
}

export async function readBlob(uri) {
  const blob = await findBlob(uri);
  if (!blob) throw new Error(`File not found: uri=${uri}`);
  return blob;
}

/** Resolves once the service worker that serves stored files controls this page. */
export async function registerFilesWorker() {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  const controllerChange = new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve);
  });
  await serviceWorker.register('/files-worker.js');
  (await serviceWorker.ready).active.postMessage('claim');
  await controllerChange;
}

export const files = {
  documentDirectory: `${ROOT_URI}documents/`,
  cacheDirectory: `${ROOT_URI}cache/`,

  async getFreeSpace() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },

  // A directory is only a key prefix.
  async createDirectory() {},

  deleteDirectory: (uri) => del(getKeyRange(uri), store),

  async listDirectory(uri) {
    const keys = await store('readonly', (objects) =>
      promisifyRequest(objects.getAllKeys(getKeyRange(uri))),
    );
    return keys.map((key) => key.slice(uri.length));
  },

  getFileSize: async (uri) => (await findBlob(uri))?.size ?? null,

  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),

  writeBytes: (uri, bytes) => set(uri, new Blob([bytes]), store),

  copyFile: async (sourceUri, destinationUri) =>
    set(destinationUri, await readBlob(sourceUri), store),

  async moveFile(sourceUri, destinationUri) {
    await files.copyFile(sourceUri, destinationUri);
    await files.deleteFile(sourceUri);
  },

  async deleteFile(uri) {
    if (uri.startsWith('blob:')) URL.revokeObjectURL(uri);
    else await del(uri, store);
  },

  async openReader(uri) {
    const blob = await readBlob(uri);
    return {
      readBytes: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      async close() {},
    };
  },

  async openWriter(uri) {
    const parts = [];
    return {
      async writeBytes(bytes) {
        parts.push(new Blob([bytes]));
      },
      close: () => set(uri, new Blob(parts), store),
    };
  },
};
