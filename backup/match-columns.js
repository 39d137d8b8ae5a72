import { parseInteger } from '../catalog/integers';
import { parseCell } from './parse-cells';
import { findHeaderTerms, hasBracketedSuffix, isPlaceholder } from './vocabulary';

/** A column's target is one of CSV_FIELDS, ADD_TO_NOTES, or null to ignore the column. */
export const ADD_TO_NOTES = 'addToNotes';

function doSamplesFit({ header, samples }, field, today) {
  const values = samples.filter((text) => !isPlaceholder(text));
  const invalidValues = values.filter((text) =>
    field === 'title'
      ? parseInteger(text) !== null
      : parseCell(field, text, { header, today }).error,
  );
  return invalidValues.length <= values.length / 2;
}

// A suffix can change the meaning, so "Piece count" wins over "Pieces (missing)".
function compareCandidates(a, b) {
  return a.isAmbiguous - b.isAmbiguous || a.hasSuffix - b.hasSuffix || a.rank - b.rank;
}

/** Returns the default target of each of `table.columns`. No field is the target of two columns. */
export function matchColumns({ columns }, today) {
  const candidates = columns.flatMap((column, index) =>
    findHeaderTerms(column.header)
      .filter(({ field, isAmbiguous }) => !isAmbiguous || doSamplesFit(column, field, today))
      .map((term) => ({ ...term, index, hasSuffix: hasBracketedSuffix(column.header) })),
  );
  const columnTargets = columns.map(() => null);
  for (const { field, index } of candidates.sort(compareCandidates)) {
    if (!columnTargets.includes(field)) columnTargets[index] ??= field;
  }
  return columnTargets;
}

/** Returns `columnTargets` with `target` at `columnIndex`. A column that had that field loses it. */
export function setColumnTarget(columnTargets, columnIndex, target) {
  return columnTargets.map((currentTarget, index) => {
    if (index === columnIndex) return target;
    return currentTarget === target && target !== ADD_TO_NOTES ? null : currentTarget;
  });
}
