import { createPuzzle } from '../../catalog/puzzle';

export const TODAY = '2027-01-08';
export const NOW = new Date('2027-01-08T12:00:00Z');

/** Returns a UUID that is derived from the integer `number`. */
export function createTestId(number) {
  return `11111111-1111-4111-8111-${String(number).padStart(12, '0')}`;
}

/** Builds a valid puzzle. `fields` override the defaults, which derive from the catalog number. */
export function buildPuzzle({ catalogNumber = 1, ...fields } = {}) {
  const id = createTestId(catalogNumber);
  return createPuzzle({ id, catalogNumber, title: `Puzzle ${catalogNumber}`, ...fields }, NOW);
}

/** Builds one puzzle per element of `fieldsList`, numbered from 1. */
export function buildPuzzles(fieldsList) {
  return fieldsList.map((fields, index) => buildPuzzle({ catalogNumber: index + 1, ...fields }));
}
