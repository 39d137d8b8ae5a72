import Papa from 'papaparse';

/** A delimiter that text does not contain, so each line is one cell. */
export const NO_DELIMITER = Papa.UNIT_SEP;

// Papa Parse recognizes an opening quote only directly after the delimiter.
function removeSpacesBeforeQuotes(text, delimiter) {
  if (!text.includes(' "')) return text;
  const boundary = `[${delimiter}\\n]`;
  const quotedCell = new RegExp(
    `(^|${boundary}) *("[^"]*(?:""[^"]*)*")(?= *(?:${boundary}|$))`,
    'g',
  );
  return text.replace(quotedCell, '$1$2');
}

// A spreadsheet can append a million empty rows, which must not count toward the row limit.
function removeTrailingEmptyCells(text, delimiter) {
  const emptyCharacters = `${delimiter}\n `;
  let endIndex = text.length;
  while (endIndex > 0 && emptyCharacters.includes(text[endIndex - 1])) endIndex -= 1;
  return text.slice(0, endIndex);
}

/**
 * Parses at most `maxRecordCount` records from `text`, whose lines end with LF. Returns `records`,
 * as arrays of cells, and `quoteErrorIndex`: the first record with a malformed quote, or undefined.
 */
export function parseCsv(text, delimiter, maxRecordCount) {
  const cleanText = removeSpacesBeforeQuotes(removeTrailingEmptyCells(text, delimiter), delimiter);
  const { data, errors } = Papa.parse(cleanText, {
    delimiter,
    // Papa Parse's own line ending detection takes quadratic time on Hermes.
    newline: '\n',
    preview: maxRecordCount,
    // Fast mode would split the whole text into lines before it applies `preview`.
    fastMode: false,
  });
  return { records: data, quoteErrorIndex: errors[0]?.row };
}
