import '../../support/zip-entry';

// Hermes lacks these globals, or React Native's versions cannot hold bytes.
const BROWSER_GLOBALS = [
  'Blob',
  'Response',
  'FileReader',
  'Worker',
  'CompressionStream',
  'DecompressionStream',
  'crypto',
  'ReadableStream',
  'WritableStream',
  'TransformStream',
];

test("a zip archive round-trips with only Expo's streams", async () => {
  for (const name of BROWSER_GLOBALS) delete globalThis[name];
  require('expo/virtual/streams');
  const { createZipWriter, forEachZipEntry } = require('../../../backup/archive/zip');
  const chunks = [];
  const zipWriter = createZipWriter((bytes) => chunks.push(bytes));
  await zipWriter.addEntry('héron.jpg', Uint8Array.of(1, 2, 3));
  await zipWriter.close();
  const bytes = new Uint8Array(Buffer.concat(chunks));
  const fileReader = { readBytes: async (offset, length) => bytes.slice(offset, offset + length) };

  const entries = [];
  await forEachZipEntry({ fileReader, size: bytes.length }, {}, async (entry) => {
    entries.push([entry.name, await entry.readBytes()]);
  });

  expect(entries).toEqual([['héron.jpg', Uint8Array.of(1, 2, 3)]]);
});
