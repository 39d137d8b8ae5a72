import { AppError } from '../catalog/errors';

/** The header name of each exported field, in column order. */
export const CSV_HEADERS = {
  id: 'id',
  catalogNumber: 'catalog_number',
  title: 'title',
  series: 'series',
  year: 'year',
  pieceCount: 'pieces',
  manufacturer: 'manufacturer',
  boxNumber: 'box_number',
  status: 'status',
  startedAt: 'started_at',
  completedAt: 'completed_at',
  notes: 'notes',
  imageUrl: 'image_url',
  createdAt: 'created_at',
  updatedAt: 'updated_at',
};

export const CSV_FIELDS = Object.keys(CSV_HEADERS);

/** The fields that describe the puzzle itself, as opposed to its record. */
export const CONTENT_FIELDS = CSV_FIELDS.filter(
  (field) => !['id', 'createdAt', 'updatedAt'].includes(field),
);

const MAX_CSV_MEGABYTES = 20;
export const MAX_CSV_BYTES = MAX_CSV_MEGABYTES * 1024 * 1024;
export const MAX_CSV_ROWS = 250_000;

/**
 * Matches a cell that the export prefixes with an apostrophe. Leading apostrophes are part of the
 * pattern so that a text such as "'=1" also survives the round trip.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Returns the trimmed text of `cell`, which is undefined in a short row, without a formula escape. */
export function getCellText(cell = '') {
  const text = cell.trim();
  return text[0] === "'" && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

export function isCellFilled(cell) {
  return cell.trim() !== '';
}

/** Throws `importTooLarge` if a CSV file of `byteCount` bytes is over the import limit. */
export function checkCsvSize(byteCount) {
  if (byteCount > MAX_CSV_BYTES) {
    throw new AppError('importTooLarge', { maxMegabytes: MAX_CSV_MEGABYTES });
  }
}
