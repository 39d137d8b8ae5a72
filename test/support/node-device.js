import { randomUUID } from 'node:crypto';
import { createFetchDownloader } from '../../dev/device/download';
import { openNodeConnection } from '../../dev/node/sqlite';
import { createFakeDecoder } from './fake-images';
import { createNodeFiles } from './node-files';

/** Builds a `device` on real files, real SQLite and real HTTP. `overrides` replace single adapters. */
export function createNodeDevice(overrides) {
  const files = createNodeFiles();
  return {
    createId: randomUUID,
    decodeImage: createFakeDecoder({ files, createId: randomUUID }),
    files,
    imagePicker: { getPendingImage: async () => null },
    openConnection: () => openNodeConnection(`${files.rootDirectory}/jigshelf.db`),
    startDownload: createFetchDownloader(files),
    ...overrides,
  };
}

export function deleteDeviceData({ files }) {
  return files.deleteDirectory(files.rootDirectory);
}
