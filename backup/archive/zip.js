// The package's main entry adds a worker script and import.meta. This one needs only web streams,
// which Expo provides.
import {
  Reader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-no-worker.js';
import { toAppError } from '../../catalog/errors';
import { createCheckpoint } from '../progress';
import { checkEntryCount, MAX_ENTRY_BYTES } from './format';

// Hermes has neither. Disabling them makes every platform run the same code.
const CODEC_OPTIONS = { useWebWorkers: false, useCompressionStream: false };

const WRITER_OPTIONS = {
  ...CODEC_OPTIONS,
  // JPEG files do not compress.
  level: 0,
  // Without data descriptors zip.js buffers each entry in a Blob, which React Native cannot build
  // from bytes. Streaming unzip tools find the end of an uncompressed entry by the signature.
  dataDescriptor: true,
  dataDescriptorSignature: true,
  extendedTimestamp: false,
};

class FileRangeReader extends Reader {
  constructor({ fileReader, size }) {
    super();
    this.fileReader = fileReader;
    this.size = size;
  }

  readUint8Array(offset, length) {
    // The range comes from the archive's own headers, which may be corrupt.
    if (offset < 0 || offset > this.size || length > MAX_ENTRY_BYTES) {
      throw new RangeError(`Invalid read: offset=${offset}, length=${length}, size=${this.size}`);
    }
    return length === 0 ? new Uint8Array() : this.fileReader.readBytes(offset, length);
  }
}

/**
 * Returns a zip.js progress callback that yields to the event loop while a large entry streams.
 * zip.js ignores what a callback throws, so an abort takes effect after the entry.
 */
function createEntryCheckpoint(options) {
  const passCheckpoint = createCheckpoint(options);
  return (byteCount, totalByteCount) => passCheckpoint(byteCount / totalByteCount);
}

async function readEntry(entry, options) {
  // zip.js stops inflating at the declared size, unless that size is 0.
  if (entry.uncompressedSize === 0) return new Uint8Array();
  try {
    return await entry.getData(new Uint8ArrayWriter(), {
      onprogress: createEntryCheckpoint(options),
    });
  } catch (error) {
    throw toAppError(error, entry.encrypted ? 'archiveEncrypted' : 'archiveDamaged');
  }
}

/**
 * Awaits `callback({ name, size, readBytes(options) })` for each entry of `zipFile`, which is
 * `{ fileReader, size }` (see files.openReader). readBytes verifies the CRC. A retained entry holds
 * several kilobytes, so callers iterate again instead of keeping a list.
 */
export async function forEachZipEntry(zipFile, options, callback) {
  const zipReader = new ZipReader(new FileRangeReader(zipFile), {
    ...CODEC_OPTIONS,
    checkSignature: true,
  });
  const passCheckpoint = createCheckpoint(options);
  // zip.js reports the entry count only to this callback.
  let entryCount;
  const entries = zipReader.getEntriesGenerator({
    onprogress(_, totalCount) {
      entryCount = totalCount;
    },
  });
  for (let index = 0; ; index += 1) {
    const { done, value: entry } = await entries.next().catch((error) => {
      throw toAppError(error, 'archiveDamaged');
    });
    if (done) return;
    checkEntryCount(entryCount);
    await passCheckpoint(index / entryCount);
    await callback({
      // Windows PowerShell writes backslashes.
      name: entry.filename.replaceAll('\\', '/'),
      size: entry.uncompressedSize,
      readBytes: (readOptions) => readEntry(entry, readOptions),
    });
  }
}

/** Returns a zip writer that awaits `writeBytes(bytes)`. Calls of `addEntry` must not overlap. */
export function createZipWriter(writeBytes) {
  const zipWriter = new ZipWriter(
    new WritableStream({ write: (bytes) => writeBytes(bytes) }),
    WRITER_OPTIONS,
  );
  return {
    addEntry: (name, bytes, options) =>
      zipWriter.add(name, new Uint8ArrayReader(bytes), {
        onprogress: createEntryCheckpoint(options),
      }),
    close: () => zipWriter.close(),
  };
}
