import { createEntries } from '../../catalog/entries';
import { buildPuzzles } from './puzzles';

/** Builds one collection entry per element of `fieldsList`, numbered from 1. */
export function buildEntries(fieldsList) {
  return createEntries(buildPuzzles(fieldsList));
}

export function getNumbers(entries) {
  return entries.map(({ puzzle }) => puzzle.catalogNumber);
}
