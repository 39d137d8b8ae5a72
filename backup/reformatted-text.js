import { parseDate } from './parse-dates';

// A spreadsheet that opens a CSV file converts text that looks like a number or a date, and saves
// the converted value: "00448" as "448", "4005556123456" as "4.00556E+12", "3-12" as "12-Mar".

const TEXT_FIELDS = ['title', 'series', 'manufacturer', 'boxNumber'];
const LEADING_ZEROS = /^0+(?=\d+$)/;
const SCIENTIFIC_NOTATION = /^\d(?:[.,](\d{1,15}))?E\+\d+$/i;
const DATE_LIKE_CODE = /^\d{1,4}[-/.]\d{1,4}$/;

/** Returns a string of digits without its leading zeros, and any other `value` unchanged. */
export function removeLeadingZeros(value) {
  return value?.[0] === '0' ? value.replace(LEADING_ZEROS, '') : value;
}

function isRoundedNumber(text, originalText) {
  const match = SCIENTIFIC_NOTATION.exec(text);
  if (!match) return false;
  const [, decimals = ''] = match;
  const roundedNumber = Number(Number(originalText).toExponential(decimals.length));
  return roundedNumber === Number(text.replace(',', '.'));
}

function isConvertedToDate(text, originalText, today) {
  // "12-Mar" lacks a year, and "Mar-45" lacks a day.
  const dateTexts = [text, `${text} 2000`, `1 ${text}`];
  return DATE_LIKE_CODE.test(originalText) && dateTexts.some((date) => parseDate(date, { today }));
}

/** Lists the fields in which `puzzle` holds a spreadsheet's conversion of `storedPuzzle`'s text. */
export function findReformattedFields(puzzle, storedPuzzle, today) {
  return TEXT_FIELDS.filter((field) => {
    const text = puzzle[field];
    const storedText = storedPuzzle[field];
    if (text === storedText || text === null || storedText === null) return false;
    return (
      text === removeLeadingZeros(storedText) ||
      isRoundedNumber(text, storedText) ||
      isConvertedToDate(text, storedText, today)
    );
  });
}
