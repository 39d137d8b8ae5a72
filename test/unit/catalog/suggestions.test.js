import {
  findLikelyDuplicate,
  listNamesByUse,
  pickRandomPuzzle,
  suggestNames,
} from '../../../catalog/suggestions';
import { buildEntries } from '../../support/entries';
import { buildPuzzles, createTestId } from '../../support/puzzles';

describe('name suggestions', () => {
  const entries = buildEntries(
    ['Côte Sauvage', 'Coastal Towns', 'coastal towns', 'Peaks', null].map((series) => ({ series })),
  );
  const names = listNamesByUse(entries, 'series');

  test('the most used name comes first, once', () => {
    expect(suggestNames(names, '')).toEqual(['Coastal Towns', 'Côte Sauvage', 'Peaks']);
  });

  test('typing narrows them, ignoring accents', () => {
    expect(suggestNames(names, 'cote')).toEqual(['Côte Sauvage']);
  });
});

describe('the duplicate hint', () => {
  const entries = buildEntries([
    { title: 'The Great Wave' },
    { title: 'Venice II' },
    { title: 'Venice' },
    { title: 'Balloons over the Valley' },
  ]);

  test.each([
    ['prefers the same title', 'venice', 3],
    ['tolerates a missing article', 'Great Wave', 1],
    ['appears before a long title is typed out', 'Balloons over', 4],
    ['ignores a single shared word', 'Wave', undefined],
    ['ignores the first letters typed', 'Ve', undefined],
  ])('%s', (_, title, expectedNumber) => {
    expect(findLikelyDuplicate(entries, title)?.catalogNumber).toBe(expectedNumber);
  });

  test('never names the puzzle being edited', () => {
    expect(findLikelyDuplicate(entries, 'The Great Wave', createTestId(1))).toBeNull();
  });
});

describe('Pick my next', () => {
  const [first, second] = buildPuzzles([{}, {}]);

  test.each([0, 0.999])('Another does not repeat the puzzle for the random value %d', (random) => {
    expect(pickRandomPuzzle([first, second], first, random)).toBe(second);
  });

  test('the only candidate can be picked again', () => {
    expect(pickRandomPuzzle([first], first, 0.5)).toBe(first);
  });
});
