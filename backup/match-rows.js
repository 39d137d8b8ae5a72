import { addToGroup } from '../catalog/group-by';
import { EMPTY_PUZZLE } from '../catalog/puzzle';
import { CONTENT_FIELDS } from './csv-format';
import { mergeRow } from './merge-row';
import { forEachInSlices, scaleProgress } from './progress';
import { removeLeadingZeros } from './reformatted-text';

const IDENTITY_FIELDS = ['title', 'series', 'manufacturer', 'pieceCount', 'year', 'boxNumber'];

const VALUE_FIELDS = CONTENT_FIELDS.filter((field) => field !== 'catalogNumber');

// Strictest first, so that each of several copies of a puzzle is paired with its own row. A pass
// compares those of its `fields` that the file has, and is skipped without its `requiredFields`.
const MATCH_PASSES = [
  { fields: VALUE_FIELDS, requiredFields: ['catalogNumber', 'updatedAt'] },
  { fields: VALUE_FIELDS, requiredFields: ['catalogNumber'] },
  { fields: VALUE_FIELDS, requiredFields: ['updatedAt'] },
  { fields: IDENTITY_FIELDS, requiredFields: ['catalogNumber'] },
  { fields: VALUE_FIELDS, requiredFields: [] },
  { fields: IDENTITY_FIELDS, requiredFields: [] },
];

async function matchByKey(matches, unmatchedPuzzles, keyFields, options) {
  const openMatches = matches.filter((match) => !match.id && !match.storedPuzzle);
  if (openMatches.length === 0 || unmatchedPuzzles.size === 0) return;
  const getKey = (puzzle) => keyFields.map((field) => removeLeadingZeros(puzzle[field])).join('\0');

  // In descending order, so that pop() returns the lowest catalog number.
  const candidates = [...unmatchedPuzzles.values()].sort(
    (a, b) => b.catalogNumber - a.catalogNumber,
  );
  const candidatesByKey = new Map();
  await forEachInSlices(candidates, scaleProgress(options, 0, 0.5), (puzzle) =>
    addToGroup(candidatesByKey, getKey(puzzle), puzzle),
  );
  await forEachInSlices(openMatches, scaleProgress(options, 0.5, 1), (match) => {
    match.storedPuzzle = candidatesByKey.get(getKey(mergeRow(EMPTY_PUZZLE, match.row)))?.pop();
    unmatchedPuzzles.delete(match.storedPuzzle?.id);
  });
}

/**
 * Pairs the `rows` for which `isAccepted(row)` holds one to one with `storedPuzzles`: by id, or for
 * a row without one by the identity fields among `columnTargets`.
 * Returns one `{ row, id, storedPuzzle, hasRepeatedId }` per accepted row.
 */
export async function matchRows({ rows, isAccepted, storedPuzzles, columnTargets }, options) {
  const unmatchedPuzzles = new Map();
  await forEachInSlices(storedPuzzles, scaleProgress(options, 0, 0.1), (puzzle) =>
    unmatchedPuzzles.set(puzzle.id, puzzle),
  );

  const seenIds = new Set();
  const matches = [];
  await forEachInSlices(rows, scaleProgress(options, 0.1, 0.25), (row) => {
    const hasRepeatedId = seenIds.has(row.fields.id);
    const id = hasRepeatedId ? null : row.fields.id;
    if (isAccepted(row)) {
      matches.push({ row, id, storedPuzzle: unmatchedPuzzles.get(id), hasRepeatedId });
    }
    // A rejected row claims its id too, so that a copy of that row cannot overwrite the puzzle.
    if (id) seenIds.add(id);
    unmatchedPuzzles.delete(id);
  });

  const hasNoteLines = matches.some(({ row }) => row.noteLines.length > 0);
  const isInFile = (field) => columnTargets.includes(field) || (field === 'notes' && hasNoteLines);
  const passes = MATCH_PASSES.filter(({ requiredFields }) => requiredFields.every(isInFile));
  const keyOptions = scaleProgress(options, 0.25, 1);
  for (const [index, { fields, requiredFields }] of passes.entries()) {
    const keyFields = fields.filter(isInFile).concat(requiredFields);
    const passOptions = scaleProgress(
      keyOptions,
      index / passes.length,
      (index + 1) / passes.length,
    );
    await matchByKey(matches, unmatchedPuzzles, keyFields, passOptions);
  }
  return matches;
}
