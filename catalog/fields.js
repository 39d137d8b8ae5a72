import { getYear } from './dates';
import { parseInteger, parseQuantity } from './integers';
import { MAX_CATALOG_NUMBER } from './numbering';
import { normalizeText } from './text';

const MIN_YEAR = 1700;
const MAX_PIECE_COUNT = 60_000;

export const MAX_LENGTHS = { title: 120, series: 80, manufacturer: 80, boxNumber: 30, notes: 5000 };

function createError(code, values = {}) {
  return { error: { code, values } };
}

function checkLength(text, maxLength) {
  // The limit counts code points. `length` counts UTF-16 units and is the cheap upper bound.
  const isTooLong = text.length > maxLength && Array.from(text).length > maxLength;
  return isTooLong ? createError('tooLong', { maxLength }) : { value: text };
}

function checkRange(number, min, max) {
  if (number === null) return createError('notInteger');
  return number < min || number > max ? createError('outOfRange', { min, max }) : { value: number };
}

function parseYear(text, today) {
  const maxYear = getYear(today) + 1;
  const result = checkRange(parseInteger(text), MIN_YEAR, maxYear);
  if (result.error?.code !== 'outOfRange') return result;
  // The bounds are strings because the translator adds thousands separators to numbers.
  return createError('outOfRange', { min: String(MIN_YEAR), max: String(maxYear) });
}

const FIELD_PARSERS = {
  title: (text) => checkLength(text, MAX_LENGTHS.title),
  series: (text) => checkLength(text, MAX_LENGTHS.series),
  manufacturer: (text) => checkLength(text, MAX_LENGTHS.manufacturer),
  boxNumber: (text) => checkLength(text, MAX_LENGTHS.boxNumber),
  notes: (text) => checkLength(text, MAX_LENGTHS.notes),
  year: parseYear,
  pieceCount: (text) => checkRange(parseQuantity(text), 1, MAX_PIECE_COUNT),
  catalogNumber: (text) =>
    checkRange(parseInteger(text.replace(/^# ?/, '')), 1, MAX_CATALOG_NUMBER),
  imageUrl: (text) => (/^https?:\/\/\S/i.test(text) ? { value: text } : createError('invalidUrl')),
};

/** The puzzle fields that are entered as free text, in the editor and in a CSV cell alike. */
export const TEXT_INPUT_FIELDS = Object.keys(FIELD_PARSERS);

/**
 * Parses and validates `input` for one of TEXT_INPUT_FIELDS. `today` is the local ISO date.
 * Returns `{ value }`, with null for an empty optional field, or `{ error: { code, values } }`.
 * Codes: required, tooLong { maxLength }, notInteger, outOfRange { min, max }, invalidUrl.
 */
export function parseField(field, input, today) {
  const text = normalizeText(input, { isMultiline: field === 'notes' });
  if (text === '') return field === 'title' ? createError('required') : { value: null };
  return FIELD_PARSERS[field](text, today);
}

export function isCompletedBeforeStarted({ startedAt, completedAt }) {
  return Boolean(startedAt && completedAt) && completedAt < startedAt;
}
