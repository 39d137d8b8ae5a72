import { parseField } from '../catalog/fields';
import { parseInteger, parseQuantity } from '../catalog/integers';
import { normalizeText } from '../catalog/text';
import { CSV_HEADERS } from './csv-format';
import { parseDate, parseTimestamp } from './parse-dates';
import {
  findHeaderTerms,
  findStatus,
  hasBracketedSuffix,
  isPlaceholder,
  parseBoolean,
} from './vocabulary';

/** The status value of a "no" under "Completed". The start date decides between the other two. */
export const NOT_COMPLETED = 'not_completed';

const UUID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
// "2x1000", "500*4", "3 × 49 Teile"
const MULTIPLICATION = /^(\d[\d.,]*)\s?[x×*]\s?(\d.*)$/i;
// "50x70 cm" is a size, not 50 puzzles.
const LENGTH_UNIT = /(?:cm|mm|in|inch|inches|zoll|pouces|pulgadas)\.?$/i;

function toResult(value, errorCode) {
  return value === null ? { error: { code: errorCode, values: {} } } : { value };
}

function parseYearCell(text, context) {
  const yearText = parseDate(text, context)?.slice(0, 4) ?? text;
  return parseField('year', yearText, context.today);
}

function parsePieceCountCell(text, { today }) {
  const match = LENGTH_UNIT.test(text) ? null : MULTIPLICATION.exec(text);
  const product = match ? parseInteger(match[1]) * parseQuantity(match[2]) : 0;
  if (product === 0) return parseField('pieceCount', text, today);
  return { ...parseField('pieceCount', String(product), today), isAddedToNotes: true };
}

/** Returns the status that a "yes" means under `header`, or null if it would be a guess. */
function getAffirmedStatus(header) {
  const isStatusHeader = findHeaderTerms(header).some(
    (term) => term.field === 'status' && !term.isAmbiguous,
  );
  const status = findStatus(header) ?? 'completed';
  return isStatusHeader || status === 'not_started' ? null : status;
}

function parseStatus(text, header) {
  const isAffirmed = parseBoolean(text);
  const affirmedStatus = isAffirmed === null ? null : getAffirmedStatus(header);
  if (affirmedStatus) return isAffirmed ? affirmedStatus : NOT_COMPLETED;
  return findStatus(text) ?? null;
}

function parseStatusCell(text, { header }) {
  const status = parseStatus(text, header);
  const isAddedToNotes = status !== null && hasBracketedSuffix(text);
  return { ...toResult(status, 'unknownStatus'), isAddedToNotes };
}

/**
 * A spreadsheet that drops the zone from an exported updated_at leaves either UTC or local time.
 * The earlier reading is used, because the later one could overwrite a newer edit in a merge.
 */
function parseUpdatedAtCell(text, context) {
  const localTimestamp = parseTimestamp(text, context);
  const isZoneDropped = context.header === CSV_HEADERS.updatedAt && !text.endsWith('Z');
  if (!isZoneDropped) return toResult(localTimestamp, 'notDate');
  const utcTimestamp = parseTimestamp(text, { ...context, defaultZone: 'Z' });
  return toResult(utcTimestamp < localTimestamp ? utcTimestamp : localTimestamp, 'notDate');
}

const parseDateCell = (text, context) => toResult(parseDate(text, context), 'notDate');
const parseTimestampCell = (text, context) => toResult(parseTimestamp(text, context), 'notDate');

// The fields that are not free text. Only in these does a placeholder such as "?" mean empty.
const TYPED_CELL_PARSERS = {
  id: (text) => ({ value: UUID.test(text) ? text.toLowerCase() : null }),
  catalogNumber: (text, { today }) => parseField('catalogNumber', text, today),
  year: parseYearCell,
  pieceCount: parsePieceCountCell,
  status: parseStatusCell,
  startedAt: parseDateCell,
  completedAt: parseDateCell,
  imageUrl: (text, { today }) => parseField('imageUrl', text, today),
  createdAt: parseTimestampCell,
  updatedAt: parseUpdatedAtCell,
};

/**
 * Parses `cellText` as `field`. `context` is `{ header, dateOrder, today }`. Returns what parseField
 * does, with the added error codes notDate and unknownStatus. `isAddedToNotes` is true if the value
 * does not convey the whole cell.
 */
export function parseCell(field, cellText, context) {
  const parseTypedCell = TYPED_CELL_PARSERS[field];
  if (!parseTypedCell) return parseField(field, cellText, context.today);
  const text = normalizeText(cellText);
  return text === '' || isPlaceholder(text) ? { value: null } : parseTypedCell(text, context);
}
