import { countByStatus, PIECE_RANGES } from '../../../catalog/filters';
import {
  getCompletionsByMonth,
  getCountsByName,
  getCountsBySize,
  getDurationsBySize,
  getTotals,
} from '../../../catalog/insights';
import { buildEntries } from '../../support/entries';
import { TODAY } from '../../support/puzzles';

const COLUMNS = ['pieceCount', 'series', 'manufacturer', 'status', 'startedAt', 'completedAt'];
const ENTRIES = buildEntries(
  [
    [1000, 'Coast', 'Northwind', 'completed', '2026-01-01', '2026-01-04'],
    [1000, 'coast', 'Northwind', 'completed', '2026-01-22', '2026-01-31'],
    [1200, 'Coast', 'Fernhill', 'completed', '2026-10-03', '2026-12-31'],
    [500, 'Peaks', 'Northwind', 'completed', '2024-06-05', '2024-06-05'],
    [500, 'Peaks', null, 'completed', null, null],
    [null, null, null, 'completed', '2026-03-01', '2026-03-02'],
    [3000, 'Coast', 'Fernhill', 'in_progress', '2027-01-02', null],
    [null, null, null, 'not_started', null, null],
  ].map((row) => Object.fromEntries(row.map((value, index) => [COLUMNS[index], value]))),
);
const [, FROM_500, FROM_1000, , , FROM_3000] = PIECE_RANGES;

test('the totals leave out puzzles without a piece count', () => {
  expect(getTotals(ENTRIES)).toEqual({
    puzzleCount: 8,
    piecesOwned: 7200,
    piecesLaid: 4200,
    omittedCount: 2,
  });
});

test('the donut counts each status', () => {
  expect(countByStatus(ENTRIES)).toEqual({ not_started: 1, in_progress: 1, completed: 6 });
});

test('completions are counted by month, in this year and in every year that has one', () => {
  expect(getCompletionsByMonth(ENTRIES, TODAY)).toEqual({
    years: [
      { year: 2024, monthCounts: [0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0] },
      { year: 2026, monthCounts: [2, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 1] },
      { year: 2027, monthCounts: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0] },
    ],
    omittedCount: 1,
  });
});

test('series progress counts spellings that differ in case together', () => {
  expect(getCountsByName(ENTRIES, 'series')).toEqual({
    rows: [
      { name: 'Coast', count: 4, completedCount: 3 },
      { name: 'Peaks', count: 2, completedCount: 2 },
    ],
    omittedCount: 2,
  });
});

test('manufacturers are listed largest first', () => {
  expect(getCountsByName(ENTRIES, 'manufacturer')).toMatchObject({
    rows: [
      { name: 'Northwind', count: 3 },
      { name: 'Fernhill', count: 2 },
    ],
    omittedCount: 3,
  });
});

test('only the sizes that the collection has are listed', () => {
  expect(getCountsBySize(ENTRIES)).toEqual({
    rows: [
      { pieceRange: FROM_500, count: 2 },
      { pieceRange: FROM_1000, count: 3 },
      { pieceRange: FROM_3000, count: 1 },
    ],
    omittedCount: 2,
  });
});

test('the typical duration is the median: 10 for 4, 10 and 90 days', () => {
  expect(getDurationsBySize(ENTRIES, TODAY)).toEqual({
    rows: [
      { pieceRange: FROM_500, medianDays: 1 },
      { pieceRange: FROM_1000, medianDays: 10 },
    ],
    omittedCount: 2,
  });
});
