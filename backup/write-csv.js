import Papa from 'papaparse';
import { CSV_FIELDS, CSV_HEADERS, FORMULA_PATTERN } from './csv-format';
import { createCheckpoint } from './progress';

const BATCH_SIZE = 500;
const LINE_ENDING = '\r\n';

function formatRecords(records) {
  return (
    Papa.unparse(records, { newline: LINE_ENDING, escapeFormulae: FORMULA_PATTERN }) + LINE_ENDING
  );
}

/** Encodes `puzzles` as CSV in catalog number order and awaits `writeBytes(bytes)` for each batch. */
export async function writeCsv(puzzles, writeBytes, options) {
  const encoder = new TextEncoder();
  const passCheckpoint = createCheckpoint(options);
  const sortedPuzzles = [...puzzles].sort((a, b) => a.catalogNumber - b.catalogNumber);

  const headerLine = Papa.BYTE_ORDER_MARK + formatRecords([Object.values(CSV_HEADERS)]);
  await writeBytes(encoder.encode(headerLine));
  for (let offset = 0; offset < sortedPuzzles.length; offset += BATCH_SIZE) {
    await passCheckpoint(offset / sortedPuzzles.length);
    const records = sortedPuzzles
      .slice(offset, offset + BATCH_SIZE)
      .map((puzzle) => CSV_FIELDS.map((field) => puzzle[field]));
    await writeBytes(encoder.encode(formatRecords(records)));
  }
}
