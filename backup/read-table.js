import { AppError } from '../catalog/errors';
import { normalizeText } from '../catalog/text';
import { getCellText, isCellFilled, MAX_CSV_ROWS } from './csv-format';
import { getBinaryFileType } from './file-types';
import { findHeader } from './find-header';
import { parseCsv } from './parse-csv';
import { forEachInSlices, scaleProgress, yieldToEventLoop } from './progress';

const DELIMITERS = [',', ';', '\t'];
const SEPARATOR_LINE = /^"?sep=([,;\t|])"?[,;\t ]*\n/i;
const MAX_COLUMNS = 500;
// A spreadsheet can pad each row with empty cells up to its full width.
const MAX_SPREADSHEET_WIDTH = 16_384;
const SAMPLES_PER_COLUMN = 20;

// .xlsx, .ods and .numbers files are zip archives.
const ERROR_CODES_BY_FILE_TYPE = {
  zip: 'importWorkbook',
  xls: 'importWorkbook',
  image: 'importImage',
  pdf: 'importPdf',
  utf16: 'importNotUtf8',
};

function decodeText(bytes) {
  const fileType = getBinaryFileType(bytes);
  if (fileType) throw new AppError(ERROR_CODES_BY_FILE_TYPE[fileType]);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new AppError('importNotUtf8', {}, { cause });
  }
}

function parseRecords(fileText, maxRows) {
  const textWithLineFeeds = fileText.replace(/\r\n?/g, '\n');
  const [separatorLine = '', separator] = SEPARATOR_LINE.exec(textWithLineFeeds) ?? [];
  const text = textWithLineFeeds.slice(separatorLine.length);
  const { delimiter, index: headerIndex } = findHeader(text, separator ? [separator] : DELIMITERS);

  const firstRowIndex = headerIndex + 1;
  const { records, quoteErrorIndex } = parseCsv(text, delimiter, firstRowIndex + maxRows + 1);
  if (quoteErrorIndex !== undefined) {
    const row = quoteErrorIndex - headerIndex;
    throw row > 0 ? new AppError('importBadQuote', { row }) : new AppError('importBadHeaderQuote');
  }
  const rows = records.slice(firstRowIndex);
  if (rows.length > maxRows) throw new AppError('importTooManyRows', { maxRows });
  const skippedRecords = records.slice(0, headerIndex).filter((cells) => cells.some(isCellFilled));
  return { headerCells: records[headerIndex], rows, skippedLineCount: skippedRecords.length };
}

async function describeColumns({ headerCells, rows }, options) {
  const allColumns = headerCells.map((cell, index) => ({
    index,
    header: normalizeText(getCellText(cell)),
    samples: [],
  }));
  await forEachInSlices(rows, options, (cells) => {
    const cellCount = Math.min(cells.length, allColumns.length);
    for (let index = 0; index < cellCount; index += 1) {
      const { samples } = allColumns[index];
      if (samples.length < SAMPLES_PER_COLUMN && isCellFilled(cells[index])) {
        samples.push(normalizeText(getCellText(cells[index])));
      }
    }
  });
  return allColumns.filter(({ header, samples }) => header !== '' || samples.length > 0);
}

function checkColumnCount(columnCount, maxCount) {
  if (columnCount > maxCount) {
    throw new AppError('importTooManyColumns', { maxColumns: MAX_COLUMNS });
  }
}

/**
 * Reads the CSV file `bytes` into a table:
 * - `rows`: the cell arrays below `headerCells`. Empty rows stay, so row N is `rows[N - 1]`.
 * - `columns`: `{ index, header, samples }` for each column that has a header or a value.
 * - `skippedLineCount`: the number of filled lines above the header.
 */
export async function readTable(bytes, { maxRows = MAX_CSV_ROWS, ...options } = {}) {
  await yieldToEventLoop(options, 0);
  const text = decodeText(bytes);
  await yieldToEventLoop(options, 0.5);
  const table = parseRecords(text, maxRows);
  checkColumnCount(table.headerCells.length, MAX_SPREADSHEET_WIDTH);
  await yieldToEventLoop(options, 0.9);
  const columns = await describeColumns(table, scaleProgress(options, 0.9, 1));
  checkColumnCount(columns.length, MAX_COLUMNS);
  return { ...table, columns };
}
