import { AppError } from '../catalog/errors';
import { isCellFilled } from './csv-format';
import { NO_DELIMITER, parseCsv } from './parse-csv';
import { findHeaderTerms } from './vocabulary';

const SEARCH_ROW_COUNT = 50;
const SEARCH_TEXT_LENGTH = 100_000;

function countKnownTerms(cells) {
  const knownCells = cells.filter((cell) => findHeaderTerms(cell).length > 0);
  // "Completed" and "No" also occur in data rows, so ambiguous terms alone make no header.
  const hasDefiniteTerm = knownCells.flatMap(findHeaderTerms).some((term) => !term.isAmbiguous);
  return hasDefiniteTerm ? new Set(knownCells).size : 0;
}

function listCandidates(text, delimiter) {
  return parseCsv(text, delimiter, SEARCH_ROW_COUNT)
    .records.map((record, index) => {
      const cells = record.filter(isCellFilled);
      return {
        // In a file of one column, commas and semicolons belong to the values.
        delimiter: record.length === 1 ? NO_DELIMITER : delimiter,
        index,
        cells,
        termCount: countKnownTerms(cells),
      };
    })
    .filter((candidate) => candidate.cells.length > 0);
}

function compareCandidates(a, b) {
  return b.termCount - a.termCount || b.cells.length - a.cells.length || a.index - b.index;
}

/** Finds a header without known terms: the table's first row, unless that row looks like data. */
function findUnknownHeader(candidateLists) {
  const [splitRows] = candidateLists
    .map((candidates) => candidates.filter((candidate) => candidate.cells.length > 1))
    .sort((a, b) => b.length - a.length);
  const [allRows] = candidateLists;
  const [header] = splitRows.length > allRows.length / 2 ? splitRows : allRows;
  if (header.cells.some((cell) => /^[\d\s.,/-]+$/.test(cell))) throw new AppError('importNoHeader');
  return header;
}

/**
 * Returns the `{ delimiter, index }` of the header record in `text`: the early row with the most
 * known terms under any of `delimiters`. Throws importEmpty or importNoHeader.
 */
export function findHeader(text, delimiters) {
  const searchText = text.slice(0, SEARCH_TEXT_LENGTH);
  const candidateLists = delimiters.map((delimiter) => listCandidates(searchText, delimiter));
  if (candidateLists.some((candidates) => candidates.length === 0)) {
    throw new AppError(/[^\s,;"]/.test(text) ? 'importNoHeader' : 'importEmpty');
  }
  const [bestCandidate] = candidateLists.flat().sort(compareCandidates);
  return bestCandidate.termCount > 0 ? bestCandidate : findUnknownHeader(candidateLists);
}
