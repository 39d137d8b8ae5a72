import { AppError } from '../catalog/errors';

// Headroom for the database journal and for the operating system.
const RESERVED_BYTES = 10 * 1024 * 1024;

/** Throws `diskFull` unless `byteCount` more bytes fit on the disk. */
export async function checkFreeSpace(files, byteCount) {
  const requiredBytes = byteCount + RESERVED_BYTES;
  const freeBytes = await files.getFreeSpace();
  if (freeBytes < requiredBytes) throw new AppError('diskFull', { requiredBytes, freeBytes });
}
