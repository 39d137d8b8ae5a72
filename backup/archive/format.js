import { AppError } from '../../catalog/errors';

export const CSV_ENTRY_NAME = 'puzzles.csv';
export const MANIFEST_ENTRY_NAME = 'manifest.json';

const MEGABYTE = 1024 * 1024;
const LIMITS = { maxEntries: 100_000, maxGigabytes: 64, maxEntryMegabytes: 128 };
// An entry is held in memory as a whole.
export const MAX_ENTRY_BYTES = LIMITS.maxEntryMegabytes * MEGABYTE;
const MAX_TOTAL_BYTES = LIMITS.maxGigabytes * 1024 * MEGABYTE;

export function sumSizes(entries) {
  return entries.reduce((total, entry) => total + entry.size, 0);
}

export function checkEntryCount(entryCount) {
  if (entryCount > LIMITS.maxEntries) throw new AppError('archiveTooLarge', LIMITS);
}

/** Throws `archiveTooLarge` if the unpacked `size` of one of `entries`, or of all, is over its limit. */
export function checkEntrySizes(entries) {
  if (sumSizes(entries) > MAX_TOTAL_BYTES || entries.some(({ size }) => size > MAX_ENTRY_BYTES)) {
    throw new AppError('archiveTooLarge', LIMITS);
  }
}
